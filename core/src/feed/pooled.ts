import * as v from 'valibot';
import { calendarDateSchema, type CalendarDate } from '../model/calendar';
import { cardSchema } from '../model/card';
import { byCategory, type Category } from '../model/category';

export const originSchema = v.variant('kind', [
  /** Listed under an article of this title that the reader opened. */
  v.object({ kind: v.literal('related'), title: v.string() }),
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
  bytes: v.nullable(v.number()),
  /** Null for a card that the feed fetched in the ordinary way. */
  origin: v.nullable(originSchema),
});

export type Origin = v.InferOutput<typeof originSchema>;

/** A fit card that waits to be shown. */
export type Pooled = v.InferOutput<typeof pooledSchema>;

/** The cards that can be drawn. `other` holds those without a category. */
export type Available = Record<Category | 'other' | 'daily', Pooled[]>;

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

/** A filtered feed has no surprise slots, so there a daily pick is a card like any other. */
export function availableOf(cards: readonly Pooled[], filter: Category | null): Available {
  const available: Available = { ...byCategory(() => []), other: [], daily: [] };

  for (const pooled of cards) {
    available[!filter && pickDate(pooled) ? 'daily' : (pooled.card.category ?? 'other')].push(
      pooled,
    );
  }
  return available;
}

export function hasCards(available: Available, filter: Category | null): boolean {
  return (filter ? [available[filter]] : Object.values(available)).some(({ length }) => length > 0);
}
