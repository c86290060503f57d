import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Asked } from '../review/answers';
import { loadAsking, questionSources, type SourceNeeds } from './questionSources';
import { newRound } from './round';
import { roundMoves, type RoundState } from './roundMoves';

interface ReviewRoundState extends RoundState {
  /** False when there is nothing to ask. */
  start(): Promise<boolean>;
}

export type ReviewRoundStore = StoreApi<ReviewRoundState>;

/** Asks the reviews that are due, from the cards kept with them: it needs no request and pays no XP. */
export function createReviewRoundStore(needs: SourceNeeds): ReviewRoundStore {
  const { review } = needs;
  const { plan } = review.getState();
  let askReview: Awaited<ReturnType<typeof loadAsking>>['askReview'];

  // The plan is read anew each time, so what another device answers meanwhile is not asked.
  function nextQuestion(earlier: readonly Asked[]): Asked | null {
    const left = plan().due.filter(({ id }) => !earlier.some(({ reviewId }) => reviewId === id));

    for (const { id } of left) {
      const question = askReview(review, id, questionSources(needs), earlier);
      if (question) return question;
    }
    return null;
  }

  return createStore<ReviewRoundState>((set, _get, api) => ({
    round: null,
    ...roundMoves(api, { ...needs, nextQuestion }),

    async start() {
      ({ askReview } = await loadAsking());
      const first = nextQuestion([]);
      if (first) set({ round: newRound([first], plan().due.length) });
      return first !== null;
    },
  }));
}
