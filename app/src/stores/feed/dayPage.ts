import { calendarDateSchema } from '@learning-feed/core/model/calendar';
import { goalMet } from '@learning-feed/core/progress/day';
import type { PageSource } from './extraPages';
import type { FeedNeeds } from './feedNeeds';

/** The closing page of a day whose goal is met. It comes once. */
export function createDayPageSource({ storage, device, replica }: FeedNeeds): PageSource {
  const record = storage.record('closedDay', {
    owner: 'account',
    version: 1,
    schema: calendarDateSchema,
  });
  let closedDay = record.read();
  storage.onWipe(() => (closedDay = undefined));

  return {
    due() {
      const { today } = device.getState();
      if (closedDay === today) return null;

      const day = replica.get('day', today);
      return day && goalMet(day) ? { kind: 'day', key: today } : null;
    },

    seen() {
      closedDay = device.getState().today;
      record.write(closedDay);
    },
  };
}
