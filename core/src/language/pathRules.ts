import type { Category } from '../model/category';

/** How a path reads an article. Every pattern is for case-folded text, which has i for ı. */
export interface PathRules {
  /** How a note opens that names a section's own article, or one to read further. */
  notes: Record<'main' | 'further', RegExp>;
  /** The headings of sections, by what they hold. Any other is a part of the subject. */
  sections: Record<'sources' | 'seeAlso' | 'aside' | 'background' | 'outcome', RegExp>;
  /** The words around a name, written `[]`, that only say where something happened. */
  setting: RegExp;
  /** What stands between the members of a row. */
  joint: RegExp;
  /** Titles that teach nothing of any subject that links to them: units, identifiers, trivia. */
  generic: readonly RegExp[];
  /** How a unit or an identifier is described. */
  unit: RegExp;
  /** Languages and scripts, which are generic unless the subject is one. */
  speech: RegExp;
  /** Titles that most articles name in passing. Separated by commas. */
  broad: string;
  /** What a title may gain or lose and still name the same thing, such as a plural's ending. */
  filler: RegExp;
  /** Articles to start a path from, for this language's readers. Twenty fit in one request. */
  subjects: Record<Category, readonly string[]>;
}
