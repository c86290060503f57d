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
  ['station', english('Marl Field', 'Marl Field is an airport serving Eastwick.')],
  ['band', english('The Reeds', 'The Reeds were a folk duo, consisting of two sisters.')],
  ['battle', english('Siege of Marl', 'Marl was a walled town, besieged for a year.')],
  ['office', english('Duke of Marl', 'The Duke of Marl was the commander of its garrison.')],
  ['concept', english('Disease', 'A disease is a disorder of a living body.')],
  ['mammal', english('Marl whale', 'The Marl whale is a marine mammal.', 'Large animal')],
  ['concept', english('Secret file', 'A secret file is material that a government hides by law.')],
  ['region', english('East Bank', 'The East Bank is a territory beside the Marl.')],
  ['town', english('Norby', 'Norby is a city on the Marl.', 'Prefecture of Norland')],
  ['game', turkish('Dokuztaş', 'Dokuztaş, iki kişilik bir strateji oyunudur.')],
  ['ruler', turkish('III. Orhan', 'III. Orhan, beyliğin kurucusudur.')],
  ['town', turkish('Kumdur', 'Kumdur, ovanın ortasındaki bir şehirdir.')],
  ['deity', turkish('Ulgar', 'Ulgar, eski fırtına tanrılarından birinin adıdır.')],
  ['bird', turkish('Sazcı', 'Sazcı, sulak alanlarda yaşayan bir kuş türüdür.')],
  ['town', turkish('Akçaova', "Akçaova, Ege'nin en eski şehirlerinden biridir.\nNüfusu azdır.")],
  ['book', turkish('Uzun Kış', "Uzun Kış, Ayşe Örnek'in ilk kitabıdır ve çok satmıştır.")],
  ['writer', turkish('Ayşe Örnek', 'Ayşe Örnek (d. 1950), Türk şair, avukat ve siyasetçidir.')],
  ['band', turkish('Lodos', "Lodos, İzmir'de kurulan rock grubu.")],
  ['battle', turkish('Tuzla Muharebesi', 'Tuzla Muharebesi, iki beylik arasındaki savaştır.')],
])('finds the kind %s (%#)', (kind, card) => {
  expect(kindOf(card)).toBe(kind);
});
