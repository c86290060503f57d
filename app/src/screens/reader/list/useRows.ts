import { blockOfAnchor } from '@learning-feed/core/article/contents';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Position } from '../../../stores/articles/copies';
import type { Body } from '../loading/useBody';
import { foldsOf, rowsOf, type Fold, type Row } from './rows';
import type { Destination, Scroller } from './scroller';

/** Where a visit starts, unless at the top: the anchor of a link, or where the last one ended. */
type Start = string | Position | undefined;

export interface Rows {
  rows: readonly Row[];
  toggle(fold: Fold): void;
  /** Opens the fold that hides the line, if one does. */
  jumpTo(destination: Destination): void;
  /** The reader has taken over, and is not to be moved when more of the body arrives. */
  letGo(): void;
}

/** Null until that much of the body is parsed. */
function positionOf(start: string | Position, { blocks }: Body): Position | null {
  if (typeof start !== 'string') return start.block < blocks.length ? start : null;

  const block = blockOfAnchor(blocks, start);
  return block === null ? null : { block, share: 0 };
}

export function useRows(body: Body, scroller: Scroller, startOf: () => Start): Rows {
  const [start, setStart] = useState(startOf);
  const [openFolds, setOpenFolds] = useState<readonly number[]>([]);
  const [destination, setDestination] = useState<Destination>();
  const rows = useMemo(() => rowsOf(body, openFolds), [body, openFolds]);

  const jumpTo = useCallback(
    (line: Destination) => {
      const hides = ({ first, start, end }: Fold): boolean =>
        line.block >= start + Number(first.kind === 'box') && line.block < end;
      const fold = foldsOf(body.blocks).find(hides);

      if (fold) setOpenFolds((open) => (open.includes(fold.start) ? open : [...open, fold.start]));
      setStart(undefined);
      setDestination({ ...line });
    },
    [body.blocks],
  );

  const toggle = useCallback(({ start: fold }: Fold) => {
    setOpenFolds((open) =>
      open.includes(fold) ? open.filter((other) => other !== fold) : [...open, fold],
    );
  }, []);

  function letGo(): void {
    scroller.release();
    setStart(undefined);
    setDestination(undefined);
  }

  const startPosition = start === undefined ? null : positionOf(start, body);
  if (startPosition) jumpTo(startPosition);

  // By now the list has the rows of any fold that was opened for it. A line among the last that are
  // parsed cannot reach the top of the screen yet, so the jump is made again as the body grows.
  useEffect(() => {
    if (destination) scroller.jumpTo(destination);
  }, [scroller, destination, body]);

  return { rows, toggle, jumpTo, letGo };
}
