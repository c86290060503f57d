import type { CalendarDate } from '../model/calendar';
import type { Card } from '../model/card';
import { shuffled, type Random } from '../model/random';

export const BLANK = '____';
export const OPTION_COUNT = 4;

/**
 * - `title`: the prompt is a sentence with the title blanked, and the options are titles.
 * - `description`: the prompt is the title, and the options are descriptions.
 * - `year`, `quantity`: the prompt is a sentence with a number blanked, asked under the card's title.
 */
type QuestionKind = 'title' | 'description' | 'year' | 'quantity';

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

/** What questions are made from. */
export interface QuestionSources {
  read: readonly Card[];
  /** Cards that the feed has shown. They only lend wrong options. */
  shown: readonly Card[];
  random: Random;
}

export interface ReviewSources extends QuestionSources {
  today: CalendarDate;
}

type Choice = Pick<Question, 'options' | 'rightIndex'>;

/** The right option at a random place among the wrong ones. */
export function choiceOf(right: string, wrong: readonly string[], random: Random): Choice {
  const options = shuffled([right, ...wrong], random);
  return { options, rightIndex: options.indexOf(right) };
}
