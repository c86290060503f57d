import type { Card } from '@learning-feed/core/model/card';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { NoticeStore } from '../notices/noticeStore';
import type { ProfileStore } from '../profile/profileStore';
import { noteRecentRead } from './recentRead';
import type { ShelfRow } from './shelves';

interface LibraryState {
  isSaved(id: string): boolean;
  toggleSaved(card: Card): void;
  /** For a swipe, which may be a slip. An article that is saved stays as it is. */
  saveWithUndo(card: Card): void;
  /** `progress` runs from 0 to 1. Each call is an edit to sync, so it is not for every scroll. */
  noteRead(card: Card, progress: number): void;
  /** Offers Undo, which brings the row back to its place. */
  remove(row: ShelfRow): boolean;
}

export type LibraryStore = StoreApi<LibraryState>;

interface Needs {
  services: Services;
  notices: NoticeStore;
  replica: Replica;
  profile: ProfileStore;
}

export function createLibraryStore(needs: Needs): LibraryStore {
  const { services, notices, replica, profile } = needs;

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

  return createStore<LibraryState>((_set, get) => ({
    isSaved: (id) => replica.get('saved', id)?.deleted === false,
    noteRead: (card, progress) => noteRecentRead(needs, card, { progress }),
    remove,

    toggleSaved(card) {
      const row = replica.get('saved', card.id);
      if (row?.deleted === false) remove(row);
      else save(card);
    },

    saveWithUndo(card) {
      if (get().isSaved(card.id) || !save(card)) return;

      notices.getState().show({
        text: (t) => t.feed.saved,
        subject: card.title,
        undo: () => erase('saved', card),
      });
    },
  }));
}
