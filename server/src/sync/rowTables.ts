import { memoized } from '@learning-feed/core/model/memoized';
import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import { ROW_KINDS, type Row, type RowKind } from '@learning-feed/core/sync/rows';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { PgColumn, PgInsertValue } from 'drizzle-orm/pg-core';
import type { Connection } from '../db/database';
import {
  fromRecord,
  tableNameOf,
  toRecord,
  type StoredRow,
  type SyncedRecord,
  type SyncedTable,
} from './records';

interface Statement {
  execute(values: Record<string, unknown>): Promise<SyncedRecord[]>;
}

/** The rows of one kind. Every method is confined to one account. */
interface RowTable {
  find(userId: string, ids: string[]): Promise<StoredRow[]>;
  put(userId: string, change: { revision: number; row: Row }): Promise<void>;
  /** Drops what one push can have brought beyond the cap. */
  keepNewest(userId: string, cap: number): Promise<void>;
}

function rowTable({ db, tables }: Connection, kind: RowKind): RowTable {
  const table: SyncedTable = tables[tableNameOf(kind)];
  const kindColumn = 'kind' in table ? [table.kind] : [];
  const keys: PgColumn[] = [table.userId, ...kindColumn, table.id];
  const own = and(
    eq(table.userId, sql.placeholder('userId')),
    ...kindColumn.map((column) => eq(column, kind)),
  );

  const columns = Object.entries(getTableColumns(table));
  const values = Object.fromEntries(columns.map(([field]) => [field, sql.placeholder(field)]));
  const set = Object.fromEntries(
    columns
      .filter(([, column]) => !keys.includes(column))
      .map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`]),
  );

  const put = db
    .insert(table)
    .values(values as PgInsertValue<SyncedTable>)
    .onConflictDoUpdate({ target: keys, set })
    .prepare(`put_${kind}`);

  // Ranked as `beyondCap` ranks them on a device, without fetching every row at every push.
  const beyondCap = db
    .select({ id: table.id })
    .from(table)
    .where(own)
    .orderBy(...('stamp' in table ? [desc(table.stamp)] : []), desc(table.id))
    .limit(SYNC_LIMITS.pushRows)
    .offset(sql.placeholder('cap'));
  const keepNewest = db
    .delete(table)
    .where(and(own, inArray(table.id, beyondCap)))
    .prepare(`cap_${kind}`);

  // SQLite has no array parameter, so each length of list gets a statement when it is first needed.
  const finders: Statement[] = [];

  function prepareFind(length: number): Statement {
    const ids = Array.from({ length }, (_, index) => sql.placeholder(String(index)));
    return db
      .select()
      .from(table)
      .where(and(own, inArray(table.id, ids)))
      .prepare(`find_${length}_${kind}`);
  }

  return {
    async find(userId, ids) {
      const finder = (finders[ids.length] ??= prepareFind(ids.length));
      const records = await finder.execute({ userId, ...ids });
      return records.map((record) => fromRecord(tableNameOf(kind), record));
    },

    async put(userId, { revision, row }) {
      await put.execute({ ...toRecord(table, row), userId, revision });
    },

    async keepNewest(userId, cap) {
      await keepNewest.execute({ userId, cap });
    },
  };
}

export const rowTables = memoized((connection: Connection) => {
  const entries = ROW_KINDS.map((kind) => [kind, rowTable(connection, kind)]);
  return Object.fromEntries(entries) as Record<RowKind, RowTable>;
});
