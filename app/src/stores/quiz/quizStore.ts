import type { Attempt } from '@learning-feed/core/backup/tables/quizzes';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import { randomUuid } from '@learning-feed/core/model/random';
import { emptyDay, quizEarnsXp, scoreQuiz, XP } from '@learning-feed/core/progress/day';
import type { Question } from '@learning-feed/core/quiz/question';
import { buildQuiz, QUIZ_LENGTH } from '@learning-feed/core/quiz/quiz';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../storage/storage';
import type { ProgressStore } from '../progress/progressStore';
import { countedReads } from './countedReads';
import { questionSources, type SourceNeeds } from './questionSources';
import { newRound, roundMoves, type RoundState } from './round';

interface QuizState extends RoundState {
  /** The latest attempt since launch. */
  attempt: Attempt | null;
  /** The day that gets its XP, even if it ends after midnight. Null when it is only practice. */
  paidDay: CalendarDate | null;
  isUnlocked(): boolean;
  /** The score of every attempt that was finished. */
  scores(): number[];
}

export type QuizStore = StoreApi<QuizState>;

interface Needs extends SourceNeeds {
  storage: Storage;
  progress: ProgressStore;
}

export function createQuizStore(needs: Needs): QuizStore {
  const { services, storage, replica, review, progress } = needs;
  const { clock, random } = services;
  const attempts = storage.backedUp('quizzes');

  // Each answer is stored as it is given, so leaving half-way loses nothing.
  function noteAnswer({ card }: Question, right: boolean): void {
    const { attempt: before, paidDay } = store.getState();
    if (!before) return;

    const attempt = { ...before, answered: before.answered + 1 };
    if (right) attempt.score += 1;
    else review.getState().noteQuizMiss(card.id);

    if (right && paidDay && replica.edit(scoreQuiz(emptyDay(paidDay), attempt.score)))
      attempt.xp = attempt.score * XP.correctAnswer;

    attempts.write(attempt.id, attempt);
    store.setState({ attempt });
  }

  const store = createStore<QuizState>((set, _get, api) => ({
    round: null,
    attempt: null,
    paidDay: null,
    ...roundMoves(api, services.device, noteAnswer),

    isUnlocked: () => countedReads(needs).length >= QUIZ_LENGTH,

    scores: () =>
      attempts
        .readAll()
        .filter(({ answered }) => answered === QUIZ_LENGTH)
        .map(({ score }) => score),

    start() {
      const questions = buildQuiz(questionSources(needs));
      if (questions.length < QUIZ_LENGTH) return false;

      // Seeing the questions uses up the day's chance of XP.
      const { day } = progress.getState();
      const paid = quizEarnsXp(day) && replica.edit(scoreQuiz(day, 0));

      const attempt = { id: randomUuid(random), at: clock.now(), answered: 0, score: 0, xp: 0 };
      attempts.write(attempt.id, attempt);
      set({ round: newRound(questions), attempt, paidDay: paid ? day.id : null });
      return true;
    },
  }));

  storage.onWipe(() => store.setState({ round: null, attempt: null, paidDay: null }));

  return store;
}
