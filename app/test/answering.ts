import { OPTION_COUNT } from '@learning-feed/core/quiz/question';
import type { RoundState } from '../src/stores/quiz/roundMoves';

/** Answers the next questions of a quiz or a review, each rightly or wrongly. */
export function answer(store: { getState(): RoundState }, ...rightly: boolean[]) {
  for (const right of rightly) {
    const { round, choose, next } = store.getState();
    const { rightIndex } = round!.questions[round!.index]!;

    choose(right ? rightIndex : (rightIndex + 1) % OPTION_COUNT);
    next();
  }
}
