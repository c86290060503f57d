import type { Drawing } from '@learning-feed/core/formula/portableSvg';
import { memoized } from '@learning-feed/core/model/memoized';
import { useQuery } from '@tanstack/react-query';
import { useStores } from '../../../ui/storesContext';
import { createTurns } from './turns';

/** A paragraph can hold dozens of formulas, so all of them share one queue. */
const turnsOf = memoized(createTurns);

/** Null until the formula is drawn, and if it cannot be. The first call loads the typesetter. */
export function useDrawing(mathml: string): Drawing | null {
  const inTurn = turnsOf(useStores().services.clock);
  const { data } = useQuery({
    queryKey: ['formula', mathml],
    async queryFn({ signal }) {
      const { drawFormula } = await import('@learning-feed/core/formula/draw');
      return inTurn(() => (signal.aborted ? null : drawFormula(mathml)));
    },
    staleTime: Infinity,
  });

  return data ?? null;
}
