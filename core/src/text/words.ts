/** A run of letters and digits in any script. `\b` and `\w` know only ASCII, and miss "Ağrı". */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** A stretch of a text, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

export interface PlacedWord extends Span {
  word: string;
}

/** The words of a text as they are written. Apostrophes and hyphens separate words. */
export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function placedWordsOf(text: string): PlacedWord[] {
  return Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    word,
    start: index,
    end: index + word.length,
  }));
}

export function isCapitalised(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

export function isLowerCase(word: string): boolean {
  return word === word.toLowerCase();
}

/** "B" or "U.S", as they stand before their last full stop. */
export function isInitials(word: string): boolean {
  return /^(?:\p{L}{1,4}\.)+\p{L}{1,2}$|^\p{Lu}$/u.test(word);
}

/** A set from a list that is written as running text. */
export function wordSet(list: string): ReadonlySet<string> {
  return new Set(wordsOf(list));
}
