import type { Card } from '@learning-feed/core/model/card';
import { CATEGORIES } from '@learning-feed/core/model/category';
import * as v from 'valibot';

export const filterSchema = v.nullable(v.picklist(CATEGORIES));

/** A chip of the feed's header. Null is All. */
export type Filter = v.InferOutput<typeof filterSchema>;

export function passesFilter(card: Card, filter: Filter): boolean {
  return filter === null || card.category === filter;
}
