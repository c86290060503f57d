import { makeCard } from '../../test/cards';
import { makePath } from '../../test/paths';
import { withStep } from './steps';

const drawn = [
  { category: 'history', surprise: true },
  { category: 'sports', surprise: false },
  { category: 'history', surprise: false },
  { category: 'history', surprise: false },
].map((slot, at) => ({
  card: makeCard(1 + at),
  origin: null,
  wording: { line: 'Another card.', hook: null },
  slot,
}));

const card = makeCard(9);
const pageIdsWith = (category) =>
  withStep(drawn, [{ card, category, path: makePath([card]) }]).map((each) => each.card.pageId);

test('a step takes one slot of its own category, and never a surprise', () => {
  expect(pageIdsWith('history')).toEqual([1, 2, 9, 4]);
  expect(pageIdsWith('nature')).toEqual([1, 2, 3, 4]);
});

test('a step does not say the words of the card whose slot it took', () => {
  const [, step] = withStep(drawn, [{ card, category: 'sports', path: makePath([card]) }]);
  expect(step.card).toBe(card);
  expect(step.wording).toBeUndefined();
});
