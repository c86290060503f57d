import fc from 'fast-check';
import * as v from 'valibot';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../test/rows';
import { CATEGORIES } from '../model/category';
import { dayXp, goalMet } from '../progress/day';
import { mergeRows, sameRow } from './merge';
import { blankIds } from './retention';
import { MAX_READS_PER_DAY, rowSchema, type Row } from './rows';

// Few values, so that ties are common.
const few = fc.nat(2);

const saved = fc.oneof(
  few.map((stamp) => makeTombstone('saved', 1, stamp)),
  fc.tuple(few, few).map(([stamp, savedAt]) => ({ ...makeSaved(1, stamp), savedAt })),
);

const recent = fc.oneof(
  few.map((stamp) => makeTombstone('recent', 1, stamp)),
  fc.tuple(few, few, fc.boolean()).map(([stamp, halves, counted]) => ({
    ...makeRecent(1, stamp),
    progress: halves / 2,
    counted,
  })),
);

/** Versions of one day, some with their ids blanked. */
const day = fc
  .record({
    pageIds: fc.array(fc.integer({ min: 1, max: 8 })),
    categories: fc.subarray([...CATEGORIES].sort()),
    quizXp: fc.constantFrom(null, 0, 10, 25),
    blanked: fc.boolean(),
  })
  .map(({ pageIds, blanked, ...rest }) =>
    makeDay('2027-03-10', pageIds, { ...rest, ...(blanked && { articleIds: [] }) }),
  );

describe.each<[string, fc.Arbitrary<Row>]>([
  ['saved', saved],
  ['recent', recent],
  ['day', day],
])('merging %s rows', (_kind, row) => {
  const always = (check: (a: Row, b: Row, c: Row) => void) =>
    fc.assert(fc.property(row, row, row, check), { seed: 1, numRuns: 500 });

  test('is commutative', () => always((a, b) => expect(mergeRows(a, b)).toEqual(mergeRows(b, a))));

  test('is associative', () =>
    always((a, b, c) =>
      expect(mergeRows(mergeRows(a, b), c)).toEqual(mergeRows(a, mergeRows(b, c))),
    ));

  test('is idempotent', () => always((a) => expect(mergeRows(a, a)).toEqual(a)));

  test('gives a row that is stored as it is', () =>
    always((a, b) => expect(v.parse(rowSchema, mergeRows(a, b))).toEqual(mergeRows(a, b))));
});

test('the later edit wins, and a removal wins a tie', () => {
  const removal = makeTombstone('saved', 1, 20);

  expect(mergeRows<Row>(makeSaved(1, 19), removal)).toBe(removal);
  expect(mergeRows<Row>(makeSaved(1, 20), removal)).toBe(removal);
  expect(mergeRows<Row>(makeSaved(1, 21), removal)).toEqual(makeSaved(1, 21));
});

test('the order of keys does not make two rows differ', () => {
  const row = makeSaved(1);
  const { title, ...rest } = row.card;

  expect(sameRow(row, { ...row, card: { ...rest, title } })).toBe(true);
  expect(sameRow(row, { ...row, card: { ...rest, title: 'Another' } })).toBe(false);
});

test('three reads on a phone and two on a tablet meet the goal', () => {
  const phone = makeDay('2027-03-10', [1, 2, 3], { categories: ['science'] });
  const tablet = makeDay('2027-03-10', [4, 5], { categories: ['nature', 'science'], quizXp: 15 });
  const both = mergeRows(phone, tablet);

  expect(both.articlesRead).toBe(5);
  expect(goalMet(both)).toBe(true);
  expect(dayXp(both)).toBe(50 + 10 + 20 + 15);
});

test('a day keeps its XP without its ids, and earns none for getting them back', () => {
  const whole = makeDay('2027-03-10', [1, 2, 3, 4, 5], { categories: ['history'] });

  expect(dayXp(blankIds(whole))).toBe(75);
  expect(mergeRows(blankIds(whole), whole)).toEqual(whole);
});

test('two full days merge into a valid one', () => {
  const full = (first: number) =>
    makeDay(
      '2027-03-10',
      Array.from({ length: MAX_READS_PER_DAY }, (_, index) => first + index),
    );

  expect(v.is(rowSchema, mergeRows(full(1), full(5000)))).toBe(true);
});
