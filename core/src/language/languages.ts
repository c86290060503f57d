import { LANGUAGES, type Language } from '../model/language';
import { en } from './en/index';
import type { LanguageRules } from './rules';
import { tr } from './tr/index';

export const RULES: Record<Language, LanguageRules> = { en, tr };

/** One rule from each language, for what crosses editions: names, and the titles of works. */
export function ofEveryLanguage<Rule>(pick: (rules: LanguageRules) => Rule): Rule[] {
  return LANGUAGES.map((lang) => pick(RULES[lang]));
}
