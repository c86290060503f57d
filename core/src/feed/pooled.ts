import * as v from 'valibot';
import { isTelling } from '../fact/fact';
import { worthOf } from '../fact/worth';
import { calendarDateSchema, type CalendarDate } from '../model/calendar';
import { cardSchema, type Card } from '../model/card';
import { byCategory, type Category } from '../model/category';
import { between } from '../model/numbers';
import { isGrim } from '../text/grim';
import { wordingOf, wordingSchema } from './wording';

export const originSchema = v.variant('kind', [
  /** Listed under an article of this title that the reader opened. */
  v.object({ kind: v.literal('related'), title: v.string() }),
  /** A step of the path of this title, or an article near it. */
  v.object({ kind: v.literal('step'), title: v.string(), number: v.number() }),
  v.object({ kind: v.literal('nearPath'), title: v.string() }),
  v.object({ kind: v.literal('featured'), date: calendarDateSchema }),
  v.object({
    kind: v.literal('onThisDay'),
    date: calendarDateSchema,
    year: v.number(),
    text: v.string(),
  }),
  v.object({
    kind: v.literal('didYouKnow'),
    text: v.string(),
    /** Where the text names the card's subject. */
    bold: v.object({ start: v.number(), end: v.number() }),
    /** A line is never updated, so it shows when it was written: "2019", or "2010–2019". */
    year: v.string(),
    /** The archive page to credit. Null for today's main page. */
    page: v.nullable(v.string()),
  }),
]);

export const pooledSchema = v.object({
  card: cardSchema,
  // These four are too slow to work out at every draw. Rows of the first release lack them.
  worth: v.optional(between(0, 1), 0),
  /** Its line says why the subject matters. */
  telling: v.optional(v.boolean(), false),
  /** It is about an atrocity or a killing. */
  grim: v.optional(v.boolean(), false),
  wording: v.optional(wordingSchema),
  /** Null for a card that the feed fetched in the ordinary way. */
  origin: v.nullable(originSchema),
});

export type Origin = v.InferOutput<typeof originSchema>;

/** An article that Wikipedia's editors chose for its main page. */
export interface EditorsPick {
  title: string;
  origin: Origin;
}

/** A fit card that waits to be shown. */
export type Pooled = v.InferOutput<typeof pooledSchema>;

/** `fame` runs from 0 to 1. */
export function pooledOf(card: Card, origin: Origin | null = null, fame = 0): Pooled {
  return {
    card,
    origin,
    worth: worthOf(card, fame),
    telling: isTelling(card),
    grim: isGrim(card),
    wording: wordingOf(card, null),
  };
}

/** A pool for each category, two for the surprise slots, and `other` for cards without a category. */
export type PoolName = Category | 'daily' | 'didYouKnow' | 'other';

/** The cards that can be drawn. */
export type Available = Record<PoolName, Pooled[]>;

/** The one day on which a card may be shown, if it is a daily pick. */
export function pickDate({ origin }: Pooled): string | null {
  return origin && 'date' in origin ? origin.date : null;
}

/** Muting a title also hides the cards that came because it was read. */
export function mayShow(pooled: Pooled, muted: ReadonlySet<string>, today: CalendarDate): boolean {
  const { card, origin } = pooled;
  if (muted.has(card.title) || (origin?.kind === 'related' && muted.has(origin.title)))
    return false;
  return (pickDate(pooled) ?? today) === today;
}

function surprisePoolOf(pooled: Pooled): PoolName | null {
  if (pooled.origin?.kind === 'didYouKnow') return 'didYouKnow';
  return pickDate(pooled) ? 'daily' : null;
}

/** A filtered feed has no surprise slots, so there every card goes by its category. */
export function availableOf(cards: readonly Pooled[], filter: Category | null): Available {
  const available: Available = { ...byCategory(() => []), daily: [], didYouKnow: [], other: [] };

  for (const pooled of cards) {
    const surprisePool = filter ? null : surprisePoolOf(pooled);
    available[surprisePool ?? pooled.card.category ?? 'other'].push(pooled);
  }
  return available;
}

export function hasCards(available: Available, filter: Category | null): boolean {
  return (filter ? [available[filter]] : Object.values(available)).some(({ length }) => length > 0);
}
