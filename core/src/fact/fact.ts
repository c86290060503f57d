import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { mayAccuseTheLiving } from '../text/allegations';
import { PLAIN_SCORE } from './score';
import { readLead } from './statements';

interface Choice {
  fact: string | null;
  line: string;
  score: number;
}

/** A weak fact is worse than none, so it needs about even odds of being telling. */
const TELLING_SCORE = -0.4;

/** One sentence reads better than two, so a fact has to beat the first by this much. */
const FIRST_ADVANTAGE = 0.5;

export const choiceOf = memoized((card: CardText): Choice => {
  const { first, others, isFair } = readLead(card);
  const opening = {
    fact: null,
    line: first?.text ?? card.hook,
    // An accusation in the first sentence cannot be left out, but it earns the card nothing.
    score:
      first && first.score > PLAIN_SCORE && !mayAccuseTheLiving(first.text, card)
        ? first.score
        : PLAIN_SCORE,
  };

  const toBeat = Math.max(TELLING_SCORE, opening.score + FIRST_ADVANTAGE);
  const best = others.find((statement) => statement.score >= toBeat && isFair(statement));
  return best ? { fact: best.text, line: best.text, score: best.score } : opening;
});

/** The sentence to show beside the hook. Null where the first is the best, or none is good. */
export const factOf = (card: CardText): string | null => choiceOf(card).fact;

/** The card's main sentence: its fact, or else its first sentence, whole if that fits. */
export const lineOf = (card: CardText): string => choiceOf(card).line;

/** Whether the line says why the subject matters, or surprises. It may be the first sentence. */
export const isTelling = (card: CardText): boolean => choiceOf(card).score >= TELLING_SCORE;
