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

/** The current streak, from no more days than it is long. */
export function currentStreak(
  dayAt: (date: CalendarDate) => DayRow | undefined,
  today: CalendarDate,
): number {
  const days: DayRow[] = [];

  for (let date = addDays(today, 1); ; date = addDays(date, -1)) {
    const day = dayAt(date);
    if (day && goalMet(day)) days.push(day);
    else if (date < today) return streakOf(days, today).current;
  }
}

/** The 14 days that end today, oldest first, with days of no reading filled in. */
export function lastDays(days: readonly DayRow[], today: CalendarDate): DayRow[] {
  const byDate = new Map(days.map((day) => [day.id, day]));

  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const date = addDays(today, index + 1 - CHART_DAYS);
    return byDate.get(date) ?? emptyDay(date);
  });
}
