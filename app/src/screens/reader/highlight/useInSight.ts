import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SelectionStore } from '../../../stores/highlights/selectionStore';
import { lineOfMatch } from '../list/lineOfMatch';
import type { Scroller } from '../list/scroller';

/** Keeps the selection on screen as it grows, and as its tools or the keyboard take `height` away. */
export function useInSight(store: SelectionStore, scroller: Scroller, height?: number): void {
  const selection = useStore(store, (state) => state.selection);

  useEffect(() => {
    if (!selection || height === undefined) return;

    const { blocks, passage, lastResize } = selection;
    const last = lineOfMatch(blocks, { ...passage, start: passage.end });
    const first = lastResize === 'takeNext' ? last : lineOfMatch(blocks, passage);
    scroller.reveal(first, last, height);
  }, [selection, scroller, height]);
}
