import { mergeRows } from '@learning-feed/core/sync/merge';
import { isTombstone, KINDS, type Row } from '@learning-feed/core/sync/rows';
import { sameRow } from '@learning-feed/core/sync/versions';

/** A `local` row is never sent, and gives way to whatever the account holds. */
export const MARKS = ['pending', 'sent', 'refused', 'local'] as const;

export type Mark = (typeof MARKS)[number];

/** A row and its mark share a key, so no crash can store an edit that is never sent. */
export interface Entry {
  row: Row;
  mark: Mark;
  /** The ledger's when the mark was made. Under any other, the row is pending. */
  exchange?: number;
}

export const asPending = (row: Row): Entry => ({ row, mark: 'pending' });

/** What to store when a row arrives. It is `held` itself when nothing changes. */
export type Arrival = (held: Entry | undefined, incoming: Row) => Entry;

function markAfterPull(merged: Row, pulled: Row, before: Mark): Mark {
  if (sameRow(merged, pulled)) return 'sent';
  if (before !== 'sent') return before;

  // What the server forgets on purpose is no news to it.
  const { trim } = KINDS[merged.kind].retention;
  return trim && sameRow(trim.trimmed(merged), trim.trimmed(pulled)) ? 'sent' : 'pending';
}

export const afterPull: Arrival = (held, pulled) => {
  if (!held || held.mark === 'local') return { row: pulled, mark: 'sent' };

  const row = mergeRows(held.row, pulled);
  const mark = markAfterPull(row, pulled, held.mark);
  return mark === held.mark && sameRow(held.row, row) ? held : { row, mark };
};

/** A file's removal may have been about another copy of the row, so it removes nothing, here or in the account. */
export const afterImport: Arrival = (held, imported) => {
  if (isTombstone(imported)) return held ?? { row: imported, mark: 'local' };

  const row = mergeRows(held?.row, imported);
  return held && (isTombstone(row) || sameRow(held.row, row)) ? held : asPending(row);
};
