import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { articleIdSchema } from '../../model/card';
import { wholeNumber } from '../../model/numbers';
import { coverageSchema, joinCoverage, UNREAD } from '../../reading/coverage';
import { lineSchema } from '../../reading/line';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';

/** More than there are recent reads, since a saved article may wait long to be finished. */
const PLACES_KEPT = 500;

const schema = selfVersioned({
  version: 1,
  schema: v.object({
    kind: v.literal('place'),
    id: articleIdSchema,
    stamp: instantSchema,
    /** Null for an article that was finished, or left at its title. */
    line: v.nullable(lineSchema),
    read: coverageSchema,
    /** How long the article takes in all, and from the line on. Null until it has been measured. */
    minutes: v.nullable(v.object({ whole: wholeNumber(0), left: wholeNumber(0) })),
  }),
});

/** Where an article was left, and how much of it was read. */
export type PlaceRow = v.InferOutput<typeof schema>;

/** The later line, with all that was read on either device. */
function merge(a: PlaceRow, b: PlaceRow): PlaceRow {
  const last = later({ ...a, read: UNREAD }, { ...b, read: UNREAD });
  return { ...last, read: joinCoverage(a.read, b.read) };
}

export const place: Kind<PlaceRow> = {
  table: 'readingPlaces',
  schema,
  merge,
  stamp: { times: [] },
  retention: { cap: PLACES_KEPT },
};
