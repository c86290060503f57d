import type { Card } from '../model/card';
import type { Category } from '../model/category';
import { leaningOf, type Subject } from '../taste/leanings';
import { appealOf, NO_TASTE, type Taste } from '../taste/taste';
import { traitsOf } from '../taste/traits';
import type { Drawn } from './batch';
import type { Origin } from './pooled';

/** Why a card is in the feed. */
export type Reason =
  | Origin
  /** The reader has shown a liking for this topic or word. */
  | Subject
  /** Its category is one that the reader chose. */
  | { kind: 'interest'; category: Category }
  /** Its category was not chosen, but has a weight like any other. */
  | { kind: 'variety'; category: Category }
  | { kind: 'filter'; category: Category }
  | { kind: 'surprise' };

export interface FeedItem {
  card: Card;
  reason: Reason;
}

export interface Reader {
  taste: Taste;
  interests: readonly Category[];
  filter: Category | null;
}

function bestLiked(card: Card, taste: Taste): Subject | null {
  const [best] = traitsOf(card)
    .flatMap(({ key }) => leaningOf(taste, key) ?? [])
    .sort((a, b) => b.liking - a.liking);

  if (!best || best.liking < 0 || appealOf(taste, card) <= 0) return null;

  const { key, liking, ...subject } = best;
  return subject;
}

export function reasonFor(
  { card, origin, slot }: Drawn,
  { taste, interests, filter }: Reader,
): Reason {
  const { category } = card;
  if (origin) return origin;
  if (slot.surprise || !category) return { kind: 'surprise' };

  const kind = interests.includes(category) ? 'interest' : 'variety';
  return bestLiked(card, taste) ?? { kind: filter ? 'filter' : kind, category };
}

/** A reason as it stands now. A liking learned since the draw is not why the card came. */
export function currentReason(item: Drawn & FeedItem, reader: Reader): Reason {
  const wasLiked = item.reason.kind === 'topic' || item.reason.kind === 'word';
  return reasonFor(item, wasLiked ? reader : { ...reader, taste: NO_TASTE });
}
