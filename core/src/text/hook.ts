import { CARD_LIMITS } from '../model/card';
import type { Language } from '../model/language';
import { cutAtWord } from './cut';
import { cleanLead } from './lead';

const SENTENCE = {
  en: /^.*?\p{Ll}{3}[.!?](?= \p{Lu})|^.*/u,
  tr: /^.*?\p{Ll}{3}[.!?](?= ?\p{Lu})|^.*/u,
};

/** The first sentence of an extract, without its asides. Empty only where there is no text. */
export function hookOf(extract: string, lang: Language): string {
  const text = cleanLead(extract).replace(/ \([^()]*\)/g, '');
  return cutAtWord(SENTENCE[lang].exec(text)?.[0] ?? '', CARD_LIMITS.hook);
}
