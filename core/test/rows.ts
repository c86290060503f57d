import { emptyDay } from '../src/progress/day';
import type { DayRow, RecentRead, SavedArticle } from '../src/sync/rows';
import { sortedSet } from '../src/sync/versions';
import { makeCard } from './cards';

export function makeSaved(pageId: number, stamp = 1000): SavedArticle {
  const card = makeCard(pageId);
  return { kind: 'saved', id: card.id, stamp, deleted: false, card, savedAt: stamp };
}

export function makeRecent(pageId: number, stamp = 1000): RecentRead {
  const card = makeCard(pageId);
  return {
    kind: 'recent',
    id: card.id,
    stamp,
    deleted: false,
    card,
    readAt: stamp,
    progress: 0.5,
    counted: false,
  };
}

export function makeTombstone<K extends 'saved' | 'recent'>(kind: K, pageId: number, stamp = 1000) {
  return { kind, id: `en:${pageId}`, stamp, deleted: true as const };
}

export function makeDay(date: string, pageIds: number[], overrides: Partial<DayRow> = {}): DayRow {
  const articleIds = sortedSet(pageIds.map((pageId) => `en:${pageId}`));
  return { ...emptyDay(date), articleIds, articlesRead: articleIds.length, ...overrides };
}
