import { clamp } from '@learning-feed/core/model/numbers';
import { covering, UNREAD, type Coverage } from '@learning-feed/core/reading/coverage';
import type { PlaceRow } from '@learning-feed/core/sync/kinds/place';
import * as v from 'valibot';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';

export type ReadingPlace = Pick<PlaceRow, 'line' | 'read' | 'minutes'>;

/** Where each article was left, and how much of it was read. */
export interface Places {
  of(id: string): ReadingPlace;
  keep(id: string, place: ReadingPlace): void;
}

interface Needs {
  storage: Storage;
  replica: Replica;
}

export function createPlaces({ storage, replica }: Needs): Places {
  // Version 1 kept bare positions, which did not sync.
  const positions = storage.table('positions', {
    owner: 'account',
    version: 1,
    schema: v.object({ block: v.number(), share: v.number() }),
  });

  /** A recent read that has no place says only how far it got. */
  function readSoFar(id: string): Coverage {
    return covering(UNREAD, 0, replica.get('recent', id)?.progress ?? 0);
  }

  function withoutRow(id: string): ReadingPlace {
    const position = positions.read(id);
    const line = position && { ...position, share: clamp(position.share, 0, 1), landmarks: null };
    return { line: line ?? null, read: readSoFar(id), minutes: null };
  }

  /** The rows take the earliest stamp, so that a place from another device wins. */
  function adoptPositions(ids: readonly string[]): void {
    replica.mergeBackup(ids.map((id) => ({ kind: 'place', id, stamp: 0, ...withoutRow(id) })));
    ids.filter((id) => replica.get('place', id)).forEach(positions.remove);
  }

  if (positions.ids().length > 0) adoptPositions(positions.ids());

  return {
    of: (id) => replica.get('place', id) ?? withoutRow(id),
    keep: (id, place) => void replica.edit({ kind: 'place', id, ...place }),
  };
}
