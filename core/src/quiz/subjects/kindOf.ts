import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { familyOf, type Kind } from '../../model/kind';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import { bareTitle, givenName } from './names';

/** Enough of a lead to hold its first sentence, with the other names and dates in it. */
const OPENING_LENGTH = 600;

/** Whether the title is a common noun, which the lead or the title itself writes in lower case. */
function isCommonNoun({ title, lead, lang }: CardText): boolean {
  const name = bareTitle(title);
  const last = name.slice(name.lastIndexOf(' ') + 1);
  const lower = last.toLocaleLowerCase(lang);

  if (/\d/.test(last)) return false;
  return last === name ? lead.includes(` ${lower}`) : last === lower;
}

function looksLikePerson({ title, lead, lang }: CardText): boolean {
  const [first = '', ...rest] = bareTitle(title).split(' ');
  const hasName = rest.length === 1 && givenName(first) !== undefined;
  return hasName || RULES[lang].quiz.definitions.lifeDates.test(lead);
}

/** What a card is about, by the noun that its description, its definition or its title turns on. */
export const kindOf = memoized((card: CardText): Kind => {
  const { title, description, lead, lang } = card;
  const { headNounsOf, definingPartOf, bygone } = RULES[lang].quiz.definitions;
  const { kindOfNoun } = lexiconOf(lang);
  const opening = lead.slice(0, OPENING_LENGTH);

  function kindIn(text: string): Kind | undefined {
    return kindOfNoun.get(headNounsOf(text).find((noun) => kindOfNoun.has(noun)) ?? '');
  }

  const kind =
    (description === null ? undefined : kindIn(description)) ??
    kindIn(definingPartOf(opening)) ??
    (looksLikePerson(card) ? 'person' : kindIn(bareTitle(title)));

  if (kind === undefined) return isCommonNoun(card) ? 'concept' : 'unknown';
  if (kind === 'country' || kind === 'realm') return bygone.test(card.hook) ? 'realm' : 'country';

  // "A samurai was a soldier" is about no one person.
  return familyOf(kind) === 'people' && isCommonNoun(card) && !looksLikePerson(card)
    ? 'office'
    : kind;
});
