export const SHARE_THAT_COUNTS = 0.8;
export const TIME_THAT_COUNTS_MS = 60_000;
const ONE_SCREEN_MS = 10_000;

/** What is on screen of a whole article. A summary gives no sights, so only time can count it. */
export interface Sight {
  /** The share of the body that lies above the bottom of the screen. */
  progress: number;
  /** All of the body shows without scrolling. */
  fitsOneScreen: boolean;
  /** A `jump` is by the contents, by find or to a restored position. */
  cause: 'scroll' | 'jump' | 'layout';
}

/** One opening of an article. */
interface Visit {
  /** Time with the screen focused and the app in front. */
  spentMs: number;
  /** The `spentMs` since which the body has fitted on one screen. */
  fittedAtMs: number | null;
  /** The least progress since the last jump: where the reader's own scrolling set out from. */
  setOutFrom: number;
  scrolledPastMark: boolean;
}

export const NEW_VISIT: Visit = {
  spentMs: 0,
  fittedAtMs: null,
  setOutFrom: 0,
  scrolledPastMark: false,
};

export function afterTime(visit: Visit, ms: number): Visit {
  return { ...visit, spentMs: visit.spentMs + Math.max(0, ms) };
}

/** The reader has to scroll across the mark: a nudge after a jump beyond it is no reading. */
export function afterSight(visit: Visit, { progress, fitsOneScreen, cause }: Sight): Visit {
  const setOutFrom = cause === 'jump' ? progress : Math.min(visit.setOutFrom, progress);
  const crossed = setOutFrom < SHARE_THAT_COUNTS && progress >= SHARE_THAT_COUNTS;

  return {
    spentMs: visit.spentMs,
    fittedAtMs: fitsOneScreen ? (visit.fittedAtMs ?? visit.spentMs) : null,
    setOutFrom,
    scrolledPastMark: visit.scrolledPastMark || (cause === 'scroll' && crossed && !fitsOneScreen),
  };
}

/** How much longer the reader has to stay for the visit to count as a read; 0 once it does. */
export function msUntilRead({ spentMs, fittedAtMs, scrolledPastMark }: Visit): number {
  if (scrolledPastMark) return 0;

  const due = Math.min(TIME_THAT_COUNTS_MS, (fittedAtMs ?? Infinity) + ONE_SCREEN_MS);
  return Math.max(0, due - spentMs);
}
