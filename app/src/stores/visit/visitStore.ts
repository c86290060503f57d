import type { Card } from '@learning-feed/core/model/card';
import {
  afterSight,
  afterTime,
  msUntilRead,
  NEW_VISIT,
  type Sight,
} from '@learning-feed/core/reading/visit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services, Unsubscribe } from '../../platform/services';
import type { ArticleStore } from '../articles/articleStore';
import type { Position } from '../articles/copies';
import type { LibraryStore } from '../library/libraryStore';
import type { ProfileStore } from '../profile/profileStore';
import type { ProgressStore, Reward } from '../progress/progressStore';

interface VisitState {
  progress: number;
  counted: boolean;
  reward: Reward | null;
  /** The screen has the focus, until the returned function is called. */
  attend(): Unsubscribe;
  /** The card's category is settled. A read waits for this, since its XP depends on it. */
  classify(card: Card): void;
  /** `top` is the line at the top of the screen; null while that shows the title. */
  see(sight: Sight, top: Position | null): void;
}

export type VisitStore = StoreApi<VisitState>;

interface Needs {
  services: Services;
  device: DeviceStore;
  library: LibraryStore;
  profile: ProfileStore;
  progress: ProgressStore;
  articles: ArticleStore;
}

/** One opening of an article: times it, counts it as a read, and remembers where it ended. */
export function createVisitStore(
  { services: { clock }, device, library, profile, progress, articles }: Needs,
  opened: Card,
): VisitStore {
  let classified: Card | null = null;
  let visit = NEW_VISIT;
  let resumeAt = articles.getState().position(opened.id) ?? null;
  let watchedSince: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const card = (): Card => classified ?? opened;
  const noteRead = (): void => library.getState().noteRead(card(), store.getState().progress);

  /** Brings the time spent up to date, and counts the read if it is due. */
  function update(watching = watchedSince !== null): void {
    clearTimeout(timer);
    if (watchedSince !== null) visit = afterTime(visit, clock.now() - watchedSince);
    watchedSince = watching ? clock.now() : null;
    if (store.getState().counted) return;

    const wait = msUntilRead(visit);
    if (wait > 0) {
      if (watching) timer = setTimeout(() => update(), wait);
    } else if (classified || !watching) {
      store.setState({ counted: true, reward: progress.getState().countRead(card()) });
      profile.getState().signal(card(), 'countedRead');
    }
  }

  function lookAway(): void {
    update(false);
    noteRead();
    articles.getState().keepPosition(opened.id, resumeAt);
  }

  const store = createStore<VisitState>((set) => ({
    progress: 0,
    counted: false,
    reward: null,

    attend() {
      noteRead();
      update(device.getState().inFront);

      const unsubscribe = device.subscribe(({ inFront }, before) => {
        if (inFront && !before.inFront) update(true);
        if (!inFront && before.inFront) lookAway();
      });
      return () => {
        unsubscribe();
        lookAway();
      };
    },

    classify(settled) {
      classified = settled;
      update();
    },

    see(sight, top) {
      update();
      visit = afterSight(visit, sight);
      // An article that was read to its end opens at the top again.
      resumeAt = sight.progress < 1 ? top : null;
      set({ progress: sight.progress });
      update();
    },
  }));

  return store;
}
