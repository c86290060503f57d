import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { areExclusive, familyOf } from '../../model/kind';
import type { Language } from '../../model/language';
import { foldAccents } from '../../text/fold';
import { cluesOf, foldedTextOf, mentions, rootsOf } from '../clues';
import { lexiconOf } from '../lexicon';
import { kindNamedIn } from '../subjects/kindNamedIn';
import { isCommonNoun, kindOf } from '../subjects/kindOf';
import { namesIn } from '../subjects/names';
import { countriesNamedIn, overlap, profileOf } from '../subjects/profile';
import type { Prompt } from './titlePrompt';

/**
 * How many of a prompt's words another article must leave unsaid, for the prompt not to be true of
 * it. A definition is written to tell its subject from others, and a passing detail is not.
 */
const WORDS_UNSAID = { scrap: 3, definition: 4, fact: 5, detail: 8 };
const SHARE_UNSAID = 0.35;

/** A name or a number pins a sentence to its subject as well as this many more plain words do. */
const PARTICULAR = 2;

/** Of an example nothing is known but its kind, which takes this many words to say of a name. */
const WITHOUT_LEAD = 2;

export type Telling = keyof typeof WORDS_UNSAID;

/** The names and numbers of a prompt. Countries and months are too common to count. */
function particularsOf(prompt: string, lang: Language): string[] {
  const { countryOf, groupOf } = lexiconOf(lang);
  const month = new RegExp(`^${RULES[lang].prose.month}$`);

  const names = namesIn(prompt, lang)
    .filter(({ text, start }) => text.includes(' ') || !/(?:^|[.:] )$/.test(prompt.slice(0, start)))
    .map(({ text }) => text)
    .filter((text) => !countryOf.has(text) && !groupOf.has(text) && !month.test(text));

  return [...names, ...(prompt.match(/\d[\d.,]+\d/g) ?? [])].map(foldAccents);
}

/** A test for the subjects that a prompt on `card` is surely not true of. */
export function ruledOutBy(
  { prompt, sentence, answerSpans }: Prompt,
  card: CardText,
  telling: Telling,
): (other: CardText) => boolean {
  const { lang } = card;
  const own = profileOf(card);
  const said = foldAccents(sentence);
  const roots = [...new Set(rootsOf(prompt, lang))];
  const particulars = particularsOf(prompt, lang);
  const namesCountry = own.country && countriesNamedIn(prompt, lang).includes(own.country);
  const saysKind = telling === 'definition' || telling === 'scrap';
  const nameWords = own.name
    .split(' ')
    .filter((word) => kindNamedIn(word, lang) !== kindOf(card))
    .flatMap((word) => cluesOf(word, lang));

  return (other) => {
    const its = profileOf(other);
    if (mentions(said, its.foldedName) || overlap(card, other)) return false;

    if (saysKind && areExclusive(kindOf(card), kindOf(other))) return true;

    const text = foldedTextOf(other);
    const unsaid = roots.filter((root) => !mentions(text, root)).length;
    const unnamed = particulars.filter((particular) => !mentions(text, particular)).length;
    if (unsaid < SHARE_UNSAID * roots.length && unnamed < 2) return false;

    // Of "Corruption in Peru" and "Corruption in Chad", whatever is said in general holds for both.
    const isSibling = nameWords.some((word) => mentions(its.foldedName, word));
    const isAboutAnything = telling === 'detail' && answerSpans.length === 0;
    if (unnamed === 0 && (isSibling || isAboutAnything)) return false;

    const needed =
      WORDS_UNSAID[telling] + (other.lead === '' && !isCommonNoun(card) ? WITHOUT_LEAD : 0);
    if (unsaid + PARTICULAR * unnamed >= needed) return true;
    if (telling === 'fact' || telling === 'detail' || unsaid < 2 || other.lead === '') return false;

    const isForeign = namesCountry && its.country && its.country.region !== own.country?.region;
    const isUnlike = kindOf(other) !== kindOf(card) && unsaid === roots.length;
    return Boolean(isForeign) || isUnlike || familyOf(kindOf(other)) !== familyOf(kindOf(card));
  };
}
