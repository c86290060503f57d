import * as v from 'valibot';
import { calendarDateSchema } from '../model/calendar';
import { cardSchema } from '../model/card';
import { wholeNumber } from '../model/numbers';

/** So many right answers, days and weeks apart, and a subject is learned. */
const RIGHTS_TO_LEARN = 3;
export const LONGEST_PASSAGE = 1500;
export const MOST_KEYS = 40;

const keysSchema = v.pipe(v.array(v.pipe(v.string(), v.maxLength(40))), v.maxLength(MOST_KEYS));

/** How far the reader is in learning an article, or one passage of it. */
export const reviewSchema = v.object({
  /** The article's id, or what `passageReviewId` makes of it. */
  id: v.pipe(v.string(), v.regex(/^[a-z]{2,3}:\d{1,16}(#[\w.:/-]{1,80})?$/)),
  card: cardSchema,
  passage: v.nullable(v.pipe(v.string(), v.maxLength(LONGEST_PASSAGE))),
  /** The day it was read or highlighted, where that is known. */
  readOn: v.nullable(calendarDateSchema),
  dueOn: calendarDateSchema,
  /** The last day on which it was one of review's questions. A quiz counts neither here nor below. */
  askedOn: v.nullable(calendarDateSchema),
  timesAsked: wholeNumber(0),
  rights: wholeNumber(0, RIGHTS_TO_LEARN),
  /** Whether the last answer, in review or in a quiz, was right. */
  wasRight: v.nullable(v.boolean()),
  /** The keys of its latest questions, the last one last. */
  asked: keysSchema,
  /** The keys of those that the reader called bad. */
  dropped: keysSchema,
});

export type Review = v.InferOutput<typeof reviewSchema>;

/** `key` tells the passage from the article's others: up to 80 ASCII letters, digits and `_.:/-`. */
export function passageReviewId(articleId: string, key: string): string {
  return `${articleId}#${key}`;
}

export const isOfPassage = (reviewId: string): boolean => reviewId.includes('#');

export function isOfItsCard({ id, card }: Pick<Review, 'id' | 'card'>): boolean {
  return id.split('#')[0] === card.id;
}

/** A read waits until it is first asked. A passage never does, since the reader chose it. */
export function isUnderWay({ timesAsked, passage }: Review): boolean {
  return timesAsked > 0 || passage !== null;
}

export const isLearned = ({ rights }: Pick<Review, 'rights'>): boolean => rights >= RIGHTS_TO_LEARN;
