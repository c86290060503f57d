import type { Row, RowKind } from '@learning-feed/core/sync/rows';
import { getTableColumns } from 'drizzle-orm';
import type { Tables } from '../db/database';

/** Every table that holds synced rows. */
export const SYNCED_TABLES = ['saved', 'recent', 'dailyStat', 'syncedRow'] as const;

type TableName = (typeof SYNCED_TABLES)[number];
export type SyncedTable = Tables[TableName];

const ONLY_KIND: Partial<Record<TableName, RowKind>> = {
  saved: 'saved',
  recent: 'recent',
  dailyStat: 'day',
};

/** A row as it was stored, perhaps by another release. `readRow` reads it. */
export interface StoredRow {
  kind?: string;
  id: string;
}

export interface SyncedRecord {
  userId: string;
  id: string;
  revision: number;
  rest: object | null;
  deleted?: boolean;
}

export function tableNameOf(kind: RowKind): TableName {
  return SYNCED_TABLES.find((name) => ONLY_KIND[name] === kind) ?? 'syncedRow';
}

/** A column is named after the field that it holds. Every other field goes in `rest`, and needs no SQL. */
export function toRecord(table: SyncedTable, row: Row): object {
  const { userId, revision, rest, ...columns } = getTableColumns(table);
  const others = Object.entries(row).filter(([field]) => !(field in columns));

  return {
    ...Object.fromEntries(Object.keys(columns).map((column) => [column, null])),
    ...row,
    rest: Object.fromEntries(others),
  };
}

export function fromRecord(name: TableName, record: SyncedRecord): StoredRow {
  const { userId, revision, rest, ...columns } = record;
  // A tombstone leaves columns empty for the fields that it does not have.
  const fields = Object.entries(columns).filter(([, value]) => value !== null || !record.deleted);

  return { kind: ONLY_KIND[name], id: record.id, ...Object.fromEntries(fields), ...rest };
}
