import { sum } from '../model/numbers';
import type { AnyRow } from './kind';

function inKeyOrder(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

const content = (row: AnyRow): string => JSON.stringify(row, inKeyOrder);

function countValues(value: unknown): number {
  if (value === null || value === undefined) return 0;
  return typeof value === 'object' ? sum(Object.values(value).map(countValues)) : 1;
}

export function sameRow(a: AnyRow, b: AnyRow): boolean {
  return a === b || (a.stamp === b.stamp && content(a) === content(b));
}

/** The version with the greater stamp. On a tie a removal wins. */
export function later<R extends AnyRow & { stamp: number }>(a: R, b: R): R {
  if (a.stamp !== b.stamp) return a.stamp > b.stamp ? a : b;
  if (a.deleted !== b.deleted) return a.deleted ? a : b;

  // An edit that has passed through an older release comes back with fewer values.
  const surplus = countValues(a) - countValues(b);
  if (surplus !== 0) return surplus > 0 ? a : b;

  // Any order would do, as long as every device picks the same row.
  return content(a) >= content(b) ? a : b;
}

/** A set is kept as a sorted list, so that equal sets are equal JSON. */
export function sortedSet<T extends string>(items: readonly T[]): T[] {
  return [...new Set(items)].sort();
}
