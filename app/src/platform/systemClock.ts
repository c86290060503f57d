import type { Clock } from './services';

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffset: () => -new Date().getTimezoneOffset(),
};
