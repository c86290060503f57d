import type { Card } from '@learning-feed/core/model/card';
import * as v from 'valibot';
import type { Storage } from '../../storage/storage';

export const SIGNALS = ['open', 'save', 'share'] as const;

export type Signal = (typeof SIGNALS)[number];

/** `seen` in the feed, or `read` in the reader. */
type Mark = 'seen' | 'read' | Signal;

export interface Marks {
  has(mark: Mark, card: Card): boolean;
  /** False when the card had the mark already. */
  add(mark: Mark, card: Card): boolean;
}

// A prime number of rows spreads any run of page ids evenly: about 65,000 ids a mark and language.
const ROWS = 509;
const IDS_PER_ROW = 128;

/** Sets of article ids, hashed into short rows so that no question or addition loads a whole set. */
export function createMarks(storage: Storage): Marks {
  const table = storage.table('seen', { owner: 'account', version: 1, schema: v.string() });
  // Also keeps the marks that a full device refuses, until the app closes.
  const rows = new Map<string, string>();
  storage.onWipe(() => rows.clear());

  const keyOf = (mark: Mark, { lang, pageId }: Card): string => `${mark}/${lang}/${pageId % ROWS}`;

  function row(key: string): string {
    const ids = rows.get(key) ?? table.read(key) ?? '';
    rows.set(key, ids);
    return ids;
  }

  const has = (mark: Mark, card: Card): boolean =>
    ` ${row(keyOf(mark, card))} `.includes(` ${card.pageId} `);

  return {
    has,
    add(mark, card) {
      if (has(mark, card)) return false;

      const key = keyOf(mark, card);
      const ids = `${card.pageId} ${row(key)}`.trim().split(' ', IDS_PER_ROW).join(' ');
      rows.set(key, ids);
      table.write(key, ids);
      return true;
    },
  };
}
