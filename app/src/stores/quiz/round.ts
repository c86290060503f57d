import type { Question } from '@learning-feed/core/quiz/question';
import type { Asked } from '../review/answers';

/** The option that was chosen, or a "Bad question", which counts neither way. */
export type Choice = number | 'dropped';
export type Verdict = 'right' | 'wrong' | 'dropped';

/** The questions of a quiz or a review, and how far the reader is through them. */
export interface Round {
  /** Those made so far. */
  questions: readonly Asked[];
  length: number;
  choices: readonly Choice[];
  /** The question on screen. One past the last stands for the results. */
  index: number;
}

export function newRound(questions: readonly Asked[], length = questions.length): Round {
  return { questions, length, choices: [], index: 0 };
}

export function verdictOf({ rightIndex }: Asked, choice: Choice): Verdict {
  if (choice === 'dropped') return choice;
  return choice === rightIndex ? 'right' : 'wrong';
}

/** A right answer stands even when its question is dropped. */
export function afterDrop({ rightIndex }: Asked, choice: Choice | undefined): Choice {
  return choice === rightIndex ? choice : 'dropped';
}

/** One for each choice so far. */
export function verdictsOf({ questions, choices }: Round): Verdict[] {
  return questions.flatMap((question, index) => {
    const choice = choices[index];
    return choice === undefined ? [] : verdictOf(question, choice);
  });
}

export function scoreOf(round: Round): { right: number; answered: number } {
  const counted = verdictsOf(round).filter((verdict) => verdict !== 'dropped');
  return {
    right: counted.filter((verdict) => verdict === 'right').length,
    answered: counted.length,
  };
}

export function askedInQuiz(question: Question): Asked {
  return { ...question, use: 'quiz', reviewId: question.card.id };
}
