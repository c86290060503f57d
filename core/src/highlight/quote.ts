import * as v from 'valibot';
import { wholeNumber } from '../model/numbers';

/** In characters. A quote may be as long as the longest text that the reader shows in one piece. */
export const QUOTE_LIMITS = { text: 3000, context: 60 } as const;

const context = v.pipe(v.string(), v.maxLength(QUOTE_LIMITS.context));

/** Whole sentences of an article, with what it takes to find them again. */
export const quoteSchema = v.object({
  /** Plain text on one line, without footnote marks. */
  text: v.pipe(v.string(), v.nonEmpty(), v.maxLength(QUOTE_LIMITS.text)),
  before: context,
  after: context,
  /** How many characters of its context tell it from the same words elsewhere. */
  leastContext: wholeNumber(0, 2 * QUOTE_LIMITS.context),
  /** How many characters into the article it stood. */
  offset: wholeNumber(0),
});

export type Quote = v.InferOutput<typeof quoteSchema>;
