import { statementsOf } from '../fact/statements';
import { RULES } from '../language/languages';
import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { leadSentences, nameIn } from '../text/hook';
import { endsWithStop } from '../text/sentences';

/** The quiz asks the hook, so a first sentence may run longer than a card would show whole. */
const LONGEST = { whole: 280, withNoShorterForm: 420 };

export interface Askable {
  /** The lead's first sentence, whole, but for other names that would give the title away. */
  definition: string | null;
  /** Its other sentences that stand on their own, the most telling first. */
  others: string[];
  /** Those of them that speak of the subject itself. */
  ofSubject: string[];
}

function wholeFirstSentence({ lead, lang, title }: CardText): string | null {
  const [first = ''] = leadSentences(lead, lang, title);
  if (first.length > LONGEST.withNoShorterForm) return null;

  // An editor may have left out the stop.
  if (/[\p{L}\d]$/u.test(first.slice(-1)) && first.includes(' ')) return `${first}.`;
  return endsWithStop(first) ? first : null;
}

export const askableOf = memoized((card: CardText): Askable => {
  const statements = statementsOf(card);
  const whole = wholeFirstSentence(card);
  const shortened = statements.find(({ isFirst }) => isFirst)?.text;
  const first = whole && whole.length <= LONGEST.whole ? whole : (shortened ?? whole);
  const others = statements.filter(({ isFirst }) => !isFirst);

  return {
    definition: first && RULES[card.lang].facts.withoutOtherNames(first, nameIn(card.title)),
    others: others.map(({ text }) => text),
    ofSubject: others.filter(({ role }) => role !== 'absent').map(({ text }) => text),
  };
});

/** The most telling sentence of a lead besides those just shown. */
export function extraFactOf(card: CardText, shown: string): string | null {
  const { definition, ofSubject } = askableOf(card);
  const isNew = (text: string): boolean =>
    !shown.includes(text) && !text.startsWith(shown.slice(0, -1));
  return [...ofSubject, definition].find((text) => text !== null && isNew(text)) ?? null;
}
