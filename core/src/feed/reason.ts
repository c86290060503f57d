import * as v from 'valibot';
import { cardSchema, type Card } from '../model/card';
import { leaningsOn, subjectSchema, type Subject } from '../taste/leanings';
import { appealOf, type Taste } from '../taste/taste';
import type { Drawn } from './batch';
import { originSchema } from './pooled';
import { wordingSchema } from './wording';

const reasonSchema = v.variant('kind', [
  originSchema,
  /** The reader has shown a liking for this topic or word. */
  subjectSchema,
  /** These are true of nearly every card, so the reader is not told them. */
  v.object({ kind: v.picklist(['mix', 'surprise']) }),
]);

export const feedItemSchema = v.object({
  card: cardSchema,
  reason: reasonSchema,
  wording: v.optional(wordingSchema),
});

/** Why a card is in the feed. */
export type Reason = v.InferOutput<typeof reasonSchema>;
export type FeedItem = v.InferOutput<typeof feedItemSchema>;

function bestLiked(card: Card, taste: Taste): Subject | null {
  const [best] = leaningsOn(taste, card).sort((a, b) => b.liking - a.liking);

  if (!best || best.liking < 0 || appealOf(taste, card) <= 0) return null;

  const { key, liking, ...subject } = best;
  return subject;
}

export function reasonFor({ card, origin, slot }: Drawn, taste: Taste): Reason {
  if (origin) return origin;
  return slot.surprise ? { kind: 'surprise' } : (bestLiked(card, taste) ?? { kind: 'mix' });
}

/** A reason as it stands now. A liking learned since the draw is not why the card came. */
export function currentReason({ card, reason }: FeedItem, taste: Taste): Reason {
  const wasLiked = reason.kind === 'topic' || reason.kind === 'word';
  return wasLiked ? (bestLiked(card, taste) ?? { kind: 'mix' }) : reason;
}
