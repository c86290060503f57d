import type { Language } from '@learning-feed/core/model/language';
import type { Content, WikiPage } from './content';
import { normalTitle } from './titles';

/** When every page was last edited. */
export const EDITED_AT = '2026-01-01T00:00:00Z';

/** The pages of one language. */
export interface Edition {
  lang: Language;
  pages(): WikiPage[];
  byId(id: number): WikiPage | undefined;
  /** Takes a title in any spelling that MediaWiki would, and follows a redirect. */
  byTitle(title: string): WikiPage | undefined;
  /** What to draw `count` random pages from. Not all of them need be on the topics. */
  drawable(topics: readonly string[], count: number): WikiPage[];
  /** Replaces any page of the same title. */
  add(page: WikiPage): void;
}

export function createEdition(lang: Language, content: Content): Edition {
  const ids = new Map<number, WikiPage>();
  const titles = new Map<string, WikiPage>();
  const redirects = new Map<string, string>();
  const pages = (): WikiPage[] => [...titles.values()];

  function add(page: WikiPage): void {
    const title = normalTitle(page.title, lang);
    ids.set(page.id, page);
    titles.set(title, page);
    for (const redirect of page.redirects) redirects.set(normalTitle(redirect, lang), title);
  }

  content.pages(lang).forEach(add);

  return {
    lang,
    pages,
    add,
    byId: (id) => ids.get(id),
    byTitle(typed) {
      const title = normalTitle(typed, lang);
      return titles.get(title) ?? titles.get(redirects.get(title) ?? '');
    },
    drawable(topics, count) {
      // Twice as many leaves enough after a search has dropped the short ones.
      const fresh = content.freshPages?.(lang, topics, 2 * count);
      fresh?.forEach(add);
      return fresh ?? pages();
    },
  };
}
