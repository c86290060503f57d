import type { Card } from '../model/card';
import type { Language } from '../model/language';
import { searchable } from '../text/searchable';
import { alphabeticalKey } from './alphabet';
import type { Findable } from './filter';

export const SHOWINGS = ['all', 'unread', 'finished'] as const;
export const ORDERS = ['newest', 'oldest', 'title', 'shortest', 'longest'] as const;

export type Showing = (typeof SHOWINGS)[number];
export type Order = (typeof ORDERS)[number];

/** Enough of a saved or recent article to find it and put it in order. */
export interface Shelved extends Findable {
  id: string;
  title: string;
  /** When it was saved, or last read. */
  at: number;
}

/** The line under a row's title. */
export function detailOf({ description, hook }: Card): string {
  return description || hook;
}

export function shelve(card: Card, at: number): Shelved {
  const { id, title } = card;
  return { id, title, at, words: searchable(`${title} ${detailOf(card)}`) };
}

export const newestFirst = (a: Shelved, b: Shelved): number =>
  b.at - a.at || (a.id < b.id ? 1 : -1);

/** Works each key out once. Equal ones keep their order. */
function sortedBy(
  articles: readonly Shelved[],
  keyOf: (article: Shelved) => string | number,
): Shelved[] {
  return articles
    .map((article, place) => ({ article, place, key: keyOf(article) }))
    .sort((a, b) => (a.key === b.key ? a.place - b.place : a.key < b.key ? -1 : 1))
    .map(({ article }) => article);
}

interface Sorting {
  order: Order;
  lang: Language;
  minutesOf(id: string): number | null;
}

/** Takes the articles newest first. Those of unknown length come last, whichever way lengths run. */
export function inOrder(
  articles: readonly Shelved[],
  { order, lang, minutesOf }: Sorting,
): readonly Shelved[] {
  switch (order) {
    case 'newest':
      return articles;
    case 'oldest':
      return [...articles].reverse();
    case 'title':
      return sortedBy(articles, ({ title }) => alphabeticalKey(title, lang));
    case 'shortest':
      return sortedBy(articles, ({ id }) => minutesOf(id) ?? Infinity);
    case 'longest':
      return sortedBy(articles, ({ id }) => -(minutesOf(id) ?? 0));
  }
}
