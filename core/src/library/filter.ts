import { cleanQuery } from '../search/query';
import { searchable } from '../text/searchable';

/** Whatever the library's filter can find. */
export interface Findable {
  /** Its texts, made `searchable`. */
  words: string;
}

/** Those that hold every typed word. With no word typed, it is the same array. */
export function matching<T extends Findable>(all: readonly T[], typed: string): readonly T[] {
  const sought = new Set(searchable(cleanQuery(typed)).split(/[ -]/).filter(Boolean));

  return [...sought].reduce((left, word) => left.filter(({ words }) => words.includes(word)), all);
}
