import type { Block } from '@learning-feed/core/article/model';
import { useState } from 'react';
import type { Rows } from '../list/useRows';
import { useFind, type Find } from './useFind';

type Tool = 'find' | 'textSize';

interface Tools {
  /** The tray under the article holds one at a time. */
  open: Tool | null;
  find: Find;
  toggle(tool: Tool): void;
  close(): void;
}

export function useTools(blocks: readonly Block[], rows: Rows): Tools {
  const find = useFind(blocks, rows);
  const [sizing, setSizing] = useState(false);
  const open = find.typed !== null ? 'find' : sizing ? 'textSize' : null;

  function show(tool: Tool | null): void {
    find.type(tool === 'find' ? '' : null);
    setSizing(tool === 'textSize');
  }

  return {
    open,
    find,
    toggle: (tool) => show(tool === open ? null : tool),
    close: () => show(null),
  };
}
