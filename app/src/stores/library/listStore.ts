import {
  cleanName,
  LIST_LIMITS,
  refusalOfName,
  type List,
  type ListRefusal,
} from '@learning-feed/core/library/lists';
import type { Card } from '@learning-feed/core/model/card';
import { entryId } from '@learning-feed/core/sync/kinds/listEntry';
import type { Live } from '@learning-feed/core/sync/rows';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { NoticeStore } from '../notices/noticeStore';
import type { Catalogue } from './catalogue';

export type ListProblem = ListRefusal | 'notStored';

interface ListState {
  /** These four give null when they succeed. */
  create(typedName: string, firstArticleId?: string): ListProblem | null;
  rename(list: List, typedName: string): ListProblem | null;
  add(list: List, articleId: string): ListProblem | null;
  /** The article stays saved. */
  takeOut(list: List, articleId: string): ListProblem | null;
  takeOutWithUndo(list: List, card: Card): boolean;
  /** Its articles stay saved. Offers Undo. */
  remove(list: List): boolean;
}

export type ListStore = StoreApi<ListState>;

interface Needs {
  services: Pick<Services, 'clock' | 'random'>;
  notices: NoticeStore;
  replica: Replica;
  catalogue: Catalogue;
}

const problemUnless = (stored: boolean): ListProblem | null => (stored ? null : 'notStored');

export function createListStore({ services, notices, replica, catalogue }: Needs): ListStore {
  const { lists } = catalogue.getState();

  const rowsOf = ({ rowIds }: List): Live<'list'>[] =>
    rowIds.map((id) => replica.get('list', id)).filter((row) => row?.deleted === false);

  const enter = (listId: string, articleId: string): boolean =>
    replica.edit({ kind: 'listEntry', id: entryId(listId, articleId), deleted: false });

  function takeOut({ rowIds }: List, articleId: string): boolean {
    return rowIds
      .flatMap((listId) => replica.get('listEntry', entryId(listId, articleId)) ?? [])
      .every((entry) => entry.deleted || replica.edit({ ...entry, deleted: true }));
  }

  return createStore<ListState>(() => ({
    create(typedName, firstArticleId) {
      if (lists().length >= LIST_LIMITS.lists) return 'tooManyLists';

      const name = cleanName(typedName);
      const refusal = refusalOfName(name, lists());
      if (refusal) return refusal;

      const madeAt = services.clock.now();
      const id = madeAt.toString(36) + services.random().toString(36).slice(2, 8);

      // In this order a failure leaves no list, so the same name can be tried again.
      if (firstArticleId && !enter(id, firstArticleId)) return 'notStored';
      return problemUnless(replica.edit({ kind: 'list', id, deleted: false, name, madeAt }));
    },

    rename(list, typedName) {
      const name = cleanName(typedName);
      const others = lists().filter(({ id }) => id !== list.id);

      return (
        refusalOfName(name, others) ??
        problemUnless(rowsOf(list).every((row) => replica.edit({ ...row, name })))
      );
    },

    add(list, articleId) {
      if (list.articleIds.size >= LIST_LIMITS.articles) return 'listFull';
      return problemUnless(enter(list.id, articleId));
    },

    takeOut: (list, articleId) => problemUnless(takeOut(list, articleId)),

    takeOutWithUndo(list, card) {
      if (!takeOut(list, card.id)) return false;

      notices.getState().show({
        text: (t) => t.library.lists.takenOut,
        subject: card.title,
        undo: () => enter(list.id, card.id),
      });
      return true;
    },

    remove(list) {
      const rows = rowsOf(list);
      if (!rows.every(({ id }) => replica.edit({ kind: 'list', id, deleted: true }))) return false;

      notices.getState().show({
        text: (t) => t.library.lists.deleted,
        subject: list.name,
        undo: () => rows.every(replica.edit),
      });
      return true;
    },
  }));
}
