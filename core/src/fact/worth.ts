import type { Card, CardText } from '../model/card';
import { choiceOf } from './fact';

/** The shares of a card's worth. They add up to 1. */
const SHARES = { fact: 0.55, fame: 0.2, picture: 0.15, wholeSentence: 0.1 };

/** The score of a line that earns half of the fact's share. */
const HALF_SCORE = 5;

/** How much a card deserves a reader's stop, from 0 to 1. `fame` runs from 0 to 1 as well. */
export function worthOf(card: CardText & Partial<Pick<Card, 'imageUrl'>>, fame = 0): number {
  const { line, score } = choiceOf(card);

  return (
    SHARES.fact * (1 - 0.5 ** (Math.max(0, score) / HALF_SCORE)) +
    SHARES.fame * fame +
    (card.imageUrl ? SHARES.picture : 0) +
    (line === '' || line.endsWith('…') ? 0 : SHARES.wholeSentence)
  );
}
