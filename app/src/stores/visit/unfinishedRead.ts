import type { RecentRead } from '@learning-feed/core/sync/rows';
import type { Replica } from '../../storage/replica';
import type { CatalogueState } from '../library/catalogue';
import type { Places } from './places';

/** An article that was left more reads ago than this has been given up. */
const READS_BACK = 20;

/** The last article that was left part of the way through. */
export function unfinishedRead(
  { recent, isFinished }: CatalogueState,
  { replica, places }: { replica: Replica; places: Places },
): RecentRead | null {
  const left = recent()
    .slice(0, READS_BACK)
    .find(({ id }) => places.of(id).line !== null && !isFinished(id));

  const row = left && replica.get('recent', left.id);
  return row?.deleted === false ? row : null;
}
