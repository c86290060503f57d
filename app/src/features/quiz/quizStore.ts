import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';

export type QuizStore = StoreApi<object>;

export function createQuizStore({ storage }: Pick<Stores, 'storage'>): QuizStore {
  return createStore<object>(() => ({ storage }));
}
