import fc from 'fast-check';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../test/rows';
import { ROW_VERSIONS } from '../../test/rowVersions';
import { dayXp, goalMet } from '../progress/day';
import { blankIds, MAX_READS_PER_DAY } from './kinds/day';
import { mergeRows } from './merge';
import { readRow, type Row } from './rows';
import { sameRow } from './versions';

describe.each(Object.entries(ROW_VERSIONS))('merging %s rows', (_kind, row) => {
  const always = (check: (a: Row, b: Row, c: Row) => void) =>
    fc.assert(fc.property(row, row, row, check), { seed: 1, numRuns: 200 });

  test('is commutative', () => always((a, b) => expect(mergeRows(a, b)).toEqual(mergeRows(b, a))));

  test('is associative', () =>
    always((a, b, c) =>
      expect(mergeRows(mergeRows(a, b), c)).toEqual(mergeRows(a, mergeRows(b, c))),
    ));

  test('is idempotent', () => always((a) => expect(mergeRows(a, a)).toEqual(a)));

  test('gives a row that is stored as it is', () =>
    always((a, b) =>
      expect(readRow(mergeRows(a, b))).toEqual({ outcome: 'read', value: mergeRows(a, b) }),
    ));
});

test('the later edit wins, and a removal wins a tie', () => {
  const removal = makeTombstone('saved', 1, 20);

  expect(mergeRows<Row>(makeSaved(1, 19), removal)).toBe(removal);
  expect(mergeRows<Row>(makeSaved(1, 20), removal)).toBe(removal);
  expect(mergeRows<Row>(makeSaved(1, 21), removal)).toEqual(makeSaved(1, 21));
});

test('a later glance takes back nothing of a read, not even after a removal', () => {
  const read = { ...makeRecent(1, 10), progress: 1, counted: true };
  const glance = { ...makeRecent(1, 30), progress: 0.11 };
  const removed = mergeRows<Row>(read, makeTombstone('recent', 1, 20));

  expect(removed).not.toHaveProperty('card');
  for (const earlier of [read, removed])
    expect(mergeRows(earlier, glance)).toEqual({ ...glance, progress: 1, counted: true });
});

test('an edit outranks its own copy that lost a field on the way', () => {
  const whole = { ...makeSaved(1), aLaterField: 'kept' };

  expect(mergeRows(makeSaved(1), whole)).toBe(whole);
  expect(mergeRows({ ...whole, aLaterField: null }, whole)).toBe(whole);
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

  expect(readRow(mergeRows(full(1), full(5000))).outcome).toBe('read');
});
