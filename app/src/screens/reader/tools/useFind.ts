import { findInArticle, type Match } from '@learning-feed/core/article/find';
import type { Block } from '@learning-feed/core/article/model';
import { textsOf } from '@learning-feed/core/article/text';
import { useMemo, useState } from 'react';
import type { Destination } from '../list/scroller';
import type { Found } from '../pageContext';

/** Leaves the lines before a match in sight, and the match clear of the keyboard. */
const MATCH_DOWN_SCREEN = 0.3;

export interface Find {
  /** Null while the find bar is closed. */
  typed: string | null;
  found: Found;
  type(text: string | null): void;
  step(by: 1 | -1): void;
}

/** About how far down its block a match lies. */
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

export function useFind(
  blocks: readonly Block[],
  jumpTo: (destination: Destination) => void,
): Find {
  const [{ typed, index }, setSearch] = useState<{ typed: string | null; index: number }>({
    typed: null,
    index: 0,
  });
  const matches = useMemo(() => findInArticle(blocks, typed ?? ''), [blocks, typed]);
  const found = useMemo(() => ({ matches, current: matches[index] }), [matches, index]);

  function show(match: Match | undefined): void {
    const block = match && blocks[match.block];
    if (block)
      jumpTo({ block: match.block, share: shareOf(match, block), down: MATCH_DOWN_SCREEN });
  }

  return {
    typed,
    found,

    type(text) {
      setSearch({ typed: text, index: 0 });
      show(findInArticle(blocks, text ?? '')[0]);
    },

    step(by) {
      const next = (index + by + matches.length) % matches.length || 0;
      setSearch({ typed, index: next });
      show(matches[next]);
    },
  };
}
