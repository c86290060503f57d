import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { familyOf } from '../../model/kind';
import { foldAccents } from '../../text/fold';
import { cluesOf, foldedTextOf, mentions, rootsOf } from '../clues';
import { lexiconOf } from '../lexicon';
import { kindOf } from '../subjects/kindOf';
import { namesIn } from '../subjects/names';
import { countriesNamedIn, profileOf } from '../subjects/profile';
import type { Prompt } from './titlePrompt';

/** A name or a number pins a sentence to its subject as well as this many plain words do. */
const PARTICULAR = 3;

/** How much of a prompt another article must leave unsaid, for the prompt not to be true of it. */
const ENOUGH = { definition: 4, otherSentence: 7, share: 0.35 };

/** The names and numbers of a prompt. Countries and months are too common to count. */
function particularsOf(prompt: string, lang: CardText['lang']): string[] {
  const { countryOf, groupOf } = lexiconOf(lang);
  const month = new RegExp(`^${RULES[lang].prose.month}$`);

  const names = namesIn(prompt, lang)
    .filter(({ text, start }) => text.includes(' ') || !/(?:^|[.:] )$/.test(prompt.slice(0, start)))
    .map(({ text }) => text)
    .filter((text) => !countryOf.has(text) && !groupOf.has(text) && !month.test(text));

  return [...names, ...(prompt.match(/\d[\d.,]*\d/g) ?? [])].map(foldAccents);
}

/** A test for the subjects that a prompt on `card` is surely not true of. */
export function ruledOutBy(
  { prompt, sentence }: Prompt,
  card: CardText,
  isDefinition: boolean,
): (other: CardText) => boolean {
  const { lang } = card;
  const own = profileOf(card);
  const said = foldAccents(sentence);
  const roots = [...new Set(rootsOf(prompt, lang))];
  const particulars = particularsOf(prompt, lang);
  const nameWords = cluesOf(own.name, lang);
  const namesCountry = own.country && countriesNamedIn(prompt, lang).includes(own.country);

  return (other) => {
    const its = profileOf(other);
    const text = foldedTextOf(other);
    const name = foldAccents(its.name);

    // One that the sentence names, or that is defined by the answer, may be a part or a sort of it.
    if (mentions(said, name) || mentions(foldAccents(other.hook), foldAccents(own.name)))
      return false;
    if (mentions(name, foldAccents(own.name)) || mentions(foldAccents(own.name), name))
      return false;

    const unsaid = roots.filter((root) => !mentions(text, root)).length;
    const unnamed = particulars.filter((particular) => !mentions(text, particular)).length;
    if (unsaid < ENOUGH.share * roots.length && unnamed < 2) return false;

    // Of "Corruption in Peru" and "Corruption in Chad", whatever is said in general holds for both.
    const isSibling = cluesOf(its.name, lang).some((word) => nameWords.includes(word));
    if (isSibling && unnamed === 0) return false;

    const weight = unsaid + (PARTICULAR - 1) * unnamed;
    if (!isDefinition) return weight >= ENOUGH.otherSentence;

    const isOtherFamily = other.lead !== '' && familyOf(kindOf(other)) !== familyOf(kindOf(card));
    const isForeign = namesCountry && its.country && its.country.region !== own.country?.region;
    return weight >= ENOUGH.definition || (unsaid > 0 && (isOtherFamily || Boolean(isForeign)));
  };
}
