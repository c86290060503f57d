import type { Category } from '../model/category';

/** A page of old "Did you know" lines. */
export interface Archive {
  /** The names that it has had, the likeliest first. */
  titles: readonly string[];
  /** When its lines were written, unless a heading tells. */
  year: string;
}

/** Where an edition's cards come from. */
export interface SourceRules {
  /** Twenty well-known articles a category, which feed the pools when topic search cannot. */
  seeds: Record<Category, readonly string[]>;
  /** Terms of Wikipedia's search syntax. */
  filters: {
    /** Ranking looks at a limited number of matches, so a big topic has to be narrowed. */
    ranked: string;
    /** The articles that are worth drawing at random. */
    best: string;
    /** The projects whose articles no search of the feed may bring, and those kept out of biology. */
    unsafe: string;
    unsafeInBiology: string;
  };
  archives(): readonly Archive[];
  /** A "Did you know" line as a card shows it, or null if the text is no such line. */
  didYouKnow(text: string): string | null;
  /** A pattern for the words by which a line points at the picture beside it. */
  pictured: string;
  /** A heading under which the lines are jokes. */
  jokeDay: RegExp;
}
