import type { Card } from '../src/model/card';
import type { Path } from '../src/path/path';

/** A path of these cards, whose subject is the first. */
export function makePath(cards: readonly Card[], overrides: Partial<Path> = {}): Path {
  const { id, lang, title } = cards[0]!;
  const steps = cards.map((card) => ({ id: card.id, read: false }));
  return { id, lang, title, followedAt: 1, steps, nearby: [], passed: [], ...overrides };
}
