import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { isPersonKind } from '../../model/kind';
import { memoized } from '../../model/memoized';
import { foldAccents } from '../../text/fold';
import { isCapitalised, wordsOf, type Span } from '../../text/words';
import { cluesOf } from '../clues';
import { kindNamedIn } from '../subjects/kindNamedIn';
import { kindOf } from '../subjects/kindOf';
import { namesIn } from '../subjects/names';
import { profileOf } from '../subjects/profile';
import { titleSpans } from './mask';

/** Beyond this, what stands before the verb is more than a name. */
const LONGEST_NAME = 8;

/** Whether these words stand for the subject itself, and not for something named after it. */
export function namesSubject(sentence: string, span: Span, card: CardText): boolean {
  const said = cluesOf(sentence.slice(span.start, span.end), card.lang);
  const name = cluesOf(profileOf(card).name, card.lang);

  // "Roger II of Sicily" is Roger, and never Sicily.
  if (isPersonKind(kindOf(card))) {
    const [own = ''] = card.title.split(
      new RegExp(`,| (?:${QUIZ_RULES[card.lang].names.joiners}) `),
    );
    return (
      said.every((word) => name.includes(word)) && cluesOf(own, card.lang).includes(said[0] ?? '')
    );
  }

  if (said.join(' ') === name.join(' ')) return true;

  const { formsOf, lowerCase } = QUIZ_RULES[card.lang].grammar;
  const written = lowerCase(sentence.slice(span.start, span.end));
  return formsOf(lowerCase(profileOf(card).name)).includes(written);
}

/** Whether some words turn on the same noun as the title. */
function sharesHead(words: string, card: CardText): boolean {
  const { headNounsOf } = QUIZ_RULES[card.lang].definitions;
  const heads = headNounsOf(profileOf(card).name);
  return headNounsOf(words).some((noun) => heads.includes(noun));
}

/** Whether opening words only begin the name of something else: "Marl ferries" for "Marl Bridge". */
function runsOn(sentence: string, { start, end }: Span, card: CardText): boolean {
  if (/^ \p{Lu}/u.test(sentence.slice(end)) && end - start < card.title.length / 2) return true;

  const words = sentence.slice(start, end);
  const [, subject] = QUIZ_RULES[card.lang].definitions.openingSubject.exec(sentence) ?? [];
  return (
    !isPersonKind(kindOf(card)) &&
    sentence.charAt(end) === ' ' &&
    subject?.length !== end &&
    profileOf(card).name.startsWith(`${words} `) &&
    !sharesHead(words, card)
  );
}

/** Whether the title can fill a blank, where the others only hide its words. */
export function isSubjectBlank(sentence: string, span: Span, card: CardText): boolean {
  const opens = /^(?:\S{1,3} )?["“]?$/.test(sentence.slice(0, span.start));
  const hasOtherNames = foldAccents(sentence.slice(span.start, span.end))
    .replace(',', '')
    .startsWith(`${profileOf(card).foldedName} `);
  return (
    (opens && !runsOn(sentence, span, card)) || hasOtherNames || namesSubject(sentence, span, card)
  );
}

/** The words with which a definition names its subject, whether or not they are the title's. */
function subjectSpan(sentence: string, spans: readonly Span[], card: CardText): Span | undefined {
  const { definitions, grammar } = QUIZ_RULES[card.lang];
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

/** Two of the subject's names in a row are one blank. */
function findDefinitionSpans(sentence: string, card: CardText): Span[] {
  const found = titleSpans(sentence, profileOf(card).name, card.lang);
  const subject = subjectSpan(sentence, found, card);
  const [first, ...rest] = subject
    ? [subject, ...found.filter(({ start }) => start >= subject.end)]
    : found;
  if (!first) return [];

  const { definitions, grammar } = QUIZ_RULES[card.lang];
  const goesOn = new RegExp(`^ (?:${grammar.conjunctions}) `);
  let { end } = first;

  for (const span of rest) {
    const gap = sentence.slice(end, span.start);
    const isListed = gap === ', ' && goesOn.test(sentence.slice(span.end));
    if (isListed || definitions.nextName.test(gap)) end = span.end;
  }

  return [{ start: first.start, end }, ...rest.filter(({ start }) => start >= end)];
}

/** A definition is tried with each other sentence of its lead. */
const knownSpansOf = memoized<CardText, Map<string, Span[]>>(() => new Map());

/** What to blank in a lead's first sentence. */
export function definitionSpans(sentence: string, card: CardText): Span[] {
  const known = knownSpansOf(card);
  const spans = known.get(sentence) ?? findDefinitionSpans(sentence, card);
  known.set(sentence, spans);
  return spans;
}

/** What to blank in a later sentence. Null where its blanks would mislead. */
export function mentionSpans(sentence: string, card: CardText): Span[] | null {
  const spans = titleSpans(sentence, profileOf(card).name, card.lang);
  const isInLongerName = (span: Span): boolean =>
    namesIn(sentence, card.lang).some(
      ({ start, end }) =>
        start < span.end && end > span.start && (start < span.start || end > span.end),
    );

  const isName = (span: Span): boolean =>
    !isInLongerName(span) &&
    (namesSubject(sentence, span, card) || isKindWord(sentence, span, card));
  return spans.every(isName) ? spans : null;
}

/** Whether a span is only the word for what the subject is: the "square" of "Wenceslas Square". */
export function isKindWord(sentence: string, { start, end }: Span, card: CardText): boolean {
  const { name } = profileOf(card);
  const word = sentence.slice(start, end);
  if (wordsOf(word).length >= wordsOf(name).length) return false;

  const isOfKind = !word.includes(' ') && kindNamedIn(word, card.lang) === kindOf(card);
  return isOfKind || (!isCapitalised(word) && sharesHead(word, card));
}

/** The "He" or "It" that a sentence opens with. */
export function pronounSpans(sentence: string, { lang }: CardText): Span[] {
  const [pronoun] = QUIZ_RULES[lang].grammar.openingPronoun.exec(sentence) ?? [];
  return pronoun ? [{ start: 0, end: pronoun.length }] : [];
}
