import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';

export type SwipeHintStore = StoreApi<{ cardId: string | undefined }>;

/** Names the card that tells a new reader to swipe. After their first swipe, no other does. */
export function createSwipeHintStore({
  storage,
  feed,
}: Pick<Stores, 'storage' | 'feed'>): SwipeHintStore {
  const hasSwiped = storage.record('hasSwiped', { version: 1, schema: v.boolean() });
  const firstId = (): string | undefined => feed.getState().items[0]?.card.id;

  return createStore((set) => {
    if (hasSwiped.read()) return { cardId: undefined };

    const unsubscribe = feed.subscribe(({ index }) => {
      if (index === 0) return set({ cardId: firstId() });
      hasSwiped.write(true);
      unsubscribe();
    });
    return { cardId: firstId() };
  });
}
