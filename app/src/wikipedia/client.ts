import type { Language } from '@learning-feed/core/model/language';
import { forCompletion, withoutSyntax } from '@learning-feed/core/search/query';
import { inTurns, SHORT_TURN_MS } from '../platform/inTurns';
import { later } from '../platform/later';
import {
  ContentError,
  isFault,
  type Ask,
  type ContentSource,
  type NamedCandidate,
  type TopicSearch,
} from './contentSource';
import { createGate, RateLimit, type ClientNeeds } from './gate';
import { fetchText } from './http';
import { fileOf } from './images';
import { readRedirectAnchor, readCurrentTitle } from './redirects';
import { readArticle } from './replies';
import * as requests from './requests';

const loadReaders = later(() => import('./readers'));
type Readers = Awaited<ReturnType<typeof loadReaders>>;

/** Three to a request. A page of several categories takes the first, so the narrow ones lead. */
const CATEGORY_GROUPS = [
  ['sports', 'history', 'art_culture'],
  ['nature', 'science', 'technology'],
] as const;

export function createWikipedia(stores: ClientNeeds): ContentSource {
  const { clock } = stores.services;
  const gate = createGate(stores);
  const warmUps: Partial<Record<Language, Promise<unknown>>> = {};

  // The reply is read inside the gate, so that an error sent under HTTP 200 backs off too.
  function get<T>(
    lang: Language,
    path: string,
    read: (text: string, readers: Readers) => T | Promise<T>,
    ask: Ask = {},
  ): Promise<T> {
    const url = stores.services.wikipedia.site.replace('{lang}', lang) + path;
    return gate.pass(
      async () => read(await fetchText(stores, url, ask.signal), await loadReaders()),
      ask,
    );
  }

  /** The rules that read cards warm up while a language's first reply is on its way. */
  function getCards(
    lang: Language,
    path: string,
    ask?: Ask,
    search?: TopicSearch,
  ): Promise<NamedCandidate[]> {
    const warm = (warmUps[lang] ??= loadReaders().then(
      ({ warmUpSteps }) => inTurns(warmUpSteps(lang), clock, (step) => step(), SHORT_TURN_MS),
      // The request itself reports a failure to load.
      () => null,
    ));
    return get(
      lang,
      path,
      (text, readers) => warm.then(() => readers.readCandidates(lang, text, clock, search)),
      ask,
    );
  }

  return {
    pausedFor: gate.pausedFor,

    byTopic: (lang, search, ask) => getCards(lang, requests.topicPath(lang, search), ask, search),
    byTitles: (lang, titles, ask) => getCards(lang, requests.titlesPath(titles), ask),
    similar: (lang, title, limit, ask) => getCards(lang, requests.similarPath(title, limit), ask),

    random: (lang, ask) =>
      get(lang, requests.RANDOM_PATH, (text, readers) => readers.readSummary(lang, text), ask),

    daily: (lang, date, ask) =>
      get(
        lang,
        requests.dailyPath(date),
        (text, readers) => readers.pickReaders(lang, clock).daily(text, date),
        ask,
      ),

    onThisDay: (lang, date, ask) =>
      get(
        lang,
        requests.eventsPath(date),
        (text, readers) => readers.pickReaders(lang, clock).events(text, date),
        ask,
      ),

    async didYouKnow(lang, { titles, year }, ask) {
      for (const title of titles) {
        try {
          return await get(
            lang,
            requests.archivePath(title),
            (text, readers) => readers.pickReaders(lang, clock).archive(text, year),
            ask,
          );
        } catch (error) {
          if (!isFault(error, 'missing')) throw error;
        }
      }
      return [];
    },

    async categories(lang, pageIds, ask) {
      const found = await Promise.all(
        CATEGORY_GROUPS.map((group) => {
          const path = requests.categoriesPath(lang, pageIds, group);
          return get(lang, path, (text, readers) => readers.readCategories(text, group), ask);
        }),
      );
      return new Map(found.reverse().flat());
    },

    files: (lang, names, ask) =>
      get(lang, requests.filesPath(names), (text, readers) => readers.readFiles(text), ask),

    listedPictures: (ask) =>
      get(
        'en',
        requests.LISTED_PICTURES_PATH,
        (text, readers) => readers.readListedPictures(text, clock),
        ask,
      ),

    summary: (lang, title, ask) =>
      get(
        lang,
        requests.pagePath('summary', title),
        (text, readers) => readers.readSummary(lang, text).card,
        ask,
      ),

    redirectAnchor: (lang, title, ask) =>
      get(lang, requests.redirectPath(title), readRedirectAnchor, ask),

    titleOf: (lang, pageId, ask) => get(lang, requests.titlePath(pageId), readCurrentTitle, ask),

    articleHtml: (lang, title, ask) =>
      get(lang, requests.pagePath('mobile-html', title), readArticle, ask).catch(
        (error: unknown) => {
          // Both routes count against one limit, and the lesser copy would be kept for offline reading.
          if (error instanceof RateLimit) throw error;
          return get(lang, requests.pagePath('html', title), readArticle, ask);
        },
      ),

    topics: (lang, pageId, ask) =>
      get(lang, requests.topicsPath(pageId), (text, readers) => readers.readTopics(text), ask),

    searchTitles: (lang, query, ask) =>
      get(
        lang,
        requests.prefixSearchPath(forCompletion(query)),
        (text, readers) => readers.readSearch(lang, text).hits,
        ask,
      ),

    async searchText(lang, query, ask) {
      const words = withoutSyntax(query);
      if (words === '') return { hits: [], suggestion: null };
      return get(
        lang,
        requests.textSearchPath(words),
        (text, readers) => readers.readSearch(lang, text),
        ask,
      );
    },

    searchSpellings: (lang, spellings, ask) =>
      get(
        lang,
        requests.spellingsSearchPath(spellings),
        (text, readers) => readers.readSearch(lang, text).hits,
        ask,
      ),

    existing: (lang, titles, ask) =>
      get(
        lang,
        requests.existingPath(titles),
        (text, readers) => readers.readExisting(text, titles),
        ask,
      ),

    titleByNumber: (lang, number, ask) =>
      get(lang, requests.numberedPath(number), (text, readers) => readers.readTitle(text), ask),

    languageLink: (lang, pageId, other, ask) =>
      get(
        lang,
        requests.languageLinkPath(pageId, other),
        (text, readers) => readers.readLanguageLink(text),
        ask,
      ),

    async credit(lang, imageUrl, ask) {
      const file = fileOf(imageUrl);
      if (!file) throw new ContentError('missing', 'not the address of a file');
      return get(
        lang,
        requests.creditPath(file.name),
        (text, readers) => readers.readCredit(text, file.onCommons),
        ask,
      );
    },
  };
}
