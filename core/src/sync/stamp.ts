import { DAY_MS } from '../model/calendar';
import { clamp, wholeNumber } from '../model/numbers';

// The last instant that `Date` can hold, so every stored time can be shown.
const END_OF_TIME = 8_640_000_000_000_000;

/** Milliseconds since 1970: a stamp, or a time that the reader sees. */
export const instantSchema = wholeNumber(0, END_OF_TIME);

/** Orders an edit after everything that the device has seen, however slow its clock is. */
export function nextStamp(now: number, highestSeen: number): number {
  return clamp(now, highestSeen + 1, END_OF_TIME);
}

/** The server refuses such a stamp, which would outrank every edit until its time came. */
export function isFutureStamp(stamp: number, serverTime: number): boolean {
  return stamp > serverTime + DAY_MS;
}
