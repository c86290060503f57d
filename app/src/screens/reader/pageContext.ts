import type { Match } from '@learning-feed/core/article/find';
import type { Block, Figure, Link } from '@learning-feed/core/article/model';
import type { Language } from '@learning-feed/core/model/language';
import { createContext, useContext } from 'react';
import type { TableScrolls } from './blocks/tableScrolls';

/** What every block of an open article needs to know. */
interface OpenArticle {
  id: string;
  lang: Language;
  /** Of body text, in points, before the system's font scale. */
  fontSize: number;
  /** Between the margins. */
  width: number;
  tableScrolls: TableScrolls;
  follow(link: Link): void;
  view(figure: Figure): void;
  viewOriginal(): void;
}

export interface Found {
  matches: readonly Match[];
  current: Match | undefined;
}

export const PageContext = createContext<OpenArticle | null>(null);
export const BlockContext = createContext<Block | null>(null);
export const FoundContext = createContext<Found>({ matches: [], current: undefined });

export function usePage(): OpenArticle {
  const page = useContext(PageContext);
  if (!page) throw new Error('An article is drawn only inside the reader');
  return page;
}
