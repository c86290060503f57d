import type { CalendarDate } from '@learning-feed/core/model/calendar';
import { titleInPath } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { categoryOfTopic } from '@learning-feed/core/model/topic';
import { percentEncoded } from '@learning-feed/core/model/url';
import { PICTURE_WIDTHS } from '@learning-feed/core/picture/thumbnail';
import type { TopicSearch } from './contentSource';

// Every install shares one request quota, and replies from Wikimedia's cache do not count against
// it. So each address here is the same on every device, and asks to be cached.

const HOUR = 3600;
const DAY = 86_400;

const CARD_FIELDS = {
  prop: 'extracts|pageimages|description|pageprops|info',
  exintro: 1,
  explaintext: 1,
  exchars: 600,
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

/** By looseness. The Turkish edition has too few reviewed articles to draw from. */
const QUALITY_FILTERS: Record<Language, readonly string[]> = {
  en: ['incategory:Featured_articles|Good_articles', 'textbytes:>4000'],
  tr: ['textbytes:>12000', 'textbytes:>4000'],
};

/** These would otherwise be mostly the lives of researchers. */
const WITHOUT_BIOGRAPHIES: readonly Category[] = ['science', 'technology', 'nature'];

function query(parameters: Record<string, string | number>): string {
  const pairs = Object.entries(parameters).map(
    ([name, value]) => `&${name}=${percentEncoded(String(value))}`,
  );
  return `/w/api.php?action=query&format=json&formatversion=2&origin=*&uselang=content${pairs.join('')}`;
}

const search = (text: string, limit: number): Record<string, string | number> => ({
  generator: 'search',
  gsrsearch: text,
  gsrnamespace: 0,
  gsrlimit: limit,
});

function topicTerms(lang: Language, { topic, looseness }: TopicSearch): string {
  const terms = [`articletopic:${topic}`];
  const quality = QUALITY_FILTERS[lang][looseness];

  if (quality !== undefined) {
    terms.push(quality, '-articletopic:medicine-and-health');
    if (WITHOUT_BIOGRAPHIES.includes(categoryOfTopic(topic))) terms.push('-articletopic:biography');
  }
  return terms.join(' ');
}

export function topicPath(lang: Language, wanted: TopicSearch): string {
  return query({
    ...CARD_FIELDS,
    ...search(topicTerms(lang, wanted), 20),
    gsrsort: 'random',
    smaxage: HOUR,
    requestid: wanted.draw,
  });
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

/** Wikimedia's cache never keeps this reply, so only the device is asked to. */
export function topicsPath(pageId: number): string {
  return query({ pageids: pageId, prop: 'cirrusdoc', cdincludes: 'weighted_tags', maxage: DAY });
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
