import type { Match } from '@learning-feed/core/article/find';
import type { Block } from '@learning-feed/core/article/model';
import { isQuotable } from '@learning-feed/core/highlight/passage';
import { useState } from 'react';
import type { Marking } from '../highlight/markingContext';
import type { Rows } from '../list/useRows';
import { useFind, type Find } from './useFind';

type Tool = 'find' | 'textSize';

interface Tools {
  /** The tray under the article holds one at a time. */
  open: Tool | 'selection' | null;
  find: Find;
  /** Selects the sentence of the current match, if it can be highlighted. This is the keyboard's way. */
  selectMatch: (() => void) | null;
  toggle(tool: Tool): void;
  close(): void;
}

export function useTools(blocks: readonly Block[], rows: Rows, marking: Marking): Tools {
  const find = useFind(blocks, rows);
  const [sizing, setSizing] = useState(false);
  const chosen = find.typed !== null ? 'find' : sizing ? 'textSize' : null;
  const open = marking.selected ? 'selection' : chosen;

  function show(tool: Tool | null): void {
    marking.deselect();
    find.type(tool === 'find' ? '' : null);
    setSizing(tool === 'textSize');
  }

  function select({ runs, start }: Match): void {
    show(null);
    marking.selectAt(runs, start);
  }

  const match = find.found.current;
  const block = match && blocks[match.block];

  return {
    open,
    find,
    selectMatch: block && isQuotable(block, match.runs) ? () => select(match) : null,
    toggle: (tool) => show(tool === open ? null : tool),
    close: () => show(null),
  };
}
