import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';

export type LibraryStore = StoreApi<object>;

export function createLibraryStore({ storage }: Pick<Stores, 'storage'>): LibraryStore {
  return createStore<object>(() => ({ storage }));
}
