import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { familyOf, type Family } from '../../model/kind';
import { foldCase } from '../../text/fold';
import { lexiconOf } from '../lexicon';
import { fieldOf, isKindGuessed, kindOf } from './kindOf';
import { profileOf, type Profile } from './profile';

/** What each difference adds to the distance. */
export const APART = {
  country: 1,
  length: 1,
  subject: 1,
  wording: 2,
  region: 2,
  era: 3,
  gender: 3,
  closeKind: 3,
  subjectOfIdea: 4,
  /** A reader has never met an example, so any held card of the kind comes before one. */
  example: 20,
  kind: 21,
  family: 42,
};

/** A poet and a painter are still two people, where a film and a song are not two of anything. */
const CLOSE_FAMILIES: ReadonlySet<Family> = new Set(['people', 'ideas']);

const ERA_YEARS = 120;
const LENGTH_RATIO = 2;

/** The word of a name that says its kind: "Battle" in "Battle of Varna". */
function kindWordOf(card: CardText): string | undefined {
  const { kindOfNoun } = lexiconOf(card.lang);
  const nouns = RULES[card.lang].quiz.definitions.headNounsOf(profileOf(card).name);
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

/** How easily another subject is told from a card's by its name alone. */
export function distanceFrom(card: CardText): (other: CardText) => number {
  const kind = kindOf(card);
  const family = familyOf(kind);
  const own = profileOf(card);
  const kindWord = family === 'people' ? undefined : kindWordOf(card);

  function kindDistance(other: CardText): number {
    if (familyOf(kindOf(other)) !== family) return APART.family;
    if (fieldOf(other) !== fieldOf(card)) return APART.kind;
    if (kindOf(other) === kind) return 0;
    if (kind === 'unknown' || kindOf(other) === 'unknown') return 2 * APART.closeKind;
    return CLOSE_FAMILIES.has(family) ? APART.closeKind : APART.kind;
  }

  return (other) => {
    const its = profileOf(other);
    const lengths = [own.name.length, its.name.length];
    const isWordedApart =
      (kindWord !== undefined && !foldCase(its.name).includes(foldCase(kindWord).slice(0, -1))) ||
      /\d/.test(own.name) !== /\d/.test(its.name);

    const byKind =
      kindDistance(other) + (isKindGuessed(other) && (isWordedApart || !kindWord) ? APART.kind : 0);
    const byName =
      (family === 'ideas' ? 0 : originDistance(own, its)) +
      (family !== 'ideas' && isOtherEra(own.year, its.year) ? APART.era : 0) +
      ((own.gender === 'female') !== (its.gender === 'female') ? APART.gender : 0) +
      (isWordedApart ? APART.wording : 0) +
      (Math.max(...lengths) > LENGTH_RATIO * Math.min(...lengths) ? APART.length : 0);

    return byKind + byName;
  };
}
