import type { Language } from '@learning-feed/core/model/language';
import type { MediaFile } from './pictures/mediaFile';

export type HtmlForm = 'mobile-html' | 'parsoid';

export interface WikiPage {
  id: number;
  title: string;
  redirects: readonly string[];
  /** For those of them that lead to a section, its name. */
  redirectSections?: Readonly<Record<string, string>>;
  /** Its titles in other editions. */
  otherTitles?: Partial<Record<Language, string>>;
  description: string | null;
  /** Plain text, a paragraph to a line. */
  lead: string;
  /** The length of the article's source. */
  bytes: number;
  disambiguation: boolean;
  /** `articletopic:` keywords, the likeliest first. */
  topics: readonly string[];
  /** The WikiProjects that look after it. */
  projects: readonly string[];
  /** Stands for its page views: the higher, the earlier in a ranked search. */
  fame: number;
  /** It has edits that wait for a reviewer. */
  unreviewed: boolean;
  picture: MediaFile | null;
  /** Null when the article cannot be had in this form. */
  html(form: HtmlForm): string | null;
}

/** A "Did you know" line as HTML, and the archive's heading above it. */
export interface Line {
  heading: string;
  html: string;
}

export interface DayEvent {
  year: number;
  text: string;
  /** The pages that its sentence links to. */
  titles: readonly string[];
}

/** What a stand-in serves. Addresses in it name Wikimedia's hosts; the server rewrites them. */
export interface Content {
  pages(lang: Language): WikiPage[];
  file(name: string): MediaFile | undefined;
  /** What an archive page holds. Content without end can `draw` new pages to write lines about. */
  lines(lang: Language, draw: (count: number) => WikiPage[]): Line[];
  /** The events of `MM/DD`. Where there are none, the stand-in makes some up from dated leads. */
  events?(lang: Language, day: string): DayEvent[];
  /** Content without end makes new pages for each random draw. No topics means any topic. */
  freshPages?(lang: Language, topics: readonly string[], count: number): WikiPage[];
}
