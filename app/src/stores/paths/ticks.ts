import { partsOfId } from '@learning-feed/core/model/card';
import type { Path } from '@learning-feed/core/path/path';
import type { Replica } from '../../storage/replica';
import type { Marks } from '../profile/marks';

export interface ReadNeeds {
  replica: Replica;
  marks: Marks;
}

/** Whether a read of it ever counted, on this device or on another. */
function wasRead(id: string, { replica, marks }: ReadNeeds): boolean {
  const recent = replica.get('recent', id);

  return (
    (recent?.deleted === false && recent.counted) ||
    replica.get('review', id) !== undefined ||
    marks.has('countedRead', { ...partsOfId(id), category: null })
  );
}

/** A tick is stored with its step, so that it outlasts the list of recent reads. */
export function ticked(path: Path, needs: ReadNeeds): Path {
  const steps = path.steps.map(({ id, read }) => ({ id, read: read || wasRead(id, needs) }));
  return { ...path, steps };
}

/** Tells of each path that has a step to tick. */
export function watchReads(
  needs: ReadNeeds,
  paths: () => readonly Path[],
  onRead: (path: Path) => void,
): void {
  needs.replica.subscribe(({ kind, ids, source }) => {
    if (source === 'wipe' || (kind !== 'recent' && kind !== 'review')) return;

    for (const path of paths()) {
      const touched = path.steps.filter(({ id, read }) => !read && ids.includes(id));
      if (touched.some(({ id }) => wasRead(id, needs))) onRead(path);
    }
  });
}
