/** A run of letters and digits in any script. `\b` and `\w` know only ASCII, and miss "Ağrı". */
export const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** The words of a text as they are written. Apostrophes and hyphens separate words. */
export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}
