import { mergeRows, sameRow } from '@learning-feed/core/sync/merge';
import { beyondRecentCap, blankIds, RECENT_KEPT } from '@learning-feed/core/sync/retention';
import {
  dayRowSchema,
  recentRowSchema,
  ROW_KINDS,
  savedRowSchema,
  type Row,
  type RowKind,
  type RowOf,
} from '@learning-feed/core/sync/rows';
import { nextStamp } from '@learning-feed/core/sync/stamp';
import { restamped } from '@learning-feed/core/sync/wrongClock';
import type { Services, Unsubscribe } from '../platform/services';
import { createReplicaLedger, highestStamp, listOfUnsent } from './replicaLedger';
import { createReplicaTable, type Entry, type Mark, type ReplicaTable } from './replicaTable';
import type { Storage } from './storage';

type Unstamped<R> = R extends Row ? Omit<R, 'stamp'> : never;

interface ReplicaChange {
  kind: RowKind;
  /** The rows that changed or are gone. A wipe takes them all, and names none. */
  ids: readonly string[];
  source: 'edit' | 'backup' | 'server' | 'wipe';
}

/** The device's copy of the saved articles, recent reads and days. Its writes are false when they fail. */
export interface Replica {
  get<K extends RowKind>(kind: K, id: string): RowOf<K> | undefined;
  /** Tombstones included, in no order. The first call reads every row of the kind: keep it out of launch. */
  list<K extends RowKind>(kind: K): readonly RowOf<K>[];
  /** Replaces a saved or recent row under a new stamp, or adds to a day. */
  edit(row: Unstamped<Row>): boolean;
  mergeBackup(rows: readonly Row[]): boolean;
  mergePulled(rows: readonly Row[]): boolean;
  subscribe(listener: (change: ReplicaChange) => void): Unsubscribe;
  unsent(): Record<'pending' | 'refused', Row[]>;
  /** Records the server's answer, unless the row has been edited since it was sent. */
  settle(sent: Row, mark: Exclude<Mark, 'pending'>): boolean;
  /** Brings back the rows that a wrong clock stamped in the future. */
  restamp(serverTime: number): boolean;
  markAllPending(): boolean;
}

interface Needs {
  storage: Storage;
  services: Pick<Services, 'clock'>;
}

function markAfterPull(merged: Row, pulled: Row, before: Mark = 'sent'): Mark {
  if (sameRow(merged, pulled)) return 'sent';
  if (before !== 'sent') return before;

  // The server forgets an old day's ids on purpose, so only greater totals are news to it.
  const idsAlone =
    merged.kind === 'day' && pulled.kind === 'day' && sameRow(blankIds(merged), blankIds(pulled));
  return idsAlone ? 'sent' : 'pending';
}

export function createReplica({ storage, services }: Needs): Replica {
  const tables: { [K in RowKind]: ReplicaTable<RowOf<K>> } = {
    saved: createReplicaTable(storage, 'saved', savedRowSchema),
    recent: createReplicaTable(storage, 'recent', recentRowSchema),
    day: createReplicaTable(storage, 'days', dayRowSchema),
  };
  const ledger = createReplicaLedger(storage);
  const listeners = new Set<(change: ReplicaChange) => void>();

  const tableOf = (kind: RowKind): ReplicaTable => tables[kind];
  const entryOf = ({ kind, id }: Pick<Row, 'kind' | 'id'>): Entry | undefined =>
    tableOf(kind).read(id);
  const allEntries = (): Entry[] => ROW_KINDS.flatMap((kind) => tableOf(kind).entries());
  const asPending = (row: Row): Entry => ({ row, mark: 'pending' });

  function announce(change: ReplicaChange): void {
    if (change.ids.length > 0) listeners.forEach((listener) => listener(change));
  }

  function capRecent(): string[] {
    if (tables.recent.ids().length <= RECENT_KEPT) return [];

    const dropped = beyondRecentCap(tables.recent.rows()).map(({ id }) => id);
    dropped.forEach(tables.recent.remove);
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

    const changed: Record<RowKind, string[]> = { saved: [], recent: [], day: [] };
    const whole = entries.every((entry) => {
      const written = tableOf(entry.row.kind).write(entry);
      if (written) changed[entry.row.kind].push(entry.row.id);
      return written;
    });

    if (changed.recent.length > 0) changed.recent.push(...capRecent());
    for (const kind of ROW_KINDS) announce({ kind, ids: changed[kind], source });
    return whole;
  }

  function edited(row: Unstamped<Row>): Row {
    if (row.kind === 'day') return mergeRows(tables.day.read(row.id)?.row, row);

    const replaced = tables[row.kind].read(row.id)?.row.stamp ?? 0;
    const highest = Math.max(ledger.read().highestStamp, replaced);
    return { ...row, stamp: nextStamp(services.clock.now(), highest) };
  }

  function merge(rows: readonly Row[], source: 'backup' | 'server'): boolean {
    const changes = new Map<string, Entry>();

    for (const incoming of rows) {
      const key = `${incoming.kind}/${incoming.id}`;
      const held = changes.get(key) ?? entryOf(incoming);
      const row = mergeRows(held?.row, incoming);
      const isNews = !held || !sameRow(held.row, row);

      if (source === 'server') {
        const mark = markAfterPull(row, incoming, held?.mark);
        if (isNews || mark !== held.mark) changes.set(key, { row, mark });
      } else if (isNews) {
        changes.set(key, asPending(row));
      }
    }
    return changes.size === 0 || store([...changes.values()], source);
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

  storage.onWipe(() => {
    for (const kind of ROW_KINDS)
      listeners.forEach((listener) => listener({ kind, ids: [], source: 'wipe' }));
  });

  return {
    get: (kind, id) => tables[kind].read(id)?.row,
    list: (kind) => tables[kind].rows(),
    edit: (row) => store([asPending(edited(row))], 'edit'),
    mergeBackup: (rows) => merge(rows, 'backup'),
    unsent,

    mergePulled(rows) {
      if (rows.length === 0) return true;

      const trustedStamp = highestStamp(rows, ledger.read().trustedStamp);
      return ledger.update({ trustedStamp }) && merge(rows, 'server');
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    settle(sent, mark) {
      const row = entryOf(sent)?.row;
      return !row || !sameRow(row, sent) || tableOf(row.kind).write({ row, mark });
    },

    restamp(serverTime) {
      const rows = restamped(unsent().pending, serverTime, ledger.read().trustedStamp);
      if (rows.length === 0) return true;

      const last = highestStamp(rows, 0);
      const noted = ledger.update({ highestStamp: last, trustedStamp: last });
      return noted && store(rows.map(asPending), 'server');
    },

    markAllPending() {
      const markPending = ({ row, mark }: Entry): boolean =>
        mark === 'pending' || tableOf(row.kind).write(asPending(row));
      return ledger.update({ unsent: null }) && allEntries().every(markPending);
    },
  };
}
