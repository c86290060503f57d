import { ApiError } from '../action/apiCall';
import type { WikiPage } from '../content';
import type { Edition } from '../edition';
import { normalTitle } from '../titles';
import { isKnownTopic } from '../topics';
import { indexed, termsOf } from './terms';

const LONGEST_TEXT = 300;
const LONGEST_QUERY = 4096;
const REVIEWED_CATEGORIES = {
  en: ['Featured articles', 'Good articles'],
  tr: ['Seçkin maddeler', 'Kaliteli maddeler'],
};
/** The stand-in has no categories, so any article this long counts as reviewed. */
const REVIEWED_BYTES = 12_000;

const KEYWORDS =
  'articletopic|textbytes|incategory|inproject|pageid|morelikethis|intitle|insource|prefix|hastemplate|linksto';
const CLAUSE = new RegExp(
  String.raw`(?<not>[-!]|NOT\s+)?(?:(?<keyword>${KEYWORDS}):\s*)?(?:"(?<phrase>(?:\\.|[^"\\])*)"|(?<word>\S+))`,
  'g',
);

type Filter = (page: WikiPage) => boolean;

/** A search in CirrusSearch's syntax. */
interface Query {
  filters: Filter[];
  /** The free text that a page must hold. */
  words: string[];
  /** The topics that were asked for, not those that were excluded. */
  topics: string[];
  like: WikiPage[] | null;
  warnings: string[];
}

const nothing: Filter = () => false;

function checkLength(text: string, longest: number): void {
  const { length } = [...text];
  if (length <= longest) return;
  const info = `Search request is longer than the maximum allowed length. (Actual: ${length}; allowed: ${longest})`;
  throw new ApiError('cirrussearch-query-too-long', info);
}

function likeFilter(titles: string, edition: Edition, query: Query): Filter {
  const like = titles.split('|').flatMap((title) => edition.byTitle(title) ?? []);
  query.like = like;
  if (like.length > 0) return (page) => !like.includes(page);

  query.warnings.push("No valid titles provided to 'morelike'.");
  return nothing;
}

function textFilter(text: string, field: 'titles' | 'text', { lang }: Edition): Filter {
  const run = ` ${termsOf(text, lang).join(' ')}${/[^\\]\*$/.test(text) ? '' : ' '}`;
  return (page) => indexed(page, lang)[field].includes(run);
}

function keywordFilter(keyword: string, value: string, edition: Edition, query: Query): Filter {
  const choices = value.split('|');

  switch (keyword) {
    case 'articletopic': {
      const topics = choices.map((choice) => choice.replace(/\^.*/, ''));
      const unknown = topics.filter((topic) => !isKnownTopic(topic));
      if (unknown.length > 0) query.warnings.push(`Topic not found: ${unknown.join(', ')}`);
      return (page) => topics.some((topic) => page.topics.includes(topic));
    }
    case 'textbytes': {
      const bytes = Number(value.replace(/^[<>]/, ''));
      return (page) => (value.startsWith('<') ? page.bytes <= bytes : page.bytes >= bytes);
    }
    case 'incategory': {
      const { lang } = edition;
      const reviewed = choices.some((name) =>
        REVIEWED_CATEGORIES[lang].includes(normalTitle(name, lang)),
      );
      return (page) => reviewed && page.bytes >= REVIEWED_BYTES;
    }
    case 'inproject':
      return (page) => page.projects.some((project) => choices.includes(project));
    case 'pageid':
      return (page) => choices.includes(String(page.id));
    case 'morelikethis':
      return likeFilter(value, edition, query);
    case 'intitle':
      return textFilter(value, 'titles', edition);
    case 'insource':
      return textFilter(value, 'text', edition);
    case 'prefix':
      return (page) => page.title.startsWith(normalTitle(value, edition.lang));
    default:
      return nothing;
  }
}

export function parseQuery(sent: string, edition: Edition): Query {
  checkLength(sent, LONGEST_QUERY);
  // A question mark is dropped unless it is escaped, even in a title.
  const search = sent.replace(/\\?\?/g, (mark) => (mark === '?' ? ' ' : '?'));
  const query: Query = { filters: [], words: [], topics: [], like: null, warnings: [] };

  // This keyword counts only at the start, and takes all that follows for titles.
  if (search.startsWith('morelike:')) {
    query.filters.push(likeFilter(search.slice('morelike:'.length), edition, query));
    return query;
  }

  const freeText: string[] = [];
  for (const match of search.matchAll(CLAUSE)) {
    const { not, keyword, phrase, word = '' } = match.groups ?? {};
    const value = phrase?.replaceAll('\\"', '"') ?? word;
    const terms = termsOf(value, edition.lang);

    const isAlternative = freeText.at(-1) === 'OR' && !keyword;
    if (!keyword) freeText.push(match[0]);
    if (!keyword && (terms.length === 0 || word === 'AND' || word === 'OR')) continue;

    const filter = keyword
      ? keywordFilter(keyword, value, edition, query)
      : textFilter(value, 'text', edition);
    const wanted: Filter = not ? (page) => !filter(page) : filter;
    const other = isAlternative ? query.filters.pop() : undefined;
    query.filters.push(other ? (page) => other(page) || wanted(page) : wanted);
    if (!not && !keyword) query.words.push(...terms);
    if (!not && keyword === 'articletopic') query.topics.push(...value.split('|'));
  }

  checkLength(freeText.join(' '), LONGEST_TEXT);
  if (query.filters.length === 0) query.filters.push(nothing);
  return query;
}
