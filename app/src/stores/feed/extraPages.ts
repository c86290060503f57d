import type { PageList } from './pageList';
import { isCardPage, type ExtraPage } from './pages';

/** Offers pages that come between the cards. */
export interface PageSource {
  /** The page that should follow the current one. Asked at every swipe, so it must be cheap. */
  due(list: PageList): ExtraPage | null;
  /** The reader has reached the page. It stays where it is, and must not be due again. */
  seen(page: ExtraPage): void;
}

interface ExtraPages {
  /** Puts the page that is due after the current one, or takes back one that has ceased to be. */
  update(list: PageList): void;
  /** They last until the day or the filter changes. */
  clear(list: PageList): void;
}

/** One unseen page waits at a time, from the first source that has any. */
export function createExtraPages(sources: readonly PageSource[]): ExtraPages {
  let waiting: { source: PageSource; page: ExtraPage } | undefined;

  function firstDue(list: PageList): typeof waiting {
    for (const source of sources) {
      const page = source.due(list);
      if (page) return { source, page };
    }
    return undefined;
  }

  return {
    update(list) {
      if (waiting && list.wasSeen(waiting.page.key)) {
        const { source, page } = waiting;
        waiting = undefined;
        source.seen(page);
      }

      const due = list.current().kind === 'end' ? undefined : firstDue(list);
      if (due?.page.key === waiting?.page.key) return;

      list.remove((page) => page === waiting?.page);
      if (due) list.insert(list.position() + 1, [due.page]);
      waiting = due;
    },

    clear(list) {
      list.remove((page) => !isCardPage(page));
      waiting = undefined;
    },
  };
}
