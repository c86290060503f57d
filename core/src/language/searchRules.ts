/** A letter that may have been meant, and how unlikely it is: 0 is usual, and 3 is rare. */
export type Reading = readonly [letter: string, cost: number];

/** How people type the language into a search field. */
export interface SearchRules {
  /** As Wikipedia's index has it. */
  lowerCase(text: string): string;
  /** What a typed letter may stand for, given the word's spelling so far and the typed rest. */
  readings(letter: string, before: string, after: string): Reading[];
}
