import type { CardText } from '../../model/card';
import type { Random } from '../../model/random';
import { foldAccents } from '../../text/fold';
import { askableOf } from '../askable';
import { cluesOf } from '../clues';
import { BLANK, mixedIn, WRONG_COUNT, type Draft } from '../question';
import type { Peer } from '../subjects/peers';
import { profileOf } from '../subjects/profile';
import { ruledOutBy } from './onlyFit';
import {
  definitionSpans,
  mentionSpans,
  MOST_BLANKS,
  promptOf,
  pronounSpans,
  withoutSharedWords,
  type Prompt,
} from './titlePrompt';

const LONGEST_PAIR = 300;

/** A second sentence is worth its length only if it lets in options that are this much closer. */
const COST_OF_PAIR = 2;
const COST_OF_SECOND_BLANK = 1;
const COST_OF_NO_HOOK = 12;

interface Offer {
  prompt: Prompt;
  wrong: string[];
  /** The lower, the fairer. */
  cost: number;
}

/** A prompt with the closest three peers that it is not true of. */
function offerOf(
  prompt: Prompt,
  card: CardText,
  peers: readonly Peer[],
  isRuledOut: (other: CardText) => boolean,
): Offer | null {
  const taken: Peer[] = [];
  const nameOf = (subject: CardText): string => foldAccents(profileOf(subject).name);
  const names = new Set([nameOf(card)]);

  for (const peer of peers) {
    if (taken.length === WRONG_COUNT) break;
    if (names.has(nameOf(peer.card)) || !isRuledOut(peer.card)) continue;

    names.add(nameOf(peer.card));
    taken.push(peer);
  }

  const wrong = taken.map((peer) => profileOf(peer.card).name);
  const shown = prompt.answerSpans.length > 1 ? withoutSharedWords(prompt, wrong, card) : prompt;
  const blanks = shown.answerSpans.length;
  if (wrong.length < WRONG_COUNT || blanks > MOST_BLANKS) return null;

  const distance = taken.reduce((sum, peer) => sum + peer.distance, 0);
  return { prompt: shown, wrong, cost: distance + (blanks > 1 ? COST_OF_SECOND_BLANK : 0) };
}

function draftOf({ prompt, wrong }: Offer, card: CardText, random: Random): Draft {
  const { name } = profileOf(card);
  const options = mixedIn(name, wrong, random);
  return { ...prompt, options, rightIndex: options.indexOf(name) };
}

function sentenceOffer(sentence: string, card: CardText, peers: readonly Peer[]): Offer | null {
  const spans = mentionSpans(sentence, card);
  if (!spans) return null;

  const prompt = promptOf(sentence, spans.length > 0 ? spans : pronounSpans(sentence, card), card);
  return offerOf(prompt, card, peers, ruledOutBy(prompt, card, false));
}

/** The hook alone, the hook with each other sentence, and each of those alone. */
function* hookOffers(card: CardText, peers: readonly Peer[]): Generator<[Offer | null, number]> {
  const { definition, others } = askableOf(card);
  const defining = (prompt: Prompt): Offer | null =>
    offerOf(prompt, card, peers, ruledOutBy(prompt, card, true));

  if (definition !== null) {
    const spans = definitionSpans(definition, card);
    const shift = definition.length + 1;
    yield [defining(promptOf(definition, spans, card)), 0];

    for (const other of others.filter(({ length }) => shift + length <= LONGEST_PAIR)) {
      const more = mentionSpans(other, card)?.map(({ start, end }) => ({
        start: start + shift,
        end: end + shift,
      }));
      if (more)
        yield [
          defining(promptOf(`${definition} ${other}`, [...spans, ...more], card)),
          COST_OF_PAIR,
        ];
    }
  }
  for (const other of others) yield [sentenceOffer(other, card, peers), COST_OF_NO_HOOK];
}

/** For a page that has no sentence to ask: its description, or failing that its first letter. */
function lastOffer(card: CardText, peers: readonly Peer[]): Offer {
  const { name } = profileOf(card);
  const text = card.description ?? card.hook;
  const described = promptOf(text, definitionSpans(text, card), card);
  const offer = offerOf(described, card, peers, ruledOutBy(described, card, true));
  if (offer && cluesOf(described.prompt, card.lang).length > 0) return offer;

  const [initial = ''] = name;
  const names = new Set(peers.map((peer) => profileOf(peer.card).name));
  return {
    prompt: {
      prompt: initial + BLANK,
      sentence: name,
      answerSpans: [{ start: 0, end: name.length }],
    },
    wrong: [...names].filter((other) => !foldAccents(other).startsWith(foldAccents(initial))),
    cost: 0,
  };
}

/** The quiz's question: the hook with its title blanked, and more of the lead if that is too little. */
export function hookQuestion(card: CardText, peers: readonly Peer[], random: Random): Draft {
  const least = peers.slice(0, WRONG_COUNT).reduce((sum, peer) => sum + peer.distance, 0);
  let best: Offer | undefined;

  for (const [offer, extraCost] of hookOffers(card, peers)) {
    const cost = (offer?.cost ?? Infinity) + extraCost;
    if (offer && cost < (best?.cost ?? Infinity)) best = { ...offer, cost };
    if (best && best.cost <= least + Math.max(extraCost, COST_OF_PAIR)) break;
  }
  return draftOf(best ?? lastOffer(card, peers), card, random);
}

/** Asks which article a later sentence is from. Null where it could be from another as well. */
export function sentenceQuestion(
  sentence: string,
  card: CardText,
  peers: readonly Peer[],
  random: Random,
): Draft | null {
  const offer = sentenceOffer(sentence, card, peers);
  return offer && draftOf(offer, card, random);
}
