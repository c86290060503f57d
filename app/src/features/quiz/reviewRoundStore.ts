import { reviewQuestion } from '@learning-feed/core/quiz/reviewQuestion';
import { dueReviews } from '@learning-feed/core/review/due';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../stores';
import { countedReads } from './countedReads';
import { newRound, roundMoves, type RoundState } from './round/round';

export type ReviewRoundStore = StoreApi<RoundState>;

type Needs = Pick<Stores, 'services' | 'device' | 'replica' | 'review' | 'feed'>;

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
