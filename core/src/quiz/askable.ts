import { wholeOpening, withoutConnectives } from '../fact/forms';
import { readLead, statementsOf } from '../fact/statements';
import { RULES } from '../language/languages';
import { QUIZ_RULES } from '../language/quizLanguages';
import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { withoutAsides } from '../text/asides';
import { leadSentences, nameIn } from '../text/hook';
import { endsWithStop, sentencesOf } from '../text/sentences';
import { cluesOf } from './clues';

/** The quiz asks the hook, so a first sentence may run longer than a card would show whole. */
const LONGEST = { whole: 280, pair: 340, withNoShorterForm: 420 };

/** A shortened sentence keeps at least this much of its start or its end. */
const TELLING_END = 30;

/** Fewer words than this do not bring a passage back to mind. */
const FEWEST_CLUES = 5;

/** A sentence to ask, other than the definition. */
export interface Askable {
  text: string;
  /** Where the sentence starts in `text`, which opens with the one before if it leans on that. */
  start: number;
  /** Whether it stands alone and speaks of the subject itself. */
  isOfSubject: boolean;
}

const isPageNote = (text: string, { lang }: CardText): boolean =>
  QUIZ_RULES[lang].definitions.pageNote.test(text);

/** The lead's first sentence, whole, but for other names that would give the title away. */
export const definitionOf = memoized((card: CardText): string | null => {
  const { lead, lang, title } = card;
  const [first = ''] = leadSentences(lead, lang, title);

  // An editor may have left out the stop.
  const stopped = / .*[\p{L}\d]$/u.test(first) ? `${first}.` : first;
  if (!endsWithStop(stopped) || isPageNote(stopped, card)) return null;

  const whole = RULES[lang].facts.withoutOtherNames(stopped, nameIn(title));
  if (whole.length <= LONGEST.whole) return whole;
  return wholeOpening(stopped, card) ?? (whole.length <= LONGEST.withNoShorterForm ? whole : null);
});

const isWhole = (text: string): boolean => endsWithStop(text) && /^["“]?[\p{Lu}\d]/u.test(text);

/** The lead's later sentences that stand alone, the most telling first. */
export const standingIn = memoized((card: CardText): Askable[] =>
  statementsOf(card)
    .filter(({ isFirst, text }) => !isFirst && !isPageNote(text, card))
    .map(({ text, role }) => ({ text, start: 0, isOfSubject: role !== 'absent' })),
);

export function sentencesOnSubject(card: CardText): string[] {
  return standingIn(card).flatMap(({ text, isOfSubject }) => (isOfSubject ? text : []));
}

/** Whether a sentence is among those that stand alone, perhaps in a shorter form. */
function standsAlone(sentence: string, card: CardText): boolean {
  const whole = withoutConnectives(sentence, card.lang);
  const ends = [whole.slice(0, TELLING_END), whole.slice(-TELLING_END)];
  return standingIn(card).some(({ text }) => ends.some((end) => text.includes(end)));
}

/**
 * All the later sentences of a lead. One that leans on the sentence before is shown after it, but for
 * the second, which the title explains well enough.
 */
export const askableOf = memoized((card: CardText): Askable[] => {
  const [, ...sentences] = leadSentences(card.lead, card.lang, card.title);
  const { isFair } = readLead(card);

  const leaning = sentences.flatMap((sentence, at) => {
    const last = sentences[at - 1];
    const shown = last === undefined ? [sentence] : [last, sentence];
    const text = withoutConnectives(shown.join(' '), card.lang);
    const isAskable =
      text.length <= LONGEST.pair &&
      shown.every((each) => isWhole(each) && !isPageNote(each, card)) &&
      !standsAlone(sentence, card) &&
      (at < 2 || standsAlone(last ?? '', card)) &&
      isFair({ text });

    const start = last === undefined ? 0 : text.length - sentence.length;
    return isAskable ? { text, start, isOfSubject: false } : [];
  });
  return [...standingIn(card), ...leaning];
});

/** A reader who chose a passage knows what it speaks of, so its sentences need not stand alone. */
export function askableIn(passage: string, card: CardText): Askable[] {
  const { lang } = card;
  const asLead = { ...card, lead: `${definitionOf(card) ?? card.hook}\n${passage}` };

  const leaning = sentencesOf(withoutAsides(passage, card.title), lang)
    .map((sentence) => withoutConnectives(sentence, lang))
    .filter((text) => isWhole(text) && text.length <= LONGEST.withNoShorterForm)
    .filter((text) => cluesOf(text, lang).length >= FEWEST_CLUES)
    .map((text) => ({ text, start: 0, isOfSubject: false }));

  return [...standingIn(asLead), ...leaning];
}

/** The most telling sentence of a lead besides those just shown. */
export function extraFactOf(card: CardText, shown: string): string | null {
  const isNew = (text: string): boolean =>
    !shown.includes(text) && !text.startsWith(shown.slice(0, -1));
  return (
    [...sentencesOnSubject(card), definitionOf(card)].find(
      (text) => text !== null && isNew(text),
    ) ?? null
  );
}
