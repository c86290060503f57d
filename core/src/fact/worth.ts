import type { Card, CardText } from '../model/card';
import { choiceOf } from './fact';

/** The shares of a card's worth. They add up to 1. */
const SHARES = { fact: 0.55, fame: 0.2, picture: 0.15, wholeSentence: 0.1 };

/** Scores are halved, or the odds of all good lines would be too close to tell them apart. */
const SCORE_SPREAD = 2;

/** How much a card deserves a reader's stop, from 0 to 1. `fame` runs from 0 to 1 as well. */
export function worthOf(card: CardText & Partial<Pick<Card, 'imageUrl'>>, fame = 0): number {
  const { line, score } = choiceOf(card);

  return (
    SHARES.fact / (1 + Math.exp(-score / SCORE_SPREAD)) +
    SHARES.fame * fame +
    (card.imageUrl ? SHARES.picture : 0) +
    (line === '' || line.endsWith('…') ? 0 : SHARES.wholeSentence)
  );
}
