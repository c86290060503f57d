import { addDays, type CalendarDate } from '../model/calendar';
import { sum } from '../model/numbers';
import type { DayRow } from '../sync/rows';
import { dayXp, emptyDay, goalMet } from './day';

const CHART_DAYS = 14;

export interface Streak {
  current: number;
  best: number;
}

export function totalXp(days: readonly DayRow[]): number {
  return sum(days.map(dayXp));
}

/**
 * A streak lasts until a whole day is missed. Tomorrow counts, since a reader who flies west has
 * lived it already; later dates come from a wrong clock.
 */
export function streakOf(days: readonly DayRow[], today: CalendarDate): Streak {
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const goalDates = days.filter((day) => goalMet(day) && day.id <= tomorrow).map((day) => day.id);

  const streak = { current: 0, best: 0 };
  let length = 0;
  let next: CalendarDate | undefined;

  for (const date of goalDates.sort()) {
    length = date === next ? length + 1 : 1;
    next = addDays(date, 1);
    streak.best = Math.max(streak.best, length);
    if (date >= yesterday) streak.current = Math.max(streak.current, length);
  }
  return streak;
}

type DayAt = (date: CalendarDate) => DayRow | undefined;

/** Days in a row on which the goal was met. A met goal stays met, so a run is never wrong later. */
interface Run {
  last: CalendarDate;
  length: number;
}

const isMet = (day: DayRow | undefined): boolean => day !== undefined && goalMet(day);

/** The run that ends on `last`. The days of a known one are not read again. */
export function runUpTo(last: CalendarDate, dayAt: DayAt, known?: Run): Run {
  for (let length = 0; ;) {
    const date = addDays(last, -length);

    if (date === known?.last && known.length > 0) length += known.length;
    else if (isMet(dayAt(date))) length += 1;
    else return { last, length };
  }
}

/** The current streak as `streakOf` tells it, from the run that ends yesterday. */
export function currentStreak({ last, length }: Run, dayAt: DayAt): number {
  const tomorrow = Number(isMet(dayAt(addDays(last, 2))));
  return isMet(dayAt(addDays(last, 1))) ? length + 1 + tomorrow : Math.max(length, tomorrow);
}

/** The 14 days that end today, oldest first, with days of no reading filled in. */
export function lastDays(days: readonly DayRow[], today: CalendarDate): DayRow[] {
  const byDate = new Map(days.map((day) => [day.id, day]));

  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const date = addDays(today, index + 1 - CHART_DAYS);
    return byDate.get(date) ?? emptyDay(date);
  });
}
