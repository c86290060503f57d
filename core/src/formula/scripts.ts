/** Raised, lowered, barred and struck-out text, written so that it reads right as plain text. */

export type Script = 'sub' | 'sup';

export function pairs(from: string, to: string): ReadonlyMap<string, string> {
  return new Map([...from].map((character, index) => [character, to.charAt(index)]));
}

const SMALL_FORMS: Record<Script, ReadonlyMap<string, string>> = {
  sup: pairs('0123456789+−–-=()ni′″‴∘∗†', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿⁱ′″‴°*†'),
  sub: pairs('0123456789+−–-=()', '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎'),
};
export const SIGNS: Record<Script, string> = { sup: '^', sub: '_' };

/** One number or one letter with its scripts, or one pair of brackets. */
const SINGLE_TERM = /^√?(([\d.]+|[^\s()]\p{M}?)[²³¹⁰-₎′]*|\([^()]*\))$/u;
const WORD_START = /^[\p{L}\d]/u;
const CHARACTER = /\P{M}\p{M}*/gu;

export function isSingleTerm(text: string): boolean {
  return text.length < 2 || SINGLE_TERM.test(text);
}

/** The text in Unicode's own raised or lowered characters, or null if one of them has none. */
export function smallForm(text: string, script: Script): string | null {
  const forms = [...text].map((character) =>
    character.trim() === '' ? character : SMALL_FORMS[script].get(character),
  );
  return forms.includes(undefined) ? null : forms.join('');
}

/** "²", or "^x" and "^(x+1)" where there are no such characters. `next` is the text after it. */
export function inPlainScript(text: string, script: Script, next = ''): string {
  const endsClearly = isSingleTerm(text) && !WORD_START.test(next);
  return smallForm(text, script) ?? SIGNS[script] + (endsClearly ? text : `(${text})`);
}

/** Raised or lowered text: "10⁹" and "CO₂", but "19th", and nothing for a footnote's mark. */
export function scriptText(name: Script, text: string): string {
  if (/^\s*(?:\[|:|$)/.test(text)) return '';
  if (name === 'sup' && /^(?:st|nd|rd|th|e|er|re|TM|[®™])$/.test(text)) return text;
  return inPlainScript(text, name);
}

export const barred = (text: string): string => text.replace(CHARACTER, '$&\u0305');
export const struck = (text: string): string => text.replace(CHARACTER, '$&\u0336');
