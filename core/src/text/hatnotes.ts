import { RULES } from '../language/languages';
import type { Language } from '../model/language';
import { memoized } from '../model/memoized';

/** The same words inside brackets are an aside of the lead itself. */
const OUTSIDE_BRACKETS = String.raw`(?<!\([^)]{0,250})`;

/** A hatnote runs to the end of its line, or to a stop other than that of "B.", "St." or "III.". */
const REST = String.raw`.*?(?:(?<![ .](?:\p{Lu}\p{Ll}?|[IVX]+))\. (?=\P{Ll})|\n|$)`;

const openingRun = memoized((hatnotes: readonly RegExp[]) => {
  const anyHatnote = hatnotes.map(({ source }) => source).join('|');
  return new RegExp(`^(?:(?:${anyHatnote})${OUTSIDE_BRACKETS}${REST})+`, 'u');
});

export function withoutHatnotes(text: string, lang: Language): string {
  return text.replace(openingRun(RULES[lang].prose.hatnotes), '');
}
