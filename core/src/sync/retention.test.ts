import fc from 'fast-check';
import { makeRecent, makeTombstone } from '../../test/rows';
import { keepsIds } from './kinds/day';
import { mergeRows } from './merge';
import { beyondCap, shownRecent } from './retention';
import type { Row } from './rows';

const reads = (count: number) =>
  Array.from({ length: count }, (_, index) => makeRecent(index + 1, index + 1));

test('the newest 200 recent rows are kept, tombstones among them', () => {
  const rows = [...reads(200), makeTombstone('recent', 900, 900)];

  expect(beyondCap('recent', rows).map(({ id }) => id)).toEqual(['en:1']);
});

test('the same rows are kept in whatever batches they arrive', () => {
  const keep = (batches: Row[][]) => {
    const held = new Map<string, Row>();
    for (const batch of batches) {
      for (const row of batch) held.set(row.id, mergeRows(held.get(row.id), row));
      for (const { id } of beyondCap('recent', [...held.values()])) held.delete(id);
    }
    return [...held.values()].map(({ id, stamp }) => `${id} ${stamp}`).sort();
  };
  const row = fc
    .tuple(fc.integer({ min: 1, max: 400 }), fc.nat(20))
    .map(([pageId, stamp]) => makeTombstone('recent', pageId, stamp));
  const batch = fc.array(row, { minLength: 250, maxLength: 300 });

  fc.assert(
    fc.property(batch, batch, batch, (a, b, c) =>
      expect(keep([c, a, b, a])).toEqual(keep([[...a, ...b, ...c]])),
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('the newest 100 live rows are shown', () => {
  const shown = shownRecent([...reads(150), makeTombstone('recent', 900, 900)]);

  expect(shown).toHaveLength(100);
  expect([shown.at(0)?.id, shown.at(-1)?.id]).toEqual(['en:150', 'en:51']);
});

test('a row that is put back returns to its place', () => {
  const rows = [makeRecent(1, 10), { ...makeRecent(2, 20), stamp: 99 }, makeRecent(3, 30)];

  expect(shownRecent(rows).map(({ id }) => id)).toEqual(['en:3', 'en:2', 'en:1']);
});

test('the server keeps the ids of the last 30 days, and none of a day far ahead', () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-04-01', '2035-01-01'];
  const kept = dates.filter((date) => keepsIds(date, Date.parse('2027-03-31T23:00Z')));
  expect(kept).toEqual(['2027-03-01', '2027-04-01']);
});
