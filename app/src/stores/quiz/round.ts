import type { Question } from '@learning-feed/core/quiz/question';
import type { Device } from '../../platform/services';

/** The questions of a quiz or a review, and how far the reader is through them. */
export interface Round {
  questions: readonly Question[];
  /** The option chosen for each question so far. */
  choices: readonly number[];
  /** The question on screen. One past the last stands for the results. */
  index: number;
}

export type Verdict = 'right' | 'wrong';

interface RoundMoves {
  /** Only the first choice for a question counts. */
  choose(option: number): void;
  /** Moves on from a question that has been answered. */
  next(): void;
  leave(): void;
}

export interface RoundState extends RoundMoves {
  round: Round | null;
  /** False when there is nothing to ask. */
  start(): boolean;
}

interface RoundHolder {
  getState(): Pick<RoundState, 'round'>;
  setState(change: Pick<RoundState, 'round'>): void;
}

export function newRound(questions: readonly Question[]): Round {
  return { questions, choices: [], index: 0 };
}

/** One for each answer so far. */
export function verdictsOf({ questions, choices }: Round): Verdict[] {
  return choices.map((choice, index) =>
    choice === questions[index]?.rightIndex ? 'right' : 'wrong',
  );
}

export function scoreOf(round: Round): number {
  return verdictsOf(round).filter((verdict) => verdict === 'right').length;
}

/** The moves that the quiz's store and the review's have in common. */
export function roundMoves(
  { getState, setState }: RoundHolder,
  device: Device,
  onAnswer: (question: Question, right: boolean) => void,
): RoundMoves {
  return {
    choose(option) {
      const { round } = getState();
      const question = round?.questions[round.index];
      if (!round || !question || round.choices.length > round.index) return;

      const right = option === question.rightIndex;
      setState({ round: { ...round, choices: [...round.choices, option] } });
      device.haptic(right ? 'success' : 'failure');
      onAnswer(question, right);
    },

    next() {
      const { round } = getState();
      if (round) setState({ round: { ...round, index: round.choices.length } });
    },

    leave: () => setState({ round: null }),
  };
}
