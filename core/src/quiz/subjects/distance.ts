import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, isPersonKind, isSameCircle, isVague } from '../../model/kind';
import { foldAccents } from '../../text/fold';
import { lexiconOf } from '../lexicon';
import { fieldOf, isSurelyOf } from './fieldOf';
import { formOf, isLatin, kindOf } from './kindOf';
import { isPlain } from './names';
import { profileOf, type Profile } from './profile';

/** What each difference adds to the distance. */
export const APART = {
  country: 1,
  length: 1,
  wording: 2,
  region: 3,
  era: 3,
  gender: 5,
  closeKind: 4,
  circle: 10,
  subject: 6,
  form: 8,
  /** Up to here, it takes more than a name to tell two subjects apart. */
  close: 12,
  /** A reader has never met an example, so any held card of the kind comes before one. */
  example: 20,
  /** Two theories of different fields, or two ideas that only seem to share one. */
  looseKind: 21,
  kind: 32,
  family: 50,
};

const ERA_YEARS = 120;
const LENGTH_RATIO = 2;

/** The word of a name that says its kind: "Battle" in "Battle of Varna". */
function kindWordOf(card: CardText): string | undefined {
  const { kindOfNoun } = lexiconOf(card.lang);
  const nouns = QUIZ_RULES[card.lang].definitions.headNounsOf(profileOf(card).name);
  return nouns.find((noun) => kindOfNoun.has(noun));
}

function originDistance({ country }: Profile, other: Profile): number {
  if (country === undefined || country === other.country) return 0;
  return APART.country + (country.region === other.country?.region ? 0 : APART.region);
}

export function isOtherEra(year: number | undefined, other: number | undefined): boolean {
  if (year === undefined || other === undefined) return false;

  // The further back, the longer an age seems.
  return Math.abs(year - other) > Math.max(ERA_YEARS, (2000 - Math.max(year, other)) / 2);
}

/** Ideas go by their field, and "Inertia" is no more like "Project Orion" for both being physics. */
function ideaDistance(card: CardText, other: CardText): number {
  const isSameSort = kindOf(card) === kindOf(other) && !isVague(kindOf(card));
  const isAlike = isSameSort || isPlain(card.title) === isPlain(other.title);
  const field = fieldOf(card);

  if (isAlike && isSurelyOf(field, other)) return isSameSort ? 0 : APART.closeKind;
  return isSameSort || (isAlike && field && field === fieldOf(other))
    ? APART.looseKind
    : APART.kind;
}

/** How far another subject is from being of a card's kind. */
export function kindDistance(card: CardText, other: CardText): number {
  const [kind, itsKind] = [kindOf(card), kindOf(other)];

  if (familyOf(itsKind) !== familyOf(kind) || [kind, itsKind].includes('unknown'))
    return APART.family;
  if (familyOf(kind) === 'ideas') return ideaDistance(card, other);
  if (itsKind === kind) return isLatin(card) === isLatin(other) ? 0 : APART.circle;

  // A Latin name does not tell a moth from a moss.
  if (isLatin(card) && isLatin(other)) return APART.looseKind;

  // A poet and a painter are still two people, where a film and a song are not two of anything.
  if (!isPersonKind(kind)) return APART.kind;
  return isSameCircle(kind, itsKind) ? APART.closeKind : APART.circle;
}

/** How easily another subject is told from a card's by its name alone. */
export function nameDistanceFrom(card: CardText): (other: CardText) => number {
  const family = familyOf(kindOf(card));
  const own = profileOf(card);
  const kindWord = foldAccents((family !== 'people' && kindWordOf(card)) || '').slice(0, -1);

  return (other) => {
    const its = profileOf(other);
    const lengths = [own.name.length, its.name.length];
    const isWordedApart =
      !its.foldedName.includes(kindWord) || /\d/.test(own.name) !== /\d/.test(its.name);

    return (
      (family === 'ideas' ? 0 : originDistance(own, its)) +
      (family !== 'ideas' && isOtherEra(own.year, its.year) ? APART.era : 0) +
      (own.isWoman === its.isWoman ? 0 : APART.gender) +
      (family === 'people' || formOf(card) === formOf(other) ? 0 : APART.form) +
      (isWordedApart ? APART.wording : 0) +
      (Math.max(...lengths) > LENGTH_RATIO * Math.min(...lengths) ? APART.length : 0)
    );
  };
}
