import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';

export type ProgressStore = StoreApi<object>;

export function createProgressStore({ storage }: Pick<Stores, 'storage'>): ProgressStore {
  return createStore<object>(() => ({ storage }));
}
