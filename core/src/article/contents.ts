import { memoized } from '../model/memoized';
import { flatten } from './flatten';
import type { Block, RichText } from './model';
import { plainForm } from './plainForm';
import { textsOf, withoutMarks } from './text';

interface ContentsEntry {
  /** The index of the heading's block. */
  block: number;
  level: number;
  title: string;
}

export const contentsOf = memoized((blocks: readonly Block[]): ContentsEntry[] =>
  blocks.flatMap((block, index) => {
    if (block.kind !== 'heading' || block.place.box !== null) return [];

    const title = plainForm(withoutMarks(block.runs)).trim();
    return title ? [{ block: index, level: block.level, title }] : [];
  }),
);

/** The index of the block that an anchor names, or null if no block so far has it. */
export function blockOfAnchor(blocks: readonly Block[], anchor: string): number | null {
  const index = blocks.findIndex((block) => block.anchors.includes(anchor));
  return index < 0 ? null : index;
}

function continuesItem(block: Block | undefined, item: Block): boolean {
  if (!block?.place.reference) return false;

  const startsItem = 'marker' in block && block.marker !== null;
  return block.place.depth >= item.place.depth + Number(startsItem);
}

/** What a reference mark stands for. Sources come last, so this is null for most of a parse. */
export function sourceOf(blocks: readonly Block[], anchor: string): RichText | null {
  const start = blockOfAnchor(blocks, anchor) ?? blocks.length;
  const item = blocks[start];
  if (!item) return null;

  let end = start + 1;
  while (continuesItem(blocks[end], item)) end += 1;

  const opening = 'marker' in item ? { ...item, marker: null } : item;
  return flatten([opening, ...blocks.slice(start + 1, end)]) ?? textsOf(item).flat();
}
