import { DAY_MS } from '../model/calendar';
import type { Row, StampedRow } from './rows';
import { isFutureStamp, nextStamp } from './stamp';

// Lists sort by the time shown, so a wrong one would pin its row to the top on every device.
function shownNoLaterThan(row: StampedRow, time: number): StampedRow {
  if (row.deleted) return row;
  return row.kind === 'saved'
    ? { ...row, savedAt: Math.min(row.savedAt, time) }
    : { ...row, readAt: Math.min(row.readAt, time) };
}

/**
 * New versions of the rows that are stamped too far ahead. They keep their order, and still follow
 * `trustedStamp`, the highest that owes nothing to the device's clock.
 */
export function restamped(
  rows: readonly Row[],
  serverTime: number,
  trustedStamp: number,
): StampedRow[] {
  // Only a server whose own clock was wrong hands out a stamp that waiting a day would not cure.
  const outOfReach = isFutureStamp(trustedStamp, serverTime + DAY_MS);
  const first = nextStamp(serverTime, outOfReach ? 0 : trustedStamp);

  return rows
    .filter((row) => row.kind !== 'day')
    .filter((row) => isFutureStamp(row.stamp, serverTime))
    .sort((a, b) => a.stamp - b.stamp)
    .map((row, index) => shownNoLaterThan({ ...row, stamp: first + index }, serverTime + index));
}
