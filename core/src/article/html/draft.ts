import type { Card } from '../../model/card';
import type { Article, ArticleHead, Block } from '../model';

/** Which article the HTML is of: its links are relative to that. */
export type Page = Pick<Card, 'lang' | 'title'>;

/** A shorter paragraph above the lead is a stray line, such as a place's coordinates. */
const SHORTEST_LEAD = 60;
const MID_SENTENCE = /^\p{Ll}/u;
const NO_ANCHORS: readonly string[] = [];
const RUNNING_TEXT = ['paragraph', 'heading', 'equation', 'item', 'term', 'code'];

const followsLead = ({ kind, place }: Block): boolean =>
  place.box !== null || !RUNNING_TEXT.includes(kind);

/** A first paragraph may lead up to a formula or a list, and its sentence may go on after that. */
function completesLead(block: Block): boolean {
  if (block.kind === 'paragraph') return MID_SENTENCE.test(block.runs[0]?.text ?? '');
  return block.kind === 'equation' || block.kind === 'item';
}

/** The article so far, and what the readers of its elements have to share. */
export class Draft {
  readonly page: Page;
  readonly head: ArticleHead = { title: null, description: null, topics: [] };
  /** The mark that stands for each source in the text, such as "[a]", by the source's anchor. */
  readonly marks = new Map<string, string>();

  private blocks: Block[] = [];
  /** What waits for the first paragraph to go ahead of it. Null once that is settled. */
  private waiting: Block[] | null = [];
  private hasLead = false;
  private anchors: string[] = [];
  private lastId = 0;

  constructor(page: Page) {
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

  /** Notes, boxes, tables and pictures follow the lead, so that it stays where the card's text was. */
  add(block: Block): void {
    if (this.waiting && !this.hasLead && followsLead(block)) {
      this.waiting.push(block);
      return;
    }

    const isOfLead = this.hasLead ? completesLead(block) : block.kind === 'paragraph';
    if (!isOfLead) this.endLead();
    this.hasLead ||= block.kind === 'paragraph' && block.length >= SHORTEST_LEAD;
    this.blocks.push(block);
  }

  endLead(): void {
    if (this.waiting) this.blocks = this.blocks.concat(this.waiting);
    this.waiting = null;
  }

  snapshot(): Article {
    return { ...this.head, blocks: this.blocks.slice() };
  }
}
