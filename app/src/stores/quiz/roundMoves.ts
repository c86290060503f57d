import type { Services } from '../../platform/services';
import type { Asked } from '../review/answers';
import type { ReviewStore } from '../review/reviewStore';
import { afterDrop, type Choice, type Round } from './round';

interface RoundMoves {
  /** Only the first choice for a question counts. */
  choose(option: number): void;
  /** "Bad question", before or after the answer. */
  drop(): void;
  /** Moves on from a question that has been answered or dropped. */
  next(): void;
  leave(): void;
}

export interface RoundState extends RoundMoves {
  round: Round | null;
}

interface RoundHolder {
  getState(): Pick<RoundState, 'round'>;
  setState(change: Pick<RoundState, 'round'>): void;
}

interface AnswerNeeds {
  services: Services;
  review: ReviewStore;
}

export function noteChoice(
  { services, review }: AnswerNeeds,
  question: Asked,
  option: number,
): void {
  const right = option === question.rightIndex;
  services.device.haptic(right ? 'success' : 'failure');
  review.getState().noteAnswer(question, right);
}

interface Needs extends AnswerNeeds {
  onChoice?(round: Round): void;
  /** For a round that makes each question when its turn comes. Null ends it early. */
  nextQuestion?(earlier: readonly Asked[]): Asked | null;
}

/** The moves that every kind of round has. Review hears of each answer. */
export function roundMoves({ getState, setState }: RoundHolder, needs: Needs): RoundMoves {
  const { review, onChoice, nextQuestion } = needs;

  function settle(before: Round, choice: Choice): void {
    const round = { ...before, choices: [...before.choices.slice(0, before.index), choice] };
    setState({ round });
    onChoice?.(round);
  }

  return {
    choose(option) {
      const { round } = getState();
      const question = round?.questions[round.index];
      if (!round || !question || round.choices.length > round.index) return;

      noteChoice(needs, question, option);
      settle(round, option);
    },

    drop() {
      const { round } = getState();
      const question = round?.questions[round.index];
      if (!round || !question) return;

      review.getState().dropQuestion(question);
      settle(round, afterDrop(question, round.choices[round.index]));
    },

    next() {
      const { round } = getState();
      if (!round) return;

      const index = round.choices.length;
      const isUnmade = index === round.questions.length && index < round.length;
      const added = isUnmade && nextQuestion?.(round.questions);
      const questions = added ? [...round.questions, added] : round.questions;
      const length = isUnmade && !added ? index : round.length;
      setState({ round: { ...round, questions, length, index } });
    },

    leave: () => setState({ round: null }),
  };
}
