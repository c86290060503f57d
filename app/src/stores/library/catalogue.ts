import { highlightIdOf } from '@learning-feed/core/highlight/highlight';
import { listsOf, type List } from '@learning-feed/core/library/lists';
import { countsOf, shelvePassage, type ShelvedPassage } from '@learning-feed/core/library/passages';
import { newestFirst, shelve, type Shelved } from '@learning-feed/core/library/shelf';
import { memoized } from '@learning-feed/core/model/memoized';
import { RECENT_SHOWN } from '@learning-feed/core/sync/retention';
import type { RowKind } from '@learning-feed/core/sync/rows';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import { createRowIndex } from '../../storage/rowIndex';
import type { Storage } from '../../storage/storage';
import { createUpkeep } from '../../storage/upkeep';
import type { Lengths } from './lengths';
import { isReadThrough } from './readThrough';

/** A new object after each change. Each array stays the same until something in it changes. */
export interface CatalogueState {
  /** These three give the newest first. */
  saved(): readonly Shelved[];
  recent(): readonly Shelved[];
  lists(): readonly List[];
  passages(): readonly ShelvedPassage[];
  highlightCount(): number;
  highlightsIn(id: string): number;
  isFinished(id: string): boolean;
  minutesOf(id: string): number | null;
}

/** What the library holds, told without reading its rows. Nothing is loaded until it is asked for. */
export type Catalogue = StoreApi<CatalogueState>;

const KINDS_IN_LISTS: RowKind[] = ['saved', 'list', 'listEntry'];
const KINDS_SHOWN: RowKind[] = [...KINDS_IN_LISTS, 'recent', 'place', 'finished', 'highlight'];

const latest = memoized((articles: readonly Shelved[]) =>
  [...articles].sort(newestFirst).slice(0, RECENT_SHOWN),
);
const counts = memoized(countsOf);

interface Needs {
  services: Pick<Services, 'clock'>;
  storage: Storage;
  replica: Replica;
  lengths: Lengths;
  lifetime: AbortSignal;
}

export function createCatalogue({
  services,
  storage,
  replica,
  lengths,
  lifetime,
}: Needs): Catalogue {
  const needs = { services, storage, replica, upkeep: createUpkeep(lifetime) };

  const saved = createRowIndex(needs, 'saved', ({ card, savedAt }) => shelve(card, savedAt), {
    order: newestFirst,
  });
  const recent = createRowIndex(needs, 'recent', ({ card, readAt }) => shelve(card, readAt));
  const names = createRowIndex(needs, 'list', ({ id, name, madeAt }) => ({ id, name, madeAt }));
  const entries = createRowIndex(needs, 'listEntry', ({ id }) => id);
  const finished = createRowIndex(needs, 'finished', ({ id }) => id);
  const passages = createRowIndex(needs, 'highlight', shelvePassage);
  // Library opens with their counts alone, and the passages' words are megabytes.
  const highlightIds = createRowIndex(needs, 'highlight', ({ id }) => highlightIdOf(id), {
    name: 'highlightId',
  });
  let lists: List[] | undefined;

  const store = createStore<CatalogueState>(() => ({
    saved: saved.all,
    recent: () => latest(recent.all()),
    lists: () =>
      (lists ??= listsOf({ lists: names.all(), entryIds: entries.all(), savedArticle: saved.get })),
    passages: passages.all,
    highlightCount: () => counts(highlightIds.all()).total,
    highlightsIn: (id) => counts(highlightIds.all()).byArticle.get(id) ?? 0,
    isFinished: (id) =>
      finished.get(id) !== undefined ||
      (recent.get(id) !== undefined && isReadThrough(replica, id)),
    minutesOf: lengths.getState().minutesOf,
  }));

  replica.subscribe(({ kind }) => {
    if (KINDS_IN_LISTS.includes(kind)) lists = undefined;
    if (KINDS_SHOWN.includes(kind)) store.setState({});
  });
  lengths.subscribe(() => store.setState({}));

  return store;
}
