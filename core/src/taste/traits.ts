import type { Card } from '../model/card';
import { LANGUAGES, type Language } from '../model/language';
import type { Topic } from '../model/topic';
import { foldCase } from '../text/fold';
import { wordsOf } from '../text/words';
import { COMMON_WORDS } from './commonWords';

/** Something about a card that a reader can like: its topic, or a word for what it is. */
export interface Trait {
  /** A topic's keyword, or `lang:stem`. */
  key: string;
  /** The word as a reader would write it. Null for a topic. */
  word: string | null;
}

export const MAX_WORDS = 4;
export const MAX_WORD_LENGTH = 24;
const MIN_WORD_LENGTH = 3;

/** A word's first letters stand for it, which joins "football" and "footballer". */
const STEMS: Record<Language, (word: string) => string> = {
  en: (word) => word.replace(/ies$/, 'y').replace(/s$/, '').slice(0, 7),
  tr: (word) => word.replace(/s?[iuü]+$/, '').slice(0, 5),
};

const keyOf = (word: string, lang: Language): string => `${lang}:${STEMS[lang](foldCase(word))}`;

const COMMON_KEYS = new Set(
  LANGUAGES.flatMap((lang) => COMMON_WORDS[lang].split(/\s+/).map((word) => keyOf(word, lang))),
);

const isLowerCase = (word: string): boolean => word === word.toLowerCase();

/** The words that say what the subject is, the most telling first. A hook's names are left out. */
const TELLING_WORDS: Record<Language, (card: Card) => string[]> = {
  en: ({ description, hook }) =>
    description
      ? wordsOf(description)
      : wordsOf(hook.replace(/^.*? (is|are|was|were) /, '')).filter(isLowerCase),

  // Turkish ends on the noun, with "is" joined to it: "… bir örümcek cinsidir."
  tr: ({ description, hook }) => {
    const text = (description || hook)
      .replace(/['’]\p{L}+/gu, '')
      .replace(/(\p{L}{3})[dt][ıiuü]r\.$/u, '$1');
    return wordsOf(text)
      .filter((word) => (description || isLowerCase(word)) && !/m(akta|ekte|[ıiuü]ş)$/.test(word))
      .reverse();
  },
};

export const topicTrait = (topic: Topic): Trait => ({ key: topic, word: null });

function findTraits(card: Card): Trait[] {
  const words = new Map<string, Trait>();

  for (const word of TELLING_WORDS[card.lang](card)) {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || /\d/.test(word)) continue;

    const key = keyOf(word, card.lang);
    if (!COMMON_KEYS.has(key)) words.set(key, words.get(key) ?? { key, word });
    if (words.size === MAX_WORDS) break;
  }

  return [...(card.topic ? [topicTrait(card.topic)] : []), ...words.values()];
}

// Every draw weighs every pooled card, and finding the words is most of that work.
const found = new WeakMap<Card, Trait[]>();

export function traitsOf(card: Card): readonly Trait[] {
  let traits = found.get(card);
  if (!traits) {
    traits = findTraits(card);
    found.set(card, traits);
  }
  return traits;
}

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
