import { fsrs, Rating, S_MAX, S_MIN } from 'ts-fsrs';
import * as v from 'valibot';
import { calendarDateSchema, DAY_MS, type CalendarDate } from '../model/calendar';
import { cardSchema, type Card } from '../model/card';
import { between } from '../model/numbers';
import { instantSchema } from '../sync/stamp';

/** How well the reader knows one article. Stability and difficulty are those of FSRS. */
export const reviewSchema = v.object({
  card: cardSchema,
  stability: between(S_MIN, S_MAX),
  difficulty: between(1, 10),
  /** The day of the last answer, or of the read until there is one. */
  date: calendarDateSchema,
  lastAnswer: v.nullable(
    v.object({ at: instantSchema, right: v.boolean(), inQuiz: v.optional(v.boolean()) }),
  ),
});

export type Review = v.InferOutput<typeof reviewSchema>;
type Answer = NonNullable<Review['lastAnswer']>;

// An article is asked at most once a day, so the steps of minutes are off.
const memory = fsrs({ enable_short_term: false });

/** Negative for a review that is dated after today. */
export function daysSince({ date }: Review, today: CalendarDate): number {
  return (Date.parse(today) - Date.parse(date)) / DAY_MS;
}

/** Reading proves less than recalling does, so it starts as a hard answer: due the next day. */
export function enrol(card: Card, date: CalendarDate): Review {
  return { card, ...memory.next_state(null, 0, Rating.Hard), date, lastAnswer: null };
}

export function answered(review: Review, answer: Answer, today: CalendarDate): Review {
  const elapsed = Math.max(0, daysSince(review, today));
  const next = memory.next_state(review, elapsed, answer.right ? Rating.Good : Rating.Again);
  return { card: review.card, ...next, date: today, lastAnswer: answer };
}

/** The days after its date on which a review falls due. */
export function intervalOf({ stability }: Review): number {
  return memory.next_interval(stability, 0);
}

export function chanceOfRecall(review: Review, today: CalendarDate): number {
  return memory.forgetting_curve(Math.max(0, daysSince(review, today)), review.stability);
}

/** Any answer is later than a mere read, so reading an article on a new phone loses no history. */
export function isLater(review: Review, other: Review): boolean {
  const lead = (review.lastAnswer?.at ?? -1) - (other.lastAnswer?.at ?? -1);
  return lead === 0 ? review.date > other.date : lead > 0;
}

export function wasMissed({ lastAnswer }: Review): boolean {
  return lastAnswer?.right === false;
}

export function wasReviewedOn({ date, lastAnswer }: Review, today: CalendarDate): boolean {
  return date === today && lastAnswer !== null && !lastAnswer.inQuiz;
}

/** A miss in the quiz counts as one in review, but neither takes nor puts off a review of the day. */
export function missedInQuiz(review: Review, at: number, today: CalendarDate): Review {
  if (wasMissed(review)) return review;

  const miss = { at, right: false, inQuiz: !wasReviewedOn(review, today) };
  const isDue = daysSince(review, today) >= intervalOf(review);
  return isDue ? { ...review, lastAnswer: miss } : answered(review, miss, today);
}
