import { beyondCap } from '@learning-feed/core/sync/retention';
import {
  isTombstone,
  KINDS,
  ROW_KINDS,
  type Row,
  type RowKey,
  type RowKind,
} from '@learning-feed/core/sync/rows';
import type { Unsubscribe } from '../platform/services';
import { asPending, type Entry, type Mark } from './replicaEntry';
import { highestStamp, listOfUnsent, type ReplicaLedger } from './replicaLedger';
import { createReplicaTable, type ReplicaTable } from './replicaTable';
import type { Storage } from './storage';

interface ReplicaChange {
  kind: RowKind;
  /** The rows that changed or are gone. A wipe takes them all, and names none. */
  ids: readonly string[];
  source: 'edit' | 'backup' | 'server' | 'wipe';
}

/** The tables of every kind, kept in step with the ledger and within their caps. */
export interface ReplicaRows {
  tables: Record<RowKind, ReplicaTable>;
  entryOf(key: RowKey): Entry | undefined;
  /** Writes the entries until one fails, and tells the listeners of those that were written. */
  store(entries: Entry[], source: ReplicaChange['source']): boolean;
  /** For a change of mark, which no listener needs to hear of. */
  write(entry: Entry): boolean;
  /** False when any tombstone had to stay. */
  forgetRemovals(): boolean;
  unsent(): Record<'pending' | 'refused', Row[]>;
  subscribe(listener: (change: ReplicaChange) => void): Unsubscribe;
}

export function createReplicaRows(storage: Storage, ledger: ReplicaLedger): ReplicaRows {
  const tables = Object.fromEntries(
    ROW_KINDS.map((kind) => [kind, createReplicaTable(storage, kind)]),
  ) as Record<RowKind, ReplicaTable>;
  const listeners = new Set<(change: ReplicaChange) => void>();

  function current(entry: Entry): Entry {
    const stands = entry.mark === 'local' || entry.exchange === ledger.read().exchange;
    return stands ? entry : asPending(entry.row);
  }

  function entryOf({ kind, id }: RowKey): Entry | undefined {
    const entry = tables[kind].read(id);
    return entry && current(entry);
  }

  const allEntries = (): Entry[] =>
    ROW_KINDS.flatMap((kind) => tables[kind].entries().map(current));
  const write = (entry: Entry): boolean =>
    tables[entry.row.kind].write({ ...entry, exchange: ledger.read().exchange });
  const announce = (change: ReplicaChange): void => listeners.forEach((listen) => listen(change));

  function dropBeyondCap(kind: RowKind): string[] {
    const { cap } = KINDS[kind].retention;
    if (cap === undefined || tables[kind].ids().length <= cap) return [];

    return beyondCap(kind, tables[kind].rows())
      .map(({ id }) => id)
      .filter(tables[kind].remove);
  }

  function store(entries: Entry[], source: ReplicaChange['source']): boolean {
    const { unsent, highestStamp: highest } = ledger.read();
    const rows = entries.map(({ row }) => row);
    const toSend = entries.filter(({ mark }) => mark !== 'sent').map(({ row }) => row);
    const noted = ledger.update({
      highestStamp: highestStamp(rows, highest),
      unsent: unsent && listOfUnsent([...unsent, ...toSend]),
    });
    if (!noted) return false;

    const failedAt = entries.findIndex((entry) => !write(entry));
    const written = failedAt < 0 ? rows : rows.slice(0, failedAt);

    for (const kind of ROW_KINDS) {
      const ids = written.filter((row) => row.kind === kind).map(({ id }) => id);
      if (ids.length > 0) announce({ kind, ids: [...ids, ...dropBeyondCap(kind)], source });
    }
    return failedAt < 0;
  }

  function forgetRemovals(): boolean {
    return ROW_KINDS.every((kind) => {
      const removals = tables[kind].rows().filter(isTombstone);
      const ids = removals.map(({ id }) => id).filter(tables[kind].remove);

      if (ids.length > 0) announce({ kind, ids, source: 'server' });
      return ids.length === removals.length;
    });
  }

  function unsent(): Record<'pending' | 'refused', Row[]> {
    const listed = ledger.read().unsent;
    const entries = listed ? listed.flatMap((key) => entryOf(key) ?? []) : allEntries();
    const marked = (wanted: Mark): Row[] =>
      entries.filter(({ mark }) => mark === wanted).map(({ row }) => row);
    const pending = marked('pending');
    const refused = marked('refused');

    const left = listOfUnsent([...pending, ...refused]);
    if (left?.length !== listed?.length) ledger.update({ unsent: left });
    return { pending, refused };
  }

  storage.onWipe(() => ROW_KINDS.forEach((kind) => announce({ kind, ids: [], source: 'wipe' })));

  return {
    tables,
    entryOf,
    store,
    write,
    forgetRemovals,
    unsent,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
