import { mergeRows } from './merge';
import type { RefusedChange } from './protocol';
import { isStamped, KINDS, readRow, type Row } from './rows';
import { isFutureStamp } from './stamp';

/** A pushed row as this release reads it, and as it came, before any upgrade. */
export interface Pushed {
  row: Row;
  sent: object;
}

export function screenPush(sent: unknown, serverTime: number): Pushed | RefusedChange['reason'] {
  const reading = readRow(sent);
  if (reading.outcome !== 'read') return 'invalid';

  const row = reading.value;
  if (isStamped(row) && isFutureStamp(row.stamp, serverTime)) return 'future_stamp';
  return { row, sent: sent as object };
}

/** A device leaves out the fields that it does not know, so those keep the values that the account has. */
function completed({ row, sent }: Pushed, held: Row): Row {
  const card = 'card' in held && 'card' in sent && { ...held.card, ...(sent.card as object) };
  const reading = readRow({ ...held, ...sent, ...(card && { card }) });
  return reading.outcome === 'read' ? reading.value : row;
}

/** What the account holds of a row after a push. */
export function afterPush(held: Row | undefined, pushed: Pushed, serverTime: number): Row {
  const merged = held ? mergeRows(held, completed(pushed, held)) : pushed.row;
  const { trim } = KINDS[merged.kind].retention;
  return trim?.isDue(merged, serverTime) ? trim.trimmed(merged) : merged;
}
