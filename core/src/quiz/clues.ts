import type { CardText } from '../model/card';
import type { Language } from '../model/language';
import { memoized } from '../model/memoized';
import { foldAccents } from '../text/fold';
import { wordsOf } from '../text/words';
import { lexiconOf } from './lexicon';

/** Words that begin alike are taken for one: "footballer" and "football", "şarkıcı" and "şarkı". */
const ROOT_LENGTH = 5;

/** Takes an accent-folded word. */
export function isFunctionWord(word: string, lang: Language): boolean {
  return lexiconOf(lang).functionWords.has(word);
}

/** The words of a text that say something of its subject, accent-folded. */
export function cluesOf(text: string, lang: Language): string[] {
  const { functionWords } = lexiconOf(lang);
  return wordsOf(foldAccents(text)).filter((word) => !functionWords.has(word));
}

export function rootsOf(text: string, lang: Language): string[] {
  return cluesOf(text, lang).map((clue) => clue.slice(0, ROOT_LENGTH));
}

/** All that a card says, accent-folded. */
export const foldedTextOf = memoized(({ title, description, lead }: CardText): string =>
  foldAccents(`${title}\n${description ?? ''}\n${lead}`),
);

/** Whether a word of an accent-folded text begins with `start`, which may run over several words. */
export function mentions(text: string, start: string): boolean {
  for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1)) {
    if (!/[a-z\d]/.test(text.charAt(at - 1))) return true;
  }
  return false;
}
