import { memoized } from '@learning-feed/core/model/memoized';
import {
  dayRowSchema,
  recentRowSchema,
  savedRowSchema,
  type Row,
  type RowKind,
} from '@learning-feed/core/sync/rows';
import { and, eq, getTableColumns, gt, inArray, lte, sql } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import * as v from 'valibot';
import type { Connection, Tables } from '../db/database';

type SyncedTable = Tables['saved' | 'recent' | 'dailyStat'];

interface Statement {
  execute(values: Record<string, unknown>): Promise<object[]>;
}

export interface Revised {
  revision: number;
  row: Row;
}

/** The rows of one kind. Every method is confined to one account. */
interface RowTable {
  find(userId: string, ids: string[]): Promise<Row[]>;
  /** In revision order. */
  changed(range: {
    userId: string;
    after: number;
    upTo: number;
    limit: number;
  }): Promise<Revised[]>;
  put(userId: string, change: Revised): Promise<void>;
}

// A table's columns are named after its row's fields, so one mapping serves all three kinds.
function rowTable(
  { db }: Connection,
  kind: RowKind,
  table: SyncedTable,
  schema: v.GenericSchema<unknown, Row>,
): RowTable {
  const columns = Object.entries(getTableColumns(table));
  const nonKeys = columns.filter(([, column]) => column !== table.userId && column !== table.id);

  const absent = Object.fromEntries(columns.map(([field]) => [field, null]));
  const values = Object.fromEntries(columns.map(([field]) => [field, sql.placeholder(field)]));
  const set = Object.fromEntries(
    nonKeys.map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`]),
  );

  const put = db
    .insert(table)
    .values(values as PgInsertValue<SyncedTable>)
    .onConflictDoUpdate({ target: [table.userId, table.id], set })
    .prepare(`put_${kind}`);

  const ofUser = eq(table.userId, sql.placeholder('userId'));

  const changed = db
    .select()
    .from(table)
    .where(
      and(
        ofUser,
        gt(table.revision, sql.placeholder('after')),
        lte(table.revision, sql.placeholder('upTo')),
      ),
    )
    .orderBy(table.revision)
    .limit(sql.placeholder('limit'))
    .prepare(`changed_${kind}`);

  // SQLite has no array parameter, so each length of list gets a statement when it is first needed.
  const finders: Statement[] = [];

  function prepareFind(length: number): Statement {
    const ids = Array.from({ length }, (_, index) => sql.placeholder(String(index)));
    return db
      .select()
      .from(table)
      .where(and(ofUser, inArray(table.id, ids)))
      .prepare(`find_${length}_${kind}`);
  }

  // The schema drops the server's own columns, and those that a tombstone leaves empty.
  const toRow = (record: object): Row => v.parse(schema, { kind, ...record });

  return {
    async find(userId, ids) {
      const finder = (finders[ids.length] ??= prepareFind(ids.length));
      return (await finder.execute({ userId, ...ids })).map(toRow);
    },

    async changed(range) {
      const records = await changed.execute(range);
      return records.map((record) => ({ revision: record.revision, row: toRow(record) }));
    },

    async put(userId, { revision, row }) {
      await put.execute({ ...absent, ...row, userId, revision });
    },
  };
}

export const rowTables = memoized((connection: Connection): Record<RowKind, RowTable> => ({
  saved: rowTable(connection, 'saved', connection.tables.saved, savedRowSchema),
  recent: rowTable(connection, 'recent', connection.tables.recent, recentRowSchema),
  day: rowTable(connection, 'day', connection.tables.dailyStat, dayRowSchema),
}));
