import type { Kind } from '../model/kind';
import type { Span } from '../text/words';
import type { Region } from './regions';

/** What questions need of a language. A list is text, with commas between its entries. */
export interface QuizRules {
  /** The nouns by which a definition names each kind, of one word or two. */
  kindNouns: Partial<Record<Kind, string>>;
  /** The shapes of titles that tell a kind, whatever the definition says. */
  kindTitles: readonly (readonly [Kind, RegExp])[];
  /** Well-known subjects, which make up the options where a device holds too few of a kind. */
  kindExamples: Record<Exclude<Kind, 'unknown'>, string>;
  /** The fields that ideas belong to: how their words begin, as running text, and some examples. */
  fields: Record<string, Field>;
  /**
   * A line to a country: "its name | its people's adjective | its cities | other words for it".
   * Countries and cities run from the best known down.
   */
  countries: Record<Region, string>;
  /** Lists whose entries could each stand in another's place, and never overlap. Neighbours are most alike. */
  groups: Record<'person' | 'place' | 'name', Record<string, string>>;
  /**
   * The same for plain words, a list to a line. Those `ofPeople` tell much of a person, and
   * common sense gives them of anything else. The `spare` ones are hardly worth knowing.
   */
  terms: Record<'telling' | 'ofPeople' | 'spare', string>;
  names: NameRules;
  numbers: NumberRules;
  definitions: DefinitionRules;
  grammar: GrammarRules;
}

interface Field {
  words: string;
  examples: string;
}

/** Words around a name that tell what it is the name of: "the island of …". */
export interface Frame {
  kind: 'place' | 'name' | 'person';
  /** Text that every such sentence has, by which leads are searched quickly. */
  word: string;
  /** Patterns for what stands right before the name, and right after it. */
  before?: string;
  after?: string;
}

export interface NameRules {
  frames: readonly Frame[];
  /** A pattern for the small words that join the parts of one name. */
  joiners: string;
  /** Words that say what a longer name is the name of: "Yale University", "Lake Van". */
  heads: Record<'place' | 'name', string>;
  /** Names with those heads, for a device whose leads hold too few. */
  spares: string;
  /** Names that everyone would guess, or that are other words for one another. */
  neverAsked: RegExp;
  /** Marks a blank that only a name of antiquity would fit. */
  ancient: RegExp;
  /** Marks a blank that stands for someone whose opinion the sentence gives. */
  quoted: RegExp;
  /** What may stand before a person's name, besides the nouns for people. */
  honorifics: string;
  /** Whether the word for a country's people is also the one for its things. */
  peopleDescribeThings: boolean;
  /** A ruler's name with its number, at the end of a text. */
  regnalName: RegExp;
  /** A name that ends in its bearer's rank: "Mehmed Pasha". */
  rankedName: RegExp;
}

/** Each pattern is global and finds the number alone. None finds a bound or an end of a range. */
export interface NumberRules {
  /** The year in which something happened. "After 1900" would make earlier options true as well. */
  year: RegExp;
  decade: RegExp;
  century: RegExp;
  /** A place in an order, in figures: "the 16th president". */
  rank: RegExp;
  amount: RegExp;
  /** The words for two, three and so on, and for second, third and so on. */
  counts: NumberWords;
  ranks: NumberWords;
  ordinalOf(number: number): string;
  marks: { group: string; decimal: string };
  /** Marks a blank that stands for a share or an age. */
  underHundred: RegExp;
  /** Marks a blank for an amount that the sentence also gives in another unit. */
  restated: RegExp;
  /** Marks a sentence whose numbers are bookkeeping, and soon out of date. */
  statistics: RegExp;
}

export interface NumberWords {
  words: readonly string[];
  pattern: RegExp;
}

export interface DefinitionRules {
  /** Captures what a definition says of its subject, in the text that follows the subject's name. */
  predicate: RegExp;
  /** Parts of a predicate that are still true without the rest, the longest first. */
  shortened(predicate: string): string[];
  /** Captures the words with which a first sentence names its subject. */
  openingSubject: RegExp;
  /** What stands between two names of one subject. */
  nextName: RegExp;
  /** The nouns that may say what a description or a definition is of, in lower case, best first. */
  headNounsOf(text: string): string[];
  /** The part of a lead's opening that says what its subject is. */
  definingPartOf(opening: string): string;
  /** Finds each word that stands as a nationality does, with its space, where it could be left out. */
  nationality: RegExp;
  /** Finds a phrase around a blank that a definition is still true without: "in the genus ____". */
  spared: RegExp;
  /** Marks a sentence on the page, and not on its subject. */
  pageNote: RegExp;
  /** Marks a lead that opens with a birth or a death. */
  born: RegExp;
  /** Marks the first sentence on a state that is no more. */
  bygone: RegExp;
  /** Marks a lead on a game that is played on a screen. */
  onScreen: RegExp;
  /** Words that tell a person's gender. The first group matches for a woman. */
  gendered: RegExp;
}

/** A stretch of a sentence with the words that agree with it, and how another would be put there. */
export interface Slot extends Span {
  /** Null where the right form is not sure. */
  fill(option: string): string | null;
}

export interface GrammarRules {
  /** Running text, accent-folded. */
  functionWords: string;
  /** What may follow a stem in a form of the same word, accent-folded. */
  endings: RegExp;
  /** The shapes of an accent-folded word's stem, given what is left when its endings are cut off. */
  stemsOf(word: string, cuts: readonly string[]): string[];
  /** A pronoun with which a sentence opens in place of its subject's name. */
  openingPronoun: RegExp;
  /** A pattern for the words that join the entries of a list. */
  conjunctions: string;
  /** A plain word and its inflected forms, always in the same order. */
  formsOf(word: string): string[];
  /** Marks a blank after "some" or "may", which other words would fit as well. */
  hedged: RegExp;
  /** Marks a blank that stands for one example among many. */
  example: RegExp;
  lowerCase(text: string): string;
  slotAt(sentence: string, span: Span): Slot;
}
