import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import type { Row } from '@learning-feed/core/sync/rows';
import type { Tables } from '../db/database';
import { tableNameOf, toRecord } from './records';

/** What an account holds of the kinds that have no cap of their own, or what a change adds to that. */
interface Usage {
  rowCount: number;
  byteCount: number;
}

/** Counts the columns that hold text. The limit on rows bounds the others. */
export function bytesOf(tables: Tables, row: Row | undefined): number {
  if (!row) return 0;

  const { card, rest }: { card?: unknown; rest?: unknown } = toRecord(
    tables[tableNameOf(row.kind)],
    row,
  );
  return Buffer.byteLength((card ? JSON.stringify(card) : '') + JSON.stringify(rest));
}

/** What adds nothing always fits, so a full account can still make room. */
export function hasRoom(held: Usage, added: Usage): boolean {
  const fits = (count: keyof Usage, limit: number): boolean =>
    added[count] <= 0 || held[count] + added[count] <= limit;

  return (
    fits('rowCount', SYNC_LIMITS.rowsPerAccount) && fits('byteCount', SYNC_LIMITS.bytesPerAccount)
  );
}
