import { RULES } from '../language/languages';
import type { Card } from '../model/card';
import { LANGUAGES, type Language } from '../model/language';
import { memoized } from '../model/memoized';
import type { Topic } from '../model/topic';
import { foldCase } from '../text/fold';
import { sentencesOf } from '../text/sentences';
import { isLowerCase } from '../text/words';

/** Something about a card that a reader can like: its topic, or a word for what it is. */
export interface Trait {
  /** A topic's keyword, or `lang:stem`. */
  key: string;
  /** The word as a reader would write it. Null for a topic. */
  word: string | null;
}

const MAX_WORDS = 4;
export const MAX_WORD_LENGTH = 24;
const MIN_WORD_LENGTH = 3;

const MAX_NAMES = 12;
const OPENING_LENGTH = 400;
/** A word with a capital that does not start a sentence. */
const NAME = /(?<![.!?]) (\p{Lu}\p{L}+)/gu;

const keyOf = (word: string, lang: Language): string =>
  `${lang}:${RULES[lang].taste.stemOf(foldCase(word))}`;

const COMMON_KEYS = new Set(
  LANGUAGES.flatMap((lang) =>
    RULES[lang].taste.commonWords.split(/\s+/).map((word) => keyOf(word, lang)),
  ),
);

export const topicTrait = (topic: Topic): Trait => ({ key: topic, word: null });

function wordTraits(candidates: readonly string[], lang: Language, most: number): Trait[] {
  const words = new Map<string, Trait>();

  for (const word of candidates) {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || /\d/.test(word)) continue;
    if (RULES[lang].taste.asides.test(word)) continue;

    const key = keyOf(word, lang);
    if (!COMMON_KEYS.has(key)) words.set(key, words.get(key) ?? { key, word });
    if (words.size === most) break;
  }
  return [...words.values()];
}

function findTraits({ lang, topic, description, hook, lead }: Card): readonly Trait[] {
  const firstSentence = (): string => sentencesOf(lead, lang)[0] ?? '';
  const words = RULES[lang].taste.tellingWords(description, hook, firstSentence);
  return [...(topic ? [topicTrait(topic)] : []), ...wordTraits(words, lang, MAX_WORDS)];
}

/** The names in a card's opening, such as "Ottoman" or "NASA", which tell what it is part of. */
export function namesOf({ lang, lead }: Card): Trait[] {
  const month = new RegExp(`^(${RULES[lang].prose.month})$`, 'u');
  const names = [...lead.slice(0, OPENING_LENGTH).matchAll(NAME)].map(([, name = '']) => name);
  return wordTraits(
    names.filter((name) => !month.test(name)),
    lang,
    MAX_NAMES,
  );
}

// Every draw weighs every pooled card, and finding the words is most of that work.
export const traitsOf = memoized(findTraits);

/** Whether two cards have a word in common. */
export function areAlike(a: Card, b: Card): boolean {
  return traitsOf(a).some(
    ({ key, word }) => word && traitsOf(b).some((trait) => trait.key === key),
  );
}

/** Of two spellings of one stem, the one nearer to the dictionary's: "göl" rather than "Gölü". */
export function plainerWord(a: string, b: string): string {
  if (a.length !== b.length) return a.length < b.length ? a : b;
  return isLowerCase(a) ? a : b;
}
