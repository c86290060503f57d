import type { Block } from '../article/model';

const PROSE: readonly Block['kind'][] = ['paragraph', 'equation', 'item', 'term', 'code'];
/** A shorter paragraph above the lead is a stray label, such as coordinates. */
const SHORTEST_LEAD = 40;

const isProse = ({ kind, place }: Block): boolean => place.box === null && PROSE.includes(kind);

/** Where the lead starts, or else the first section; -1 while the blocks reach neither. */
export function leadStart(blocks: readonly Block[]): number {
  return blocks.findIndex(
    ({ kind, place, length }) =>
      place.box === null &&
      (kind === 'heading' || (kind === 'paragraph' && length >= SHORTEST_LEAD)),
  );
}

/**
 * Lifts the lead above the notes, boxes and pictures that a page puts before it. The reader has
 * begun on the card's copy of the lead, which must stay where it is when the article arrives.
 */
export function leadFirst(blocks: readonly Block[]): readonly Block[] {
  const found = leadStart(blocks);
  if (blocks[found]?.kind !== 'paragraph') return blocks;

  const start = blocks.slice(0, found).map(isProse).lastIndexOf(false) + 1;
  const next = blocks.findIndex((block, index) => index > found && !isProse(block));
  const end = next < 0 ? blocks.length : next;

  return blocks.slice(start, end).concat(blocks.slice(0, start), blocks.slice(end));
}
