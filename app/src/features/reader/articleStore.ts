import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';

export type ArticleStore = StoreApi<object>;

export function createArticleStore({ storage }: Pick<Stores, 'storage'>): ArticleStore {
  return createStore<object>(() => ({ storage }));
}
