import type { Card } from '../model/card';
import { shuffled } from '../model/random';
import { extraFactOf } from './askable';
import { hasText, keyOf, QUIZ_LENGTH, type Question, type QuestionSources } from './question';
import { peersOf, type Peer } from './subjects/peers';
import { draftOf } from './title/offer';
import { hookOffer } from './title/titleOffers';

/** No article is asked twice in a round, so one that has been would be no option at all. */
export function peersInRound(
  card: Card,
  sources: QuestionSources,
  round: readonly Question[],
): Peer[] {
  const asked = new Set(round.map((question) => question.card.title));
  return peersOf(card, sources).filter((peer) => !asked.has(peer.card.title));
}

/** Asks which article a hook is from. Every card has this question. */
export function quizQuestion(
  card: Card,
  sources: QuestionSources,
  round: readonly Question[] = [],
): Question {
  const offer = hookOffer(card, peersInRound(card, sources, round));
  const draft = draftOf(offer, card, sources.random);
  const key = keyOf('title', offer.asked);

  return { ...draft, key, kind: 'title', card, extraFact: extraFactOf(card, draft.sentence) };
}

/** A question on each of five random reads, those of `first` before any other, or on all there are. */
export function buildQuiz(sources: QuestionSources, first: readonly Card[] = []): Question[] {
  const drawn = [first, sources.read].flatMap((cards) => shuffled(cards, sources.random));
  const cards = [...new Map(drawn.map((card) => [card.id, card])).values()];

  return [...cards.filter(hasText), ...cards.filter((card) => !hasText(card))]
    .slice(0, QUIZ_LENGTH)
    .reduce<Question[]>((round, card) => [...round, quizQuestion(card, sources, round)], []);
}
