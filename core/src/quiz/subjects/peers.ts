import { RULES } from '../../language/languages';
import type { Card, CardText } from '../../model/card';
import { familyOf, type Family } from '../../model/kind';
import { shuffled } from '../../model/random';
import { foldCase } from '../../text/fold';
import { entriesOf, lexiconOf } from '../lexicon';
import type { QuestionSources } from '../question';
import { fieldOf, isKindGuessed, kindOf } from './kindOf';
import { likenessTo } from './likeness';
import { profileOf, type Profile } from './profile';

/** Another subject that could stand beside a card as a wrong option. */
export interface Peer {
  card: CardText;
  /** How easily it is told from the right one without having read anything. */
  distance: number;
}

/** What each difference adds to the distance. */
const APART = {
  country: 1,
  length: 1,
  subject: 1,
  wording: 2,
  region: 2,
  era: 2,
  gender: 3,
  closeKind: 3,
  subjectOfIdea: 4,
  /** A reader has never met an example, so any held card of the kind comes before one. */
  example: 14,
  kind: 15,
  family: 30,
};

/** A poet and a painter are still two people, where a film and a song are not two of anything. */
const CLOSE_FAMILIES: ReadonlySet<Family> = new Set(['people', 'ideas']);

const ERA_YEARS = 120;
const LENGTH_RATIO = 2;

/** No more cards than this are studied closely from each source, however many are held. */
const MOST_FROM_SOURCE = 60;
const MOST_STRANGERS = 12;

export function isOfKind({ distance }: Peer): boolean {
  return distance < APART.kind;
}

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

function distanceFrom(card: CardText): (other: CardText) => number {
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

    return (
      kindDistance(other) +
      (isKindGuessed(other) && (isWordedApart || !kindWord) ? APART.kind : 0) +
      (family === 'ideas' ? 0 : originDistance(own, its)) +
      (family !== 'ideas' && isOtherEra(own.year, its.year) ? APART.era : 0) +
      ((own.gender === 'female') !== (its.gender === 'female') ? APART.gender : 0) +
      (isWordedApart ? APART.wording : 0) +
      (Math.max(...lengths) > LENGTH_RATIO * Math.min(...lengths) ? APART.length : 0)
    );
  };
}

function examplesFor(card: CardText, { random }: QuestionSources): Peer[] {
  const { lang } = card;
  const kind = kindOf(card);
  const { kindExamples } = RULES[lang].quiz;

  const peersFrom = (list: string, distance: number): Peer[] =>
    shuffled(entriesOf(list), random).map((title) => ({
      card: { lang, title, description: null, hook: '', lead: '' },
      distance,
    }));

  return [
    ...peersFrom(
      fieldOf(card)?.examples ?? kindExamples[kind === 'unknown' ? 'concept' : kind],
      APART.example,
    ),
    ...peersFrom(`${kindExamples.concept}, ${kindExamples.discipline}`, 2 * APART.family),
  ];
}

/** The cards of a source that are worth a closer look: its kind, its family, then a few others. */
function shortlist(card: CardText, source: readonly CardText[]): CardText[] {
  const kind = kindOf(card);
  const field = fieldOf(card);
  const ofKind: CardText[] = [];
  const ofFamily: CardText[] = [];
  const strangers: CardText[] = [];

  for (const other of source) {
    if (ofKind.length === MOST_FROM_SOURCE) break;
    if (other.lang !== card.lang || other.title === card.title) continue;

    const otherKind = kindOf(other);
    if (field ? fieldOf(other) === field : otherKind === kind) ofKind.push(other);
    else if (familyOf(otherKind) === familyOf(kind)) ofFamily.push(other);
    else if (strangers.length < MOST_STRANGERS) strangers.push(other);
  }
  return [...ofKind, ...ofFamily, ...strangers].slice(0, MOST_FROM_SOURCE);
}

/**
 * The subjects that could be taken for a card's, the hardest to tell from it first. Among equals,
 * reads come before the feed's history, and that before related articles.
 */
export function peersOf(card: Card, sources: QuestionSources): Peer[] {
  const { read, shown, relatedTo, random } = sources;
  const distanceTo = distanceFrom(card);
  const lists = [read, shown, relatedTo(card)].map((source) => shortlist(card, source));
  const likenessOf = likenessTo(card, lists.flat());

  // An idea has no country or age to give it away, only its subject matter.
  const weight = familyOf(kindOf(card)) === 'ideas' ? APART.subjectOfIdea : APART.subject;

  const held = lists.flatMap((list) =>
    list
      .map((other) => ({
        card: other,
        distance: distanceTo(other) + Math.round(weight * (1 - likenessOf(other))),
        rank: likenessOf(other) + random() / 2,
      }))
      .sort((a, b) => b.rank - a.rank),
  );

  return [...held, ...examplesFor(card, sources)].sort((a, b) => a.distance - b.distance);
}
