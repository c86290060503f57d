import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Language } from '@learning-feed/core/model/language';

export function dayAndMonthIn(language: Language): (date: CalendarDate) => string {
  // Making a format is slow, so a launch does not wait for it.
  let dates: Intl.DateTimeFormat | undefined;

  return (date) => {
    dates ??= new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });
    return dates.format(new Date(date));
  };
}
