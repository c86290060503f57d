import { CARD_LIMITS } from '../model/card';
import { cutAtWord } from './cut';

/** An extract as readable text, a paragraph to a line. */
export function cleanLead(extract: string): string {
  const text = extract
    .slice(0, 8000)
    .replace(/\n {2,}\n?/g, '')
    .replace(/\{\\displaystyle[^\n]{0,200}?\}+(?![{}\\])/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
  return cutAtWord(text, CARD_LIMITS.lead);
}
