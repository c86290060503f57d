import type { Card } from '../model/card';

export const BLANK = '____';

/**
 * - `title`: the prompt is a sentence with the title blanked, and the options are titles.
 * - `description`: the prompt is the title, and the options are descriptions.
 * - `year`, `quantity`: the prompt is a sentence with a number blanked, asked under the card's title.
 */
export type QuestionKind = 'title' | 'description' | 'year' | 'quantity';

export interface Question {
  kind: QuestionKind;
  card: Card;
  prompt: string;
  /** Four, all different, in the card's language. */
  options: string[];
  rightIndex: number;
  /** The article's own words, to show once the reader has answered. */
  sentence: string;
}
