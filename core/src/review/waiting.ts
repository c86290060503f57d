import { isUnderWay, type Review } from './review';

/** More than the spare room of a reader who meets the goal gets through in half a year. */
export const WAITING_KEPT = 200;
/** So many more sync for a quiz's answer. Without a limit they would crowd out the reviews under way. */
export const QUIZZED_SYNCED = 100;

/** The reads that have waited longest for a first question, and are let go. */
export function beyondWaiting(reviews: readonly Review[]): Review[] {
  return reviews
    .filter((review) => !isUnderWay(review))
    .sort((a, b) => (a.dueOn + a.id < b.dueOn + b.id ? 1 : -1))
    .slice(WAITING_KEPT);
}
