import type { CalendarDate } from '@learning-feed/core/model/calendar';

/** Writes dates as "8 January". */
export function dayAndMonthIn(locale: string): (date: CalendarDate) => string {
  return (date) =>
    new Date(date).toLocaleDateString(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });
}
