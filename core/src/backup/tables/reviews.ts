import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { calendarDateSchema } from '../../model/calendar';
import { cardSchema } from '../../model/card';
import { between } from '../../model/numbers';
import { joined, rememberedSchema, type Remembered } from '../../review/remembered';
import { isOfItsCard, reviewSchema, type Review } from '../../review/review';
import { instantSchema } from '../../sync/stamp';
import type { BackedUp } from '../backedUp';

/** The one that more quizzes have asked, or else the earlier read. */
function mergeWaiting(held: Review, imported: Review): Review {
  const lead = imported.asked.length - held.asked.length;
  return lead > 0 || (lead === 0 && imported.dueOn < held.dueOn) ? imported : held;
}

/** Reads that review has not asked yet. From its first question on, a review is a row that syncs. */
export const waitingReviews: BackedUp<Review> = {
  schema: selfVersioned({ version: 1, schema: v.pipe(reviewSchema, v.check<Review>(isOfItsCard)) }),
  idOf: ({ id }) => id,
  merge: mergeWaiting,
};

/** A row for each category. */
export const remembered: BackedUp<Remembered> = {
  schema: selfVersioned({ version: 1, schema: rememberedSchema }),
  merge: joined,
};

const version1Schema = v.object({
  card: cardSchema,
  /** Stability, in days, and difficulty are those of FSRS. */
  stability: between(0.001, 36_500),
  difficulty: between(1, 10),
  /** The day of the last answer, or of the read until there is one. */
  date: calendarDateSchema,
  lastAnswer: v.nullable(
    v.object({ at: instantSchema, right: v.boolean(), inQuiz: v.optional(v.boolean()) }),
  ),
});

export type Version1Review = v.InferOutput<typeof version1Schema>;

/** Version 1's reviews, from a device or a file. They stay only until they have been upgraded. */
export const reviews: BackedUp<Version1Review> = {
  schema: selfVersioned({ version: 1, schema: version1Schema }),
  idOf: ({ card }) => card.id,
  merge: (held, imported) =>
    (imported.lastAnswer?.at ?? 0) > (held.lastAnswer?.at ?? 0) ? imported : held,
};
