import type { Target } from '@learning-feed/core/search/address';
import * as v from 'valibot';
import { querySchema } from './actionReplies';
import { ContentError } from './contentSource';
import { readJson, wellFormed } from './replies';

/** A page that does not exist comes without one of the two. */
const pagesSchema = querySchema(v.object({ pageid: v.number(), title: v.string() }));

const languageLinksSchema = querySchema(
  v.object({ langlinks: wellFormed(v.object({ title: v.string() })) }),
);

export function readTitle(text: string): string {
  const [page] = readJson(pagesSchema, text).pages;
  if (!page) throw new ContentError('missing', 'no page has that number');
  return page.title;
}

export function readExisting(text: string, asked: readonly string[]): string[] {
  const { pages, normalized = [] } = readJson(pagesSchema, text);

  return asked.filter((title) => {
    const normal = normalized.find(({ from }) => from === title)?.to ?? title;
    return pages.some((page) => page.title === normal);
  });
}

/** The other edition may treat the subject in a section of a wider article. */
export function readLanguageLink(text: string): Target | null {
  const link = readJson(languageLinksSchema, text).pages[0]?.langlinks[0];
  const [title, section] = link?.title.split('#') ?? [];
  return title ? { title, anchor: section?.replaceAll(' ', '_') } : null;
}
