import type { CheckedBackup } from '@learning-feed/core/backup/read';
import { BACKED_UP_NAMES, inFile } from '@learning-feed/core/backup/sections';
import { KINDS, ROW_KINDS, type Row } from '@learning-feed/core/sync/rows';
import { nextTurn } from '../../platform/inTurns';
import type { BackedUpTable } from '../../storage/backedUpTable';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { HighlightStore } from '../highlights/highlightStore';
import { isSkipped, type Skipped } from './skipped';

interface Needs {
  storage: Storage;
  replica: Replica;
  highlights: HighlightStore;
}

const BATCH = 250;

/** Stops at a wipe, or at the first batch that `store` could not store, and is then false. */
export async function inBatches<T>(
  items: Iterable<T>,
  untilWipe: AbortSignal,
  store: (batch: T[]) => boolean,
): Promise<boolean> {
  const take = (batch: T[]): boolean => !untilWipe.aborted && store(batch);
  const batch: T[] = [];

  for (const item of items) {
    if (batch.push(item) < BATCH) continue;
    if (!take(batch.splice(0))) return false;
    await nextTurn();
  }
  return take(batch);
}

export function gatherSections({ storage, replica }: Needs): Record<string, readonly unknown[]> {
  const sections: Record<string, readonly unknown[]> = {};

  for (const kind of ROW_KINDS) sections[KINDS[kind].table] = replica.list(kind);
  for (const name of BACKED_UP_NAMES) {
    const table = storage.backedUp(name);
    sections[name] = table
      .ids()
      .map((id) => ({ id, value: table.read(id) }))
      .filter(({ value }) => value !== undefined)
      .map((keyed) => inFile(name, keyed));
  }
  return sections;
}

/** Null when the device ran out of room. Merging twice does no harm, so it can simply be repeated. */
export async function mergeSections(
  needs: Needs,
  file: CheckedBackup,
  untilWipe: AbortSignal,
): Promise<{ skipped: Skipped[] } | null> {
  const { storage, replica } = needs;
  const skipped: Skipped[] = [];

  function takeRows(rows: Row[]): boolean {
    skipped.push(...rows.filter((row) => isSkipped(needs, row)));
    return replica.mergeBackup(rows);
  }

  // These go first, or a counted read would start a review in place of the file's.
  for (const name of BACKED_UP_NAMES) {
    const table: BackedUpTable<unknown> = storage.backedUp(name);
    if (!(await inBatches(file.values(name), untilWipe, table.mergeBackup))) return null;
  }
  for (const kind of ROW_KINDS) {
    if (!(await inBatches(file.rows(kind), untilWipe, takeRows))) return null;
  }
  // The file may have brought a later version of a highlight.
  return { skipped: skipped.filter((row) => isSkipped(needs, row)) };
}
