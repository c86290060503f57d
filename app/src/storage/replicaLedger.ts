import { isStamped, keyOf, ROW_KINDS, type Row, type RowKey } from '@learning-feed/core/sync/rows';
import { instantSchema } from '@learning-feed/core/sync/stamp';
import * as v from 'valibot';
import type { Storage } from './storage';

/** Keeps the ledger, which every edit rewrites, smaller than a few rows. */
const MAX_LISTED = 200;

const ledgerSchema = v.object({
  highestStamp: instantSchema,
  /** The highest that was pulled or set by the server's time. It stands when the device's clock proves wrong. */
  trustedStamp: instantSchema,
  /** Every unsent row is among these, so sync need not read the rest. Null when any row may be unsent. */
  unsent: v.nullable(v.array(v.object({ kind: v.picklist(ROW_KINDS), id: v.string() }))),
  /** When the last full exchange with the server began. */
  exchange: v.optional(instantSchema),
  /** From when the rows pass to an account until its first pull. */
  joining: v.optional(v.boolean()),
});

type Ledger = v.InferOutput<typeof ledgerSchema>;

const BLANK: Ledger = { highestStamp: 0, trustedStamp: 0, unsent: null };

export interface ReplicaLedger {
  read(): Ledger;
  update(changes: Partial<Ledger>): boolean;
}

export function listOfUnsent(rows: readonly RowKey[]): Ledger['unsent'] {
  const keys = new Map(rows.map(({ kind, id }) => [keyOf({ kind, id }), { kind, id }]));
  return keys.size > MAX_LISTED ? null : [...keys.values()];
}

export function highestStamp(rows: readonly Row[], atLeast: number): number {
  return rows.reduce(
    (highest, row) => (isStamped(row) ? Math.max(highest, row.stamp) : highest),
    atLeast,
  );
}

/** What the replica would otherwise have to read every row to learn. It is written before the rows are. */
export function createReplicaLedger(storage: Storage): ReplicaLedger {
  const record = storage.record('replica', { owner: 'account', version: 1, schema: ledgerSchema });
  let ledger = record.read() ?? BLANK;
  storage.onWipe(() => (ledger = BLANK));

  return {
    read: () => ledger,
    update(changes) {
      const next = { ...ledger, ...changes };
      if (!record.write(next)) return false;
      ledger = next;
      return true;
    },
  };
}
