import type { Marked, Part } from '../../sample/subject';
import type { MediaFile } from '../pictures/mediaFile';

export type ArticlePart =
  | Exclude<Part, { figure: unknown } | { main: unknown }>
  | { note: Marked }
  | { figure: MediaFile; caption: Marked };

/** An article that the stand-in turns into HTML. In its text, `[^1]` cites the first reference. */
export interface Article {
  /** Without it, the page's plain lead is used. */
  lead?: Marked;
  facts?: [label: string, value: Marked][];
  sections: { heading: string; parts: ArticlePart[] }[];
  references?: Marked[];
  /** Closes the text by saying where it came from. */
  origin?: string;
}
