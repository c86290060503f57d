import type { Block, Picture, RichText } from '../model';
import type { Attributes } from './element';

export type Numbering = (number: number) => string;

export interface List {
  /** Set by a class on the list or around it, and passed on to the lists inside. */
  layout: 'marked' | 'unmarked' | 'inline';
  numbering: Numbering | null;
  next: number;
}

export const NO_LIST: List = { layout: 'marked', numbering: null, next: 1 };

/** A cell as it was written. What becomes of it depends on its row and its table. */
export interface SourceCell {
  header: boolean;
  attributes: Attributes;
  blocks: Block[];
}

/** Turns rows into blocks. */
export interface RowLayout {
  addRow(cells: SourceCell[], attributes: Attributes): void;
  end?(): void;
}

export interface Clade {
  /** What is written over its branch, at its end and under it. */
  names: RichText[];
  branches: Clade[];
}

/** The nearest element around that gives its descendants a special meaning. */
export type Within =
  /** The wrapper of a collapsed table. */
  | { kind: 'fold' }
  | { kind: 'fraction' | 'tiers'; parts: RichText[] }
  | { kind: 'overlay'; picture: Picture | null }
  | { kind: 'pin' }
  | { kind: 'clade'; clade: Clade };

export interface Table {
  layout: RowLayout;
  /** How many of its cells so far only draw a line. */
  drawn: { lines: number };
  /** The cells so far of the row that is open. */
  row: SourceCell[] | null;
}
