import { STEP_MS } from '@learning-feed/core/article/step';
import type { Clock } from '../../../platform/services';

type InTurn = <Result>(job: () => Result) => Promise<Result>;

/** Does jobs in order between frames. A phone's timers fire once a frame, so each turn does all that fit. */
export function createTurns(clock: Pick<Clock, 'now'>): InTurn {
  const waiting: (() => void)[] = [];

  function takeTurn(): void {
    const start = clock.now();
    do waiting.shift()?.();
    while (waiting.length > 0 && Math.abs(clock.now() - start) < STEP_MS);

    if (waiting.length > 0) setTimeout(takeTurn, 0);
  }

  return (job) =>
    new Promise((resolve) => {
      if (waiting.push(() => resolve(job())) === 1) setTimeout(takeTurn, 0);
    });
}
