import type { Row } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import type { Storage } from './storage';

const MARKS = ['pending', 'sent', 'refused'] as const;

export type Mark = (typeof MARKS)[number];

/** A row and its mark share a key, so no crash can store an edit that is never sent. */
export interface Entry<R extends Row = Row> {
  row: R;
  mark: Mark;
}

export interface ReplicaTable<R extends Row = Row> {
  read(id: string): Entry<R> | undefined;
  write(entry: Entry<R>): boolean;
  remove(id: string): void;
  ids(): string[];
  entries(): Entry<R>[];
  /** The same array until a row changes. */
  rows(): readonly R[];
}

/** The rows of one kind. Each is read from storage when first asked for, and only once. */
export function createReplicaTable<R extends Row>(
  storage: Storage,
  name: 'saved' | 'recent' | 'days',
  rowSchema: v.GenericSchema<unknown, R>,
): ReplicaTable<R> {
  const schema = v.object({ row: rowSchema, mark: v.picklist(MARKS) });
  const table = storage.table<Entry<R>>(name, { version: 1, schema });
  const loaded = new Map<string, Entry<R>>();
  let allLoaded = false;
  let rows: R[] | undefined;

  function read(id: string): Entry<R> | undefined {
    const entry = loaded.get(id) ?? table.read(id);
    if (entry) loaded.set(id, entry);
    return entry;
  }

  function entries(): Entry<R>[] {
    if (!allLoaded) table.ids().forEach(read);
    allLoaded = true;
    return [...loaded.values()];
  }

  return {
    read,
    entries,
    ids: table.ids,
    rows: () => (rows ??= entries().map(({ row }) => row)),
    write(entry) {
      if (!table.write(entry.row.id, entry)) return false;
      if (loaded.get(entry.row.id)?.row !== entry.row) rows = undefined;
      loaded.set(entry.row.id, entry);
      return true;
    },
    remove(id) {
      table.remove(id);
      loaded.delete(id);
      rows = undefined;
    },
  };
}
