import { LATIN_EXAMPLES } from '../../language/latinNames';
import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Card, CardText } from '../../model/card';
import { familyOf, isPersonKind } from '../../model/kind';
import { shuffled } from '../../model/random';
import { entriesOf } from '../lexicon';
import type { QuestionSources } from '../question';
import { APART, kindDistance, nameDistanceFrom } from './distance';
import { fieldOf, isSurelyOf } from './fieldOf';
import { formOf, isLatin, kindOf } from './kindOf';
import { likenessTo } from './likeness';

/** Another subject that could stand beside a card as a wrong option. */
export interface Peer {
  card: CardText;
  /** How easily it is told from the right one without having read anything. */
  distance: number;
}

/** Of reads, the feed's history and related articles. A title that was never read is easier to rule out. */
const SOURCE_DISTANCES = [0, 2, 3];

/** No more cards than this are studied closely from each source, however many are held. */
const MOST_FROM_SOURCE = 40;

/** Cards of other kinds make up this many, where there are fewer of the kind. */
const FEWEST_HELD = 12;

export function isOfKind({ distance }: Peer): boolean {
  return distance < APART.kind;
}

const byDistance = (a: Peer, b: Peer): number => a.distance - b.distance;

/** Well-known subjects like a card's, and whether it is sure to be of their sort. */
function examplesLike(card: CardText): { list: string; isSure: boolean } {
  const kind = kindOf(card);
  const { kindExamples, fields } = QUIZ_RULES[card.lang];
  if (kind === 'unknown') return { list: '', isSure: false };

  if (isLatin(card)) {
    const species = LATIN_EXAMPLES[kind] ?? '';
    const isGenus = formOf(card) === 'genus';
    return { list: isGenus ? species.replace(/ [a-z]+/g, '') : species, isSure: true };
  }

  const field = familyOf(kind) === 'ideas' ? fieldOf(card) : undefined;
  const isOfField = isSurelyOf(field, card);
  return isOfField || kind === 'concept'
    ? { list: fields[field ?? '']?.examples ?? '', isSure: isOfField }
    : { list: kindExamples[kind], isSure: true };
}

function examplesFor(card: CardText, { random }: QuestionSources): Peer[] {
  const { lang } = card;
  const { concept, discipline } = QUIZ_RULES[lang].kindExamples;
  const { list, isSure } = examplesLike(card);
  const otherLife = LATIN_EXAMPLES[kindOf(card) === 'plant' ? 'insect' : 'plant'];
  const unlike = isLatin(card) && otherLife ? otherLife : `${concept}, ${discipline}`;

  const peersFrom = (titles: string, distance: number): Peer[] =>
    shuffled(entriesOf(titles), random).map((title) => ({
      card: { lang, title, description: null, hook: '', lead: '' },
      distance,
    }));

  return [
    ...peersFrom(list, isSure ? APART.example : APART.kind + APART.subject),
    ...peersFrom(unlike, 2 * APART.family),
  ];
}

/** Where the kind tells little, the words of the leads and the form of the titles tell more. */
function likestFirst(card: CardText, peers: readonly Peer[]): Peer[] {
  // A lead shares most words with the people in it, who are least like its subject.
  const others = peers.filter(
    ({ card: other }) => formOf(other) === formOf(card) && !isPersonKind(kindOf(other)),
  );
  const likenessOf = likenessTo(card, others);
  const ranked = others
    .map((peer) => ({ peer, rank: peer.distance - APART.example * likenessOf(peer.card) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ peer }) => peer);

  const [model] = ranked;
  if (!model || kindOf(card) !== 'unknown') return ranked;

  // A subject of no known kind is taken to be like the card that reads most like it.
  return ranked
    .map((peer) =>
      kindDistance(model.card, peer.card) < APART.kind ? { ...peer, distance: APART.kind } : peer,
    )
    .sort(byDistance);
}

/** The held cards that are worth a closer look: those of the kind, and if they are few the likest others. */
function shortlist(card: CardText, sources: readonly (readonly CardText[])[]): Peer[] {
  const ofKind: Peer[] = [];
  const others: Peer[] = [];

  sources.forEach((source, at) => {
    const limit = ofKind.length + MOST_FROM_SOURCE;

    for (const other of source) {
      if (ofKind.length === limit) break;
      if (other.lang !== card.lang || other.title === card.title) continue;

      const distance = kindDistance(card, other) + (SOURCE_DISTANCES[at] ?? 0);
      (distance < APART.kind ? ofKind : others).push({ card: other, distance });
    }
  });
  if (ofKind.length >= FEWEST_HELD) return ofKind;

  const next =
    familyOf(kindOf(card)) === 'ideas' ? likestFirst(card, others) : others.sort(byDistance);
  return [...ofKind, ...next.slice(0, FEWEST_HELD - ofKind.length)];
}

/** The subjects that could be taken for a card's, the hardest to tell from it first. */
export function peersOf(card: Card, sources: QuestionSources): Peer[] {
  const { read, shown, relatedTo, random } = sources;
  const nameDistance = nameDistanceFrom(card);
  const listed = shortlist(card, [read, shown, relatedTo(card)]);
  const likenessOf = likenessTo(card, listed);

  // Where the kinds differ, subject matter is all that there is to go by.
  const held = listed.map((peer) => ({
    card: peer.card,
    distance:
      peer.distance +
      nameDistance(peer.card) +
      (isOfKind(peer) ? APART.subject : APART.example) * (1 - likenessOf(peer.card)) +
      random() / 2,
  }));

  return [...held, ...examplesFor(card, sources)].sort(byDistance);
}
