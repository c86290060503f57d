import type { Language } from '@learning-feed/core/model/language';
import type { MediaFile } from './pictures/mediaFile';

export type HtmlForm = 'mobile-html' | 'parsoid';

export interface Page {
  id: number;
  title: string;
  redirects: readonly string[];
  description: string | null;
  /** Plain text, a paragraph to a line. */
  lead: string;
  /** The length of the article's source. */
  bytes: number;
  disambiguation: boolean;
  /** `articletopic:` keywords, the likeliest first. */
  topics: readonly string[];
  picture: MediaFile | null;
  /** Null when the article cannot be had in this form. */
  html(form: HtmlForm): string | null;
}

/** What a stand-in serves. Addresses in it name Wikimedia's hosts; the server rewrites them. */
export interface Content {
  pages(lang: Language): Page[];
  file(name: string): MediaFile | undefined;
  /** Content without end makes new pages for each random draw. No topics means any topic. */
  freshPages?(lang: Language, topics: readonly string[], count: number): Page[];
}
