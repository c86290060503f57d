import { anchorsOf, flatten } from '../flatten';
import type { Block, Place, RichText, TextStyle } from '../model';
import { NO_LIST, type List, type Table, type Within } from './containers';
import type { Draft } from './draft';
import type { Attributes, ElementReader } from './element';
import { Flow, PLAIN, type Emit, type Setting } from './flow';

/** What a tag or a class means. It adjusts the element's scope, which starts as its parent's. */
export type Rule = (scope: Scope, attributes: Attributes, name: string) => void;

/** Decides what reads an element that opens within a scope. */
export interface Opener {
  open(parent: Scope, name: string, attributes: Attributes): ElementReader;
}

interface Inheritance extends Setting {
  draft: Draft;
  opener: Opener;
  flow: Flow;
  /** How many enclosing elements divert their blocks. */
  diversions: number;
  list: List;
  table: Table | null;
  within: Within | null;
}

/** Each table or figure around a block handles it once more. Deeper ones just keep their text. */
const MAX_DIVERSIONS = 6;

const TOP: Place = {
  depth: 0,
  quoted: false,
  reference: false,
  smallPrint: false,
  direction: 'ltr',
  box: null,
};

/** Reads ordinary content: all that is neither hidden nor a formula. */
export class Scope implements ElementReader, Inheritance {
  readonly draft: Draft;
  readonly opener: Opener;
  flow: Flow;
  diversions: number;
  kind: Setting['kind'];
  place: Place;
  style: TextStyle;
  list: List;
  table: Table | null;
  within: Inheritance['within'];
  private closers: (() => void)[] | null = null;

  constructor(parent: Inheritance) {
    this.draft = parent.draft;
    this.opener = parent.opener;
    this.flow = parent.flow;
    this.diversions = parent.diversions;
    this.kind = parent.kind;
    this.place = parent.place;
    this.style = parent.style;
    this.list = parent.list;
    this.table = parent.table;
    this.within = parent.within;
  }

  static root(draft: Draft, opener: Opener): Scope {
    const scope = new Scope({
      draft,
      opener,
      flow: new Flow(draft, (block) => draft.add(block)),
      diversions: 0,
      kind: 'paragraph',
      place: TOP,
      style: PLAIN,
      list: NO_LIST,
      table: null,
      within: null,
    });
    scope.onClose(() => draft.endIntroduction());
    scope.standApart();
    return scope;
  }

  open(name: string, attributes: Attributes): ElementReader {
    return this.opener.open(this, name, attributes);
  }

  text(text: string): void {
    this.flow.write(text, this);
  }

  close(): void {
    while (this.closers?.length) this.closers.pop()?.();
  }

  /** Runs when the element ends. The last to be asked for runs first. */
  onClose(closer: () => void): void {
    (this.closers ??= []).push(closer);
  }

  /** Keeps the element's text out of the blocks before and after it. */
  standApart(): void {
    const { flow } = this;
    flow.endBlock();
    this.onClose(() => flow.endBlock());
  }

  /** Sends the element's blocks elsewhere, and says when the last has gone. */
  divert(emit: Emit, onEnd: () => void): void {
    if (++this.diversions > MAX_DIVERSIONS) return this.standApart();

    this.flow.endBlock();
    this.flow = new Flow(this.draft, emit);
    this.onClose(onEnd);
    this.standApart();
  }

  /** Puts other text in the place of the element's. Content too large for one text stays as it is. */
  rewrite(change: (runs: RichText) => RichText, separator?: string): void {
    const { flow, draft } = this;
    const blocks: Block[] = [];
    const inner = new Flow(draft, (block) => blocks.push(block));
    this.flow = inner;

    this.onClose(() => {
      inner.endBlock();
      this.flow = flow;

      const runs = flatten(blocks);
      if (!runs) return blocks.forEach((block) => flow.addBlock(block));

      for (const anchor of anchorsOf(blocks)) draft.addAnchor(anchor);
      if (separator) flow.separate(separator);
      for (const run of change(runs)) {
        // A copy, since the flow writes on into its last run.
        if (run.kind !== 'text' || run.text !== '') flow.add({ ...run }, this);
      }
    });
  }

  /** Holds the element's blocks back, and hands them over at its end. */
  collect(onEnd: (blocks: Block[]) => void): void {
    const blocks: Block[] = [];
    this.divert(
      (block) => blocks.push(block),
      () => onEnd(blocks),
    );
  }
}
