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

const keyOf = (word: string, lang: Language): string =>
  `${lang}:${RULES[lang].taste.stemOf(foldCase(word))}`;

const COMMON_KEYS = new Set(
  LANGUAGES.flatMap((lang) =>
    RULES[lang].taste.commonWords.split(/\s+/).map((word) => keyOf(word, lang)),
  ),
);

export const topicTrait = (topic: Topic): Trait => ({ key: topic, word: null });

function findTraits(card: Card): readonly Trait[] {
  const { taste } = RULES[card.lang];
  const firstSentence = (): string => sentencesOf(card.lead, card.lang)[0] ?? '';
  const words = new Map<string, Trait>();

  for (const word of taste.tellingWords(card.description, card.hook, firstSentence)) {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || /\d/.test(word)) continue;
    if (taste.asides.test(word)) continue;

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
