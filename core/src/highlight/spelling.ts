import { foldCase } from '../text/fold';
import type { Span } from '../text/words';

/** A word, or a sign that changes a number: its decimal mark or its minus. */
const WORD = /[\p{L}\p{N}\p{M}]+|(?<=\p{N}\p{M}?)[.,](?=\p{M}?\p{N})|([-−–⁻₋])(?=\p{N})/gu;
const ASCII = /^[ -~]*$/;

/** A text's letters and digits, so that an edit to its case, spaces or punctuation changes nothing. */
interface Spelling {
  letters: string;
  /** Where each word is in the text, and `at` which of the letters it starts. */
  words: (Span & { at: number })[];
}

// A quote has "m²" and "0.16̅" where the article has styled digits.
function lettersIn(word: string): string {
  if (ASCII.test(word)) return word.toLowerCase();
  return foldCase(word.normalize('NFKC')).replace(/\p{M}/gu, '');
}

export function spellingOf(text: string): Spelling {
  const words: Spelling['words'] = [];
  let letters = '';

  for (const { 0: word, 1: minus, index } of text.matchAll(WORD)) {
    words.push({ start: index, end: index + word.length, at: letters.length });
    letters += minus ? '-' : lettersIn(word);
  }
  return { letters, words };
}

/** Each place where whole words spell `sought`. */
export function spansSpelling({ letters, words }: Spelling, sought: string): Span[] {
  const spans: Span[] = [];
  if (sought === '') return spans;

  for (let from = letters.indexOf(sought); from >= 0; from = letters.indexOf(sought, from + 1)) {
    const to = from + sought.length;
    const first = words.find(({ at }) => at === from);
    const last = words.find((_word, index) => (words[index + 1]?.at ?? letters.length) === to);
    if (first && last) spans.push({ start: first.start, end: last.end });
  }
  return spans;
}
