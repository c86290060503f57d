import type { FactRules } from './factRules';
import type { SearchRules } from './searchRules';
import type { SourceRules } from './sourceRules';

/** What the rules know of one language, but for questions and paths, which load apart. */
export interface LanguageRules {
  facts: FactRules;
  /** Letters that have a place of their own in its alphabet, each with the plain letter before it. */
  lettersAfter: Record<string, string>;
  prose: ProseRules;
  screening: ScreeningTerms;
  search: SearchRules;
  signposts: SignpostRules;
  sources: SourceRules;
  taste: TasteRules;
}

/** A mark that may end a sentence. */
export interface Stop {
  /** The start of the sentence so far, its end, and its last word. */
  head: string;
  tail: string;
  word: string;
  mark: string;
  /** Whether a closing quotation mark or bracket follows the mark. */
  isQuoted: boolean;
  after: string;
}

/** How a lead is cleaned and split. A word list is running text. */
export interface ProseRules {
  /** A pattern for the name of any month. */
  month: string;
  /** What Wikipedia puts above a lead: pointers to other pages, notices and coordinates. */
  hatnotes: readonly RegExp[];
  /** What notices, audio buttons and archived links leave behind in plain text. */
  residue: RegExp;
  abbreviations: {
    beforeName: string;
    /** Abbreviations only where a number follows: "No. 5", but "Dr. No. The film…". */
    beforeNumber: string;
    /** Those that may stand inside a sentence or at its end. */
    anywhere: string;
  };
  /** Words that open a sentence, and hardly ever continue a name. */
  openers: string;
  /** Whether a full stop may belong to the word before it. */
  ownsStop(stop: Stop): boolean;
  /** Whether a full stop ends its sentence, even after an abbreviation or before a small letter. */
  closesSentence(stop: Stop): boolean;
  /** Whether a sentence opens after a doubtful stop. Undefined leaves it to the openers. */
  opensSentence(stop: Stop): boolean | undefined;
  /** Mends what plain text does to the language's spelling. */
  mended(text: string): string;
  capitalised(text: string): string;
}

/**
 * Terms are patterns separated by commas, in which `*` is any ending and `~` is a noun's endings.
 * No list names an orientation or a gender identity: who a person is is never explicit.
 */
export interface ScreeningTerms {
  /** A pattern for what may follow a noun in case-folded text, or for nothing. */
  nounEndings: string;
  /** Terms that settle it, where they say what the subject is. */
  explicit: string;
  /** Terms that history, law and biology also use in passing. They count in a title, or together. */
  suggestive: string;
  /** Atrocities and killings. They are fit for the feed, but not to greet a reader with. */
  grim: string;
  /** Wars, disasters and trials. The event of the day is one without them, if there is any. */
  strife: string;
  /** What a picture's name or categories must not say, besides the explicit and the suggestive. */
  pictured: string;
  /** Phrases in which such a term means something else. */
  innocent: string;
}

/** How a page that only points to others reads, in case-folded text. */
export interface SignpostRules {
  titles: readonly RegExp[];
  descriptions: readonly RegExp[];
  firstSentences: readonly RegExp[];
  /** A line above a list of namesakes. */
  leads: readonly RegExp[];
  /** A title such as "1917" may be a work, so its first sentence has to name one. */
  doubtfulTitle: RegExp;
  namesWork: RegExp;
}

export interface TasteRules {
  /**
   * Words that say nothing of what a subject is. Nationalities and words such as "player" are among
   * them, so that turning down an Italian football player costs neither Italy nor tennis anything.
   */
  commonWords: string;
  /** Verbs, nationalities and nouns with a case ending tell of a subject without naming it. */
  asides: RegExp;
  /** A word's first letters stand for it, which joins "football" to "footballer". */
  stemOf(word: string): string;
  /** The words that say what the subject is, the most telling first. Names are left out. */
  tellingWords(description: string | null, hook: string, firstSentence: () => string): string[];
}
