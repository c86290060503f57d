import type { CardText } from '../../model/card';
import { memoized } from '../../model/memoized';
import { foldedTextOf, rootsOf } from '../clues';

const OPENING_LENGTH = 400;
const SHORTEST_ROOT = 4;

/** A word or two in common is chance, and so stays far from the most. */
const TELLING = 3;

const openingOf = memoized((card: CardText) => foldedTextOf(card).slice(0, OPENING_LENGTH));

/** How the words of a card's opening begin, each after its space. */
const wordStartsOf = memoized((card: CardText): string[] =>
  [...new Set(rootsOf(openingOf(card), card.lang))]
    .filter((root) => root.length >= SHORTEST_ROOT)
    .map((root) => ` ${root}`),
);

/**
 * How much of a card's subject matter each of the others has, from 0 to 1 for the one with most.
 * A word counts for less the more of them have it.
 */
export function likenessTo(
  card: CardText,
  others: readonly { card: CardText }[],
): (other: CardText) => number {
  const scored = others.map(({ card: other }) => ({ other, text: openingOf(other), score: 0 }));

  for (const word of wordStartsOf(card)) {
    const sharing = scored.filter(({ text }) => text.includes(word));
    for (const each of sharing) each.score += 1 / Math.sqrt(sharing.length);
  }

  const most = Math.max(TELLING, ...scored.map(({ score }) => score));
  const likeness = new Map(scored.map(({ other, score }) => [other, score / most]));
  return (other) => likeness.get(other) ?? 0;
}
