import { LANGUAGES, type Language } from '../model/language';
import { isArticle } from '../model/title';
import { parametersOf, percentDecoded } from '../model/url';

export interface Target {
  title: string;
  anchor?: string;
}

/** A permanent link names a page or one of its revisions by number. */
export interface PageNumber {
  of: 'page' | 'revision';
  id: number;
}

export type ArticleAddress =
  /** Where it is unclear how far the address goes, `longer` holds the other readings, longest first. */
  | { kind: 'titled'; lang: Language; target: Target; longer: Target[] }
  | { kind: 'numbered'; lang: Language; number: PageNumber; anchor?: string };

export interface RefusedAddress {
  kind: 'refused';
  cause: 'otherEdition' | 'notArticle' | 'damaged' | 'shortened' | 'notWikipedia';
  /** For the browser, if the page is Wikimedia's. */
  url?: string;
  /** What could be searched for instead. */
  title?: string;
}

type Address = ArticleAddress | RefusedAddress | { kind: 'search'; query: string };

const WIKIPEDIA =
  /(?<![\w.@%-])(?:www\.)?(?:(?!m\.)([a-z-]+)\.)?(?:m\.)?wikipedia\.org(?::\d+)?(?![\w@-]|\.\w)([/?#][^\s<>|[\]{}]*)?/i;
const SHORTENED = /(?<![\w.-])w\.wiki\/[\w$]+/i;
const ANY_ADDRESS = /\b[a-z]+:\/\/\S+/i;

const PARTS = /^([^?#]*)(\?[^#]*)?(?:#(.*))?$/;
const TITLE_IN_PATH = /^\/(?:wiki|w\/index\.php|[a-z]{2}(?:-[a-z]+)?)\/(.+)/i;
const MAIN_PAGE = /^(Main Page|Ana ?sayfa)$/i;
const SEARCH_PAGE = /^(?:Special:Search|Özel:Ara)\/(.+)/i;
const PERMANENT_LINK = /^(?:Special|Özel):(?:Perma(?:nent)?Link|KalıcıBağ\p{L}*)\/(\d+)$/iu;
/** What no title holds. An escape that is left after decoding was cut in half. */
const NOT_IN_TITLES = /[<>[\]{}|\p{Cc}]|%[\da-f]{2}/iu;
const LONGEST_TITLE = 255;

/** A browser's highlighted text and the picture viewer's path name no section. */
function anchorOf(fragment: string): string | undefined {
  return percentDecoded(fragment.replace(/:~:.*|^\/.*/, '')).replaceAll(' ', '_') || undefined;
}

function read(rest: string): Target & { parameters: Map<string, string> } {
  const [, path = '', query = '', fragment = ''] = PARTS.exec(rest) ?? [];
  const parameters = parametersOf(query);
  // A question mark with nothing after it may be the title's own.
  const inPath = TITLE_IN_PATH.exec(query === '?' ? path + query : path)?.[1] ?? '';
  const title = parameters.get('title') ?? percentDecoded(inPath);

  return {
    title: title
      .replace(/[_\s]+/g, ' ')
      .trim()
      .normalize('NFC'),
    anchor: anchorOf(fragment),
    parameters,
  };
}

/** Without the punctuation of a sentence around it. A bracket or quote that it opened is its own. */
function withoutPunctuation(rest: string): string {
  const [, body = '', tail = ''] = /^(.*?)([.,;:!?…'"’”»)*/]{0,9})$/.exec(rest) ?? [];
  const count = (sign: string): number => body.split(sign).length - 1;
  const bracket = count('(') > count(')') ? tail.indexOf(')') : -1;
  const quote = count('"') % 2 === 1 ? tail.indexOf('"') : -1;

  return body + tail.slice(0, Math.max(bracket, quote) + 1);
}

const isValid = (title: string): boolean =>
  title.length <= LONGEST_TITLE && !NOT_IN_TITLES.test(title);

/** "Apple_Inc." owns its full stop, and some apps copy a title with its spaces. */
function longerReadings(shortest: string, whole: string, after: string): Target[] {
  const doubtfulSigns = whole.length - shortest.length;
  const readings = Array.from({ length: doubtfulSigns }, (_, cut) =>
    whole.slice(0, whole.length - cut),
  );
  if (/^ \S/.test(after) && !whole.includes('_')) readings.unshift(whole + after);

  return readings
    .map(read)
    .filter(({ title }) => title !== read(shortest).title && isValid(title))
    .map(({ title, anchor }) => ({ title, anchor }));
}

function numberIn(parameters: Map<string, string>, title: string): PageNumber | null {
  const page = Number(parameters.get('curid'));
  const revision = Number(title === '' ? parameters.get('oldid') : PERMANENT_LINK.exec(title)?.[1]);

  if (page > 0) return { of: 'page', id: page };
  return revision > 0 ? { of: 'revision', id: revision } : null;
}

function onWikipedia(edition: string, whole: string, after: string): Address {
  const rest = withoutPunctuation(whole);
  const url = `https://${edition}.wikipedia.org${rest}`;
  const lang = LANGUAGES.find((known) => known === edition);
  const { title, anchor, parameters } = read(rest);
  const number = numberIn(parameters, title);

  const query = parameters.get('search')?.trim() || SEARCH_PAGE.exec(title)?.[1];
  if (query) return { kind: 'search', query };

  if (!isValid(title)) return { kind: 'refused', cause: 'damaged' };
  if (!number && (title === '' || MAIN_PAGE.test(title) || !isArticle(title)))
    return { kind: 'refused', cause: 'notArticle', url };
  if (!lang) return { kind: 'refused', cause: 'otherEdition', url, title };

  return number
    ? { kind: 'numbered', lang, number, anchor }
    : {
        kind: 'titled',
        lang,
        target: { title, anchor },
        longer: longerReadings(rest, whole, after),
      };
}

/** Search engines and mail filters wrap an address in one of their own. */
function unwrapped(text: string): string {
  const [, wrapper = '', query = ''] = PARTS.exec(ANY_ADDRESS.exec(text)?.[0] ?? '') ?? [];
  if (WIKIPEDIA.test(wrapper)) return text;
  return [...parametersOf(query).values()].find((value) => WIKIPEDIA.test(value)) ?? text;
}

/** What the address in a line of text leads to. Null if it holds none. */
export function findAddress(line: string): Address | null {
  const text = unwrapped(line);
  const match = WIKIPEDIA.exec(text);
  const hasScheme = ANY_ADDRESS.test(text);

  // The bare name of the site is something to search for.
  if (match && (match[2] || hasScheme)) {
    const [address, edition = 'en', rest = ''] = match;
    return onWikipedia(edition.toLowerCase(), rest, text.slice(match.index + address.length));
  }

  const shortened = SHORTENED.exec(text);
  if (shortened) return { kind: 'refused', cause: 'shortened', url: `https://${shortened[0]}` };
  return hasScheme ? { kind: 'refused', cause: 'notWikipedia' } : null;
}
