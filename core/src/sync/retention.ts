import { addDays, localDate, type CalendarDate } from '../model/calendar';
import type { DayRow, RecentRead, RecentRow } from './rows';

/** Twice what is shown, so that tombstones have room to last. */
export const RECENT_KEPT = 200;
export const RECENT_SHOWN = 100;
const DAY_IDS_KEPT_DAYS = 30;

type Ranked = Pick<RecentRow, 'id' | 'stamp'>;

const newestFirst = (a: Ranked, b: Ranked): number => b.stamp - a.stamp || (a.id < b.id ? 1 : -1);

/** The recent rows to drop. Devices and the server drop the same ones, so none needs a tombstone. */
export function beyondRecentCap<R extends Ranked>(rows: readonly R[]): R[] {
  return [...rows].sort(newestFirst).slice(RECENT_KEPT);
}

/** The recent reads as the reader sees them, the last read first. */
export function shownRecent(rows: readonly RecentRow[]): RecentRead[] {
  return rows
    .filter((row) => !row.deleted)
    .sort(newestFirst)
    .slice(0, RECENT_SHOWN)
    .sort((a, b) => b.readAt - a.readAt || newestFirst(a, b));
}

/** The server blanks the ids of days before this one, so that it holds no lasting reading history. */
export function oldestDayWithIds(serverTime: number): CalendarDate {
  return addDays(localDate(serverTime, 0), -DAY_IDS_KEPT_DAYS);
}

/** A day that a wrong clock dated years ahead would never grow old, so it keeps none either. */
export function keepsIds(date: CalendarDate, serverTime: number): boolean {
  const oldest = oldestDayWithIds(serverTime);
  return date >= oldest && date <= addDays(oldest, 2 * DAY_IDS_KEPT_DAYS);
}

export function blankIds(day: DayRow): DayRow {
  return { ...day, articleIds: [] };
}
