import { highlightIdOf } from '@learning-feed/core/highlight/highlight';
import { mergeRows } from '@learning-feed/core/sync/merge';
import { isTombstone, type Live, type Row } from '@learning-feed/core/sync/rows';
import type { Replica } from '../../storage/replica';
import type { HighlightStore } from '../highlights/highlightStore';

export const SKIPPED_KINDS = ['saved', 'list', 'highlight'] as const;

/** A row of a file that stays out, since the reader removed it after the file was made. */
export type Skipped = Live<(typeof SKIPPED_KINDS)[number]>;

interface Needs {
  replica: Replica;
  highlights: HighlightStore;
}

export function isSkipped({ replica, highlights }: Needs, row: Row): row is Skipped {
  if (isTombstone(row) || !SKIPPED_KINDS.some((kind) => kind === row.kind)) return false;
  if (!isTombstone(mergeRows(replica.get(row.kind, row.id), row))) return false;

  // An edit removes a highlight's row too, and leaves another in its place.
  return row.kind !== 'highlight' || !highlights.getState().get(highlightIdOf(row.id));
}

/** Brings it back to its old place in the library. False when it could not be stored. */
export function restoreSkipped({ replica, highlights }: Needs, row: Skipped): boolean {
  return row.kind === 'highlight' ? highlights.getState().restore(row) : replica.edit(row);
}
