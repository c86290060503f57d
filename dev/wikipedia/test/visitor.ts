import type { Content } from '../content';
import { landscapeFile } from '../endless/landscapes';
import { startStandIn, type StandInOptions } from '../standIn';

export const AGENT = { 'user-agent': 'StandInTest/1.0 (https://example.org/contact)' };

export const CARD = {
  prop: 'extracts|pageimages|description|pageprops|info',
  exintro: 1,
  explaintext: 1,
  piprop: 'thumbnail|name',
  pithumbsize: 960,
  ppprop: 'disambiguation|page_image_free',
  inprop: 'url',
};

export const noPages: Content = { pages: () => [], file: landscapeFile };

/** A running stand-in, with ways to ask it things. */
export async function visit(options: StandInOptions) {
  const wiki = await startStandIn(options);

  const get = (path: string, init: RequestInit = {}) =>
    fetch(new URL(path, wiki.origin), { headers: AGENT, ...init });

  const queryPath = (params: Record<string, string | number>, lang = 'en') => {
    const all = { action: 'query', format: 'json', formatversion: '2', ...params };
    return `/${lang}/w/api.php?${new URLSearchParams(all)}`;
  };

  const json = async (path: string) => (await get(path)).json();
  const text = async (path: string) => (await get(path)).text();
  const query = (params: Record<string, string | number>, lang = 'en') =>
    json(queryPath(params, lang));

  /** The titles that a generator gives, by rank. */
  async function ranked(params: Record<string, string | number>, lang = 'en') {
    const pages: { index: number; title: string }[] =
      (await query(params, lang)).query?.pages ?? [];
    return pages.sort((a, b) => a.index - b.index).map((page) => page.title);
  }

  const search = (gsrsearch: string, lang = 'en') =>
    ranked({ generator: 'search', gsrsearch }, lang);

  return { ...wiki, get, json, text, queryPath, query, ranked, search };
}

export type Visit = Awaited<ReturnType<typeof visit>>;
