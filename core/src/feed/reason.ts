import * as v from 'valibot';
import { cardSchema, type Card } from '../model/card';
import { CATEGORIES, type Category } from '../model/category';
import { leaningOf, subjectSchema, type Subject } from '../taste/leanings';
import { appealOf, NO_TASTE, type Taste } from '../taste/taste';
import { traitsOf } from '../taste/traits';
import type { Drawn } from './batch';
import { originSchema } from './pooled';

const reasonSchema = v.variant('kind', [
  originSchema,
  /** The reader has shown a liking for this topic or word. */
  subjectSchema,
  /** Its category is a chosen interest, or one that was not chosen, or the filter. */
  v.object({
    kind: v.picklist(['interest', 'variety', 'filter']),
    category: v.picklist(CATEGORIES),
  }),
  v.object({ kind: v.literal('surprise') }),
]);

export const feedItemSchema = v.object({ card: cardSchema, reason: reasonSchema });

/** Why a card is in the feed. */
export type Reason = v.InferOutput<typeof reasonSchema>;
export type FeedItem = v.InferOutput<typeof feedItemSchema>;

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

function ordinaryReason(card: Card, { taste, interests, filter }: Reader): Reason {
  const { category } = card;
  if (!category) return { kind: 'surprise' };

  const kind = interests.includes(category) ? 'interest' : 'variety';
  return bestLiked(card, taste) ?? { kind: filter ? 'filter' : kind, category };
}

export function reasonFor({ card, origin, slot }: Drawn, reader: Reader): Reason {
  return origin ?? (slot.surprise ? { kind: 'surprise' } : ordinaryReason(card, reader));
}

/** A reason as it stands now. A liking learned since the draw is not why the card came. */
export function currentReason({ card, reason }: FeedItem, reader: Reader): Reason {
  switch (reason.kind) {
    case 'topic':
    case 'word':
      return ordinaryReason(card, reader);
    case 'interest':
    case 'variety':
    case 'filter':
      return ordinaryReason(card, { ...reader, taste: NO_TASTE });
    default:
      return reason;
  }
}
