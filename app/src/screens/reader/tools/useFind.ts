import { findInArticle, type Match } from '@learning-feed/core/article/find';
import type { Block } from '@learning-feed/core/article/model';
import type { Position } from '@learning-feed/core/reading/line';
import { useMemo, useState } from 'react';
import { lineOfMatch } from '../list/lineOfMatch';
import type { Rows } from '../list/useRows';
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

/** A search starts at the line on screen, and returns there whenever it has nothing to show. */
export function useFind(blocks: readonly Block[], { jumpTo, here }: Rows): Find {
  const [{ typed, index }, setSearch] = useState<{ typed: string | null; index: number }>({
    typed: null,
    index: 0,
  });
  /** Where the search began, once it has led away from there. */
  const [origin, setOrigin] = useState<Position | null>(null);
  const matches = useMemo(() => findInArticle(blocks, typed ?? ''), [blocks, typed]);
  const found = useMemo(() => ({ matches, current: matches[index] }), [matches, index]);

  function show(match: Match | undefined): void {
    if (match && !origin) setOrigin(here());

    if (match) jumpTo({ ...lineOfMatch(blocks, match), down: MATCH_DOWN_SCREEN });
    else if (origin) jumpTo(origin);
  }

  return {
    typed,
    found,

    type(text) {
      const all = findInArticle(blocks, text ?? '');
      const from = origin ?? here();
      const next = Math.max(
        all.findIndex((match) => match.block >= from.block),
        0,
      );

      setSearch({ typed: text, index: next });
      // Closing on a match stays with the match.
      if (text === null) setOrigin(null);
      else show(all[next]);
    },

    step(by) {
      const next = (index + by + matches.length) % matches.length || 0;
      setSearch({ typed, index: next });
      show(matches[next]);
    },
  };
}
