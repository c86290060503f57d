import { backoffMs } from '@learning-feed/core/model/backoff';
import type { FeedNeeds } from '../feedNeeds';
import type { Route, Source } from './sources';

/** For this long after a route has failed, the routes behind it get their turn. */
const REST_MS = 60_000;

/** Decides when the feed may ask Wikipedia again, and by which route. */
export interface Recovery {
  /** When the answer is no for a while only, `wake` will be called. */
  mayAsk(): boolean;
  trouble(): 'offline' | 'error' | null;
  isResting(route: Route): boolean;
  /** The first source whose route works, or else the one that has rested longest. */
  prefer(sources: readonly Source[]): Source | undefined;
  succeeded(route: Route): void;
  /** Rests the route. Unless the fault is known to be its own, all requests pause as well. */
  failed(route: Route, isOwnFault: boolean): void;
  /** The reader asked, so until one fails, requests go out whatever the device says. */
  insist(): void;
}

export function createRecovery(
  { services, wikipedia, device, lifetime }: FeedNeeds,
  wake: () => void,
): Recovery {
  const { clock, random } = services;
  const failedAt = new Map<Route, number>();
  const pardoned = new Set<Route>();
  let failures = 0;
  let insisting = false;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function stopWaiting(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function wait(ms: number): void {
    if (lifetime.aborted || !device.getState().inFront) return;
    timer = setTimeout(() => {
      timer = null;
      wake();
    }, ms);
  }

  function startOver(): void {
    stopWaiting();
    failedAt.clear();
    failures = 0;
  }

  const restOf = (route: Route): number =>
    Math.min(REST_MS, Math.abs(clock.now() - (failedAt.get(route) ?? Infinity)));
  const isResting = (route: Route): boolean => restOf(route) < REST_MS;
  const isOffline = (): boolean => device.getState().online === false && !insisting;

  device.subscribe(({ online, inFront }, before) => {
    if (online !== before.online) {
      insisting = false;
      startOver();
    }
    if (!inFront) stopWaiting();
  });
  lifetime.addEventListener('abort', stopWaiting);

  return {
    isResting,
    prefer: (sources) => [...sources].sort((a, b) => restOf(b.route) - restOf(a.route))[0],

    mayAsk() {
      if (lifetime.aborted || timer !== null || !device.getState().inFront || isOffline())
        return false;

      const pause = insisting ? 0 : wikipedia.pausedFor();
      if (pause > 0) wait(pause);
      return pause === 0;
    },

    trouble() {
      if (isOffline()) return 'offline';
      return failures > 0 || timer !== null ? 'error' : null;
    },

    succeeded(route) {
      failures = 0;
      failedAt.delete(route);
      pardoned.delete(route);

      // The others may have failed only because everything did, so each gets one early try.
      for (const other of [...failedAt.keys()].filter((failed) => !pardoned.has(failed))) {
        failedAt.delete(other);
        pardoned.add(other);
      }
    },

    failed(route, isOwnFault) {
      failedAt.set(route, clock.now());
      if (isOwnFault || timer !== null) return;

      insisting = false;
      failures += 1;
      wait(Math.max(wikipedia.pausedFor(), backoffMs(failures, random)));
    },

    insist() {
      startOver();
      insisting = true;
    },
  };
}
