import { closest, distance } from 'fastest-levenshtein';
import type { Edition } from '../edition';
import { indexed } from './terms';

/** "Did you mean": each word that no page holds gives way to a close word from a title. */
export function suggestionFor(words: readonly string[], edition: Edition): string | undefined {
  const pages = edition.pages().map((page) => indexed(page, edition.lang));
  const titleTerms = [...new Set(pages.flatMap(({ titles }) => titles.split(' ')))];

  const corrected = words.map((word) => {
    const rivals = titleTerms.filter((term) => term[0] === word[0]);
    if (rivals.length === 0 || pages.some(({ terms }) => terms.has(word))) return word;

    const nearest = closest(word, rivals);
    return distance(word, nearest) <= Math.min(2, word.length - 3) ? nearest : word;
  });

  return corrected.some((word, index) => word !== words[index]) ? corrected.join(' ') : undefined;
}
