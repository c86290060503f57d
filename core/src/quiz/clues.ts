import type { Language } from '../model/language';
import { foldAccents } from '../text/fold';
import { wordSet, wordsOf } from '../text/words';

const FUNCTION_WORDS: Record<Language, ReadonlySet<string>> = {
  en: wordSet(`
    a an the of in on at to for from by with and or as is are was were be been it its he she his her
    they that this who which has had not also s de la le von van der
  `),
  tr: wordSet(`
    ve veya ya da de ile bir bu o icin olan olarak gibi the of and
    in un nin nun a e i u ye yi yu ta te dan den tan ten nda nde daki deki dir dur tir tur
  `),
};

/** Takes an accent-folded word. */
export function isFunctionWord(word: string, lang: Language): boolean {
  return FUNCTION_WORDS[lang].has(word);
}

/** The words of a text that say something of its subject, accent-folded. */
export function cluesOf(text: string, lang: Language): string[] {
  return wordsOf(foldAccents(text)).filter((word) => !isFunctionWord(word, lang));
}
