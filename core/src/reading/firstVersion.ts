import type { Block } from '../article/model';

// Version 1 of the device's records names a block by its index alone. Its count leaves out charts
// and omissions, and has an introduction's notes and boxes straight after the first paragraph.

const isCounted = (block: Block): boolean =>
  block.kind !== 'chart' && !(block.kind === 'caption' && block.runs[0]?.kind === 'omission');

const isProse = ({ kind, place }: Block): boolean =>
  place.box === null && ['paragraph', 'equation', 'item'].includes(kind);

/** The index among these blocks of the one that version 1 stored as `index`. */
export function blockOfFirstVersion(blocks: readonly Block[], index: number): number {
  const counted = blocks.filter(isCounted);
  const heading = counted.findIndex(({ kind, place }) => kind === 'heading' && place.box === null);
  const end = heading < 0 ? counted.length : heading;
  const proseEnd = counted.slice(0, end).map(isProse).lastIndexOf(true) + 1;

  if (proseEnd > 0) counted.splice(1, 0, ...counted.splice(proseEnd, end - proseEnd));

  const block = counted[index];
  return block ? blocks.indexOf(block) : blocks.length - 1;
}
