import { ORDERS, type Order } from '@learning-feed/core/library/shelf';
import type { Card } from '@learning-feed/core/model/card';
import type { Live } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { ProfileStore } from '../profile/profileStore';
import { followPlaces } from './followPlaces';
import type { Lengths } from './lengths';
import { noteRecentRead } from './recentRead';

export const SHELVES = ['saved', 'recent'] as const;

export type Shelf = (typeof SHELVES)[number];
export type ShelfRow = Live<Shelf>;

interface LibraryState {
  order: Order;
  setOrder(order: Order): void;
  /** The article for which the reader is choosing lists, at the offer of its notice. */
  toList: Card | null;
  closeLists(): void;
  isSaved(id: string): boolean;
  /** Shows no notice, for a save that follows from another act. */
  save(card: Card): boolean;
  toggleSaved(card: Card): void;
  /** Its notice offers a list. An article that is saved stays as it is. */
  saveWithUndo(card: Card): void;
  /** `progress` runs from 0 to 1. Each call is an edit to sync, so it is not for every scroll. */
  noteRead(card: Card, progress: number): void;
  setFinished(id: string, isFinished: boolean): void;
  /** Offers Undo, which brings the row back to its place. */
  remove(row: ShelfRow): boolean;
}

export type LibraryStore = StoreApi<LibraryState>;

interface Needs {
  services: Services;
  notices: NoticeStore;
  storage: Storage;
  replica: Replica;
  profile: ProfileStore;
  lengths: Lengths;
}

export function createLibraryStore(needs: Needs): LibraryStore {
  const { services, notices, storage, replica, profile } = needs;
  const storedOrder = storage.record('libraryOrder', {
    owner: 'device',
    version: 1,
    schema: v.picklist(ORDERS),
  });

  function save(card: Card): boolean {
    const savedAt = services.clock.now();
    if (!replica.edit({ kind: 'saved', id: card.id, deleted: false, card, savedAt })) return false;

    services.device.haptic('tap');
    profile.getState().signal(card, 'save');
    return true;
  }

  function erase(kind: ShelfRow['kind'], card: Card): boolean {
    if (!replica.edit({ kind, id: card.id, deleted: true })) return false;
    if (kind === 'saved') profile.getState().unsave(card);
    return true;
  }

  function remove(row: ShelfRow): boolean {
    if (!erase(row.kind, row.card)) return false;

    notices.getState().show({
      text: (t) => t.library[row.kind].removed,
      subject: row.card.title,
      undo() {
        if (replica.edit(row) && row.kind === 'saved') profile.getState().signal(row.card, 'save');
      },
    });
    return true;
  }

  const isSaved = (id: string): boolean => replica.get('saved', id)?.deleted === false;

  function saveWithUndo(card: Card): void {
    if (isSaved(card.id) || !save(card)) return;

    notices.getState().show({
      text: (t) => t.feed.saved,
      subject: card.title,
      undo: () => erase('saved', card),
      offer: { label: (t) => t.library.lists.addTo, take: () => store.setState({ toList: card }) },
    });
  }

  const store = createStore<LibraryState>((set) => ({
    order: storedOrder.read() ?? 'newest',
    toList: null,
    isSaved,
    save: (card) => isSaved(card.id) || save(card),
    saveWithUndo,
    noteRead: (card, progress) => noteRecentRead(needs, card, { progress }),
    setFinished: (id, isFinished) => replica.edit({ kind: 'finished', id, deleted: !isFinished }),
    remove,
    closeLists: () => set({ toList: null }),

    setOrder(order) {
      storedOrder.write(order);
      set({ order });
    },

    toggleSaved(card) {
      const row = replica.get('saved', card.id);
      if (row?.deleted === false) remove(row);
      else saveWithUndo(card);
    },
  }));

  followPlaces(needs);
  return store;
}
