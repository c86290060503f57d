import type { Card } from '@learning-feed/core/model/card';
import { CATEGORIES } from '@learning-feed/core/model/category';
import * as v from 'valibot';

const PATH = 'path:';

type PathFilter = `${typeof PATH}${string}`;

export const pathFilter = (pathId: string): PathFilter => `${PATH}${pathId}`;
export const pathIdOf = (filter: PathFilter): string => filter.slice(PATH.length);

export function isPathFilter(filter: unknown): filter is PathFilter {
  return typeof filter === 'string' && filter.startsWith(PATH);
}

export const filterSchema = v.nullable(
  v.union([v.picklist(CATEGORIES), v.custom<PathFilter>(isPathFilter)]),
);

/** A chip of the feed's header: a category or a path. Null is All. */
export type Filter = v.InferOutput<typeof filterSchema>;

/** Whether a card of the pools may be shown under a filter. */
export function passesFilter(card: Card, filter: Filter): boolean {
  return filter === null || card.category === filter;
}
