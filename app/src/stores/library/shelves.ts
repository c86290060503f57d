import type { Card } from '@learning-feed/core/model/card';
import { memoized } from '@learning-feed/core/model/memoized';
import { cleanQuery } from '@learning-feed/core/search/query';
import { shownRecent } from '@learning-feed/core/sync/retention';
import type { RecentRead, SavedArticle, StampedRow } from '@learning-feed/core/sync/rows';
import { foldAccents } from '@learning-feed/core/text/fold';

export const SHELVES = ['saved', 'recent'] as const;

export type Shelf = (typeof SHELVES)[number];
export type ShelfRow = SavedArticle | RecentRead;

/** A shelf as the reader sees it, the newest first. */
export function shelved(shelf: Shelf, rows: readonly StampedRow[]): ShelfRow[] {
  if (shelf === 'recent') return shownRecent(rows.filter((row) => row.kind === 'recent'));

  return rows
    .filter((row) => row.kind === 'saved' && !row.deleted)
    .sort((a, b) => b.savedAt - a.savedAt || b.card.pageId - a.card.pageId);
}

/** The line under a row's title. */
export function detailOf({ description, hook }: Card): string {
  return description || hook;
}

// Folding thousands of rows again for each letter typed would be felt.
const foldedTextOf = memoized((card: Card) => foldAccents(`${card.title} ${detailOf(card)}`));

/** The rows that show every typed word, in any case and with or without accents. */
export function matching(rows: ShelfRow[], typed: string): ShelfRow[] {
  const query = foldAccents(cleanQuery(typed));
  if (query === '') return rows;

  const words = query.split(' ');
  return rows.filter(({ card }) => words.every((word) => foldedTextOf(card).includes(word)));
}
