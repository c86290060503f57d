import { daysBetween } from '@learning-feed/core/model/calendar';
import type { Card } from '@learning-feed/core/model/card';
import { planDay, type DayPlan } from '@learning-feed/core/review/due';
import { isLearned, passageReviewId, type Review } from '@learning-feed/core/review/review';
import { enrol } from '@learning-feed/core/review/schedule';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import { inTurns } from '../../platform/inTurns';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import { createAnswers, type Answers } from './answers';
import { watchArrivals } from './arrivals';
import { createRememberedArticles, type RememberedSummary } from './rememberedArticles';
import { createReviewList } from './reviewList';
import { upgradeReviews } from './upgradeReviews';

/** Lets a launch show its first card first. */
const LOAD_DELAY_MS = 500;

/** The days until a review's next question, or why there is none. Null where there is no review. */
type Outlook = number | 'learned' | 'stopped' | null;

interface ReviewState extends Answers {
  /** Rises with each change, since the reviews themselves are read only when asked for. */
  revision: number;
  /** Until then, `plan` and `reviews` would read every review at once: keep them out of launch. */
  loaded: boolean;
  /** Upgrades any of version 1's reviews and reads the rest, a little at a time. */
  load(): Promise<void>;

  /** This and `remembered` give the same object until something changes. */
  plan(): DayPlan;
  remembered(): RememberedSummary;
  /** Whether the last answer on an article was right. */
  isRemembered(articleId: string): boolean;
  /** Those that have not ended. */
  reviews(): Review[];
  reviewOf(id: string): Review | undefined;
  outlookOf(id: string): Outlook;

  /** Reviews whole sentences of an article from tomorrow on, under `passageReviewId(card.id, key)`. */
  addPassage(card: Card, key: string, passage: string): boolean;
  /** Gives the way to undo it, or null when nothing was stopped. */
  stop(id: string): (() => void) | null;
}

export type ReviewStore = StoreApi<ReviewState>;

interface Needs {
  services: Pick<Services, 'clock'>;
  lifetime: AbortSignal;
  storage: Storage;
  device: DeviceStore;
  replica: Replica;
}

export function createReviewStore(needs: Needs): ReviewStore {
  const { services, lifetime, storage, device, replica } = needs;
  const list = createReviewList(needs);
  const remembered = createRememberedArticles(storage);
  const parts = { ...needs, list, remembered, onChange };

  let plan: DayPlan | undefined;
  let summary: RememberedSummary | undefined;
  let loading = Promise.resolve();

  function onChange(): void {
    plan = summary = undefined;
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function planToday(): DayPlan {
    const ended = replica.list('review').filter((row) => row.ended);
    return planDay(list.all(), ended, device.getState().today);
  }

  async function load(): Promise<void> {
    await upgradeReviews(parts);
    await inTurns(list.ids(), services.clock, list.get);
    store.setState({ loaded: true });
  }

  const store = createStore<ReviewState>(() => ({
    ...createAnswers(parts),
    revision: 0,
    loaded: false,
    load: () => (loading = loading.then(load)),

    plan: () => (plan ??= planToday()),
    remembered: () => (summary ??= remembered.summary()),
    isRemembered: remembered.has,
    reviews: list.all,
    reviewOf: list.get,

    outlookOf(id) {
      const review = list.get(id);
      if (review) return Math.max(0, daysBetween(device.getState().today, review.dueOn));

      const ended = replica.get('review', id);
      if (!ended) return null;
      return isLearned(ended) ? 'learned' : 'stopped';
    },

    addPassage(card, key, passage) {
      const id = passageReviewId(card.id, key);
      return list.keep({ ...(list.get(id) ?? enrol(card, device.getState().today)), id, passage });
    },

    stop(id) {
      const review = list.get(id);
      return review && list.end(review) ? () => void list.keep(review) : null;
    },
  }));

  watchArrivals(parts);
  device.subscribe(({ today }, before) => {
    if (today !== before.today) onChange();
  });

  setTimeout(() => {
    if (!lifetime.aborted) void store.getState().load();
  }, LOAD_DELAY_MS);

  return store;
}
