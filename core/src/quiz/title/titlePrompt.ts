import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { isPersonKind } from '../../model/kind';
import { isCapitalised, wordsOf, type Span } from '../../text/words';
import { askableOf } from '../askable';
import { cluesOf } from '../clues';
import { BLANK, type Draft } from '../question';
import { kindNamedIn } from '../subjects/kindNamedIn';
import { kindOf } from '../subjects/kindOf';
import { namesIn } from '../subjects/names';
import { profileOf } from '../subjects/profile';
import { titleSpans } from './mask';

export type Prompt = Pick<Draft, 'prompt' | 'sentence' | 'answerSpans'>;

export const MOST_BLANKS = 2;

/** Beyond this, what stands before the verb is more than a name. */
const LONGEST_NAME = 8;
const LONGEST_ENDING = 3;

/** Whether these words stand for the subject itself, and not for something named after it. */
function namesSubject(sentence: string, span: Span, card: CardText): boolean {
  const said = cluesOf(sentence.slice(span.start, span.end), card.lang);
  const name = cluesOf(profileOf(card).name, card.lang);

  // "Roger II of Sicily" is Roger, and never Sicily.
  if (isPersonKind(kindOf(card))) {
    const [own = ''] = card.title.split(
      new RegExp(`,| (?:${RULES[card.lang].quiz.names.joiners}) `),
    );
    return (
      said.every((word) => name.includes(word)) && cluesOf(own, card.lang).includes(said[0] ?? '')
    );
  }

  const ending = said.join(' ').length - name.join(' ').length;
  return said.join(' ').startsWith(name.join(' ').slice(0, -1)) && ending <= LONGEST_ENDING;
}

/** Whether the title can fill a blank, where the others only hide its words. */
export function isSubjectBlank(sentence: string, span: Span, card: CardText): boolean {
  const opens = /^(?:\S{1,3} )?["“]?$/.test(sentence.slice(0, span.start));
  const runsOn =
    /^ \p{Lu}/u.test(sentence.slice(span.end)) && span.end - span.start < card.title.length / 2;
  return (opens && !runsOn) || namesSubject(sentence, span, card);
}

/** A sentence that never names its subject follows a blank, as it follows the title on a card. */
export function promptOf(sentence: string, spans: readonly Span[], card: CardText): Prompt {
  const { slotAt } = RULES[card.lang].quiz.grammar;

  // The blank takes in a suffix and the subject's article, which would fit only some options.
  const prompt = spans.reduceRight((text, span, at) => {
    const slot = slotAt(sentence, span);
    const { start } = at === 0 || namesSubject(sentence, span, card) ? slot : span;
    return text.slice(0, start) + BLANK + text.slice(slot.end);
  }, sentence);

  return {
    prompt: spans.length === 0 ? `${BLANK}: ${sentence}` : prompt,
    sentence,
    answerSpans: [...spans],
  };
}

/** The words with which a definition names its subject, whether or not they are the title's. */
function subjectSpan(sentence: string, spans: readonly Span[], card: CardText): Span | undefined {
  const { definitions, grammar } = RULES[card.lang].quiz;
  const [, subject = ''] = definitions.openingSubject.exec(sentence) ?? [];
  const [first] = spans;
  const words = wordsOf(subject);

  const isWhole = spans.every(({ start, end }) => end <= subject.length || start > subject.length);
  const isAlias =
    first !== undefined &&
    new RegExp(`^(?:,| (?:${grammar.conjunctions})) `).test(subject.slice(first.end));
  const isName =
    !first ||
    (first.start < subject.length &&
      (isAlias || isPersonKind(kindOf(card)) || words.every(isCapitalised)));
  if (words.length > 0 && words.length <= LONGEST_NAME && isWhole && isName) {
    return { start: 0, end: subject.length };
  }
  return undefined;
}

/** What to blank in a lead's first sentence. Two of the subject's names in a row are one blank. */
export function definitionSpans(sentence: string, card: CardText): Span[] {
  const found = titleSpans(sentence, profileOf(card).name, card.lang);
  const subject = subjectSpan(sentence, found, card);
  const [first, ...rest] = subject
    ? [subject, ...found.filter(({ start }) => start >= subject.end)]
    : found;
  if (!first) return [];

  const { nextName } = RULES[card.lang].quiz.definitions;
  let { end } = first;
  for (const span of rest) if (nextName.test(sentence.slice(end, span.start))) end = span.end;

  return [{ start: first.start, end }, ...rest.filter(({ start }) => start >= end)];
}

/** What to blank in a later sentence. Null where the title could not fill every blank. */
export function mentionSpans(sentence: string, card: CardText): Span[] | null {
  const spans = titleSpans(sentence, profileOf(card).name, card.lang);
  const isInLongerName = (span: Span): boolean =>
    namesIn(sentence, card.lang).some(
      ({ start, end }) =>
        start < span.end && end > span.start && (start < span.start || end > span.end),
    );

  return spans.every((span) => namesSubject(sentence, span, card) && !isInLongerName(span))
    ? spans
    : null;
}

/** The "He" or "It" that a sentence opens with. */
export function pronounSpans(sentence: string, { lang }: CardText): Span[] {
  const [pronoun] = RULES[lang].quiz.grammar.openingPronoun.exec(sentence) ?? [];
  return pronoun ? [{ start: 0, end: pronoun.length }] : [];
}

/** A word that most options have tells little, so it stays: "____ was a battle" among battles. */
export function withSharedWords(
  prompt: Prompt,
  options: readonly string[],
  card: CardText,
): Prompt {
  const { sentence, answerSpans } = prompt;
  const isShared = ({ start, end }: Span): boolean =>
    wordsOf(sentence.slice(start, end)).every(
      (word) =>
        options.filter((option) => titleSpans(word, option, card.lang).length === 0).length < 2,
    );

  const spans = answerSpans.filter(
    (span) => isSubjectBlank(sentence, span, card) || !isShared(span),
  );
  return spans.length < answerSpans.length ? promptOf(sentence, spans, card) : prompt;
}

export function isKindWord(sentence: string, { start, end }: Span, card: CardText): boolean {
  const word = sentence.slice(start, end);
  return !word.includes(' ') && kindNamedIn(word, card.lang) === kindOf(card);
}

/** Two blanks, for the name and the most telling of its parts. Null where the name alone needs more. */
export function withFewerBlanks({ sentence, answerSpans }: Prompt, card: CardText): Prompt | null {
  const names = answerSpans.filter((span, at) => at === 0 || namesSubject(sentence, span, card));
  const parts = answerSpans.filter((span) => !names.includes(span));
  if (names.length > MOST_BLANKS || !profileOf(card).name.includes(' ')) return null;

  const tells = (span: Span): number =>
    isKindWord(sentence, span, card) ? 0 : span.end - span.start;
  parts.sort((a, b) => tells(b) - tells(a));
  const kept = [...names, ...parts].slice(0, MOST_BLANKS);
  return promptOf(
    sentence,
    kept.sort((a, b) => a.start - b.start),
    card,
  );
}

/** The whole first sentence with its title blanked, or null where that could make no question. */
export function maskedHook(card: CardText): string | null {
  const { definition } = askableOf(card);
  if (definition === null) return null;

  const spans = definitionSpans(definition, card);
  const { prompt } = promptOf(definition, spans, card);
  const hasBlanks = spans.length > 0 && spans.length <= MOST_BLANKS;
  return hasBlanks && cluesOf(prompt, card.lang).length > 1 ? prompt : null;
}
