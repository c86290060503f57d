import { cardFromLead } from '../../test/extracts';
import { isGrim, isGrimLine } from './grim';

it.each([
  ['The king is assassinated in Orva.', true],
  ['A bomb explodes, killing twelve.', true],
  ["Kral, Orva'da suikasta uğradı.", true],
  ['The killer whale is a dolphin.', false],
  ['A virus attacks the cell.', false],
  ['Katil balina, bir yunustur.', false],
  ['Yarışa yüz kişi katıldı.', false],
])('takes %j for grim: %s', (line, grim) => {
  expect(isGrimLine(line)).toBe(grim);
});

it.each([
  ['Orva massacre', 'It took place in 1900.', true],
  ['Tom Roe', 'Tom Roe was an officer. He ran a death camp and planned a genocide.', true],
  ['Tom Roe', 'Tom Roe was a poet. He was killed in a storm.', false],
])('takes the card %s, %j for grim: %s', (title, lead, grim) => {
  expect(isGrim(cardFromLead(1, title, lead))).toBe(grim);
});
