import { covering, UNREAD, type Coverage } from './coverage';

export const SHARE_THAT_COUNTS = 0.8;
export const TIME_THAT_COUNTS_MS = 60_000;
const ONE_SCREEN_MS = 10_000;

/** What is on screen of a whole article. A summary gives no sights, so only time can count it. */
export interface Sight {
  /** The share of the body that lies above the bottom of the screen. */
  progress: number;
  /** The share that lies above its top. */
  above: number;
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
  /** The last sight, and the `spentMs` of the jump that led to it. */
  sight: Sight | null;
  arrivedAtMs: number;
  /** What the reader scrolled through, or stayed on. */
  read: Coverage;
}

export const NEW_VISIT: Visit = {
  spentMs: 0,
  fittedAtMs: null,
  setOutFrom: 0,
  scrolledPastMark: false,
  sight: null,
  arrivedAtMs: 0,
  read: UNREAD,
};

export function afterTime(visit: Visit, ms: number): Visit {
  const { sight, arrivedAtMs, read } = visit;
  const spentMs = visit.spentMs + Math.max(0, ms);
  const hasStayed = sight !== null && spentMs - arrivedAtMs >= ONE_SCREEN_MS;

  return {
    ...visit,
    spentMs,
    read: hasStayed ? covering(read, sight.above, sight.progress) : read,
  };
}

function readAfter({ sight: before, read }: Visit, { above, progress, cause }: Sight): Coverage {
  const movedOn = above > (before?.above ?? 0) || progress > (before?.progress ?? 0);
  return cause === 'scroll' && movedOn ? covering(read, before?.above ?? 0, progress) : read;
}

/** The reader has to scroll across the mark: a nudge after a jump beyond it is no reading. */
export function afterSight(visit: Visit, sight: Sight): Visit {
  const { progress, fitsOneScreen, cause } = sight;
  const setOutFrom = cause === 'jump' ? progress : Math.min(visit.setOutFrom, progress);
  const crossed = setOutFrom < SHARE_THAT_COUNTS && progress >= SHARE_THAT_COUNTS;

  return {
    spentMs: visit.spentMs,
    fittedAtMs: fitsOneScreen ? (visit.fittedAtMs ?? visit.spentMs) : null,
    setOutFrom,
    scrolledPastMark: visit.scrolledPastMark || (cause === 'scroll' && crossed && !fitsOneScreen),
    sight,
    arrivedAtMs: cause === 'jump' || !visit.sight ? visit.spentMs : visit.arrivedAtMs,
    read: readAfter(visit, sight),
  };
}

/** How much longer the reader has to stay for the visit to count as a read; 0 once it does. */
export function msUntilRead({ spentMs, fittedAtMs, scrolledPastMark }: Visit): number {
  if (scrolledPastMark) return 0;

  const due = Math.min(TIME_THAT_COUNTS_MS, (fittedAtMs ?? Infinity) + ONE_SCREEN_MS);
  return Math.max(0, due - spentMs);
}

/** How near the visit is to counting, from 0 to 1, by the rule that is furthest along. */
export function nearnessOf(visit: Visit): number {
  const { sight, setOutFrom, spentMs } = visit;
  const wait = msUntilRead(visit);
  if (wait === 0) return 1;

  const canCross =
    sight && !sight.fitsOneScreen && Math.max(setOutFrom, sight.progress) < SHARE_THAT_COUNTS;
  return Math.max(spentMs / (spentMs + wait), canCross ? sight.progress / SHARE_THAT_COUNTS : 0);
}
