import type { Drawing } from '@learning-feed/core/formula/portableSvg';
import { useQuery } from '@tanstack/react-query';

let lastTurn = Promise.resolve();

/** A paragraph can hold dozens of formulas, so each is drawn in a turn of its own. */
function nextTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => new Promise((resolve) => setTimeout(resolve, 0)));
  return lastTurn;
}

/** Null until the formula is drawn, and if it cannot be. The first call loads the typesetter. */
export function useDrawing(mathml: string): Drawing | null {
  const { data } = useQuery({
    queryKey: ['formula', mathml],
    async queryFn({ signal }) {
      const { drawFormula } = await import('@learning-feed/core/formula/draw');
      await nextTurn();
      return signal.aborted ? null : drawFormula(mathml);
    },
    staleTime: Infinity,
  });

  return data ?? null;
}
