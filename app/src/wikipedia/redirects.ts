import * as v from 'valibot';
import { ContentError } from './contentSource';
import { maybe, readJson } from './replies';

const redirectsSchema = v.object({
  query: v.object({ redirects: maybe(v.array(v.object({ tofragment: maybe(v.string()) }))) }),
});

/** The API names a section with spaces, where the article's anchors have underscores. */
export function readRedirectAnchor(text: string): string | null {
  const { redirects } = readJson(redirectsSchema, text).query;
  return redirects?.at(-1)?.tofragment?.replaceAll(' ', '_') ?? null;
}

const pageSchema = v.object({
  query: v.object({
    pages: v.tuple([
      v.object({ title: maybe(v.string()), ns: maybe(v.number()), redirect: maybe(v.boolean()) }),
    ]),
  }),
});

/** A page that was merged into another is a redirect, and one sent back to the drafts is no article. */
export function readCurrentTitle(text: string): string {
  const [{ title, ns, redirect }] = readJson(pageSchema, text).query.pages;
  if (!title || ns || redirect) throw new ContentError('missing', 'no article has that id');
  return title;
}
