import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import type { Topic, TopicScore } from '@learning-feed/core/model/topic';
import type { PictureCredit } from '@learning-feed/core/picture/credit';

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

/** All installs share this many cacheable random draws of each search. */
export const DRAWS = 32;
/** Looseness runs from 0, the best articles only, to this: the bare topic. */
export const LOOSEST = 2;

export interface TopicSearch {
  topic: Topic;
  looseness: number;
  /** From 0 to `DRAWS - 1`. */
  draw: number;
}

export interface DailyPicks {
  featured: Candidate | null;
  events: { year: number; text: string; candidate: Candidate }[];
}

export interface SearchHit {
  id: string;
  lang: Language;
  title: string;
  description: string | null;
  thumbnailUrl: string | null;
}

export interface SearchResults {
  hits: SearchHit[];
  suggestion: string | null;
}

/** Wikipedia, as the app sees it. Every method rejects with a `ContentError` and with nothing else. */
export interface ContentSource {
  /** Up to twenty random articles, carrying the topic and its category. */
  byTopic(lang: Language, search: TopicSearch, ask?: Ask): Promise<Candidate[]>;
  /** Up to twenty named articles; needs no search. Missing ones are left out. */
  byTitles(lang: Language, titles: readonly string[], ask?: Ask): Promise<Candidate[]>;
  /** Up to `limit` (at most twenty) articles like the named one, the most alike first. */
  similar(lang: Language, title: string, limit: number, ask?: Ask): Promise<Candidate[]>;
  random(lang: Language, ask?: Ask): Promise<Candidate>;
  daily(lang: Language, date: CalendarDate, ask?: Ask): Promise<DailyPicks>;
  /** The card of any page, after redirects, fit or not. */
  summary(lang: Language, title: string, ask?: Ask): Promise<Card>;
  /** The article as mobile-html, or else as Parsoid HTML. */
  articleHtml(lang: Language, title: string, ask?: Ask): Promise<string>;
  /** What the topic model says of an article whose HTML does not carry it. */
  topics(lang: Language, pageId: number, ask?: Ask): Promise<TopicScore[]>;
  searchTitles(lang: Language, text: string, ask?: Ask): Promise<SearchHit[]>;
  searchText(lang: Language, text: string, ask?: Ask): Promise<SearchResults>;
  /** The credit of the file that a thumbnail's or an original's address shows. */
  credit(lang: Language, imageUrl: string, ask?: Ask): Promise<PictureCredit>;
  /** Milliseconds until the gate sends requests again; 0 while it is open. */
  pausedFor(): number;
}
