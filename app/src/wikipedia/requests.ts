import { RULES } from '@learning-feed/core/language/languages';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import { titleInPath } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { categoryOfTopic, keywordsOf } from '@learning-feed/core/model/topic';
import { percentEncoded } from '@learning-feed/core/model/url';
import { PICTURE_WIDTHS } from '@learning-feed/core/picture/thumbnail';
import type { PageNumber } from '@learning-feed/core/search/address';
import { FULL_REPLY, type TopicSearch } from './contentSource';

// Every install shares one request quota, and replies from Wikimedia's cache do not count against
// it. So each address here is the same on every device, and asks to be cached.

const HOUR = 3600;
const DAY = 86_400;

const CARD_FIELDS = {
  prop: 'extracts|pageimages|description|pageprops|info|flagged',
  exintro: 1,
  // As HTML, since the plain text turns 22/7 into 227.
  exchars: 1200,
  exlimit: 20,
  piprop: 'thumbnail',
  pithumbsize: PICTURE_WIDTHS.card,
  pilicense: 'free',
  ppprop: 'disambiguation',
};

const ROW_FIELDS = {
  prop: 'description|pageimages',
  piprop: 'thumbnail',
  pithumbsize: 120,
  pilicense: 'free',
};

/** Anything shorter is a stub. */
const ANY_ARTICLE = 'textbytes:>4000';
const MOST_TITLES = 50;
const BY_READERS = 'popular_inclinks_pv';

/** Drawn at random, these would be mostly the lives of researchers. */
const WITHOUT_BIOGRAPHIES: readonly Category[] = ['science', 'technology', 'nature'];

function query(parameters: Record<string, string | number>, action = 'query'): string {
  const pairs = Object.entries(parameters).map(
    ([name, value]) => `&${name}=${percentEncoded(String(value))}`,
  );
  return `/w/api.php?action=${action}&format=json&formatversion=2&origin=*&uselang=content${pairs.join('')}`;
}

const search = (text: string, limit: number): Record<string, string | number> => ({
  generator: 'search',
  gsrsearch: text,
  gsrnamespace: 0,
  gsrlimit: limit,
});

/** A request has room for one more search, which gives page ids alone. */
const secondSearch = (text: string): Record<string, string | number> => ({
  list: 'search',
  srsearch: text,
  srlimit: MOST_TITLES,
  srprop: '',
});

/** Every search of the feed, however wide, leaves out medicine and sex. */
function topicTerms(lang: Language, keywords: readonly string[], ...narrowing: string[]): string {
  const { unsafe, unsafeInBiology } = RULES[lang].sources.filters;

  return [
    `articletopic:${keywords.join('|')}`,
    ...narrowing,
    '-articletopic:medicine-and-health',
    unsafe,
    [...keywords, ...narrowing].join().includes('biology') ? unsafeInBiology : '',
  ]
    .filter(Boolean)
    .join(' ');
}

export function topicPath(lang: Language, wanted: TopicSearch): string {
  const { filters } = RULES[lang].sources;
  const { topic, partner } = wanted;

  if (wanted.kind === 'ranked') {
    return query({
      ...CARD_FIELDS,
      ...search(topicTerms(lang, partner ? [topic, partner] : [topic], filters.ranked), FULL_REPLY),
      gsrqiprofile: BY_READERS,
      gsroffset: wanted.offset,
      // The second search tells which of the cards are the partner's.
      ...(partner && {
        ...secondSearch(topicTerms(lang, [partner], filters.ranked)),
        srqiprofile: BY_READERS,
      }),
      smaxage: DAY,
    });
  }

  const noLives = WITHOUT_BIOGRAPHIES.includes(categoryOfTopic(topic))
    ? '-articletopic:biography'
    : '';
  const narrowing = wanted.kind === 'best' ? [filters.best, noLives] : [ANY_ARTICLE];
  return query({
    ...CARD_FIELDS,
    ...search(topicTerms(lang, [topic], ...narrowing), FULL_REPLY),
    gsrsort: 'random',
    requestid: wanted.draw,
    smaxage: HOUR,
  });
}

/**
 * Which of three categories each page is of, told by two searches: for the first or the second, and
 * for the second or the third without the first. The index's own record of a page's topics is
 * never cached, but a search is.
 */
export function categoriesPath(
  lang: Language,
  pageIds: readonly number[],
  [first, second, third]: readonly [Category, Category, Category],
): string {
  const among = `pageid:${[...pageIds].sort((a, b) => a - b).join('|')}`;
  const notFirst = `-articletopic:${keywordsOf(first).join('|')}`;

  return query({
    ...search(topicTerms(lang, [first, second].flatMap(keywordsOf), among), MOST_TITLES),
    ...secondSearch(topicTerms(lang, [second, third].flatMap(keywordsOf), among, notFirst)),
    smaxage: DAY,
  });
}

export function filesPath(names: readonly string[]): string {
  return query({
    titles: [...names]
      .sort()
      .map((name) => `File:${name}`)
      .join('|'),
    prop: 'imageinfo',
    iiprop: 'extmetadata|badfile',
    iiextmetadatafilter: 'Categories',
    smaxage: DAY,
  });
}

export const LISTED_PICTURES_PATH = query({
  titles: 'MediaWiki:Bad image list',
  prop: 'revisions',
  rvprop: 'content',
  rvslots: 'main',
  smaxage: DAY,
});

export function archivePath(title: string): string {
  return query(
    { page: title, prop: 'text', redirects: 1, disableeditsection: 1, smaxage: DAY, maxage: DAY },
    'parse',
  );
}

export function titlesPath(titles: readonly string[]): string {
  return query({ ...CARD_FIELDS, titles: titles.join('|'), redirects: 1, smaxage: DAY });
}

export function similarPath(title: string, limit: number): string {
  // Search strips a question mark that is not escaped, and would then miss the page.
  const terms = `morelike:${title.replaceAll('?', '\\?')}`;
  return query({
    ...CARD_FIELDS,
    ...search(terms, limit),
    gsrqiprofile: 'classic_noboostlinks',
    smaxage: DAY,
    maxage: DAY,
  });
}

export function prefixSearchPath(text: string): string {
  return query({
    ...ROW_FIELDS,
    generator: 'prefixsearch',
    gpssearch: text,
    gpsnamespace: 0,
    gpslimit: 10,
    redirects: 1,
    smaxage: HOUR,
  });
}

export function textSearchPath(words: string): string {
  return query({ ...ROW_FIELDS, ...search(words, 20), gsrinfo: 'suggestion', smaxage: HOUR });
}

export function spellingsSearchPath(spellings: string): string {
  return query({
    ...ROW_FIELDS,
    ...search(spellings, 20),
    gsrprop: 'snippet|redirecttitle',
    smaxage: HOUR,
  });
}

export function existingPath(titles: readonly string[]): string {
  return query({ titles: titles.join('|'), smaxage: HOUR });
}

export function numberedPath({ of, id }: PageNumber): string {
  return query({ [of === 'page' ? 'pageids' : 'revids']: id, smaxage: HOUR });
}

export function languageLinkPath(pageId: number, other: Language): string {
  return query({ pageids: pageId, prop: 'langlinks', lllang: other, smaxage: DAY, maxage: DAY });
}

/** Wikimedia's cache never keeps this reply, so only the device is asked to. */
export function topicsPath(pageId: number): string {
  return query({ pageids: pageId, prop: 'cirrusdoc', cdincludes: 'weighted_tags', maxage: DAY });
}

/** A summary follows a redirect, but does not say to which section. */
export function redirectPath(title: string): string {
  return query({ titles: title, redirects: 1, smaxage: DAY, maxage: DAY });
}

export function titlePath(pageId: number): string {
  return query({ pageids: pageId, prop: 'info', smaxage: HOUR });
}

export function creditPath(fileName: string): string {
  return query({
    titles: `File:${fileName}`,
    prop: 'imageinfo',
    iiprop: 'url|extmetadata|badfile',
    iiextmetadatafilter: 'Artist|Attribution|LicenseShortName|LicenseUrl|NonFree',
    smaxage: DAY,
    maxage: DAY,
  });
}

export function pagePath(form: 'summary' | 'mobile-html' | 'html', title: string): string {
  return `/api/rest_v1/page/${form}/${titleInPath(title)}`;
}

export const RANDOM_PATH = '/api/rest_v1/page/random/summary';

export function dailyPath(date: CalendarDate): string {
  return `/api/rest_v1/feed/featured/${date.replaceAll('-', '/')}`;
}

export function eventsPath(date: CalendarDate): string {
  return `/api/rest_v1/feed/onthisday/events/${date.slice(5).replace('-', '/')}`;
}
