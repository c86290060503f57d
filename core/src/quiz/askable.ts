import { statementsOf } from '../fact/statements';
import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { leadSentences } from '../text/hook';
import { endsWithStop } from '../text/sentences';

/** The quiz asks the hook, so a first sentence may run longer than a card would show whole. */
const LONGEST_DEFINITION = 340;

interface Askable {
  /** The lead's first sentence, whole. */
  definition: string | null;
  /** Its other sentences that stand on their own, the most telling first. */
  others: string[];
}

function longDefinitionOf({ lead, lang, title }: CardText): string | null {
  const [first = ''] = leadSentences(lead, lang, title);
  return first.length <= LONGEST_DEFINITION && endsWithStop(first) ? first : null;
}

export const askableOf = memoized((card: CardText): Askable => {
  const statements = statementsOf(card);

  return {
    definition: statements.find(({ isFirst }) => isFirst)?.text ?? longDefinitionOf(card),
    others: statements.filter(({ isFirst }) => !isFirst).map(({ text }) => text),
  };
});

/** The most telling sentence of a lead besides those just shown. */
export function extraFactOf(card: CardText, shown: string): string | null {
  const { definition, others } = askableOf(card);
  return [...others, definition].find((text) => text !== null && !shown.includes(text)) ?? null;
}
