import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { rankedStatements, type Statement } from './statements';

interface Choice {
  fact: string | null;
  line: string;
  score: number;
}

/** A weak fact is worse than none. */
const TELLING_SCORE = 2.7;

/** One sentence reads better than two, so a fact has to beat the first by this much. */
const FIRST_ADVANTAGE = 1;

export const choiceOf = memoized((card: CardText): Choice => {
  let best: Statement | undefined;
  let first = { text: card.hook, score: 0 };

  for (const statement of rankedStatements(card)) {
    if (statement.isFirst) {
      first = statement;
      break;
    }
    best ??= statement;
  }

  return best && best.score >= Math.max(TELLING_SCORE, first.score + FIRST_ADVANTAGE)
    ? { fact: best.text, line: best.text, score: best.score }
    : { fact: null, line: first.text, score: first.score };
});

/** The sentence to show above the hook. Null where the first is the best, or none is good. */
export const factOf = (card: CardText): string | null => choiceOf(card).fact;

/** The card's main sentence: its fact, or else its first sentence, whole if that fits. */
export const lineOf = (card: CardText): string => choiceOf(card).line;

/** Whether the line says why the subject matters, or surprises. It may be the first sentence. */
export const isTelling = (card: CardText): boolean => choiceOf(card).score >= TELLING_SCORE;
