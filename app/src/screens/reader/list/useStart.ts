import { blockOfAnchor } from '@learning-feed/core/article/contents';
import { findLine } from '@learning-feed/core/reading/landmarks';
import type { Position } from '@learning-feed/core/reading/line';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { PlaceStore } from '../../../stores/visit/placeStore';
import type { Body } from '../loading/useBody';
import type { Destination } from './scroller';
import type { Rows } from './useRows';

/** A link's anchor or a highlight's line. Null for none, and undefined while it is being looked up. */
export type StartAnchor = string | Destination | null | undefined;

/**
 * Starts a visit at its link's anchor, or else where the last one ended. A reader who has moved
 * by then is left alone. Gives the last visit's place for as long as it is on offer instead.
 */
export function useStart(
  anchor: StartAnchor,
  { blocks, status }: Body,
  place: PlaceStore,
  { hasMoved, jumpTo }: Rows,
): Position | null {
  const lastLine = useStore(place, (state) => state.lastLine);
  const whole = status === 'done';
  const last = useMemo(
    () => lastLine && findLine(blocks, lastLine, whole),
    [blocks, lastLine, whole],
  );

  useLayoutEffect(() => {
    if (hasMoved || anchor === undefined) return;
    if (anchor !== null && typeof anchor === 'object') return jumpTo(anchor);

    const block = anchor === null ? null : blockOfAnchor(blocks, anchor);
    if (block !== null) {
      jumpTo({ block, share: 0 });
    } else if (last && (anchor === null || whole)) {
      jumpTo(last);
      place.getState().dropLastLine();
    }
  }, [anchor, blocks, whole, last, hasMoved, jumpTo, place]);

  return hasMoved ? last : null;
}
