import { addDays, daysBetween, type CalendarDate } from '../model/calendar';
import { DAILY_GOAL } from '../progress/day';
import { isUnderWay, type Review } from './review';

export const REVIEWS_PER_DAY = 20;
/** So many of a day's questions are set aside for reads that have never been asked. */
export const NEW_PER_DAY = DAILY_GOAL;

/** What is later than this was left by time away, and gives way to what is on time. */
const MOST_DAYS_LATE = 7;
/** A date further ahead comes from a wrong clock, and must not put a review off for years. */
const MOST_DAYS_AHEAD = 60;

export interface DayPlan {
  /** What is left to ask today, in order. */
  due: Review[];
  askedToday: number;
  /** How many are under way, or start today. */
  keptUp: number;
  /** How many reads are past their first day, and have found no room. */
  waiting: number;
  /** Until the next question after today's. Null when none is to come. */
  daysToNext: number | null;
}

type Asked = Pick<Review, 'askedOn' | 'timesAsked'>;

export function dueBy(today: CalendarDate): (review: Review) => boolean {
  const farthest = addDays(today, MOST_DAYS_AHEAD);
  return ({ dueOn }) => dueOn <= today || dueOn > farthest;
}

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

// The id settles a tie, so that every device makes the same plan.
const missesFirst = (a: Review, b: Review): number =>
  Number(b.wasRight === false) - Number(a.wasRight === false) || compare(a.id, b.id);
const oldestFirst = (a: Review, b: Review): number =>
  compare(a.dueOn, b.dueOn) || missesFirst(a, b);
const newestFirst = (a: Review, b: Review): number =>
  compare(b.dueOn, a.dueOn) || missesFirst(a, b);

/** Those due since the date in their turn, and then the older ones, the least forgotten first. */
function inOrder(reviews: readonly Review[], since: CalendarDate): Review[] {
  return [
    ...reviews.filter(({ dueOn }) => dueOn >= since).sort(oldestFirst),
    ...reviews.filter(({ dueOn }) => dueOn < since).sort(newestFirst),
  ];
}

/**
 * Fills the day: a goal's worth of new reads, then what is under way, then more new reads. So review
 * takes on no more than it can finish. `ended` are those that were learned or stopped.
 */
export function planDay(
  reviews: readonly Review[],
  ended: readonly Asked[],
  today: CalendarDate,
): DayPlan {
  const asked = [...reviews, ...ended].filter(({ askedOn }) => askedOn === today);
  const started = asked.filter(({ timesAsked }) => timesAsked === 1).length;
  const setAside = Math.max(0, NEW_PER_DAY - started);

  const ready = reviews.filter(dueBy(today));
  const underWay = inOrder(ready.filter(isUnderWay), addDays(today, -MOST_DAYS_LATE));
  const unasked = inOrder(
    ready.filter((review) => !isUnderWay(review)),
    addDays(today, -1),
  );

  const room = Math.max(0, REVIEWS_PER_DAY - asked.length);
  const due = [...unasked.slice(0, setAside), ...underWay, ...unasked.slice(setAside)].slice(
    0,
    room,
  );
  const starting = due.filter((review) => !isUnderWay(review)).length;
  const [next] = reviews.filter((review) => !due.includes(review)).sort(oldestFirst);

  return {
    due,
    askedToday: asked.length,
    keptUp: reviews.filter(isUnderWay).length + starting,
    waiting: unasked.length - starting,
    daysToNext: next ? Math.max(1, daysBetween(today, next.dueOn)) : null,
  };
}
