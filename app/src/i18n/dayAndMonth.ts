import type { CalendarDate } from '@learning-feed/core/model/calendar';

/** The twelve `names` are given, since the first use of `Intl` would hold a card up for a frame or more. */
export function dayAndMonth(date: CalendarDate, names: string): { day: number; month: string } {
  const moment = new Date(date);
  return { day: moment.getUTCDate(), month: names.split(' ')[moment.getUTCMonth()] ?? '' };
}
