import { DAY_MS } from '../model/calendar';
import { isStamped, KINDS, type Row, type StampedRow } from './rows';
import { isFutureStamp, nextStamp } from './stamp';

// Lists sort by the time shown, so a wrong one would pin its row to the top on every device.
function shownNoLaterThan(row: StampedRow, time: number): StampedRow {
  const ahead = Object.entries(row).filter(
    ([field, value]) => KINDS[row.kind].stamp?.times.includes(field) && Number(value) > time,
  );
  return { ...row, ...Object.fromEntries(ahead.map(([field]) => [field, time])) };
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
    .filter(isStamped)
    .filter((row) => isFutureStamp(row.stamp, serverTime))
    .sort((a, b) => a.stamp - b.stamp)
    .map((row, index) => shownNoLaterThan({ ...row, stamp: first + index }, serverTime + index));
}
