import { MAX_READS_PER_DAY, sortedSet, type DayRow, type Row, type StampedRow } from './rows';

function inKeyOrder(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

const content = (row: Row): string => JSON.stringify(row, inKeyOrder);

export function sameRow(a: Row, b: Row): boolean {
  if (a === b) return true;
  if (a.kind !== 'day' && b.kind !== 'day' && a.stamp !== b.stamp) return false;
  return content(a) === content(b);
}

function later(a: StampedRow, b: StampedRow): StampedRow {
  if (a.stamp !== b.stamp) return a.stamp > b.stamp ? a : b;
  if (a.deleted !== b.deleted) return a.deleted ? a : b;
  // Any order would do, as long as every device picks the same row.
  return content(a) >= content(b) ? a : b;
}

function combined(a: DayRow, b: DayRow): DayRow {
  const articleIds = sortedSet([...a.articleIds, ...b.articleIds]).slice(0, MAX_READS_PER_DAY);

  return {
    kind: 'day',
    id: a.id,
    articleIds,
    categories: sortedSet([...a.categories, ...b.categories]),
    quizXp: a.quizXp === null ? b.quizXp : Math.max(a.quizXp, b.quizXp ?? 0),
    articlesRead: Math.max(a.articlesRead, b.articlesRead, articleIds.length),
  };
}

/**
 * Joins two versions of one row, on a device and on the server alike. It is commutative, associative
 * and idempotent, so versions may arrive in any order, any number of times.
 */
export function mergeRows<R extends Row>(held: R | undefined, incoming: R): R;
export function mergeRows(held: Row | undefined, incoming: Row): Row {
  if (held === undefined) return incoming;
  if (held.kind === 'day' && incoming.kind === 'day') return combined(held, incoming);
  if (held.kind !== 'day' && incoming.kind !== 'day') return later(held, incoming);
  throw new Error(`A ${held.kind} row cannot merge with a ${incoming.kind} row`);
}
