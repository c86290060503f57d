import type { Card, CardText } from '../model/card';
import { choiceOf } from './fact';
import { PLAIN_SCORE } from './score';

/** The shares of a card's worth. They add up to 1. */
const SHARES = { line: 0.6, fame: 0.15, picture: 0.15, wholeSentence: 0.1 };

/** Scores are halved, or the odds of all good lines would be too close to tell them apart. */
const SCORE_SPREAD = 2;

const chanceOf = (score: number): number => 1 / (1 + Math.exp(-score / SCORE_SPREAD));

/** A bare definition gets nothing for its line, so that fame cannot lift it over a fact. */
const PLAIN = chanceOf(PLAIN_SCORE);

/** How much a card deserves a reader's stop, from 0 to 1. `fame` runs from 0 to 1 as well. */
export function worthOf(card: CardText & Partial<Pick<Card, 'imageUrl'>>, fame = 0): number {
  const { line, score } = choiceOf(card);

  return (
    (SHARES.line * (chanceOf(score) - PLAIN)) / (1 - PLAIN) +
    SHARES.fame * fame +
    (card.imageUrl ? SHARES.picture : 0) +
    (line === '' || line.endsWith('…') ? 0 : SHARES.wholeSentence)
  );
}
