import type { Card } from '@learning-feed/core/model/card';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadAsking, questionSources, type SourceNeeds } from './questionSources';
import { newRound } from './round';
import { roundMoves, type RoundState } from './roundMoves';

interface PracticeState extends RoundState {
  /** Asks up to five of `cards`. They and `others` lend wrong options. False when there are no cards. */
  start(cards: readonly Card[], others?: readonly Card[], subjectId?: string): Promise<boolean>;
}

export type PracticeStore = StoreApi<PracticeState>;

/** A quiz on given articles. It pays no XP, and leaves the day's chance of it alone. */
export function createPracticeStore(needs: SourceNeeds): PracticeStore {
  return createStore<PracticeState>((set, _get, api) => ({
    round: null,
    ...roundMoves(api, needs),

    async start(cards, others = [], subjectId) {
      const { askPractice } = await loadAsking();
      const held = questionSources(needs);
      const sources = { ...held, read: cards, shown: [...others, ...held.read, ...held.shown] };
      const questions = askPractice(needs.review, sources, subjectId);

      if (questions.length > 0) set({ round: newRound(questions) });
      return questions.length > 0;
    },
  }));
}
