import type { AnyRow } from './kind';
import { KINDS, type RecentRead, type Row, type RowKind, type RowOf } from './rows';

export const RECENT_SHOWN = 100;

const newestFirst = (a: AnyRow, b: AnyRow): number =>
  (b.stamp ?? 0) - (a.stamp ?? 0) || (a.id < b.id ? 1 : -1);

/** The rows of a kind to drop. Devices and the server drop the same ones, so none needs a tombstone. */
export function beyondCap<R extends Row>(kind: RowKind, rows: readonly R[]): R[] {
  return [...rows].sort(newestFirst).slice(KINDS[kind].retention.cap ?? Infinity);
}

/** The recent reads as the reader sees them, the last read first. */
export function shownRecent(rows: readonly RowOf<'recent'>[]): RecentRead[] {
  return rows
    .filter((row) => !row.deleted)
    .sort(newestFirst)
    .slice(0, RECENT_SHOWN)
    .sort((a, b) => b.readAt - a.readAt || newestFirst(a, b));
}
