import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Card } from '../../model/card';
import type { Random } from '../../model/random';
import { foldAccents } from '../../text/fold';
import type { Span } from '../../text/words';
import { foldedTextOf, mentions, rootsOf } from '../clues';
import {
  BLANK,
  mixedIn,
  WRONG_COUNT,
  type Draft,
  type QuestionKind,
  type QuestionSources,
} from '../question';
import type { Peer } from '../subjects/peers';

/** So many letters give a word away: "Cygni" tells "Cygnus". */
const TELLING_START = 4;

/** A sentence of an article, with all that wrong options for it can come from. */
export interface Setting {
  sentence: string;
  card: Card;
  sources: QuestionSources;
  peers(): readonly Peer[];
}

/** Words of a sentence that are worth asking for. */
export interface Gap extends Span {
  kind: QuestionKind;
  worth: number;
  /** Null where there are too few fair options. Options cost far more to find than gaps do. */
  ask(): Draft | null;
}

export interface Found extends Span {
  text: string;
}

export function foundBy(pattern: RegExp, sentence: string): Found[] {
  return Array.from(sentence.matchAll(pattern), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

export const worthAtMost = (gap: Gap, most: number): Gap => ({
  ...gap,
  worth: Math.min(gap.worth, most),
});

export function blanked(sentence: string, { start, end }: Span): string {
  return sentence.slice(0, start) + BLANK + sentence.slice(end);
}

/** The question for a gap. An article or a suffix stays in the prompt only if it fits every option. */
export function gapDraft(
  { sentence, card }: Setting,
  span: Span,
  options: string[],
  right: string,
): Draft {
  const slot = QUIZ_RULES[card.lang].grammar.slotAt(sentence, span);
  const before = sentence.slice(slot.start, span.start);
  const after = sentence.slice(span.end, slot.end);
  const filled = options.map((option) => slot.fill(option) ?? option);
  const agree = filled.every((option) => option.startsWith(before) && option.endsWith(after));

  return {
    prompt: blanked(sentence, agree ? span : slot),
    options: agree
      ? filled.map((option) => option.slice(before.length, option.length - after.length))
      : filled,
    rightIndex: options.indexOf(right),
    sentence,
    answerSpans: [{ start: span.start, end: span.end }],
  };
}

/**
 * Asks for words, among the first candidates that are surely wrong. Roots in `shared` are those
 * that all options have, such as that of "University".
 */
export function wordsDraft(
  setting: Setting,
  span: Span,
  candidates: readonly string[],
  shared: readonly string[] = [],
): Draft | null {
  const { sentence, card, sources } = setting;
  const { lang } = card;
  const right = sentence.slice(span.start, span.end);
  const slot = QUIZ_RULES[lang].grammar.slotAt(sentence, span);
  const ownRoots = (text: string): string[] =>
    rootsOf(text, lang).filter(
      (root) => root.length > 2 && !/^[ivx]+$/.test(root) && !shared.includes(root),
    );

  const visible = foldAccents(`${card.title} ${blanked(sentence, span)}`);
  if (ownRoots(right).some((root) => mentions(visible, root.slice(0, TELLING_START)))) return null;

  // Whatever the article names elsewhere may be true here too.
  let said = `${foldedTextOf(card)} ${foldAccents(sentence)}`;
  const wrong: string[] = [];

  for (const candidate of candidates) {
    const roots = ownRoots(candidate);
    if (roots.length === 0 || roots.some((root) => mentions(said, root))) continue;
    if (slot.fill(candidate) === null) continue;

    wrong.push(candidate);
    said += ` ${roots.join(' ')}`;
    if (wrong.length === WRONG_COUNT) {
      return gapDraft(setting, span, mixedIn(right, wrong, sources.random), right);
    }
  }
  return null;
}

/** In order of how far apart each is from the answer, which chance may change by up to two. */
export function closestFirst<Item>(
  items: readonly Item[],
  apart: (item: Item, at: number) => number,
  random: Random,
): Item[] {
  return items
    .map((item, at) => ({ item, rank: apart(item, at) + 2 * random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
