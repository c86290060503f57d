import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';

export type ReviewStore = StoreApi<object>;

export function createReviewStore({ storage }: Pick<Stores, 'storage'>): ReviewStore {
  return createStore<object>(() => ({ storage }));
}
