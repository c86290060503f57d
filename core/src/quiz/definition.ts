import type { Language } from '../model/language';

/** How a lead defines its subject: "X is a Y." and "X, bir Y'dir." */
const DEFINITION: Record<Language, RegExp> = {
  en: /^(?!(?:In|On|It|This|There) )(.+?),? (?:is|was|are|were) (?=an? |the |one of )(.+)$/,
  tr: /^([^,;]+)[,;] (.+)$/,
};

const LONGEST_SUBJECT = 6;

interface Definition {
  /** The words that the hook opens with. */
  subject: string;
  predicate: string;
}

export function definitionIn(hook: string, lang: Language): Definition | null {
  const [, subject, predicate] = DEFINITION[lang].exec(hook) ?? [];
  if (!subject || !predicate || subject.split(' ').length > LONGEST_SUBJECT) return null;
  return { subject, predicate };
}
