import { KINDS, type Row, type RowKind } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import { MARKS, type Entry } from './replicaEntry';
import type { Storage } from './storage';

export interface ReplicaTable {
  read(id: string): Entry | undefined;
  write(entry: Entry): boolean;
  remove(id: string): boolean;
  ids(): string[];
  entries(): readonly Entry[];
  /** The same array until a row changes. */
  rows(): readonly Row[];
  beforeChange(note: (id: string) => boolean): void;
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

  const notes: ((id: string) => boolean)[] = [];
  const noteChange = (id: string): boolean => notes.every((note) => note(id));

  return {
    read: table.read,
    entries: table.readAll,
    ids: table.ids,
    beforeChange: (note) => void notes.push(note),
    rows: () => (rows ??= table.readAll().map(({ row }) => row)),

    write(entry) {
      const held = table.read(entry.row.id)?.row;

      // A new mark alone changes nothing that a screen shows.
      if (held !== entry.row) {
        if (held && !noteChange(held.id)) return false;
        rows = undefined;
      }
      return table.write(entry.row.id, entry);
    },

    remove(id) {
      rows = undefined;
      return noteChange(id) && table.remove(id);
    },
  };
}
