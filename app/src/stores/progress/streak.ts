import { addDays, calendarDateSchema, type CalendarDate } from '@learning-feed/core/model/calendar';
import { wholeNumber } from '@learning-feed/core/model/numbers';
import { currentStreak, runUpTo } from '@learning-feed/core/progress/history';
import type { DayRow } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';

interface Needs {
  storage: Storage;
  replica: Replica;
}

/** Tells the streak on a day. It remembers the run up to the day before, so a launch reads only the days since. */
export function createStreak({ storage, replica }: Needs): (today: CalendarDate) => number {
  const record = storage.record('goalRun', {
    owner: 'account',
    version: 1,
    schema: v.object({ last: calendarDateSchema, length: wholeNumber(1) }),
  });
  const dayAt = (date: CalendarDate): DayRow | undefined => replica.get('day', date);

  return (today) => {
    const known = record.read();
    const run = runUpTo(addDays(today, -1), dayAt, known);

    const isNews = run.last !== known?.last || run.length !== known.length;
    if (isNews && run.length > 0) record.write(run);
    return currentStreak(run, dayAt);
  };
}
