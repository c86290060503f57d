import { RULES } from '../language/languages';
import type { Language } from '../model/language';
import { searchable } from '../text/searchable';

// Wikipedia's Turkish index tells "ağrı" from "agri". So one search asks for any likely spelling of
// any typed word, and the pages that it finds show which spellings were meant.

const SPELLINGS_OF_A_WORD = 32;
/** Wikipedia refuses a longer full-text search. */
const LONGEST_SEARCH = 300;
const OR = ' OR ';
const TITLE_WEIGHT = 4;
/** So steep that the last page with every word outweighs the first with half of them. */
const SHARE_POWER = 8;

const WORD = /[\p{L}\p{N}]+/gu;
/** The index drops the ending of a name, as in "İzmir'in". */
const ENDING = /(?<=\p{L})['’]\p{L}+/gu;

/** What a search shows of a page's wording. */
export interface Excerpt {
  title: string;
  /** The redirect and the passage that matched. */
  excerpt: string;
}

const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** A capital I may be either letter, so it becomes the one that can stand for both. */
const typedLetters = (query: string): string => query.replaceAll('İ', 'i').toLowerCase();

const typedWords = (query: string): string[] => wordsOf(typedLetters(query).replace(ENDING, ''));

/** The likeliest first. */
export function spellingsOf(word: string, lang: Language): string[] {
  let spellings = [{ text: '', cost: 0 }];

  for (const typed of word) {
    spellings = spellings
      .flatMap(({ text, cost }) =>
        RULES[lang].search
          .readings(typed, text, word.slice(text.length + typed.length))
          .map(([letter, added]) => ({ text: text + letter, cost: cost + added })),
      )
      .sort((a, b) => a.cost - b.cost)
      .slice(0, SPELLINGS_OF_A_WORD);
  }
  return spellings.map(({ text }) => text);
}

/** A search for the words as typed and in as many spellings as fit. Null if there is no other. */
export function anySpelling(query: string, lang: Language): string | null {
  const byWord = typedWords(query).map((word) => [word, ...spellingsOf(word, lang)]);
  const byRank = Array.from({ length: SPELLINGS_OF_A_WORD + 1 }, (_, rank) =>
    byWord.flatMap((spellings) => spellings[rank] ?? []),
  );

  const terms = [...new Set(byRank.flat())];
  while (terms.join(OR).length > LONGEST_SEARCH) terms.pop();

  const asIndexed = wordsOf(RULES[lang].search.lowerCase(query));
  return terms.every((term) => asIndexed.includes(term)) ? null : terms.join(OR);
}

/** The share of the typed words that begin a word of the text, in whatever spelling. */
function shareHeld(query: string, text: string): number {
  const held = ` ${wordsOf(searchable(text)).join(' ')}`;
  const words = typedWords(query);
  return words.filter((word) => held.includes(` ${searchable(word)}`)).length / words.length;
}

export function holdsEveryWord(query: string, { title, excerpt }: Excerpt): boolean {
  return shareHeld(query, `${title} ${excerpt}`) === 1;
}

/** Whether `spelling` begins with the typed word, with accents added and none taken away. */
function respells(typed: string, spelling: string): boolean {
  return typed
    .split('')
    .every((letter, at) => letter === spelling[at] || letter === searchable(spelling[at] ?? ''));
}

/**
 * The query as the pages spell it. A page counts the more, the earlier it stands and the more of the
 * words it holds. A word that none holds takes its likeliest spelling.
 */
export function spellingIn(pages: readonly Excerpt[], query: string, lang: Language): string {
  const witnesses = pages.flatMap(({ title, excerpt }, rank) =>
    [title, `${title} ${excerpt}`].map((text) => ({
      words: wordsOf(RULES[lang].search.lowerCase(text)),
      weight:
        ((text === title ? TITLE_WEIGHT : 1) * shareHeld(query, text) ** SHARE_POWER) / (rank + 1),
    })),
  );

  return typedLetters(query).replace(WORD, (typed) => {
    const votes = new Map<string, number>();

    for (const { words, weight } of witnesses) {
      const fitting = words.filter((word) => respells(typed, word));
      const spelling = fitting.sort((a, b) => a.length - b.length)[0]?.slice(0, typed.length);
      if (spelling) votes.set(spelling, (votes.get(spelling) ?? 0) + weight);
    }
    const [winner] = [...votes].sort(([, a], [, b]) => b - a);
    return winner?.[0] ?? spellingsOf(typed, lang)[0] ?? typed;
  });
}
