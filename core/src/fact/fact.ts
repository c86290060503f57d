import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { statementsOf } from './statements';

interface Choice {
  fact: string | null;
  line: string;
  score: number;
}

export const choiceOf = memoized((card: CardText): Choice => {
  const statements = statementsOf(card);
  const [best] = statements;
  if (best && best.score > 0 && !best.isFirst)
    return { fact: best.text, line: best.text, score: best.score };

  const first = statements.find(({ isFirst }) => isFirst);
  const line = first && card.hook.endsWith('…') ? first.text : card.hook;
  return { fact: null, line, score: first?.score ?? 0 };
});

/** The sentence to show above the hook. Null where the first is the best, or none is good. */
export const factOf = (card: CardText): string | null => choiceOf(card).fact;

/** The card's main sentence: its fact, or else its first sentence, whole if that fits. */
export const lineOf = (card: CardText): string => choiceOf(card).line;

/** Whether the line says why the subject matters, or surprises. It may be the first sentence. */
export const isTelling = (card: CardText): boolean => choiceOf(card).score > 0;
