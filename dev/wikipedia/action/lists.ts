import { shuffled } from '@learning-feed/core/model/random';
import { cutAtWord } from '@learning-feed/core/text/cut';
import { escapeText } from 'entities';
import type { Page } from '../content';
import { EDITED_AT } from '../edition';
import { completions } from '../search/completions';
import { parseQuery } from '../search/parseQuery';
import { byLikeness, byRelevance } from '../search/ranking';
import { suggestionFor } from '../search/suggestion';
import {
  ApiError,
  integer,
  limit,
  required,
  unrecognized,
  values,
  warn,
  type ApiCall,
  type Json,
} from './apiCall';

const LAST_RESULT = 10_000;
const LONGEST_PREFIX = 255;
const SNIPPET_LENGTH = 160;

/** As a generator, a list takes the same parameters with a `g` in front. */
type List = (call: ApiCall, g: 'g' | '') => Page[];

function onePage(call: ApiCall, name: string, hits: Page[], count: number): Page[] {
  const offset = integer(call, name, 0);
  if (offset >= LAST_RESULT) {
    const info = `Could not retrieve results. Up to ${LAST_RESULT} search results are supported.`;
    throw new ApiError('cirrussearch-offset-too-large', info);
  }
  if (offset + count < hits.length) {
    call.continuation = {
      [name]: offset + count,
      continue: name.startsWith('g') ? `${name}||` : '-||',
    };
  }
  return hits.slice(offset, offset + count);
}

const search: List = (call, g) => {
  const { edition, params, random } = call;
  const count = limit(call, `${g}srlimit`, { module: 'search', fallback: 10, most: 500 });
  const query = parseQuery(required(call, `${g}srsearch`), edition);
  const matches = (page: Page): boolean => query.filters.every((filter) => filter(page));
  for (const warning of query.warnings) warn(call, 'search', warning);

  if (params.get(`${g}srsort`) === 'random') {
    if (integer(call, `${g}sroffset`, 0) > 0) {
      warn(call, 'search', 'Offset is not allowed with random sort.');
    }
    return call.cached(() =>
      shuffled(edition.drawable(query.topics, count).filter(matches), random).slice(0, count),
    );
  }

  const found = edition.pages().filter(matches);
  const hits = query.like
    ? byLikeness(found, query.like, edition.lang)
    : byRelevance(found, query.words, edition.lang);

  const info = values(call, `${g}srinfo`, g ? '' : 'totalhits|suggestion');
  const suggestion = info.includes('suggestion') ? suggestionFor(query.words, edition) : undefined;
  const totalhits = info.includes('totalhits') ? hits.length : undefined;
  if (suggestion !== undefined || totalhits !== undefined) {
    call.query.searchinfo = {
      totalhits,
      suggestion,
      suggestionsnippet: suggestion && escapeText(suggestion),
    };
  }
  return onePage(call, `${g}sroffset`, hits, count);
};

const prefixsearch: List = (call, g) => {
  const count = limit(call, `${g}pslimit`, { module: 'prefixsearch', fallback: 10, most: 500 });
  const typed = required(call, `${g}pssearch`);
  if ([...typed].length > LONGEST_PREFIX) {
    const info = 'Prefix search request was longer than the maximum allowed length.';
    throw new ApiError('request_too_long', info);
  }
  return onePage(call, `${g}psoffset`, completions(typed, call.edition), count);
};

export const LISTS = new Map(Object.entries({ search, prefixsearch }));

function rowOf({ id, title, bytes, lead }: Page, list: string): Json {
  const row = { ns: 0, title, pageid: id };
  if (list !== 'search') return row;
  return {
    ...row,
    size: bytes,
    snippet: escapeText(cutAtWord(lead, SNIPPET_LENGTH)),
    timestamp: EDITED_AT,
  };
}

export function addLists(call: ApiCall): void {
  for (const name of values(call, 'list')) {
    const list = LISTS.get(name);
    if (list) call.query[name] = list(call, '').map((page) => rowOf(page, name));
    else warn(call, 'query', unrecognized('list', name));
  }
}
