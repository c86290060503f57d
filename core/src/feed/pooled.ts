import * as v from 'valibot';
import { calendarDateSchema } from '../model/calendar';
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
export type Stock = Record<Category | 'other' | 'daily', Pooled[]>;

/** The one day on which a card may be shown, if it is a daily pick. */
export function pickDate({ origin }: Pooled): string | null {
  return origin && origin.kind !== 'related' ? origin.date : null;
}

/** A filtered feed has no surprise slots, so there a daily pick is a card like any other. */
export function stockOf(cards: readonly Pooled[], filter: Category | null): Stock {
  const stock: Stock = { ...byCategory(() => []), other: [], daily: [] };

  for (const pooled of cards) {
    stock[!filter && pickDate(pooled) ? 'daily' : (pooled.card.category ?? 'other')].push(pooled);
  }
  return stock;
}

export function hasCards(stock: Stock, filter: Category | null): boolean {
  return (filter ? [stock[filter]] : Object.values(stock)).some(({ length }) => length > 0);
}
