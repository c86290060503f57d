import type { CalendarDate } from '../model/calendar';
import { CATEGORIES, type Category } from '../model/category';
import { chanceOfRecall, wasMissed, type Review } from './review';

/** An article that is read and never reviewed falls under this in about two weeks. */
const LEAST_CHANCE = 0.7;

interface Remembered {
  category: Category | null;
  count: number;
}

/** The categories in which the reader would still recall something, the fullest first. */
export function rememberedByCategory(
  reviews: readonly Review[],
  today: CalendarDate,
): Remembered[] {
  const remembered = reviews.filter(
    (review) => !wasMissed(review) && chanceOfRecall(review, today) >= LEAST_CHANCE,
  );

  return [...CATEGORIES, null]
    .map((category) => ({
      category,
      count: remembered.filter(({ card }) => card.category === category).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}
