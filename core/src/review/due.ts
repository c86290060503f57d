import type { CalendarDate } from '../model/calendar';
import { daysSince, intervalOf, wasMissed, wasReviewedOn, type Review } from './review';

export const REVIEWS_PER_DAY = 10;

/** A date after tomorrow comes from a wrong clock, and must not put a review off for years. */
function daysOverdue(review: Review, today: CalendarDate): number {
  const elapsed = daysSince(review, today);
  return elapsed < -1 ? 0 : elapsed - intervalOf(review);
}

export function answeredOn(reviews: readonly Review[], today: CalendarDate): number {
  return reviews.filter((review) => wasReviewedOn(review, today)).length;
}

/**
 * What is left to ask today: misses first, then what fell due last, which is the least forgotten.
 * The rest waits uncounted for a day with room, so time away leaves no debt.
 */
export function dueReviews(reviews: readonly Review[], today: CalendarDate): Review[] {
  const room = Math.max(0, REVIEWS_PER_DAY - answeredOn(reviews, today));

  return reviews
    .map((review) => ({
      review,
      missed: Number(wasMissed(review)),
      overdue: daysOverdue(review, today),
    }))
    .filter(({ overdue }) => overdue >= 0)
    .sort((a, b) => b.missed - a.missed || a.overdue - b.overdue)
    .slice(0, room)
    .map(({ review }) => review);
}
