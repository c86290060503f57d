import type { Card } from '@learning-feed/core/model/card';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface ShareState {
  /** The card whose share sheet is open. */
  card: Card | null;
  open(card: Card): void;
  close(): void;
}

export type ShareStore = StoreApi<ShareState>;

export function createShareStore(): ShareStore {
  return createStore<ShareState>((set) => ({
    card: null,
    open: (card) => set({ card }),
    close: () => set({ card: null }),
  }));
}
