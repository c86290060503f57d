import { cardFromLead } from '../../test/extracts';
import { worthOf } from './worth';

const card = (lead, overrides?) => cardFromLead(1, 'Orva', lead, overrides);
const plain = 'Orva is a lake in Norland.';
const record = `${plain} It is the deepest lake in the world.`;

it('ranks a record over a weaker fact, a definition and a cut sentence', () => {
  const worths = [
    record,
    `${plain} It is known for the many birds that stop there.`,
    plain,
    `Orva is a ${'very '.repeat(60)}cold lake.`,
  ].map((lead) => worthOf(card(lead)));

  expect(worths).toEqual([...new Set(worths)].sort((a, b) => b - a));
});

it('ranks any fact over a famous definition', () => {
  const weakest = `${plain} It is known for the many birds that stop there.`;
  expect(worthOf(card(weakest))).toBeGreaterThan(worthOf(card(plain), 1));
});

it('adds for fame and a picture, and stays within 1', () => {
  const pictured = { imageUrl: 'https://example.org/orva.jpg' };

  expect(worthOf(card(plain), 1)).toBeGreaterThan(worthOf(card(plain)));
  expect(worthOf(card(plain, pictured))).toBeGreaterThan(worthOf(card(plain)));
  expect(worthOf(card(record, pictured), 1)).toBeLessThanOrEqual(1);
});
