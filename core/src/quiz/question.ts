import type { CalendarDate } from '../model/calendar';
import type { Card, CardText } from '../model/card';
import { shuffled, type Random } from '../model/random';
import type { Span } from '../text/words';

export const BLANK = '____';
export const OPTION_COUNT = 4;
export const WRONG_COUNT = OPTION_COUNT - 1;
export const QUIZ_LENGTH = 5;
/** So many of an article's latest keys are enough to keep its questions varied. */
export const KEYS_KEPT = 6;

export const hasText = ({ hook, description }: Card): boolean =>
  hook !== '' || description !== null;

/**
 * What the blank stands for. A `title` question must not show its card until it is answered. Any
 * other is asked under the card's title, since its sentence may say only "he" or "it".
 */
export type QuestionKind =
  'title' | 'person' | 'place' | 'year' | 'quantity' | 'name' | 'term' | 'description';

export interface Question {
  /** Names this way of asking among those of its card, whatever the options. Short ASCII. */
  key: string;
  kind: QuestionKind;
  card: Card;
  /** Whole sentences, with one blank or two. */
  prompt: string;
  /** Four, all different, in the card's language. */
  options: string[];
  rightIndex: number;
  /** The article's own words, to show once the reader has answered. */
  sentence: string;
  /** Where the answer stands in `sentence`. None where the sentence does not name its subject. */
  answerSpans: Span[];
  /** One more thing that the lead says, to show after the answer. */
  extraFact: string | null;
}

/** A question short of what is the same for every kind. */
export type Draft = Omit<Question, 'key' | 'kind' | 'card' | 'extraFact'>;

/** What wrong options are taken from, in this order. Keep the objects: each is studied only once. */
export interface QuestionSources {
  read: readonly Card[];
  /** Cards that the feed has shown. */
  shown: readonly CardText[];
  relatedTo(card: Card): readonly CardText[];
  random: Random;
  today: CalendarDate;
}

const KEY_RANGE = 36 ** 5;

/** The key follows from the words, so every device gives a question the same one. */
export function keyOf(kind: QuestionKind, sentence: string, at = 0): string {
  let hash = 0;
  for (let index = 0; index < sentence.length; index += 1) {
    hash = (hash * 31 + sentence.charCodeAt(index)) % KEY_RANGE;
  }
  return [kind, hash.toString(36), at].join('.');
}

export function partsOfKey(key: string): { kind: string; sentence: string } {
  const [kind = '', sentence = ''] = key.split('.');
  return { kind, sentence };
}

export function answerOf({ options, rightIndex }: Pick<Draft, 'options' | 'rightIndex'>): string {
  return options[rightIndex] ?? '';
}

/** The right option at a random place among the wrong ones. */
export function mixedIn(right: string, wrong: readonly string[], random: Random): string[] {
  return shuffled([right, ...wrong.slice(0, WRONG_COUNT)], random);
}
