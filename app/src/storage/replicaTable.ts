import { KINDS, type Row, type RowKind } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import { MARKS, type Entry } from './replicaEntry';
import type { Storage } from './storage';

export interface ReplicaTable {
  read(id: string): Entry | undefined;
  write(entry: Entry): boolean;
  remove(id: string): void;
  ids(): string[];
  entries(): readonly Entry[];
  /** The same array until a row changes. */
  rows(): readonly Row[];
  unload(): void;
}

/** The rows of one kind, each with its mark. */
export function createReplicaTable(storage: Storage, kind: RowKind): ReplicaTable {
  const table = storage.cachedTable<Entry>(KINDS[kind].table, {
    owner: 'account',
    version: 1,
    schema: v.object({
      row: KINDS[kind].schema,
      mark: v.picklist(MARKS),
      exchange: v.optional(v.number()),
    }),
  });
  let rows: Row[] | undefined;
  storage.onWipe(() => (rows = undefined));

  return {
    read: table.read,
    entries: table.readAll,
    ids: table.ids,
    unload: table.unload,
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
