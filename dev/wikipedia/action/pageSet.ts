import type { Language } from '@learning-feed/core/model/language';
import type { WikiPage } from '../content';
import type { MediaFile } from '../pictures/mediaFile';
import { parseQuery } from '../search/parseQuery';
import { matchesIn } from '../search/snippet';
import { numberFor } from '../seeded';
import { isValidTitle, normalTitle, titleKey } from '../titles';
import { ApiError, toInteger, unrecognized, values, type ApiCall, type Json } from './apiCall';
import { GENERATORS } from './generators';

const FILE_NAMESPACE = { en: 'File:', tr: 'Dosya:' };
const FILE_PREFIX = { en: /^(File|Image):/i, tr: /^(File|Image|Dosya|Resim):/i };
const PICTURE_LIST = 'MediaWiki:Bad image list';

/** One item of `query.pages`, with the page or file that it stands for, if that exists. */
export interface Entry {
  json: Json;
  page?: WikiPage;
  file?: MediaFile;
  wikitext?: string;
}

function entryOf(page: WikiPage, index?: number): Entry {
  return { page, json: { pageid: page.id, ns: 0, title: page.title, index } };
}

function fileEntry(title: string, file: MediaFile | undefined): Entry {
  if (!file) return { json: { ns: 6, title, missing: true, imagerepository: '' } };
  // A file on Commons has no page on the wiki that was asked.
  const home = file.free
    ? { missing: true, known: true, imagerepository: 'shared' }
    : { pageid: numberFor(file.name), imagerepository: 'local' };
  return { file, json: { ns: 6, title, ...home } };
}

function pictureListEntry({ edition }: ApiCall): Entry {
  const lines = edition
    .pages()
    .flatMap(({ title, picture }) =>
      picture?.listed ? `* [[:File:${picture.name}]] except on [[${title}]]` : [],
    );
  return {
    json: { pageid: numberFor(PICTURE_LIST), ns: 8, title: PICTURE_LIST },
    wikitext: [
      'These files are shown only where [[Help:Pictures|allowed]].',
      '* [[:File:Shock.jpg]]',
      ...lines,
    ].join('\n'),
  };
}

function withNamespace(typed: string, lang: Language): string {
  const name = typed.replace(FILE_PREFIX[lang], '');
  return (name === typed ? '' : FILE_NAMESPACE[lang]) + normalTitle(name, lang);
}

function byTitles(call: ApiCall): Entry[] {
  const { edition, content, params, query } = call;
  const normalized: Json[] = [];
  const redirects: Json[] = [];

  const entries = values(call, 'titles').map((typed): Entry => {
    const title = withNamespace(typed, edition.lang);
    if (!isValidTitle(title)) {
      const invalidreason =
        'The requested page title is empty, too long or has invalid characters.';
      return { json: { title: typed, invalidreason, invalid: true } };
    }
    if (title !== typed) normalized.push({ fromencoded: false, from: typed, to: title });

    if (title === PICTURE_LIST) return pictureListEntry(call);

    const fileName = title.replace(FILE_PREFIX[edition.lang], '');
    if (fileName !== title) return fileEntry(title, content.file(titleKey(fileName)));

    const page = edition.byTitle(title);
    if (!page) return { json: { ns: 0, title, missing: true } };
    if (normalTitle(page.title, edition.lang) === title) return entryOf(page);
    if (!params.has('redirects')) {
      return { json: { pageid: numberFor(title), ns: 0, title, redirect: true } };
    }
    redirects.push({ from: title, to: page.title, tofragment: page.redirectSections?.[title] });
    return entryOf(page);
  });

  if (normalized.length > 0) query.normalized = normalized;
  if (redirects.length > 0) query.redirects = redirects;
  return [...new Map(entries.map((entry) => [entry.json.title, entry])).values()];
}

function byIds(call: ApiCall): Entry[] {
  return values(call, 'pageids').map((value) => {
    const pageid = toInteger('pageids', value);
    const page = call.edition.byId(pageid);
    return page ? entryOf(page) : { json: { pageid, missing: true } };
  });
}

/** A page has one revision here, which bears the page's own number. */
function byRevisions(call: ApiCall): Entry[] {
  return values(call, 'revids').flatMap((value) => {
    const revid = toInteger('revids', value);
    const page = call.edition.byId(revid);
    if (!page) call.query.badrevids = { [revid]: { revid, missing: true } };
    return page ? entryOf(page) : [];
  });
}

function addMatches(call: ApiCall, entries: Entry[]): void {
  const { edition, params } = call;
  const { words } = parseQuery(params.get('gsrsearch') ?? '', edition);

  for (const { json, page } of entries) {
    if (page) Object.assign(json, matchesIn(page, words, edition.lang));
  }
}

function generated(call: ApiCall, generator: string): Entry[] {
  const generate = GENERATORS.get(generator);
  if (!generate) throw new ApiError('badvalue', unrecognized('generator', generator));

  const offset = Number(call.params.get('gsroffset') ?? call.params.get('gpsoffset'));
  const entries = generate(call).map((page, rank) => entryOf(page, offset + rank + 1));
  if (values(call, 'gsrprop').includes('snippet')) addMatches(call, entries);
  return entries;
}

/** The pages that a query is about. They come in order of id; only `index` tells their rank. */
export function pageSet(call: ApiCall): Entry[] {
  if (call.params.has('titles') && call.params.has('pageids')) {
    throw new ApiError('multisource', 'The "pageids" parameter cannot be used with "titles".');
  }
  const generator = call.params.get('generator');
  const entries =
    generator === null
      ? [...byTitles(call), ...byIds(call), ...byRevisions(call)]
      : generated(call, generator);
  return entries.sort((a, b) => (a.page?.id ?? 0) - (b.page?.id ?? 0));
}
