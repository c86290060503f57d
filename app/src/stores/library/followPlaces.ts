import { shareRead } from '@learning-feed/core/reading/coverage';
import { SHARE_THAT_COUNTS } from '@learning-feed/core/reading/visit';
import type { Replica } from '../../storage/replica';
import type { Lengths } from './lengths';
import { isReadThrough } from './readThrough';

/** Only the latest places are kept, so what they say of a saved article is noted for good. */
export function followPlaces({ replica, lengths }: { replica: Replica; lengths: Lengths }): void {
  function markIfReadThrough(id: string): void {
    if (replica.get('saved', id)?.deleted === false && isReadThrough(replica, id))
      replica.edit({ kind: 'finished', id, deleted: false });
  }

  replica.subscribe(({ kind, ids, source }) => {
    // Opening an old read is about to measure its place.
    if (kind === 'recent' && source === 'edit') ids.forEach(markIfReadThrough);
    if (kind !== 'place' && kind !== 'saved') return;

    for (const id of ids) {
      const place = replica.get('place', id);
      if (!place?.minutes || replica.get('saved', id)?.deleted !== false) continue;

      lengths.getState().note(id, place.minutes.whole);

      const isAtEnd = place.minutes.left === 0 && shareRead(place.read) >= SHARE_THAT_COUNTS;
      const mark = replica.get('finished', id);
      // "Mark as unread" stands until the article is read again.
      const isNews = !mark || (mark.deleted && kind === 'place');
      if (source === 'edit' && isAtEnd && isNews)
        replica.edit({ kind: 'finished', id, deleted: false });
    }
  });
}
