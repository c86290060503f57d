import { IDS_PER_ROW } from '@learning-feed/core/backup/tables/marks';
import type { Card } from '@learning-feed/core/model/card';
import { CATEGORIES, type Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import type { Storage } from '../../storage/storage';

export const SIGNALS = ['open', 'countedRead', 'save', 'share'] as const;

export type Signal = (typeof SIGNALS)[number];

/** `seen` in the feed, or `read` on any device: either keeps a card out of the feed. */
type Mark = 'seen' | 'read' | Signal;

export type Marked = Pick<Card, 'lang' | 'pageId' | 'category'>;

export interface Marks {
  has(mark: Mark, card: Marked): boolean;
  /** False when the card had the mark already. */
  add(mark: Mark, card: Marked): boolean;
  remove(mark: Mark, card: Marked): void;
  /** No card of this category, or of any, counts as seen or read until it is marked again. */
  startRound(lang: Language, category: Category | null): void;
}

// A prime number of rows spreads any run of page ids evenly: about 65,000 ids a mark and language.
const ROWS = 509;

/** Sets of article ids, hashed into short rows so that no question or addition loads a whole set. */
export function createMarks(storage: Storage): Marks {
  const table = storage.backedUp('seen');
  const rounds = storage.backedUp('feedRounds');
  // Also keeps the marks that a full device refuses, until the app closes.
  const rows = new Map<string, string>();
  storage.onWipe(() => rows.clear());
  table.onImport(() => rows.clear());

  const keyOf = (mark: Mark, { lang, pageId }: Marked): string =>
    `${mark}/${lang}/${pageId % ROWS}`;

  function row(key: string): string {
    const ids = rows.get(key) ?? table.read(key) ?? '';
    rows.set(key, ids);
    return ids;
  }

  /** After the first round an id carries the round's number, so the earlier marks cease to match. */
  function idOf(mark: Mark, { lang, category, pageId }: Marked): string {
    const round =
      mark === 'seen' || mark === 'read' ? rounds.read(`${lang}/${category}`) : undefined;
    return round ? `${pageId}.${round}` : String(pageId);
  }

  const has = (mark: Mark, card: Marked): boolean =>
    ` ${row(keyOf(mark, card))} `.includes(` ${idOf(mark, card)} `);

  function change(key: string, edit: (ids: string[]) => string[]): void {
    const ids = edit(row(key).split(' ')).slice(0, IDS_PER_ROW).join(' ').trim();
    rows.set(key, ids);
    table.write(key, ids);
  }

  return {
    has,

    add(mark, card) {
      if (has(mark, card)) return false;
      change(keyOf(mark, card), (ids) => [idOf(mark, card), ...ids]);
      return true;
    },

    remove(mark, card) {
      change(keyOf(mark, card), (ids) => ids.filter((id) => id !== idOf(mark, card)));
    },

    startRound(lang, category) {
      for (const each of category ? [category] : [...CATEGORIES, null]) {
        const key = `${lang}/${each}`;
        rounds.write(key, (rounds.read(key) ?? 0) + 1);
      }
    },
  };
}
