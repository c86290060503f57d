import * as v from 'valibot';

/** A day on the reader's calendar, `YYYY-MM-DD`. Such strings sort by date. */
export type CalendarDate = string;

const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Dates are counted on the UTC grid, where every day has 24 hours, so no clock change can reach them.
const dateAt = (utcMs: number): CalendarDate => new Date(utcMs).toISOString().slice(0, 10);

export const calendarDateSchema = v.pipe(
  v.string(),
  v.check((date) => /^\d{4}-\d\d-\d\d$/.test(date) && dateAt(Date.parse(date) || 0) === date),
);

/** `utcOffset` is in minutes east of Greenwich: 180 in Istanbul. */
export function localDate(now: number, utcOffset: number): CalendarDate {
  return dateAt(now + utcOffset * MINUTE_MS);
}

export function msUntilMidnight(now: number, utcOffset: number): number {
  return DAY_MS - ((now + utcOffset * MINUTE_MS) % DAY_MS);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateAt(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
