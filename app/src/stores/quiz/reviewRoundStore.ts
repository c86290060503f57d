import type { Question } from '@learning-feed/core/quiz/question';
import { reviewQuestion } from '@learning-feed/core/quiz/reviewQuestion';
import { dueReviews } from '@learning-feed/core/review/due';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { questionSources, type SourceNeeds } from './questionSources';
import { newRound, roundMoves, type RoundState } from './round';

export type ReviewRoundStore = StoreApi<RoundState>;

/** Asks the reviews that are due, from the cards kept with them: it needs no request and pays no XP. */
export function createReviewRoundStore(needs: SourceNeeds): ReviewRoundStore {
  const { services, device, review } = needs;
  const { reviews, noteAnswer } = review.getState();

  return createStore<RoundState>((set, _get, api) => ({
    round: null,
    ...roundMoves(api, services.device, ({ card }, right) => noteAnswer(card.id, right)),

    start() {
      const { today } = device.getState();
      const due = dueReviews(reviews(), today);
      if (due.length === 0) return false;

      const sources = questionSources(needs);
      const round: Question[] = [];
      for (const { card } of due) {
        const question = reviewQuestion(card, sources, { round });
        if (question) round.push(question);
      }

      set({ round: newRound(round) });
      return true;
    },
  }));
}
