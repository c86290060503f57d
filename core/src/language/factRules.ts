import type { Phrases } from '../text/phrases';

/** What a card's title and hook tell a reader of its subject. */
export interface Subject {
  lead: string;
  hook: string;
  isPerson: boolean;
  /** Whether a word, in any of its forms, is part of the subject's name. */
  isName(word: string): boolean;
  /** Whether a text holds enough of the name to mean the subject. */
  isNamedIn(text: string): boolean;
  /** Whether a word, in any of its forms, is in the title or the hook, or means one that is. */
  isKnown(word: string): boolean;
  /** Whether a word, in any of its forms, says what kind of thing the subject is. */
  isKind(word: string): boolean;
}

/**
 * How a sentence speaks of the subject: as its `topic`, as the owner of its topic ("Its capital…"),
 * as a topic that is only `implied`, in a `mention` or not at all. It is `unclear` if its topic may
 * be something that the card lacks.
 */
export type Role = 'topic' | 'owner' | 'implied' | 'mention' | 'absent' | 'unclear';

export interface Sentence {
  text: string;
  role: Role;
}

/** One way for a sentence to be telling, or with a negative weight, to be dull. */
export interface Cue {
  /** What it adds to a sentence's score. About 3.5 makes a fact by itself. */
  weight: number;
  matches: Phrases;
}

export type Cues = Record<string, Cue>;

export interface FactRules {
  cues: Cues;
  /** Words that need the sentence before: "however", "such", "the following year". */
  leansBack: Phrases;
  /** Crimes, charges and disrepute. */
  allegation: Phrases;
  /** Words such as "also", which tie a sentence to the last and add nothing to its claim. */
  connectives: RegExp;
  /** Words such as "first" and "largest", whose claim holds only within its limits. */
  rank: RegExp;
  /** A bracket that sets such a limit, or hedges. */
  limitingAside: RegExp;
  /** Articles, prepositions and conjunctions, which are no part of a name. */
  smallWords: string;
  /** Nouns that stand for one another, a group to a line. */
  synonyms: string;
  /** Captures the name with which a first sentence opens. */
  openingName: RegExp;
  /** Captures the noun by which a first sentence defines its subject. */
  kind: RegExp;
  isPerson(lead: string, firstSentence: string): boolean;
  /** Whether a person's lead shows a death, by its dates or its tense. */
  hasDied(lead: string, firstSentence: string): boolean;
  roleOf(sentence: string, subject: Subject, previous: Sentence): Role;
  /** Whether a "this", an "it" or a "the novel" means something that the card lacks. */
  pointsElsewhere(sentence: string, subject: Subject, previous: Sentence): boolean;
  withoutOtherNames(firstSentence: string, title: string): string;
  /** Whole sentences that leave clauses out and claim nothing new, the longest first. */
  shorterForms(sentence: string, isFirst: boolean, title?: string): string[];
}
