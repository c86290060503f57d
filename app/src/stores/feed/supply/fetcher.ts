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
  /** Makes a fetch that the feed can do without, unless one of this name is under way. */
  run(name: string, lang: Language, fetch: Fetch): void;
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
  const sources = new Map<Language, CardSource[]>();
  const underWay = new Map<string, AbortController>();
  const failedAt = new Map<CardSource, number>();
  let isFailing = false;
  let isRetrying = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isFetching = (lang: Language): boolean =>
    [...underWay.keys()].some((key) => key.startsWith(`${lang}/`));
  const isOffline = (): boolean => device.getState().online === false && !isRetrying;
  const sinceFailure = (source: CardSource): number =>
    Math.abs(clock.now() - (failedAt.get(source) ?? Number.MAX_SAFE_INTEGER));

  function stopWaiting(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function wait(ms: number): void {
    timer ??= setTimeout(() => {
      stopWaiting();
      onChange();
    }, ms);
  }

  /** While all fail, they take turns: the gate's pause may outlast the time for which one is skipped. */
  function sourcesOf(lang: Language): CardSource[] {
    const ordered = sources.get(lang) ?? SOURCES.map((create) => create({ ...needs, lang }));
    sources.set(lang, ordered);
    return isFailing ? [...ordered].sort((a, b) => sinceFailure(b) - sinceFailure(a)) : ordered;
  }

  async function send(
    key: string,
    fetch: Fetch,
    urgent: boolean,
    source?: CardSource,
  ): Promise<void> {
    const canceller = new AbortController();
    const { signal } = canceller;
    underWay.set(key, canceller);

    const hasFailed = await fetch({ urgent, signal }).then(
      () => false,
      () => true,
    );
    if (signal.aborted || lifetime.aborted) return;

    underWay.delete(key);
    if (source) isFailing = hasFailed;
    if (source && hasFailed) {
      failedAt.set(source, clock.now());
      isRetrying = false;
    }
    stopWaiting();
    onChange();
  }

  function cancel(): void {
    for (const canceller of underWay.values()) canceller.abort();
    underWay.clear();
  }

  function forgetFailures(): void {
    stopWaiting();
    failedAt.clear();
    isFailing = isRetrying = false;
  }

  device.subscribe(({ online, inFront }, before) => {
    if (online !== before.online) forgetFailures();
    if (!inFront) stopWaiting();
  });
  lifetime.addEventListener('abort', stopWaiting);

  return {
    fetch(want, { lang, urgent }) {
      const key = `${lang}/${want.kind === 'picks' ? want.kind : want.category}`;
      if (lifetime.aborted || !device.getState().inFront || isOffline()) return false;
      // While requests fail, one at a time is enough to learn when they work again.
      if (underWay.has(key) || (isFailing && isFetching(lang))) return false;

      const offers = sourcesOf(lang).filter((source) => source(want));
      const source = offers.find((offering) => sinceFailure(offering) >= SKIP_MS);
      const fetch = source?.(want);
      const pause = wikipedia.pausedFor();

      if (!fetch || (pause > 0 && !isRetrying)) {
        if (offers.length > 0) wait(pause || SKIP_MS - Math.max(...offers.map(sinceFailure)));
        return false;
      }

      // The reader waits for one reply only. Failing picks say nothing of how the feed is doing.
      const isAwaited = (urgent || pause > 0) && !isFetching(lang);
      if (want.kind === 'picks') void send(key, fetch, false);
      else void send(key, fetch, isAwaited, source);
      return true;
    },

    run(name, lang, fetch) {
      if (!underWay.has(`${lang}/${name}`)) void send(`${lang}/${name}`, fetch, false);
    },

    isFetching,

    trouble(lang) {
      if (isOffline()) return 'offline';
      return (isFetching(lang) ? isFailing : timer !== undefined) ? 'error' : null;
    },

    retry() {
      cancel();
      forgetFailures();
      isRetrying = true;
    },

    renew() {
      cancel();
      sources.clear();
    },
  };
}
