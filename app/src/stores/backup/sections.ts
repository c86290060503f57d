import type { CheckedBackup } from '@learning-feed/core/backup/read';
import { BACKED_UP_NAMES, inFile } from '@learning-feed/core/backup/sections';
import { mergeRows } from '@learning-feed/core/sync/merge';
import { KINDS, ROW_KINDS, type Row } from '@learning-feed/core/sync/rows';
import { nextTurn } from '../../platform/inTurns';
import type { BackedUpTable } from '../../storage/backedUpTable';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';

interface Needs {
  storage: Storage;
  replica: Replica;
}

const BATCH = 250;

/** Stops at a wipe, or at the first batch that `store` could not store, and is then false. */
async function inBatches<T>(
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

/** A save of the file that stays out, since it was removed after the file was made. */
function isSkippedSave(replica: Replica, row: Row): boolean {
  return (
    row.kind === 'saved' && !row.deleted && mergeRows(replica.get('saved', row.id), row).deleted
  );
}

/** Null when the device ran out of room. Merging twice does no harm, so it can simply be repeated. */
export async function mergeSections(
  { storage, replica }: Needs,
  file: CheckedBackup,
  untilWipe: AbortSignal,
): Promise<{ skippedSaves: number } | null> {
  let skippedSaves = 0;

  function takeRows(rows: Row[]): boolean {
    skippedSaves += rows.filter((row) => isSkippedSave(replica, row)).length;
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
  return { skippedSaves };
}

/** Saves them again, each in its old place in the library. */
export function restoreSkippedSaves(
  { replica }: Needs,
  file: CheckedBackup,
  untilWipe: AbortSignal,
): Promise<boolean> {
  return inBatches(file.rows('saved'), untilWipe, (rows) =>
    rows.filter((row) => isSkippedSave(replica, row)).every(replica.edit),
  );
}
