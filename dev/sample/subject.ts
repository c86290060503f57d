import type { Language } from '@learning-feed/core/model/language';
import type { Topic } from '@learning-feed/core/model/topic';

/** Text with `**bold**`, `*italic*`, `[[Title]]` and `[[Title|label]]`. */
export type Marked = string;

/** A scene of Noto emoji: the first is the subject, and up to two more stand beside it. */
export interface Picture {
  icons: string[];
  /** The top and bottom of the backdrop, as `#rrggbb`. */
  colours: [string, string];
}

export type Part =
  | Marked
  /** A note that names the section's own articles. */
  | { main: string[] }
  | { list: Marked[] }
  | { table: { caption: string; head: string[]; rows: Marked[][] } }
  | { figure: Picture; caption: Marked }
  /** Presentation MathML, without the enclosing `math` element. */
  | { formula: string };

interface SampleArticle {
  title: string;
  /** Other titles that lead here. */
  redirects?: string[];
  description: string;
  lead: Marked;
  /** The rows of the infobox. */
  facts?: [label: string, value: Marked][];
  sections: { heading: string; parts: Part[] }[];
}

/** One real subject, written up in both languages. */
export interface Subject extends Record<Language, SampleArticle> {
  topic: Topic;
  picture: Picture | null;
}
