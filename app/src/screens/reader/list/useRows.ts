import type { Position } from '@learning-feed/core/reading/line';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Body } from '../loading/useBody';
import { foldsOf, rowsOf, type Fold, type Row } from './rows';
import { TITLE, type Destination, type Scroller } from './scroller';

export interface Rows {
  rows: readonly Row[];
  /** Whether the article has been scrolled or jumped in since it opened. */
  hasMoved: boolean;
  /** The line at the top of the screen. */
  here(): Position;
  toggle(fold: Fold): void;
  /** Opens the fold that hides the line, if one does. */
  jumpTo(destination: Destination): void;
  /** The reader has taken over, and is not to be moved when more of the body arrives. */
  letGo(): void;
}

export function useRows(body: Body, scroller: Scroller): Rows {
  const [hasMoved, setMoved] = useState(false);
  const [openFolds, setOpenFolds] = useState<readonly number[]>([]);
  const [destination, setDestination] = useState<Destination>();
  const rows = useMemo(() => rowsOf(body, openFolds), [body, openFolds]);

  const jumpTo = useCallback(
    (line: Destination) => {
      const hides = ({ first, start, end }: Fold): boolean =>
        line.block >= start + Number(first.kind === 'box') && line.block < end;
      const fold = foldsOf(body.blocks).find(hides);

      if (fold) setOpenFolds((open) => (open.includes(fold.start) ? open : [...open, fold.start]));
      setMoved(true);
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
    setMoved(true);
    setDestination(undefined);
  }

  // By now the list has the rows of any fold that was opened for it. A line among the last that are
  // parsed cannot reach the top of the screen yet, so the jump is made again as the body grows.
  useEffect(() => {
    if (destination) scroller.jumpTo(destination);
  }, [scroller, destination, body]);

  const here = useCallback(() => scroller.top() ?? TITLE, [scroller]);

  return { rows, hasMoved, here, toggle, jumpTo, letGo };
}
