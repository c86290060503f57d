import { shuffled } from '@learning-feed/core/model/random';
import { escapeText } from 'entities';
import type { WikiPage } from '../content';
import { completions } from '../search/completions';
import { parseQuery } from '../search/parseQuery';
import { byLikeness, byRelevance } from '../search/ranking';
import { suggestionFor } from '../search/suggestion';
import { ApiError, integer, limit, required, values, warn, type ApiCall } from './apiCall';

const LAST_RESULT = 10_000;
const LONGEST_PREFIX = 255;

const byFame = (a: WikiPage, b: WikiPage): number => b.fame - a.fame;

function onePage(call: ApiCall, name: string, hits: WikiPage[], count: number): WikiPage[] {
  const offset = integer(call, name, 0);
  if (offset >= LAST_RESULT) {
    const info = `Could not retrieve results. Up to ${LAST_RESULT} search results are supported.`;
    throw new ApiError('cirrussearch-offset-too-large', info);
  }
  if (offset + count < hits.length) {
    call.continuation = { [name]: offset + count, continue: `${name}||` };
  }
  return hits.slice(offset, offset + count);
}

function search(call: ApiCall): WikiPage[] {
  const { edition, params, random } = call;
  const count = limit(call, 'gsrlimit', { module: 'search', fallback: 10, most: 500 });
  const query = parseQuery(required(call, 'gsrsearch'), edition);
  const matches = (page: WikiPage): boolean => query.filters.every((filter) => filter(page));
  for (const warning of query.warnings) warn(call, 'search', warning);

  if (params.get('gsrsort') === 'random') {
    if (integer(call, 'gsroffset', 0) > 0) {
      warn(call, 'search', 'Offset is not allowed with random sort.');
    }
    return call.cached(() =>
      shuffled(edition.drawable(query.topics, count).filter(matches), random).slice(0, count),
    );
  }

  if (params.get('gsrqiprofile') === 'popular_inclinks_pv') {
    const wanted = integer(call, 'gsroffset', 0) + count;
    const lacking = wanted - edition.pages().filter(matches).length;
    if (lacking > 0) edition.drawable(query.topics, Math.max(lacking, count));

    const ranking = edition.pages().filter(matches).sort(byFame);
    return onePage(call, 'gsroffset', ranking, count);
  }

  const found = edition.pages().filter(matches);
  const hits = query.like
    ? byLikeness(found, query.like, edition.lang)
    : byRelevance(found, query.words, edition.lang);

  const info = values(call, 'gsrinfo');
  const suggestion = info.includes('suggestion') ? suggestionFor(query.words, edition) : undefined;
  const totalhits = info.includes('totalhits') ? hits.length : undefined;
  if (suggestion !== undefined || totalhits !== undefined) {
    call.query.searchinfo = {
      totalhits,
      suggestion,
      suggestionsnippet: suggestion && escapeText(suggestion),
    };
  }
  return onePage(call, 'gsroffset', hits, count);
}

function prefixsearch(call: ApiCall): WikiPage[] {
  const count = limit(call, 'gpslimit', { module: 'prefixsearch', fallback: 10, most: 500 });
  const typed = required(call, 'gpssearch');
  if ([...typed].length > LONGEST_PREFIX) {
    const info = 'Prefix search request was longer than the maximum allowed length.';
    throw new ApiError('request_too_long', info);
  }
  return onePage(call, 'gpsoffset', completions(typed, call.edition), count);
}

/** `list=search`, which may stand beside a generator. */
export function addSearchList(call: ApiCall): void {
  if (!values(call, 'list').includes('search')) return;

  const { filters } = parseQuery(required(call, 'srsearch'), call.edition);
  call.query.search = call.edition
    .pages()
    .filter((page) => filters.every((filter) => filter(page)))
    .sort(byFame)
    .slice(0, limit(call, 'srlimit', { module: 'search', fallback: 10, most: 500 }))
    .map(({ id, title }) => ({ ns: 0, title, pageid: id }));
}

export const GENERATORS = new Map(Object.entries({ search, prefixsearch }));
