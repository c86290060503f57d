import { foldAccents } from './fold';

const DASH = /[\u2010-\u2015\u2212]/g;
const APOSTROPHE = /[‘ʻʼ]/g;
const QUOTE = /[“”„]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060]/g;

/**
 * Text as it is compared with what a reader types: blind to case, accents, and the kinds of dash,
 * quotation mark and space that no keyboard has. Each character folds alone, to any length.
 */
export function searchable(text: string): string {
  return foldAccents(text)
    .replace(INVISIBLE, '')
    .replace(DASH, '-')
    .replace(APOSTROPHE, "'")
    .replace(QUOTE, '"')
    .replace(/[^\S ]/g, ' ');
}
