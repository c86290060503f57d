import { SHARE_THAT_COUNTS } from '@learning-feed/core/reading/visit';
import type { Replica } from '../../storage/replica';

const WHOLE = 0.99;

/**
 * Whether a recent read is finished though it has no mark, as one that is not saved or that
 * version 1 made. That version measured no place, and took a read past the mark for a whole one.
 */
export function isReadThrough(replica: Replica, id: string): boolean {
  const read = replica.get('recent', id);
  if (read?.deleted !== false || read.progress < SHARE_THAT_COUNTS) return false;
  if (replica.get('finished', id)) return false;

  return read.progress >= WHOLE || (read.counted && !replica.get('place', id)?.minutes);
}
