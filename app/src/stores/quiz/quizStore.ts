import type { Attempt } from '@learning-feed/core/backup/tables/quizzes';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Card } from '@learning-feed/core/model/card';
import { randomUuid } from '@learning-feed/core/model/random';
import { emptyDay, quizEarnsXp, scoreQuiz, XP } from '@learning-feed/core/progress/day';
import { QUIZ_LENGTH } from '@learning-feed/core/quiz/question';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../storage/storage';
import type { ProgressStore } from '../progress/progressStore';
import type { Asked } from '../review/answers';
import { countedReads, reviewedArticles } from './countedReads';
import { loadAsking, questionSources, type SourceNeeds } from './questionSources';
import { askedInQuiz, newRound, scoreOf, type Round } from './round';
import { roundMoves, type RoundState } from './roundMoves';
import { createUnfinishedQuiz } from './unfinishedQuiz';

export type QuizScope = 'recent' | 'today';

interface QuizState extends RoundState {
  /** The latest attempt since launch. */
  attempt: Attempt | null;
  /** The day that gets its XP, even if it ends after midnight. Null when it is only practice. */
  paidDay: CalendarDate | null;
  isUnlocked(): boolean;
  canResume(): boolean;
  /** Resumes a quiz that was cut short, or else makes one. False while it is locked. */
  start(scope?: QuizScope): Promise<boolean>;
  /** The reader gives the quiz up, so it will not resume. */
  abandon(): void;
  /** The score of every attempt whose questions were all answered. */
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
  const unfinished = createUnfinishedQuiz(storage, clock);

  // Each answer is stored as it is given, so leaving half-way loses nothing.
  function keep(round: Round): void {
    const { attempt: before, paidDay } = store.getState();
    if (!before) return;

    const { right: score, answered } = scoreOf(round);
    const attempt = { ...before, score, answered };
    if (paidDay && score > before.score && replica.edit(scoreQuiz(emptyDay(paidDay), score)))
      attempt.xp = score * XP.correctAnswer;

    attempts.write(attempt.id, attempt);
    unfinished.keep({ attempt, paidDay, questions: round.questions, choices: round.choices });
    store.setState({ attempt });
  }

  function todaysReads(): Card[] {
    const { articleIds } = progress.getState().day;
    const held = [...countedReads(needs), ...reviewedArticles(review)];
    return held.filter(({ id }) => articleIds.includes(id));
  }

  function resume(): boolean {
    const stored = unfinished.read();
    if (!stored) return false;

    const { attempt, paidDay, questions, choices } = stored;
    const round = { ...newRound(questions.map(askedInQuiz)), choices, index: choices.length };
    store.setState({ round, attempt, paidDay });
    return true;
  }

  function begin(questions: Asked[]): boolean {
    if (questions.length < QUIZ_LENGTH) return false;

    // Seeing the questions uses up the day's chance of XP.
    const { day } = progress.getState();
    const paid = quizEarnsXp(day) && replica.edit(scoreQuiz(day, 0));

    const round = newRound(questions);
    const attempt = { id: randomUuid(random), at: clock.now(), answered: 0, score: 0, xp: 0 };
    store.setState({ round, attempt, paidDay: paid ? day.id : null });
    keep(round);
    return true;
  }

  const store: QuizStore = createStore<QuizState>((set, _get, api) => ({
    round: null,
    attempt: null,
    paidDay: null,
    ...roundMoves(api, { ...needs, onChoice: keep }),

    // The reviews are in memory already, so they are counted first.
    isUnlocked: () =>
      reviewedArticles(review).length >= QUIZ_LENGTH || countedReads(needs).length >= QUIZ_LENGTH,
    canResume: () => unfinished.read() !== undefined,

    async start(scope = 'recent') {
      const { askQuiz } = await loadAsking();
      const first = scope === 'today' ? todaysReads() : [];
      return resume() || begin(askQuiz(review, questionSources(needs), first));
    },

    abandon() {
      unfinished.forget();
      set({ attempt: null });
    },

    scores: () =>
      attempts
        .readAll()
        .filter(({ answered }) => answered === QUIZ_LENGTH)
        .map(({ score }) => score),
  }));

  storage.onWipe(() => store.setState({ round: null, attempt: null, paidDay: null }));

  return store;
}
