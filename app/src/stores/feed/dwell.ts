import type { Card } from '@learning-feed/core/model/card';
import type { Look } from '@learning-feed/core/taste/taste';
import type { Clock } from '../../platform/services';

const DWELL_MS = 4000;
const SKIP_MS = 1500;

interface Dwell {
  /** The reader moved on, to another card or to the end of the feed. */
  turnTo(card: Card | null): void;
  /** The card went out of sight, though the reader did not pass it by. */
  cover(): void;
  /** The time on this card says nothing of a liking for it. */
  discard(): void;
}

/** Times the card on screen. A card is passed by at most once, and dwelt on at most once. */
export function createDwell(clock: Clock, report: (card: Card, look: Look) => void): Dwell {
  const spent = new Map<string, number>();
  let visit: { card: Card; since: number } | null = null;

  function end(passed: boolean): void {
    if (!visit) return;

    const { card, since } = visit;
    const before = spent.get(card.id);
    const total = (before ?? 0) + Math.max(0, clock.now() - since);
    spent.set(card.id, total);
    visit = null;

    if (total > DWELL_MS) {
      if ((before ?? 0) <= DWELL_MS) report(card, 'dwell');
    } else if (passed && before === undefined) {
      report(card, total < SKIP_MS ? 'skip' : 'glance');
    }
  }

  return {
    turnTo(card) {
      if (card?.id === visit?.card.id) return;
      end(true);
      visit = card && { card, since: clock.now() };
    },
    cover: () => end(false),
    discard() {
      visit = null;
    },
  };
}
