import type { Language } from '../../model/language';
import { onFirstUse } from '../../model/onFirstUse';
import { isOpener } from '../../text/sentences';
import { foldAccents, foldCase } from '../../text/fold';
import {
  isCapitalised,
  placedWordsOf,
  wordsOf,
  type PlacedWord,
  type Span,
} from '../../text/words';
import { cluesOf, isFunctionWord } from '../clues';
import { bareTitle, PARTICLES } from '../subjects/names';
import { formsOf, soundAlike } from './wordForms';

/** Up to this length, an accent makes another word: "su" and "şu", "göl" and "gol". */
const SHORT_WORD = 3;

/** What may stand between two parts of one name: middle names, initials, particles and quotes. */
const insideName = onFirstUse(
  () =>
    new RegExp(
      `^(?:[ "“”.'’–/-]|(?<!\\p{L})(?:\\p{Lu}[\\p{L}\\p{M}]*|${PARTICLES})(?!\\p{L}))*$`,
      'u',
    ),
);

const GIVEN_NAMES = /^(\p{Lu}[\p{L}.-]*) (?:\p{Lu}[\p{L}.-]* ){0,3}["“]?\p{Lu}$/u;

/** Where the text spells out the whole name, with its symbols and small words: "C++", "The Who". */
function wholeNameSpans(text: string, name: string): Span[] {
  const [folded, sought] = [foldCase(text), foldCase(name)];
  const spans: Span[] = [];

  for (
    let start = folded.indexOf(sought);
    start >= 0 && sought !== '';
    start = folded.indexOf(sought, start + name.length)
  ) {
    const end = start + name.length;
    if (wordsOf(`${text.charAt(start - 1)} ${text.charAt(end)}`).length === 0)
      spans.push({ start, end });
  }
  return spans;
}

function initialsOf(words: readonly string[]): string {
  return words.map((word) => foldAccents(word).charAt(0)).join('');
}

/** Where the text spells out an acronym of the title, or shortens the title to one. */
function acronymSpans(words: readonly PlacedWord[], name: string, lang: Language): Span[] {
  const isAcronym = (word: string): boolean => /^\p{Lu}{3,}$/u.test(word);
  const initials = initialsOf(words.map(({ word }) => word));
  const shortName = initialsOf(cluesOf(name, lang));

  const spelledOut = wordsOf(name)
    .filter(isAcronym)
    .flatMap((acronym) => {
      const at = initials.indexOf(foldAccents(acronym));
      const [first, last] = [words[at], words[at + acronym.length - 1]];
      return first && last ? [{ start: first.start, end: last.end }] : [];
    });

  return [
    ...spelledOut,
    ...words.filter(({ word }) => isAcronym(word) && foldAccents(word) === shortName),
  ];
}

function titleWordSpans(words: readonly PlacedWord[], title: string, lang: Language): Span[] {
  const titleWords = cluesOf(title, lang);
  const forms = titleWords.map((titleWord) => formsOf(titleWord, lang));

  return words.filter(({ word }) => {
    const folded = foldAccents(word);
    const isForm = forms.some((matches) => matches(folded));

    if (isCapitalised(word)) return isForm || titleWords.some((name) => soundAlike(name, folded));
    return isForm && (word.length > SHORT_WORD || foldCase(title).includes(foldCase(word)));
  });
}

/** Joins the spans that make up one name, so that the blanks do not count its words. */
function joinNames(spans: readonly Span[], text: string, title: string): Span[] {
  const joined: Span[] = [];

  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    const gap = text.slice(last?.end, start);
    const isOneName =
      (insideName().test(gap) && isCapitalised(text.charAt(start))) ||
      (!gap.includes(',') && foldCase(` ${title}`).includes(foldCase(gap)));

    // A word of the title that follows the whole of it begins something else.
    const isComplete =
      last && gap !== '' && foldCase(text.slice(last.start, last.end)) === foldCase(title);

    if (last && isOneName && !isComplete) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** "Maxwell Trowbridge ____" would point at the only Max among the options. */
function withGivenNames(span: Span, text: string): Span {
  const [, first] = GIVEN_NAMES.exec(text.slice(0, span.start + 1)) ?? [];
  return first && first !== 'A' && !isOpener(first) ? { ...span, start: 0 } : span;
}

/** A blank that swallows one quotation mark of a pair takes the other too. */
function withQuotes({ start, end }: Span, text: string): Span {
  const quote = /["“”]/g;
  if ((text.slice(start, end).match(quote) ?? []).length % 2 === 0) return { start, end };
  if (text.charAt(start - 1).match(quote)) return { start: start - 1, end };
  return { start, end: text.charAt(end).match(quote) ? end + 1 : end };
}

/** Where a sentence has a title, or any of its words in whatever form. */
export function titleSpans(sentence: string, title: string, lang: Language): Span[] {
  const name = bareTitle(title);
  const words = placedWordsOf(sentence).filter(
    ({ word }) => !isFunctionWord(foldAccents(word), lang),
  );
  const spans = [
    ...wholeNameSpans(sentence, name),
    ...acronymSpans(words, name, lang),
    ...titleWordSpans(words, name, lang),
  ].map((span) => withGivenNames(span, sentence));

  return joinNames(spans, sentence, name).map((span) => withQuotes(span, sentence));
}
