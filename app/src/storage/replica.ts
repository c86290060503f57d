import { mergeRows } from '@learning-feed/core/sync/merge';
import { keyOf, KINDS, type Row, type RowKind, type RowOf } from '@learning-feed/core/sync/rows';
import { nextStamp } from '@learning-feed/core/sync/stamp';
import { sameRow } from '@learning-feed/core/sync/versions';
import { restamped } from '@learning-feed/core/sync/wrongClock';
import type { Services } from '../platform/services';
import {
  afterImport,
  afterPull,
  asPending,
  type Arrival,
  type Entry,
  type Mark,
} from './replicaEntry';
import { createReplicaLedger, highestStamp } from './replicaLedger';
import { createReplicaRows, type ReplicaRows } from './replicaRows';
import type { Storage } from './storage';

type Unstamped<R> = R extends Row ? Omit<R, 'stamp'> : never;

/** The device's copy of the rows that sync. Its writes are false when they fail. */
export interface Replica extends Pick<ReplicaRows, 'subscribe' | 'unsent'> {
  get<K extends RowKind>(kind: K, id: string): RowOf<K> | undefined;
  /** Tombstones included, in no order. The first call reads every row of the kind: keep it out of launch. */
  list<K extends RowKind>(kind: K): readonly RowOf<K>[];
  /** Tombstones included. It reads no row. */
  ids(kind: RowKind): string[];
  /** `note` is called before a held row is replaced or removed. If it fails, the row stays as it is. */
  beforeChange(kind: RowKind, note: (id: string) => boolean): void;
  /** Gives the row a new stamp, if its kind has one, and merges it with what is held. */
  edit(row: Unstamped<Row>): boolean;
  mergeBackup(rows: readonly Row[]): boolean;
  mergePulled(rows: readonly Row[]): boolean;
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

export function createReplica({ storage, services }: Needs): Replica {
  const ledger = createReplicaLedger(storage);
  const { tables, entryOf, store, write, forgetRemovals, unsent, subscribe } = createReplicaRows(
    storage,
    ledger,
  );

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

  return {
    get: (kind, id) => tables[kind].read(id)?.row as RowOf<typeof kind> | undefined,
    list: (kind) => tables[kind].rows() as RowOf<typeof kind>[],
    ids: (kind) => tables[kind].ids(),
    beforeChange: (kind, note) => tables[kind].beforeChange(note),
    edit: (row) => store([asPending(edited(row))], 'edit'),
    join: () => ledger.update({ joining: true }),
    unsent,
    subscribe,
    mergeBackup: (rows) => merge(rows, afterImport, 'backup'),

    mergePulled(rows) {
      const { joining, trustedStamp } = ledger.read();
      if (!joining && rows.length === 0) return true;
      if (joining && !forgetRemovals()) return false;

      const noted = ledger.update({
        trustedStamp: highestStamp(rows, trustedStamp),
        joining: false,
      });
      return noted && merge(rows, afterPull, 'server');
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
