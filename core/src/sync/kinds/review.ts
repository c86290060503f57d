import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { isOfItsCard, MOST_KEYS, reviewSchema } from '../../review/review';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later, sortedSet } from '../versions';

/** Twenty questions a day keep about 170 under way. The rest is room for passages, and those that have ended. */
export const REVIEWS_KEPT = 500;

const stamped = { kind: v.literal('review'), stamp: instantSchema };

/**
 * All that is left of a review that was learned or stopped. It is no tombstone, since it has to reach
 * an account that is joined later, or a new phone would start the review again from the recent read.
 */
const outcome = v.pick(reviewSchema, [
  'id',
  'askedOn',
  'timesAsked',
  'rights',
  'wasRight',
  'dropped',
]);

const schema = selfVersioned({
  version: 1,
  schema: v.pipe(
    v.variant('ended', [
      v.object({ ...stamped, ended: v.literal(false), ...reviewSchema.entries }),
      v.object({ ...stamped, ended: v.literal(true), ...outcome.entries }),
    ]),
    v.check((row) => row.ended || isOfItsCard(row), 'the card must be that of the row'),
    v.transform((row) => ({ ...row, dropped: sortedSet(row.dropped) })),
  ),
});

export type ReviewRow = v.InferOutput<typeof schema>;

/** The later version, without the questions that were dropped on either device. */
function merge(a: ReviewRow, b: ReviewRow): ReviewRow {
  const last = later<ReviewRow>({ ...a, dropped: [] }, { ...b, dropped: [] });
  return { ...last, dropped: sortedSet([...a.dropped, ...b.dropped]).slice(0, MOST_KEYS) };
}

export const review: Kind<ReviewRow> = {
  table: 'reviewsUnderWay',
  schema,
  merge,
  stamp: { times: [] },
  retention: { cap: REVIEWS_KEPT },
};
