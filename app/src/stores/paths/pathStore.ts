import type { Card } from '@learning-feed/core/model/card';
import { articleIdsOf, stepNumber, type Path } from '@learning-feed/core/path/path';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import { ticked, watchReads, type ReadNeeds } from './ticks';

interface PathState {
  /** The one followed last comes first. A new array whenever a path or one of its cards changes. */
  paths: readonly Path[];
  pathOf(id: string): Path | undefined;
  cardOf(articleId: string): Card | undefined;
  stepCards(path: Pick<Path, 'steps'>): Card[];
  /** Stores a path with those of its cards that are new. False when there was no room. */
  keep(path: Path, cards?: readonly Card[]): boolean;
  /** These two offer Undo. */
  unfollow(id: string): void;
  removeStep(pathId: string, stepId: string): void;
}

export type PathStore = StoreApi<PathState>;

interface Needs extends ReadNeeds {
  storage: Storage;
  notices: NoticeStore;
}

/** The subjects that the reader follows. They are interests, so they never leave the device. */
export function createPathStore(needs: Needs): PathStore {
  const { storage, notices } = needs;
  const table = storage.backedUp('paths');
  const cards = storage.backedUp('pathCards');

  const stored = (): Path[] => [...table.readAll()].sort((a, b) => b.followedAt - a.followedAt);
  const cardsOf = (ids: readonly string[]): Card[] => ids.flatMap((id) => cards.read(id) ?? []);

  /** Removes the cards that no path has any more, among the former paths' and those named. */
  function publish(cardIds: readonly string[] = []): void {
    const paths = stored();
    const used = new Set(paths.flatMap(articleIdsOf));
    for (const id of [...store.getState().paths.flatMap(articleIdsOf), ...cardIds]) {
      if (!used.has(id)) cards.remove(id);
    }
    store.setState({ paths });
  }

  function keep(path: Path, added: readonly Card[] = []): boolean {
    const isKept =
      added.every((card) => cards.write(card.id, card)) &&
      table.write(path.id, ticked(path, needs));
    publish(added.map(({ id }) => id));
    return isKept;
  }

  const store = createStore<PathState>(() => ({
    paths: stored(),
    pathOf: table.read,
    cardOf: cards.read,
    stepCards: ({ steps }) => cardsOf(steps.map(({ id }) => id)),
    keep,

    unfollow(id) {
      const path = table.read(id);
      if (!path) return;

      const itsCards = cardsOf(articleIdsOf(path));
      table.remove(id);
      publish();
      notices.getState().show({
        text: (t) => t.path.unfollowed,
        subject: path.title,
        undo: () => keep(path, itsCards),
      });
    },

    removeStep(pathId, stepId) {
      const path = table.read(pathId);
      const step = path?.steps.find(({ id }) => id === stepId);
      const card = cards.read(stepId);
      if (!path || !step || !card || path.steps.length === 1) return;
      if (!keep({ ...path, steps: path.steps.filter((other) => other !== step) })) return;

      const at = path.steps.indexOf(step);
      notices.getState().show({
        text: (t) => t.path.stepRemoved,
        subject: card.title,
        undo() {
          const now = table.read(pathId);
          if (!now || stepNumber(now, stepId)) return;
          keep({ ...now, steps: [...now.steps.slice(0, at), step, ...now.steps.slice(at)] }, [
            card,
          ]);
        },
      });
    },
  }));

  watchReads(needs, () => store.getState().paths, keep);
  table.onImport(() => {
    stored().forEach((path) => keep(path));
    // A file's cards come before its paths, and some may be of steps that were removed since.
    publish(cards.ids());
  });
  cards.onImport(publish);
  storage.onWipe(publish);

  return store;
}
