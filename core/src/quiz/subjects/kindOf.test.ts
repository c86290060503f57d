import { english, turkish } from '../../../test/questions';
import { kindOf } from './kindOf';

it.each([
  ['bird', english('Marsh piper', 'The marsh piper is a species of small, shy wading bird.')],
  ['town', english('Eastwick', 'Eastwick lies on the coast.', 'Village in Norfolk, England')],
  ['lake', english('Stillmere', 'Stillmere is one of the deepest lakes in Wales.')],
  ['performer', english('Ann Example', 'Ann Example is a film and television actress.')],
  ['writer', english('Ann Example', 'Ann Example was a poet, lawyer and politician.')],
  ['country', english('Norland', 'Norland is a kingdom in the north.')],
  ['realm', english('Norland', 'Norland was a kingdom in the north.')],
  ['war', english('Salt War', 'The Salt War was a period of unrest in Norland.')],
  ['landform', english('Fjord', 'A fjord is a narrow bay between cliffs.')],
  ['office', english('Reeve', 'A reeve was a judge of a shire.')],
  ['history', english('History of Norland', 'The history of Norland begins with the Romans.')],
  ['bird', turkish('Sazcı', 'Sazcı, sulak alanlarda yaşayan bir kuş türüdür.')],
  ['town', turkish('Akçaova', "Akçaova, Ege'nin en eski şehirlerinden biridir.\nNüfusu azdır.")],
  ['book', turkish('Uzun Kış', "Uzun Kış, Ayşe Örnek'in ilk kitabıdır ve çok satmıştır.")],
  ['writer', turkish('Ayşe Örnek', 'Ayşe Örnek (d. 1950), Türk şair, avukat ve siyasetçidir.')],
  ['band', turkish('Lodos', "Lodos, İzmir'de kurulan rock grubu.")],
  ['battle', turkish('Tuzla Muharebesi', 'Tuzla Muharebesi, iki beylik arasındaki savaştır.')],
])('finds the kind %s (%#)', (kind, card) => {
  expect(kindOf(card)).toBe(kind);
});
