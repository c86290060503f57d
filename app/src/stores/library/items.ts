import { matching } from '@learning-feed/core/library/filter';
import type { List } from '@learning-feed/core/library/lists';
import { byArticle, highlightIdsOf } from '@learning-feed/core/library/passages';
import type { Shelved, Showing } from '@learning-feed/core/library/shelf';
import type { CatalogueState } from './catalogue';
import type { Shelf } from './libraryStore';

/** One row of a screen of the library. It names what to show, which is read once it is in sight. */
export type Item =
  | { kind: Shelf; id: string }
  | { kind: 'list'; id: string; list: List }
  | { kind: 'heading'; id: 'highlights' }
  | { kind: 'highlight'; id: string; startsArticle: boolean };

/** A screen starts with so many, and takes more as the reader scrolls. */
export const FIRST_ITEMS = 60;

interface Sought {
  typed: string;
  showing?: Showing;
  /** Only this list's articles, and their highlights. */
  list?: List;
}

export function listItems({ lists }: CatalogueState, typed: string): Item[] {
  return matching(lists(), typed).map((list) => ({ kind: 'list', id: list.id, list }));
}

export function recentItems({ recent }: CatalogueState, typed: string): Item[] {
  return matching(recent(), typed).map(({ id }) => ({ kind: 'recent', id }));
}

export function* highlightItems(
  { passages }: CatalogueState,
  typed: string,
  isShown: (articleId: string) => boolean = () => true,
): Generator<Item> {
  for (const article of byArticle(matching(passages(), typed))) {
    if (!isShown(article.articleId)) continue;

    for (const [place, id] of highlightIdsOf(article).entries())
      yield { kind: 'highlight', id, startsArticle: place === 0 };
  }
}

/** The saved articles, in the order given. Typed words also find lists, highlights and notes. */
export function* savedItems(
  catalogue: CatalogueState,
  saved: readonly Shelved[],
  { typed, showing = 'all', list }: Sought,
): Generator<Item> {
  const isSearch = typed.trim() !== '';
  const isShown = (id: string): boolean =>
    (!list || list.articleIds.has(id)) &&
    (showing === 'all' || catalogue.isFinished(id) === (showing === 'finished'));

  if (isSearch && !list) yield* listItems(catalogue, typed);
  for (const { id } of matching(saved, typed)) if (isShown(id)) yield { kind: 'saved', id };
  if (!isSearch) return;

  const highlights = highlightItems(catalogue, typed, isShown);
  const first = highlights.next();
  if (first.done) return;

  yield { kind: 'heading', id: 'highlights' };
  yield first.value;
  yield* highlights;
}

/** Works out no more of them than are asked for. */
export function firstOf(items: Iterable<Item>, count: number): Item[] {
  const first: Item[] = [];
  for (const item of items) if (first.push(item) === count) break;
  return first;
}
