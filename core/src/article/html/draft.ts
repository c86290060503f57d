import type { Card } from '../../model/card';
import type { Article, ArticleHead, Block } from '../model';
import { foldPronunciation } from '../pronunciation';
import { plainText } from '../text';

/** Which article the HTML is of: its links are relative to that. */
export type ArticleName = Pick<Card, 'lang' | 'title'>;

const NO_ANCHORS: readonly string[] = [];
const RUNNING_TEXT = ['paragraph', 'heading', 'equation', 'item', 'term', 'code'];
/** A shorter paragraph above the lead is a stray line, such as a place's coordinates. */
const SHORTEST_LEAD = 60;
const SENTENCE_END = /\p{L}{2}[.:]/u;

/** Whether the article's own text has begun with this block. */
function opensText(block: Block): boolean {
  if (block.kind !== 'paragraph') return true;
  return block.length >= SHORTEST_LEAD || SENTENCE_END.test(plainText(block.runs).slice(-3));
}

/** The article so far, and what the readers of its elements have to share. */
export class Draft {
  readonly page: ArticleName;
  readonly head: ArticleHead = { title: null, description: null, topics: [] };
  /** The mark that stands for each source in the text, such as "[a]", by the source's anchor. */
  readonly marks = new Map<string, string>();
  /** Grows with whatever can be seen, so an element can tell that it held nothing. */
  shown = 0;

  private blocks: Block[] = [];
  /** What waits for the introduction to go ahead of it. Null once that has ended. */
  private waiting: Block[] | null = [];
  private hasText = false;
  private anchors: string[] = [];
  private lastId = 0;

  constructor(page: ArticleName) {
    this.page = page;
  }

  get isEmpty(): boolean {
    return this.blocks.length === 0;
  }

  nextId(): number {
    return ++this.lastId;
  }

  addAnchor(anchor: string): void {
    this.anchors.push(anchor);
  }

  /** The anchors that were met since the last block was made. They lead to the next one. */
  takeAnchors(): readonly string[] {
    return this.anchors.length === 0 ? NO_ANCHORS : this.anchors.splice(0);
  }

  /**
   * The introduction reads straight through, from where the card's text was. Its notes and boxes
   * follow it, and so do the tables and pictures that stood above it.
   */
  add(block: Block): void {
    const inBox = block.kind === 'box' || block.place.box !== null;
    if (block.kind === 'heading' && !inBox) this.endIntroduction();

    if (!this.waiting) {
      this.blocks.push(block);
    } else if (
      inBox ||
      block.kind === 'note' ||
      !(this.hasText || RUNNING_TEXT.includes(block.kind))
    ) {
      this.waiting.push(block);
    } else {
      const isLead = !this.hasText && block.kind === 'paragraph';
      this.blocks.push(isLead ? { ...block, runs: foldPronunciation(block.runs) } : block);
      this.hasText ||= opensText(block);
    }
  }

  endIntroduction(): void {
    if (this.waiting) this.blocks = this.blocks.concat(this.waiting);
    this.waiting = null;
  }

  snapshot(): Article {
    return { ...this.head, blocks: this.blocks.slice() };
  }
}
