import { RULES } from '../language/languages';
import { PATH_RULES } from '../language/pathLanguages';
import type { Language } from '../model/language';
import { isFunctionWord } from '../quiz/clues';
import { bareTitle } from '../quiz/subjects/names';
import { foldCase } from '../text/fold';
import { wordsOf } from '../text/words';

/** A last letter is no small word: it tells "Vitamin A" from "Vitamin". */
function tellingWords(text: string, lang: Language): string[] {
  const words = wordsOf(foldCase(text).replace(/(\S)'[^\s.,;:)]*/g, '$1'));
  return words.filter((word, at) => at === words.length - 1 || !isFunctionWord(word, lang));
}

/** A text's words without their endings, so that a name is found in any of its forms. */
export function stemsOf(text: string, lang: Language): string[] {
  return tellingWords(text, lang).map((word) => RULES[lang].taste.stemOf(word) || word);
}

export const nameOf = (title: string, lang: Language): string =>
  stemsOf(bareTitle(title), lang).join(' ');

/** Both are what `nameOf` gave. */
export const holdsName = (stems: string, name: string): boolean =>
  ` ${stems} `.includes(` ${name} `);

/** The same for titles that differ only in number, order or small words: "Moons of Mars", "Mars moon". */
export function likenessKey(title: string, lang: Language): string {
  const bare = bareTitle(title).replace(PATH_RULES[lang].filler, '');
  return tellingWords(bare, lang).sort().join(' ');
}
