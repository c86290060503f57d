import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../storage/storage';
import type { FeedStore } from './feedStore';

export type SwipeHintStore = StoreApi<{ cardId: string | undefined }>;

interface Needs {
  storage: Storage;
  feed: FeedStore;
}

/** Names the card that tells a new reader to swipe. After their first swipe, no other does. */
export function createSwipeHintStore({ storage, feed }: Needs): SwipeHintStore {
  const hasSwiped = storage.record('hasSwiped', {
    owner: 'device',
    version: 1,
    schema: v.boolean(),
  });
  const firstId = (): string | undefined => feed.getState().pages[0]?.key;

  return createStore((set) => {
    if (hasSwiped.read()) return { cardId: undefined };

    const unsubscribe = feed.subscribe(({ position }) => {
      if (position === 0) return set({ cardId: firstId() });
      hasSwiped.write(true);
      unsubscribe();
    });
    return { cardId: firstId() };
  });
}
