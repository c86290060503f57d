import type { Card } from '@learning-feed/core/model/card';
import {
  afterSight,
  afterTime,
  msUntilRead,
  nearnessOf,
  NEW_VISIT,
} from '@learning-feed/core/reading/visit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services, Unsubscribe } from '../../platform/services';
import type { LibraryStore } from '../library/libraryStore';
import type { ProfileStore } from '../profile/profileStore';
import type { ProgressStore, Reward } from '../progress/progressStore';
import type { Places } from './places';
import { createPlaceStore, type PlaceStore, type View } from './placeStore';

/** The wait for a read is told in steps this long, since a ticking figure would draw the eye. */
const WAIT_STEP_MS = 10_000;

const inSteps = (ms: number): number => (Math.ceil(ms / WAIT_STEP_MS) * WAIT_STEP_MS) / 1_000;

interface VisitState {
  place: PlaceStore;
  /** How near the visit is to counting, from 0 to 1, and the most that it can still take. */
  nearness: number;
  secondsToGo: number;
  counted: boolean;
  reward: Reward | null;
  /** The screen has the focus, until the returned function is called. */
  attend(): Unsubscribe;
  /** The card's category is settled. A read waits for this, since its XP depends on it. */
  classify(card: Card): void;
  see(view: View): void;
}

export type VisitStore = StoreApi<VisitState>;

interface Needs {
  services: Services;
  device: DeviceStore;
  library: LibraryStore;
  profile: ProfileStore;
  progress: ProgressStore;
  places: Places;
}

/** One opening of an article: times it, counts it as a read, and remembers where it ended. */
export function createVisitStore(
  { services: { clock }, device, library, profile, progress, places }: Needs,
  opened: Card,
): VisitStore {
  const place = createPlaceStore(places, opened.id);
  let classified: Card | null = null;
  let visit = NEW_VISIT;
  let watchedSince: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const card = (): Card => classified ?? opened;

  /** Brings the time spent up to date, and counts the read if it is due. */
  function update(watching = watchedSince !== null): void {
    clearTimeout(timer);
    if (watchedSince !== null) visit = afterTime(visit, clock.now() - watchedSince);
    watchedSince = watching ? clock.now() : null;
    if (store.getState().counted) return;

    const wait = msUntilRead(visit);
    store.setState({ nearness: nearnessOf(visit), secondsToGo: inSteps(wait) });

    if (wait > 0) {
      if (watching) timer = setTimeout(() => update(), wait % WAIT_STEP_MS || WAIT_STEP_MS);
    } else if (classified || !watching) {
      store.setState({ counted: true, reward: progress.getState().countRead(card()) });
      profile.getState().signal(card(), 'countedRead');
    }
  }

  function lookAway(): void {
    update(false);
    library.getState().noteRead(card(), place.getState().keep(visit.read));
  }

  const store = createStore<VisitState>(() => ({
    place,
    nearness: 0,
    secondsToGo: inSteps(msUntilRead(visit)),
    counted: false,
    reward: null,

    attend() {
      library.getState().noteRead(card(), 0);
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

    see(view) {
      update();
      visit = afterSight(visit, view.sight);
      place.getState().see(view);
      update();
    },
  }));

  return store;
}
