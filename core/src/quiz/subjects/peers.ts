import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Card, CardText } from '../../model/card';
import { familyOf } from '../../model/kind';
import { shuffled } from '../../model/random';
import { entriesOf } from '../lexicon';
import type { QuestionSources } from '../question';
import { APART, kindDistance, nameDistanceFrom } from './distance';
import { fieldOf } from './fieldOf';
import { kindOf } from './kindOf';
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
const MOST_OF_OTHER_KINDS = 10;

export function isOfKind({ distance }: Peer): boolean {
  return distance < APART.kind;
}

const byDistance = (a: Peer, b: Peer): number => a.distance - b.distance;

function examplesFor(card: CardText, { random }: QuestionSources): Peer[] {
  const { lang } = card;
  const kind = kindOf(card);
  const { kindExamples } = QUIZ_RULES[lang];
  const ofKind = kindExamples[kind === 'unknown' ? 'concept' : kind];

  const peersFrom = (list: string, distance: number): Peer[] =>
    shuffled(entriesOf(list), random).map((title) => ({
      card: { lang, title, description: null, hook: '', lead: '' },
      distance,
    }));

  return [
    ...peersFrom(fieldOf(card)?.examples ?? ofKind, APART.example),
    ...peersFrom(`${kindExamples.concept}, ${kindExamples.discipline}`, 2 * APART.family),
  ];
}

/** The cards of a source that are worth a closer look: those of the kind, and the next best few. */
function shortlist(card: CardText, source: readonly CardText[]): CardText[] {
  const ofKind: Peer[] = [];
  const others: Peer[] = [];

  for (const other of source) {
    if (ofKind.length === MOST_FROM_SOURCE) break;
    if (other.lang !== card.lang || other.title === card.title) continue;

    const peer = { card: other, distance: kindDistance(card, other) };
    (isOfKind(peer) ? ofKind : others).push(peer);
  }

  others.sort(byDistance);
  return [...ofKind, ...others.slice(0, MOST_OF_OTHER_KINDS)].map((peer) => peer.card);
}

/** The subjects that could be taken for a card's, the hardest to tell from it first. */
export function peersOf(card: Card, sources: QuestionSources): Peer[] {
  const { read, shown, relatedTo, random } = sources;
  const nameDistance = nameDistanceFrom(card);
  const lists = [read, shown, relatedTo(card)].map((source) => shortlist(card, source));
  const likenessOf = likenessTo(card, lists.flat());

  // An idea has no country or age to give it away, only its subject matter.
  const weight = familyOf(kindOf(card)) === 'ideas' ? APART.subjectOfIdea : APART.subject;

  const held = lists.flatMap((list, source) =>
    list
      .map((other) => ({
        card: other,
        distance:
          (SOURCE_DISTANCES[source] ?? 0) +
          kindDistance(card, other) +
          nameDistance(other) +
          Math.round(weight * (1 - likenessOf(other))),
        rank: likenessOf(other) + random() / 2,
      }))
      .sort((a, b) => b.rank - a.rank),
  );

  return [...held, ...examplesFor(card, sources)].sort(byDistance);
}
