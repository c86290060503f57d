import { addDays, daysBetween, type CalendarDate } from '../src/model/calendar';
import { planDay, type DayPlan } from '../src/review/due';
import { isLearned, type Review } from '../src/review/review';
import { answered, enrol } from '../src/review/schedule';
import { beyondWaiting } from '../src/review/waiting';
import { makeCard } from './cards';
import { seededRandom } from './random';

const FIRST_DAY = '2027-01-01';
const SHARE_RIGHT = 0.85;

interface Habit {
  seed: string;
  days: number;
  readsPerDay: number;
  isAway?(day: number): boolean;
}

export interface Day extends Pick<DayPlan, 'keptUp' | 'waiting'> {
  day: number;
  questions: number;
  /** Due by this day, and still not asked at its end. */
  overdue: number;
}

export interface Read {
  day: number;
  /** How many days after the read each question came. */
  askedAfter: number[];
  learned: boolean;
}

/** A reader who answers every question of the day, 85% of them rightly, and then reads. */
export function liveThrough(habit: Habit): { days: Day[]; reads: Read[] } {
  const random = seededRandom(habit.seed);
  const reviews = new Map<string, Review>();
  const reads = new Map<string, Read>();
  const days: Day[] = [];

  function ask(review: Review, today: CalendarDate): void {
    const after = answered(review, { key: 'key', right: random() < SHARE_RIGHT }, today);
    const read = reads.get(review.id) as Read;
    read.askedAfter.push(daysBetween(FIRST_DAY, today) - read.day);
    read.learned = isLearned(after);

    if (read.learned) reviews.delete(review.id);
    else reviews.set(review.id, after);
  }

  for (let day = 0; day < habit.days; day++) {
    const today = addDays(FIRST_DAY, day);
    const isHere = !habit.isAway?.(day);
    const { due, keptUp, waiting } = planDay([...reviews.values()], [], today);
    if (isHere) due.forEach((review) => ask(review, today));

    const overdue = [...reviews.values()].filter(({ dueOn }) => dueOn <= today).length;
    days.push({ day, questions: isHere ? due.length : 0, overdue, keptUp, waiting });

    for (let count = 0; isHere && count < habit.readsPerDay; count++) {
      const review = enrol(makeCard(reads.size + 1), today);
      reviews.set(review.id, review);
      reads.set(review.id, { day, askedAfter: [], learned: false });
    }
    for (const { id } of beyondWaiting([...reviews.values()])) reviews.delete(id);
  }
  return { days, reads: [...reads.values()] };
}
