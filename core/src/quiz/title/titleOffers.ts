import { factOf } from '../../fact/fact';
import { RULES } from '../../language/languages';
import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { foldAccents } from '../../text/fold';
import { askableOf, definitionOf, sentencesOnSubject } from '../askable';
import { BLANK, WRONG_COUNT } from '../question';
import type { Peer } from '../subjects/peers';
import { nationalityIn, profileOf } from '../subjects/profile';
import { definitionSpans, isSubjectBlank, mentionSpans, pronounSpans } from './blanks';
import { titleSpans } from './mask';
import { distanceOf, offerOf, type Offer } from './offer';
import { hookPrompt, MOST_BLANKS, promptOf } from './titlePrompt';

const LONGEST_PAIR = { quiz: 280, review: 420 };

/** What it costs to depart from the plain hook. The fact is best left for the first review. */
const COST = { secondSentence: 2, shorterHook: 10, fact: 8, noHook: 18, anySentence: 24 };

/** An offer, with the sentence that it chiefly asks. */
interface Choice extends Offer {
  asked: string;
}

/** "A Polish statesman" points at the one Polish name, so the word is left out where it would. */
function withoutTellingOrigin(definition: string, card: CardText, peers: readonly Peer[]): string {
  const { country } = profileOf(card);
  const closest = peers.slice(0, WRONG_COUNT);
  if (closest.every((peer) => profileOf(peer.card).country === country)) return definition;

  const nationality = nationalityIn(definition, card);
  if (!nationality) return definition;

  // Words are only ever left out, so the article before them must fit the next word too.
  const [before, after] = [
    definition.slice(0, nationality.start),
    definition.slice(nationality.end),
  ];
  const slot = QUIZ_RULES[card.lang].grammar.slotAt(definition, nationality);
  return slot.fill(after) === before.slice(slot.start) + after ? before + after : definition;
}

/** "A star in the constellation ____" needs no second blank where the phrase can go. */
function withoutLastPart(definition: string, card: CardText): string {
  const [, last] = definitionSpans(definition, card);
  if (!last) return definition;

  const { spared } = QUIZ_RULES[card.lang].definitions;
  const masked = definition.slice(0, last.start) + BLANK + definition.slice(last.end);
  return spared.test(masked) ? masked.replace(spared, '') : definition;
}

export function definitionOffer(
  sentence: string,
  card: CardText,
  peers: readonly Peer[],
): Offer | null {
  const shown = withoutTellingOrigin(withoutLastPart(sentence, card), card, peers);
  return offerOf(promptOf(shown, definitionSpans(shown, card), card), 'definition', card, peers);
}

/** Asks which article a later sentence is from. Null where it could be from another as well. */
export function sentenceOffer(
  sentence: string,
  card: CardText,
  peers: readonly Peer[],
): Offer | null {
  const isFact = sentence === factOf(card);
  if (!isFact && QUIZ_RULES[card.lang].numbers.statistics.test(sentence)) return null;

  const spans = mentionSpans(sentence, card);
  if (!spans) return null;

  const opening =
    spans.length < MOST_BLANKS && spans[0]?.start !== 0 ? pronounSpans(sentence, card) : [];
  const prompt = promptOf(sentence, [...opening, ...spans], card);
  const offer = offerOf(prompt, isFact ? 'fact' : 'detail', card, peers);

  // A blank that the title cannot fill would only puzzle.
  return offer?.prompt.answerSpans.every((span) => isSubjectBlank(sentence, span, card))
    ? offer
    : null;
}

/** The same for a sentence that has only parts of the title, or none, as those of a survey do. */
export function maskedOffer(
  sentence: string,
  card: CardText,
  peers: readonly Peer[],
): Offer | null {
  const spans = titleSpans(sentence, card.title, card.lang);

  // The blank in "the Lake of ____" would pass for the subject, and is something named after it.
  const misleads =
    spans.some((span) => isSubjectBlank(sentence, span, card)) &&
    mentionSpans(sentence, card) === null;
  return misleads ? null : offerOf(promptOf(sentence, spans, card), 'detail', card, peers);
}

/** Asks the title of the definition and another sentence together. */
export function pairOffer(
  other: string,
  card: CardText,
  peers: readonly Peer[],
  longest = LONGEST_PAIR.review,
): Offer | null {
  const whole = definitionOf(card);
  if (whole === null) return null;

  const definition = withoutTellingOrigin(withoutLastPart(whole, card), card, peers);
  const pair = `${definition} ${other}`;
  const shift = pair.length - other.length;
  const later = pair.length <= longest ? mentionSpans(other, card) : null;
  if (!later) return null;

  const spans = [
    ...definitionSpans(definition, card),
    ...later.map(({ start, end }) => ({ start: start + shift, end: end + shift })),
  ];
  return offerOf(promptOf(pair, spans, card), 'definition', card, peers);
}

/** The hook alone, with each other sentence, and shortened. Then each other sentence alone. */
function* attemptsOn(
  card: CardText,
  peers: readonly Peer[],
): Generator<[string, Offer | null, number]> {
  const definition = definitionOf(card);
  const ofSubject = sentencesOnSubject(card);

  if (definition !== null) {
    yield [definition, definitionOffer(definition, card, peers), 0];

    for (const other of ofSubject) {
      yield [other, pairOffer(other, card, peers, LONGEST_PAIR.quiz), COST.secondSentence];
    }
    for (const form of RULES[card.lang].facts.shorterForms(definition, true)) {
      if (definition.startsWith(form.split(' ', 1)[0] ?? ''))
        yield [definition, definitionOffer(form, card, peers), COST.shorterHook];
    }
  }
  for (const other of ofSubject) yield [other, sentenceOffer(other, card, peers), COST.noHook];
  for (const { text } of askableOf(card))
    yield [text, maskedOffer(text, card, peers), COST.anySentence];
}

/** For a page that says next to nothing: what it does say, or failing that its first letter. */
function lastOffer(card: CardText, peers: readonly Peer[]): Offer {
  const whole = definitionOf(card);
  const definition = whole && withoutLastPart(whole, card);

  for (const text of [definition, ...sentencesOnSubject(card), card.description]) {
    const offer =
      text && offerOf(promptOf(text, definitionSpans(text, card), card), 'scrap', card, peers);
    if (offer) return offer;
  }

  const { name } = profileOf(card);
  const [initial = ''] = name;
  const names = [...new Set(peers.map((peer) => profileOf(peer.card).name))];
  const wrong = names.filter((other) => !foldAccents(other).startsWith(foldAccents(initial)));

  // So slight a hook could be true of any like subject, so its options are the least like.
  const last = { cost: Infinity, isClose: false, isClean: false };
  const hook = hookPrompt(card, definition) ?? hookPrompt(card);
  if (hook) return { ...last, prompt: hook, wrong: wrong.reverse() };

  const answerSpans = [{ start: 0, end: name.length }];
  return { ...last, prompt: { prompt: initial + BLANK, sentence: name, answerSpans }, wrong };
}

/** The hook with its title blanked, and more of the lead where that lets in closer options. */
export function hookOffer(card: CardText, peers: readonly Peer[]): Choice {
  let best: Choice | undefined;

  for (const [asked, offer, departure] of attemptsOn(card, peers)) {
    const cost = (offer?.cost ?? Infinity) + departure + (asked === factOf(card) ? COST.fact : 0);
    if (offer && cost < (best?.cost ?? Infinity)) best = { ...offer, cost, asked };

    const isUnbeatable =
      best && best.cost <= distanceOf(peers) + Math.max(departure, COST.secondSentence);
    if (isUnbeatable) break;
  }
  return best ?? { ...lastOffer(card, peers), asked: definitionOf(card) ?? '' };
}
