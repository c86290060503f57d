import type { Card } from '../model/card';
import { shuffled } from '../model/random';
import { extraFactOf } from './askable';
import { hasText, keyOf, QUIZ_LENGTH, type Question, type QuestionSources } from './question';
import { peersOf, type Peer } from './subjects/peers';
import { draftOf } from './title/offer';
import { hookOffer } from './title/titleOffers';

/** What a question costs at most with three held options of its kind and a sound prompt. */
const FAIR_COST = 45;

/** No more reads than this are tried in vain for a round. */
const MOST_PASSED = 6;

/** No article is asked twice in a round, so one that has been would be no option at all. */
export function peersInRound(
  card: Card,
  sources: QuestionSources,
  round: readonly Question[],
): Peer[] {
  const asked = new Set(round.map((question) => question.card.title));
  return peersOf(card, sources).filter((peer) => !asked.has(peer.card.title));
}

function offered(
  card: Card,
  sources: QuestionSources,
  round: readonly Question[],
): { question: Question; cost: number } {
  const offer = hookOffer(card, peersInRound(card, sources, round));
  const draft = draftOf(offer, card, sources.random);
  const key = keyOf('title', offer.asked);
  const extraFact = extraFactOf(card, draft.sentence);

  return { question: { ...draft, key, kind: 'title', card, extraFact }, cost: offer.cost };
}

/** Asks which article a hook is from. Every card has this question. */
export function quizQuestion(
  card: Card,
  sources: QuestionSources,
  round: readonly Question[] = [],
): Question {
  return offered(card, sources, round).question;
}

/**
 * A question on each of five random reads, those of `first` before any other, or on all there are.
 * A read whose question would be unfair gives way to the next.
 */
export function buildQuiz(sources: QuestionSources, first: readonly Card[] = []): Question[] {
  const firstIds = new Set(first.filter(hasText).map(({ id }) => id));
  const others = sources.read.filter(({ id }) => !firstIds.has(id));
  const round: Question[] = [];

  for (const group of [first.filter(hasText), others.filter(hasText), [...others, ...first]]) {
    const left = shuffled(group, sources.random);
    const passed: { card: Card; cost: number }[] = [];
    const isWanted = ({ id }: Card): boolean =>
      round.length < QUIZ_LENGTH && round.every(({ card }) => card.id !== id);

    for (const card of left) {
      if (!isWanted(card) || passed.length === MOST_PASSED) continue;

      const { question, cost } = offered(card, sources, round);
      if (cost < FAIR_COST) round.push(question);
      else passed.push({ card, cost });
    }

    const fairest = passed.sort((a, b) => a.cost - b.cost).map(({ card }) => card);
    for (const card of [...fairest, ...left]) {
      if (isWanted(card)) round.push(quizQuestion(card, sources, round));
    }
  }
  return round;
}
