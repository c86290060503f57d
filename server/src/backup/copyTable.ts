import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { setImmediate } from 'node:timers/promises';
import type { Connection, Tables } from '../db/database';

type TableRow = Record<string, unknown>;

/** Of the longest rows, half a megabyte. */
const ROWS_AT_ONCE = 12;

interface Copy {
  name: keyof Tables;
  /** The fields of the primary key, in its order. Those that the table lacks are passed over. */
  key: string[];
  keeps(row: TableRow): boolean;
}

/** Copies a few rows at a time, so that memory does not grow with an account. Resolves to their number. */
export async function copyTable(
  from: Connection,
  to: Connection,
  { name, key, keeps }: Copy,
): Promise<number> {
  const source: PgTable = from.tables[name];
  const target: PgTable = to.tables[name];
  const columns = key.flatMap((field) => getTableColumns(source)[field] ?? []);
  let after: unknown[] | undefined;
  let copied = 0;

  do {
    const page: TableRow[] = await from.db
      .select()
      .from(source)
      .where(after && sql`${columns} > ${after}`)
      .orderBy(...columns)
      .limit(ROWS_AT_ONCE);

    const kept = page.filter(keeps);
    if (kept.length > 0) await to.db.insert(target).values(kept).onConflictDoNothing();
    copied += kept.length;

    const last = page.at(-1);
    after = last && key.flatMap((field) => last[field] ?? []);
    // SQLite never yields by itself, and a Ctrl-C must be heard.
    await setImmediate();
  } while (after);

  return copied;
}
