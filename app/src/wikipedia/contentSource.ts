import type { EditorsPick } from '@learning-feed/core/feed/pooled';
import type { Archive } from '@learning-feed/core/language/sourceRules';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import type { Topic, TopicScore } from '@learning-feed/core/model/topic';
import type { PictureCredit } from '@learning-feed/core/picture/credit';
import type { PageNumber, Target } from '@learning-feed/core/search/address';
import type { Excerpt } from '@learning-feed/core/search/spelling';

type ContentFault =
  /** No reply: offline, or timed out. */
  | 'unreachable'
  /** A 429, a 5xx or a busy search. The gate is now backing off. */
  | 'busy'
  | 'missing'
  /** Wikipedia understood the request and turned it down; asking again will not help. */
  | 'refused'
  /** A reply that is cut short or has the wrong shape. */
  | 'unreadable'
  | 'cancelled';

export class ContentError extends Error {
  readonly fault: ContentFault;

  constructor(fault: ContentFault, detail: string = fault) {
    super(detail);
    this.fault = fault;
  }
}

export function isFault(error: unknown, ...faults: ContentFault[]): boolean {
  return error instanceof ContentError && faults.includes(error.fault);
}

export interface Ask {
  /** The reader is waiting for this, so it goes before background work. */
  urgent?: boolean;
  signal?: AbortSignal;
}

/** The most cards that one reply can hold. */
export const FULL_REPLY = 20;

export type TopicSearch =
  /** Its most read articles in order, among them those of the `partner`, if one is given. */
  | { kind: 'ranked'; topic: Topic; offset: number; partner?: Topic }
  /** One of a few numbered random draws, which all installs share, of its `best` articles or of `any`. */
  | { kind: 'best' | 'any'; topic: Topic; draw: number; partner?: never };

/** Wikipedia leaves out a part that it failed to make. */
export interface DailyPicks {
  featured: EditorsPick[];
  /** The best first. */
  onThisDay: EditorsPick[];
  didYouKnow: EditorsPick[];
}

/** With the titles that were asked for and led to it, besides its own. */
export type NamedCandidate = Candidate & { aliases?: string[] };

export interface PictureFile {
  /** With spaces for underscores. */
  name: string;
  categories: string;
  /** On the edition's own list of pictures to keep out of articles. */
  isListed: boolean;
}

export interface SearchHit extends Excerpt {
  id: string;
  lang: Language;
  description: string | null;
  thumbnailUrl: string | null;
}

export interface SearchResults {
  hits: SearchHit[];
  suggestion: string | null;
}

/** Wikipedia, as the app sees it. Every method rejects with a `ContentError` and with nothing else. */
export interface ContentSource {
  /** Up to twenty articles, carrying the topic and its category. */
  byTopic(lang: Language, search: TopicSearch, ask?: Ask): Promise<Candidate[]>;
  /** Up to twenty named articles; needs no search. Missing ones are left out. */
  byTitles(lang: Language, titles: readonly string[], ask?: Ask): Promise<NamedCandidate[]>;
  /** Up to `limit` (at most twenty) articles like the named one, the most alike first. */
  similar(lang: Language, title: string, limit: number, ask?: Ask): Promise<Candidate[]>;
  random(lang: Language, ask?: Ask): Promise<Candidate>;
  daily(lang: Language, date: CalendarDate, ask?: Ask): Promise<DailyPicks>;
  /** The events of a date in any year, the best first. */
  onThisDay(lang: Language, date: CalendarDate, ask?: Ask): Promise<EditorsPick[]>;
  /** The lines of an archive that are fit for a card. */
  didYouKnow(lang: Language, archive: Archive, ask?: Ask): Promise<EditorsPick[]>;
  /** The categories of up to fifty pages. A page of none, or of a subject kept out of the feed, is left out. */
  categories(lang: Language, pageIds: readonly number[], ask?: Ask): Promise<Map<number, Category>>;
  /** What is known of up to fifty files. */
  files(lang: Language, names: readonly string[], ask?: Ask): Promise<PictureFile[]>;
  /** The files that English Wikipedia keeps out of articles, and the articles that may show them. */
  listedPictures(ask?: Ask): Promise<string[]>;
  /** The card of any page, after redirects, fit or not. */
  summary(lang: Language, title: string, ask?: Ask): Promise<Card>;
  /** The anchor of the section that a title redirects to, if it does. */
  redirectAnchor(lang: Language, title: string, ask?: Ask): Promise<string | null>;
  /** The title that a page has today. It is `missing` once it is deleted, or merged into another. */
  titleOf(lang: Language, pageId: number, ask?: Ask): Promise<string>;
  /** The article as mobile-html, or else as Parsoid HTML. */
  articleHtml(lang: Language, title: string, ask?: Ask): Promise<string>;
  /** What the topic model says of an article whose HTML does not carry it. */
  topics(lang: Language, pageId: number, ask?: Ask): Promise<TopicScore[]>;
  searchTitles(lang: Language, text: string, ask?: Ask): Promise<SearchHit[]>;
  searchText(lang: Language, text: string, ask?: Ask): Promise<SearchResults>;
  /** Takes what `anySpelling` made. Only these hits have an excerpt. */
  searchSpellings(lang: Language, spellings: string, ask?: Ask): Promise<SearchHit[]>;
  /** Those of the titles that name a page or a redirect. */
  existing(lang: Language, titles: readonly string[], ask?: Ask): Promise<string[]>;
  titleByNumber(lang: Language, number: PageNumber, ask?: Ask): Promise<string>;
  /** The same subject in the `other` edition, if that has it. */
  languageLink(lang: Language, pageId: number, other: Language, ask?: Ask): Promise<Target | null>;
  /** The credit of the file that a thumbnail's or an original's address shows. */
  credit(lang: Language, imageUrl: string, ask?: Ask): Promise<PictureCredit>;
  /** Milliseconds until the gate sends requests again; 0 while it is open. */
  pausedFor(): number;
}
