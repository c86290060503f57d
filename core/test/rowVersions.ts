import fc from 'fast-check';
import { CATEGORIES } from '../src/model/category';
import { covering, UNREAD } from '../src/reading/coverage';
import { enrol } from '../src/review/schedule';
import type { Row, RowKind } from '../src/sync/rows';
import { makeCard } from './cards';
import { makeQuote } from './quotes';
import { makeDay, makeRecent, makeSaved, makeTombstone } from './rows';

// Few values, so that ties are common.
const few = fc.nat(2);

const card = fc.constantFrom(null, 'A thing').map((description) => makeCard(1, { description }));

const saved = fc.oneof(
  few.map((stamp) => makeTombstone('saved', 1, stamp)),
  fc.record({ stamp: few, savedAt: few, card }).map((fields) => ({ ...makeSaved(1), ...fields })),
);

const progress = fc.constantFrom(0.5, 1);

const recent = fc.oneof(
  few.map((stamp) => makeTombstone('recent', 1, stamp)),
  fc
    .record({ stamp: few, progress, counted: fc.boolean() })
    .map((fields) => ({ ...makeTombstone('recent', 1), ...fields })),
  fc
    .record({ stamp: few, readAt: few, card, progress, counted: fc.boolean() })
    .map((fields) => ({ ...makeRecent(1), ...fields })),
);

/** Some have their ids blanked. */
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

const place = fc
  .record({
    stamp: few,
    line: fc.option(few.map((block) => ({ block, share: 0, landmarks: null }))),
    read: few.map((third) => covering(UNREAD, third / 3, (third + 1) / 3)),
    minutes: fc.option(few.map((left) => ({ whole: 2, left }))),
  })
  .map((fields) => ({ kind: 'place' as const, id: 'en:1', ...fields }));

const review = fc
  .record({
    stamp: few,
    ended: fc.boolean(),
    rights: few,
    wasRight: fc.constantFrom(null, true, false),
    timesAsked: few,
    askedOn: fc.constantFrom(null, '2027-03-10'),
    dropped: fc.subarray(['person.a.0', 'title.b.0', 'year.c.4']),
  })
  .map((fields) => ({
    ...(!fields.ended && enrol(makeCard(1), '2027-03-09')),
    ...fields,
    kind: 'review',
    id: 'en:1',
  }));

const highlight = fc
  .record({ stamp: few, edit: fc.constantFrom(1, 2), note: fc.constantFrom(null, '', 'Why?') })
  .map(({ note, ...fields }) => ({
    ...fields,
    kind: 'highlight',
    id: 'en:1#key/writer',
    deleted: note === null,
    ...(note !== null && { title: 'Coffee', quote: makeQuote(), note, madeAt: 1 }),
  }));

const list = fc
  .record({ stamp: few, name: fc.constantFrom(null, 'Space', 'Garden') })
  .map(({ stamp, name }) => ({
    kind: 'list',
    id: 'a1',
    stamp,
    deleted: name === null,
    ...(name !== null && { name, madeAt: 1 }),
  }));

const thereOrNot = (kind: RowKind, id: string) =>
  fc.record({ stamp: few, deleted: fc.boolean() }).map((fields) => ({ kind, id, ...fields }));

/** Versions of one row of each kind. The merge laws and the convergence test cover every kind listed here. */
export const ROW_VERSIONS: Record<RowKind, fc.Arbitrary<Row>> = {
  day,
  finished: thereOrNot('finished', 'en:1'),
  highlight,
  list,
  listEntry: thereOrNot('listEntry', 'a1/en:1'),
  place,
  recent,
  review,
  saved,
};
