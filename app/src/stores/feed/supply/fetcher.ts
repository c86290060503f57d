import type { Demand } from '@learning-feed/core/feed/demand';
import type { Want } from '@learning-feed/core/feed/wants';
import type { Language } from '@learning-feed/core/model/language';
import { editorsPicks } from './sources/editorsPicks';
import { likeSeeds, randomPage, seedTitles } from './sources/fallbacks';
import { randomSearch } from './sources/randomSearch';
import { rankedSearch } from './sources/rankedSearch';
import type { CardSource, Fetch, SourceNeeds } from './sources/source';

/** A want goes to the first of these that has something for it. */
const SOURCES = [editorsPicks, rankedSearch, randomSearch, seedTitles, likeSeeds, randomPage];
/** For this long after a source has failed, those behind it get their turn. */
const SKIP_MS = 20_000;

/** Takes each want to a source. How fast requests go out, and how long to back off, is up to the gate. */
export interface Fetcher {
  /** Says whether a source took it. */
  fetch(want: Want, demand: Demand): boolean;
  /** Makes a fetch that the feed can do without. */
  run(key: `${Language}/${string}`, fetch: Fetch): Promise<void>;
  isFetching(lang: Language): boolean;
  trouble(lang: Language): 'offline' | 'error' | null;
  /** The reader asked, so until one fails, requests go out whatever the device says. */
  retry(): void;
  /** Drops what is under way, and gives the sources that ran dry another chance. */
  renew(): void;
}

export function createFetcher(needs: Omit<SourceNeeds, 'lang'> & { onChange(): void }): Fetcher {
  const { wikipedia, device, lifetime, onChange } = needs;
  const { clock } = needs.services;
  const underWay = new Map<string, AbortController>();
  const failedAt = new Map<CardSource, number>();
  let sources: Partial<Record<Language, CardSource[]>> = {};
  let state: 'working' | 'failing' | 'retrying' = 'working';
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isFetching = (lang: Language): boolean =>
    [...underWay.keys()].some((key) => key.startsWith(`${lang}/`));
  const isOffline = (): boolean => device.getState().online === false && state !== 'retrying';
  const sinceFailure = (source: CardSource): number =>
    Math.abs(clock.now() - (failedAt.get(source) ?? Number.MAX_SAFE_INTEGER));

  function stopWaiting(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function goOn(): void {
    stopWaiting();
    onChange();
  }

  async function run(
    key: string,
    fetch: Fetch,
    urgent = false,
    source?: CardSource,
  ): Promise<void> {
    if (underWay.has(key)) return;
    const canceller = new AbortController();
    const { signal } = canceller;
    underWay.set(key, canceller);

    const [{ status }] = await Promise.allSettled([fetch({ urgent, signal })]);
    if (signal.aborted || lifetime.aborted) return;

    if (source && status === 'rejected') {
      // A second failure in a row drops the fetches that wait, or each would fail in its turn.
      if (state === 'failing') cancel();
      failedAt.set(source, clock.now());
      state = 'failing';
    } else if (source && state === 'failing') state = 'working';
    underWay.delete(key);
    goOn();
  }

  function cancel(): void {
    for (const canceller of underWay.values()) canceller.abort();
    underWay.clear();
  }

  function forgetFailures(next: typeof state): void {
    stopWaiting();
    failedAt.clear();
    state = next;
  }

  device.subscribe(({ online, inFront }, before) => {
    if (online !== before.online) forgetFailures('working');
    if (!inFront) stopWaiting();
  });
  lifetime.addEventListener('abort', stopWaiting);

  return {
    run,
    isFetching,

    fetch(want, { lang, urgent }) {
      const key = `${lang}/${want.kind === 'picks' ? want.kind : want.category}`;
      if (lifetime.aborted || !device.getState().inFront || isOffline()) return false;
      // While requests fail, one at a time is enough to learn when they work again.
      if (underWay.has(key) || (state === 'failing' && isFetching(lang))) return false;

      sources[lang] ??= SOURCES.map((create) => create({ ...needs, lang }));
      const offers = sources[lang].filter((source) => source(want));
      // And the sources take turns, since the gate's pause may outlast the time for which one is skipped.
      if (state === 'failing') offers.sort((a, b) => sinceFailure(b) - sinceFailure(a));

      const source = offers.find((offering) => sinceFailure(offering) >= SKIP_MS);
      const fetch = source?.(want);
      const pause = wikipedia.pausedFor();
      if (!fetch || (pause > 0 && state !== 'retrying')) {
        const wait = pause || SKIP_MS - Math.max(...offers.map(sinceFailure));
        if (offers.length > 0) timer ??= setTimeout(goOn, wait);
        return false;
      }

      // The reader waits for one reply only. Failing picks say nothing of how the feed is doing.
      if (want.kind === 'picks') void run(key, fetch);
      else void run(key, fetch, (urgent || pause > 0) && !isFetching(lang), source);
      return true;
    },

    trouble(lang) {
      if (isOffline()) return 'offline';
      return (isFetching(lang) ? state === 'failing' : timer !== undefined) ? 'error' : null;
    },

    retry() {
      cancel();
      forgetFailures('retrying');
    },

    renew() {
      cancel();
      sources = {};
    },
  };
}
