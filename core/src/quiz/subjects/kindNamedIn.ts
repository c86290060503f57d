import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Kind } from '../../model/kind';
import type { Language } from '../../model/language';
import { lexiconOf } from '../lexicon';

/** The kind that a phrase's noun names: "a species of wading bird" names a bird. */
export function kindNamedIn(text: string, lang: Language): Kind | undefined {
  const { kindOfNoun } = lexiconOf(lang);
  const nouns = QUIZ_RULES[lang].definitions.headNounsOf(text);
  return kindOfNoun.get(nouns.find((noun) => kindOfNoun.has(noun)) ?? '');
}
