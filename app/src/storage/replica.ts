import { mergeRows } from '@learning-feed/core/sync/merge';
import { beyondCap } from '@learning-feed/core/sync/retention';
import {
  isTombstone,
  keyOf,
  KINDS,
  ROW_KINDS,
  type Row,
  type RowKey,
  type RowKind,
  type RowOf,
} from '@learning-feed/core/sync/rows';
import { nextStamp } from '@learning-feed/core/sync/stamp';
import { sameRow } from '@learning-feed/core/sync/versions';
import { restamped } from '@learning-feed/core/sync/wrongClock';
import type { Services, Unsubscribe } from '../platform/services';
import { afterImport, afterPull, type Arrival, type Entry, type Mark } from './replicaEntry';
import { createReplicaLedger, highestStamp, listOfUnsent } from './replicaLedger';
import { createReplicaTable, type ReplicaTable } from './replicaTable';
import type { Storage } from './storage';

type Unstamped<R> = R extends Row ? Omit<R, 'stamp'> : never;

interface ReplicaChange {
  kind: RowKind;
  /** The rows that changed or are gone. A wipe takes them all, and names none. */
  ids: readonly string[];
  source: 'edit' | 'backup' | 'server' | 'wipe';
}

/** The device's copy of the rows that sync. Its writes are false when they fail. */
export interface Replica {
  get<K extends RowKind>(kind: K, id: string): RowOf<K> | undefined;
  /** Tombstones included, in no order. The first call reads every row of the kind: keep it out of launch. */
  list<K extends RowKind>(kind: K): readonly RowOf<K>[];
  /** Tombstones included. It reads no row. */
  ids(kind: RowKind): string[];
  /** Gives the row a new stamp, if its kind has one, and merges it with what is held. */
  edit(row: Unstamped<Row>): boolean;
  mergeBackup(rows: readonly Row[]): boolean;
  mergePulled(rows: readonly Row[]): boolean;
  subscribe(listener: (change: ReplicaChange) => void): Unsubscribe;
  unsent(): Record<'pending' | 'refused', Row[]>;
  /** Records the server's answer, unless the row has been edited since it was sent. */
  settle(sent: Row, mark: Mark): boolean;
  /** Brings back the rows that a wrong clock stamped in the future. */
  restamp(serverTime: number): boolean;
  /** Begins a full exchange with the server, without touching a row. */
  markAllPending(): boolean;
  /** An account takes the rows over. No removal made before its next pull reaches it. */
  join(): boolean;
}

interface Needs {
  storage: Storage;
  services: Pick<Services, 'clock'>;
}

const asPending = (row: Row): Entry => ({ row, mark: 'pending' });

export function createReplica({ storage, services }: Needs): Replica {
  const tables = Object.fromEntries(
    ROW_KINDS.map((kind) => [kind, createReplicaTable(storage, kind)]),
  ) as Record<RowKind, ReplicaTable>;
  const ledger = createReplicaLedger(storage);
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

    const dropped = beyondCap(kind, tables[kind].rows()).map(({ id }) => id);
    dropped.forEach(tables[kind].remove);
    return dropped;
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

  function edited(edit: Unstamped<Row>): Row {
    const held = entryOf(edit)?.row;
    const highest = highestStamp(held ? [held] : [], ledger.read().highestStamp);
    const stamp = KINDS[edit.kind].stamp && { stamp: nextStamp(services.clock.now(), highest) };
    return mergeRows(held, { ...edit, ...stamp } as Row);
  }

  function merge(rows: readonly Row[], arrival: Arrival, source: 'backup' | 'server'): boolean {
    const changes = new Map<string, Entry>();

    for (const incoming of rows) {
      const held = changes.get(keyOf(incoming)) ?? entryOf(incoming);
      const entry = arrival(held, incoming);
      if (entry !== held) changes.set(keyOf(incoming), entry);
    }
    return changes.size === 0 || store([...changes.values()], source);
  }

  function forgetRemovals(): void {
    for (const { row } of allEntries()) if (isTombstone(row)) tables[row.kind].remove(row.id);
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
    get: (kind, id) => tables[kind].read(id)?.row as RowOf<typeof kind> | undefined,
    list: (kind) => tables[kind].rows() as RowOf<typeof kind>[],
    ids: (kind) => tables[kind].ids(),
    edit: (row) => store([asPending(edited(row))], 'edit'),
    mergeBackup(rows) {
      const whole = merge(rows, afterImport, 'backup');
      for (const kind of ROW_KINDS) tables[kind].unload();
      return whole;
    },
    unsent,
    join: () => ledger.update({ joining: true }),

    mergePulled(rows) {
      const { joining, trustedStamp } = ledger.read();
      if (joining) forgetRemovals();
      else if (rows.length === 0) return true;

      const noted = ledger.update({
        trustedStamp: highestStamp(rows, trustedStamp),
        joining: false,
      });
      return noted && merge(rows, afterPull, 'server');
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    settle(sent, mark) {
      const held = entryOf(sent);
      return !held || held.mark === mark || !sameRow(held.row, sent) || write({ ...held, mark });
    },

    restamp(serverTime) {
      const rows = restamped(unsent().pending, serverTime, ledger.read().trustedStamp);
      if (rows.length === 0) return true;

      const last = highestStamp(rows, 0);
      const noted = ledger.update({ highestStamp: last, trustedStamp: last });
      return noted && store(rows.map(asPending), 'server');
    },

    markAllPending() {
      const exchange = nextStamp(services.clock.now(), ledger.read().exchange ?? 0);
      return ledger.update({ exchange, unsent: null });
    },
  };
}
