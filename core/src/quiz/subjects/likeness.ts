import type { CardText } from '../../model/card';
import { foldedTextOf, rootsOf } from '../clues';

const OPENING_LENGTH = 400;
const SHORTEST_ROOT = 4;

/**
 * How much of a card's subject matter each of the others has, from 0 to 1 for the one with most.
 * A word counts for less the more of them have it.
 */
export function likenessTo(
  card: CardText,
  others: readonly CardText[],
): (other: CardText) => number {
  const opening = `${card.description ?? ''} ${card.lead.slice(0, OPENING_LENGTH)}`;
  const scored = others.map((other) => ({ other, text: foldedTextOf(other), score: 0 }));

  for (const root of new Set(rootsOf(opening, card.lang))) {
    if (root.length < SHORTEST_ROOT) continue;

    const word = ` ${root}`;
    const sharing = scored.filter(({ text }) => text.includes(word));
    for (const each of sharing) each.score += 1 / Math.sqrt(sharing.length);
  }

  const most = Math.max(1, ...scored.map(({ score }) => score));
  const likeness = new Map(scored.map(({ other, score }) => [other, score / most]));
  return (other) => likeness.get(other) ?? 0;
}
