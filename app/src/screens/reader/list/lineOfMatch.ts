import type { Match } from '@learning-feed/core/article/find';
import type { Block } from '@learning-feed/core/article/model';
import { textsOf } from '@learning-feed/core/article/text';
import type { Position } from '@learning-feed/core/reading/line';

function shareOf(match: Match, block: Block): number {
  const text = textsOf(block).indexOf(match.runs);

  switch (block.kind) {
    case 'table':
      return (block.cells[text]?.row ?? 0) / block.rowCount;
    case 'gallery':
      return (Math.floor(text / 2) + 0.8) / Math.ceil(block.figures.length / 2);
    case 'figure':
      return 0.8;
    default:
      return match.start / Math.max(block.length, match.end);
  }
}

/** About how far down its block a match starts. */
export function lineOfMatch(blocks: readonly Block[], match: Match): Position {
  const block = blocks[match.block];
  return { block: match.block, share: block ? shareOf(match, block) : 0 };
}
