import { clamp } from '@learning-feed/core/model/numbers';
import { END_PAGE, type FeedPage } from './pages';

/** A feed's pages, and the one owner of the reader's position among them. */
export interface PageList {
  /** The same array for as long as nothing in it changes. */
  pages(): readonly FeedPage[];
  position(): number;
  current(): FeedPage;
  turnTo(position: number): void;

  /** Notes that the current page is on screen. True the first time. */
  see(): boolean;
  wasSeen(key: string): boolean;

  /** Changes above the current page leave the reader on it. Pages put at the position take it. */
  insert(at: number, pages: readonly FeedPage[]): void;
  remove(isUnwanted: (page: FeedPage) => boolean): void;
  /** Takes the place of the page with the same key. */
  replace(page: FeedPage): void;
  /** Puts a page there, moving it if need be, and turns to it. */
  show(page: FeedPage, at: number): void;
}

export function createPageList(earlier: readonly FeedPage[] = [], start = 0): PageList {
  const seen = new Set(earlier.map(({ key }) => key));
  let pages: readonly FeedPage[] = [...earlier, END_PAGE];
  let position = start;

  const current = (): FeedPage => pages[position] ?? END_PAGE;

  function turnTo(wanted: number): void {
    position = clamp(wanted, 0, pages.length - 1);
  }

  function insert(at: number, added: readonly FeedPage[]): void {
    if (added.length === 0) return;
    if (at < position) position += added.length;
    pages = [...pages.slice(0, at), ...added, ...pages.slice(at)];
  }

  function remove(isUnwanted: (page: FeedPage) => boolean): void {
    const stays = (page: FeedPage): boolean => page === END_PAGE || !isUnwanted(page);
    const above = pages.slice(0, position).filter(stays);
    const rest = pages.slice(position).filter(stays);
    if (above.length + rest.length === pages.length) return;

    position = above.length;
    pages = [...above, ...rest];
  }

  return {
    pages: () => pages,
    position: () => position,
    current,
    turnTo,
    insert,
    remove,

    see() {
      const { key } = current();
      if (seen.has(key)) return false;
      seen.add(key);
      return true;
    },

    wasSeen: (key) => seen.has(key),

    replace(page) {
      pages = pages.map((other) => (other.key === page.key ? page : other));
    },

    show(page, at) {
      remove(({ key }) => key === page.key);
      turnTo(at);
      insert(position, [page]);
    },
  };
}
