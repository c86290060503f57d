import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { categoryOfTopic, type Topic } from '@learning-feed/core/model/topic';
import { foldCase } from '@learning-feed/core/text/fold';
import { makeCard } from '../../core/test/cards';
import { ContentError, type ContentSource, type SearchHit } from '../src/wikipedia/contentSource';

type Route = Exclude<keyof ContentSource, 'pausedFor'>;

export interface CannedContent extends ContentSource {
  /** Every call so far, the oldest first. */
  calls: { route: Route; args: unknown[] }[];
  /** What answers each route. A test may replace any of them at any time. */
  answers: ContentSource;
}

export function makeCandidate(pageId: number, overrides: Partial<Card> = {}): Candidate {
  return { card: makeCard(pageId, overrides), bytes: 20_000, disambiguation: false };
}

/** A Wikipedia with no wire: it invents articles without end, three in twenty of them unfit. */
export function createCannedContent(overrides: Partial<ContentSource> = {}): CannedContent {
  const invented: Card[] = [];

  function invent(lang: Language, topic: Topic | null, title?: string): Candidate {
    const category = topic && categoryOfTopic(topic);
    const candidate = makeCandidate(invented.length + 1, {
      lang,
      topic,
      category,
      ...(title && { title }),
    });
    invented.push(candidate.card);
    return candidate;
  }

  const inventMany = (lang: Language, length: number, topics: Topic[] = []): Candidate[] =>
    Array.from({ length }, (_, place) => ({
      ...invent(lang, topics[place % 2] ?? null),
      disambiguation: place >= 17,
    }));

  function named(lang: Language, title: string): Card {
    const card = invented.find((known) => known.lang === lang && known.title === title);
    if (!card) throw new ContentError('missing');
    return card;
  }

  const hits = (lang: Language, text: string): SearchHit[] =>
    invented
      .filter((card) => card.lang === lang && foldCase(card.title).includes(foldCase(text)))
      .map(({ id, title, description }) => ({
        id,
        lang,
        title,
        description,
        excerpt: '',
        thumbnailUrl: null,
      }));

  const answers: ContentSource = {
    byTopic: async (lang, { topic, partner = topic }) => inventMany(lang, 20, [topic, partner]),
    byTitles: async (lang, titles) => titles.map((title) => invent(lang, null, title)),
    similar: async (lang, _title, limit) => inventMany(lang, limit),
    random: async (lang) => invent(lang, null),
    daily: async () => ({ featured: [], onThisDay: [], didYouKnow: [] }),
    onThisDay: async () => [],
    didYouKnow: async () => [],
    categories: async (_lang, pageIds) => new Map(pageIds.map((id) => [id, 'science'])),
    files: async (_lang, names) => names.map((name) => ({ name, categories: '', isListed: false })),
    listedPictures: async () => [],
    summary: async (lang, title) => named(lang, title),
    articleHtml: async (lang, title) => `<section><p>${named(lang, title).lead}</p></section>`,
    titleOf: () => Promise.reject(new ContentError('missing')),
    redirectAnchor: async () => null,
    topics: async () => [],
    searchTitles: async (lang, text) => hits(lang, text),
    searchText: async (lang, text) => ({ hits: hits(lang, text), suggestion: null }),
    searchSpellings: async () => [],
    existing: async () => [],
    titleByNumber: () => Promise.reject(new ContentError('missing')),
    languageLink: async () => null,
    credit: () => Promise.reject(new ContentError('missing')),
    pausedFor: () => 0,
    ...overrides,
  };

  const calls: CannedContent['calls'] = [];
  const logged = <R extends Route>(route: R): ContentSource[R] =>
    ((...args: unknown[]) => {
      calls.push({ route, args });
      return Reflect.apply(answers[route], answers, args);
    }) as ContentSource[R];

  return {
    calls,
    answers,
    byTopic: logged('byTopic'),
    byTitles: logged('byTitles'),
    similar: logged('similar'),
    random: logged('random'),
    daily: logged('daily'),
    onThisDay: logged('onThisDay'),
    didYouKnow: logged('didYouKnow'),
    categories: logged('categories'),
    files: logged('files'),
    listedPictures: logged('listedPictures'),
    summary: logged('summary'),
    articleHtml: logged('articleHtml'),
    titleOf: logged('titleOf'),
    redirectAnchor: logged('redirectAnchor'),
    topics: logged('topics'),
    searchTitles: logged('searchTitles'),
    searchText: logged('searchText'),
    searchSpellings: logged('searchSpellings'),
    existing: logged('existing'),
    titleByNumber: logged('titleByNumber'),
    languageLink: logged('languageLink'),
    credit: logged('credit'),
    pausedFor: () => answers.pausedFor(),
  };
}
