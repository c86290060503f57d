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
  entries(): readonly Entry<R>[];
  /** The same array until a row changes. */
  rows(): readonly R[];
}

/** The rows of one kind, each with its mark. */
export function createReplicaTable<R extends Row>(
  storage: Storage,
  name: 'saved' | 'recent' | 'days',
  rowSchema: v.GenericSchema<unknown, R>,
): ReplicaTable<R> {
  const schema = v.object({ row: rowSchema, mark: v.picklist(MARKS) });
  const table = storage.cachedTable<Entry<R>>(name, { owner: 'account', version: 1, schema });
  let rows: R[] | undefined;
  storage.onWipe(() => (rows = undefined));

  return {
    read: table.read,
    entries: table.readAll,
    ids: table.ids,
    rows: () => (rows ??= table.readAll().map(({ row }) => row)),

    write(entry) {
      // A new mark alone changes nothing that a screen shows.
      if (table.read(entry.row.id)?.row !== entry.row) rows = undefined;
      return table.write(entry.row.id, entry);
    },

    remove(id) {
      table.remove(id);
      rows = undefined;
    },
  };
}
