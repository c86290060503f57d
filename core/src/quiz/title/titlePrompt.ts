import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { isCapitalised, wordsOf, type Span } from '../../text/words';
import { askableOf } from '../askable';
import { cluesOf } from '../clues';
import { BLANK, type Draft } from '../question';
import { isPersonKind, kindOf } from '../subjects/kindOf';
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
  if (isPersonKind(kindOf(card))) return said.every((word) => name.includes(word));

  const ending = said.join(' ').length - name.join(' ').length;
  return said.join(' ').startsWith(name.join(' ').slice(0, -1)) && ending <= LONGEST_ENDING;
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
  const [, subject = ''] = RULES[card.lang].quiz.definitions.openingSubject.exec(sentence) ?? [];
  const [first] = spans;
  const words = wordsOf(subject);

  const isWhole = spans.every(({ start, end }) => end <= subject.length || start > subject.length);
  const isName = first ? first.start < subject.length && words.every(isCapitalised) : true;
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

  const spans = answerSpans.filter((span, at) => at === 0 || !isShared(span));
  return spans.length < answerSpans.length ? promptOf(sentence, spans, card) : prompt;
}

/** Two blanks, for the name and the longest of its parts. Null where the name alone needs more. */
export function withFewerBlanks({ sentence, answerSpans }: Prompt, card: CardText): Prompt | null {
  const names = answerSpans.filter((span, at) => at === 0 || namesSubject(sentence, span, card));
  const parts = answerSpans.filter((span) => !names.includes(span));
  if (names.length > MOST_BLANKS || !profileOf(card).name.includes(' ')) return null;

  parts.sort((a, b) => b.end - b.start - (a.end - a.start));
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
