import { memoized } from '../model/memoized';
import { sum } from '../model/numbers';
import type { Block } from './model';

/** About 230 English words. Turkish has fewer and longer words, so characters suit both. */
const CHARACTERS_A_MINUTE = 1_400;
/** A picture takes about the room of this many characters. */
const PICTURE_LENGTH = 200;
const PICTURES = ['figure', 'gallery', 'chart'];

const isBody = ({ place }: Block): boolean => !place.reference && place.box === null;

/** Measures each block of the body. References, their headings and folded boxes get 0. */
function measureBody(blocks: readonly Block[], measure: (block: Block) => number): number[] {
  const measures = blocks.map(() => 0);

  blocks.reduceRight((bodyFollows, block, index) => {
    const counts = isBody(block) && (block.kind !== 'heading' || bodyFollows);
    if (counts) measures[index] = measure(block);
    return counts;
  }, false);

  return measures;
}

/** The characters from each block to the end. A table is consulted rather than read, so it adds none. */
const lengthsLeft = memoized((blocks: readonly Block[]): number[] => {
  const lengths = measureBody(blocks, (block) => (block.kind === 'table' ? 0 : block.length));
  let left = sum(lengths);

  return lengths.map((length) => {
    left -= length;
    return left + length;
  });
});

/** How long the body takes to read, from the block `from` on. */
export function readingMinutes(blocks: readonly Block[], from = 0): number {
  return Math.max(1, Math.round((lengthsLeft(blocks)[from] ?? 0) / CHARACTERS_A_MINUTE));
}

/**
 * The share of the body, from 0 to 1, that lies above each block, and last of all a 1:
 * block `i` runs from `marks[i]` to `marks[i + 1]`. It needs no block to be laid out.
 */
export function progressMarks(blocks: readonly Block[]): number[] {
  const sizes = measureBody(blocks, ({ kind, length }) =>
    PICTURES.includes(kind) ? length + PICTURE_LENGTH : length,
  );
  const total = sum(sizes) || 1;

  const marks: number[] = [];
  let passed = 0;
  for (const size of sizes) {
    marks.push(passed / total);
    passed += size;
  }
  return [...marks, 1];
}
