import { reviewQuestion } from '@learning-feed/core/quiz/reviewQuestion';
import { dueReviews } from '@learning-feed/core/review/due';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { FeedStore } from '../feed/feedStore';
import type { ReviewStore } from '../review/reviewStore';
import { countedReads } from './countedReads';
import { newRound, roundMoves, type RoundState } from './round';

export type ReviewRoundStore = StoreApi<RoundState>;

interface Needs {
  services: Services;
  device: DeviceStore;
  replica: Replica;
  review: ReviewStore;
  feed: FeedStore;
}

/** Asks the reviews that are due, from the cards kept with them: it needs no request and pays no XP. */
export function createReviewRoundStore(needs: Needs): ReviewRoundStore {
  const { services, device, review, feed } = needs;
  const { reviews, noteAnswer } = review.getState();

  return createStore<RoundState>((set, _get, api) => ({
    round: null,
    ...roundMoves(api, services.device, ({ card }, right) => noteAnswer(card.id, right)),

    start() {
      const { today } = device.getState();
      const due = dueReviews(reviews(), today);
      if (due.length === 0) return false;

      const shown = feed.getState().shownCards();
      const sources = { read: countedReads(needs), shown, random: services.random, today };
      set({ round: newRound(due.map(({ card }) => reviewQuestion(card, sources))) });
      return true;
    },
  }));
}
