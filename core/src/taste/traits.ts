import type { Card } from '../model/card';
import { LANGUAGES, type Language } from '../model/language';
import { memoized } from '../model/memoized';
import type { Topic } from '../model/topic';
import { foldCase } from '../text/fold';
import { sentencesOf } from '../text/sentences';
import { wordsOf } from '../text/words';
import { COMMON_WORDS } from './commonWords';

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

/** A word's first letters stand for it, which joins "football" to "footballer", "göl" to "gölü". */
const STEMS: Record<Language, (word: string) => string> = {
  en: (word) => word.replace(/ies$/, 'y').replace(/s$/, '').slice(0, 7),
  tr: (word) =>
    word
      .replace(/([aeiouöü])s[iuü]$/, '$1')
      .replace(/[cç]?[iuü]$/, '')
      .slice(0, 6),
};

const keyOf = (word: string, lang: Language): string => `${lang}:${STEMS[lang](foldCase(word))}`;

const COMMON_KEYS = new Set(
  LANGUAGES.flatMap((lang) => COMMON_WORDS[lang].split(/\s+/).map((word) => keyOf(word, lang))),
);

const isLowerCase = (word: string): boolean => word === word.toLowerCase();

/** Verbs, nationalities and nouns with a case ending tell of a subject without naming it. */
const ASIDES: Record<Language, RegExp> = {
  en: /...[^e]ed$|^[A-Z].*(ian|ish|ese)$/,
  tr: /..([ıiuü]nd[ae]n?|[dt][ae]ki|n[ıiuü]n|s[ıiuü]n[aeıiuü]|l[ae]r(d[ae]n?|[ıi]n[aeıi]?|[ae])|yl[ae]|[dt][ıiuü]ğ[ıiuü]|[ıiuü]l[ae]n|l[ae][ny][ae]n|m[ae]kt[ae]|m[ıiuü]ş|bilir)$/,
};

/** The words that say what the subject is, the most telling first. A hook's names are left out. */
const TELLING_WORDS: Record<Language, (card: Card) => string[]> = {
  en: ({ description, hook }) =>
    description
      ? wordsOf(description)
      : wordsOf(hook.replace(/^.*? (is|are|was|were) /, '')).filter(isLowerCase),

  // Turkish ends on the noun, with "is" or "was" joined to it: "… bir örümcek cinsidir."
  tr: ({ description, hook, lead }) => {
    const whole = description || (hook.endsWith('…') && sentencesOf(lead, 'tr')[0]) || hook;
    const bare = whole.replace(/['’]\p{L}+|([dt][ıiuü]r|yd[ıiuü])\.$/gu, '');
    return wordsOf(bare)
      .filter((word) => description || isLowerCase(word))
      .reverse();
  },
};

export const topicTrait = (topic: Topic): Trait => ({ key: topic, word: null });

function findTraits(card: Card): readonly Trait[] {
  const words = new Map<string, Trait>();

  for (const word of TELLING_WORDS[card.lang](card)) {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || /\d/.test(word)) continue;
    if (ASIDES[card.lang].test(word)) continue;

    const key = keyOf(word, card.lang);
    if (!COMMON_KEYS.has(key)) words.set(key, words.get(key) ?? { key, word });
    if (words.size === MAX_WORDS) break;
  }

  return [...(card.topic ? [topicTrait(card.topic)] : []), ...words.values()];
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
