import { findAddress } from '@learning-feed/core/search/address';
import { cleanQuery, LONGEST_QUERY } from '@learning-feed/core/search/query';
import { foldCase } from '@learning-feed/core/text/fold';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';

const KEPT = 8;

interface RecentSearchState {
  /** The latest first. */
  searches: string[];
  /** For a search that was submitted or led somewhere, and not for each pause in typing. */
  add(typed: string): void;
  /** Offers Undo. */
  clear(): void;
}

export type RecentSearches = StoreApi<RecentSearchState>;

interface Needs {
  storage: Storage;
  notices: NoticeStore;
}

export function createRecentSearches({ storage, notices }: Needs): RecentSearches {
  const record = storage.record('recentSearches', {
    owner: 'account',
    version: 1,
    schema: v.array(v.string()),
  });

  function keep(all: readonly string[]): void {
    const folded = all.map(foldCase);
    const searches = all.filter((text, at) => folded.indexOf(foldCase(text)) === at).slice(0, KEPT);
    if (record.write(searches)) store.setState({ searches });
  }

  const store = createStore<RecentSearchState>((set, get) => ({
    searches: record.read() ?? [],

    add(typed) {
      const query = cleanQuery(typed);
      if (query === '' || query.length > LONGEST_QUERY || findAddress(typed)) return;
      keep([query, ...get().searches]);
    },

    clear() {
      const cleared = get().searches;
      record.remove();
      set({ searches: [] });
      notices.getState().show({
        text: (t) => t.explore.cleared,
        undo: () => keep([...get().searches, ...cleared]),
      });
    },
  }));

  storage.onWipe(() => store.setState({ searches: [] }));
  return store;
}
