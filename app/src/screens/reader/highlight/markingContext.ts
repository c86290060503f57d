import type { RichText } from '@learning-feed/core/article/model';
import type { Highlight } from '@learning-feed/core/highlight/highlight';
import type { Passage } from '@learning-feed/core/highlight/passage';
import { createContext } from 'react';

/** Where a highlight, or what is left of it, stands in the open article. */
export type Marked = Passage & { highlight: Highlight };

export interface Marking {
  marked: readonly Marked[];
  selected: Passage | null;
  /** Selects the highlight at an offset of a text, or else the sentence there. */
  selectAt(runs: RichText, offset: number): void;
  deselect(): void;
}

export const MarkingContext = createContext<Marking | null>(null);
