import * as v from 'valibot';
import { maybe, readJson } from './replies';

const redirectsSchema = v.object({
  query: v.object({ redirects: maybe(v.array(v.object({ tofragment: maybe(v.string()) }))) }),
});

/** The API names a section with spaces, where the article's anchors have underscores. */
export function readRedirectAnchor(text: string): string | null {
  const { redirects } = readJson(redirectsSchema, text).query;
  return redirects?.at(-1)?.tofragment?.replaceAll(' ', '_') ?? null;
}
