import type { Demand } from '@learning-feed/core/feed/demand';
import { firstWait, waitAfter } from '@learning-feed/core/feed/pace';
import { hasCards } from '@learning-feed/core/feed/pooled';
import { improvements, shortages, surprises, type Want } from '@learning-feed/core/feed/wants';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { FeedNeeds } from '../feedNeeds';
import { createFetcher, type Fetcher } from './fetcher';
import { createIntake } from './intake';
import type { Pools } from './pools';
import { createCursors } from './sources/cursors';
import { relatedCards } from './sources/related';

/** A feed is `exhausted` when the reader has seen all that its sources have, and `empty` if they had nothing. */
export type SupplyStatus = 'loading' | 'ready' | 'offline' | 'error' | 'empty' | 'exhausted';

/** Keeps the pools filled. */
export interface Supply extends Pick<Fetcher, 'isFetching' | 'retry' | 'renew'> {
  /** Fetches what the feed lacks, or `only` a first pool for each of some categories. */
  meet(demand: Demand, only?: readonly Category[]): void;
  status(demand: Demand): SupplyStatus;
  /** Begins again from the first cards of every source, for a reader who goes round again. */
  startOver(): void;
  cardShown(): void;
  /** Takes what was listed under an article that the reader read. */
  takeRelated(from: Card, candidates: readonly Candidate[]): void;
}

interface Needs extends FeedNeeds {
  pools: Pools;
  /** Cards came in, a request failed, or a pause ended. */
  onChange(): void;
  onDailyPicks(): void;
}

export function createSupply(needs: Needs): Supply {
  const { storage, device, profile } = needs;
  const { random } = needs.services;
  const intake = createIntake(needs);
  const cursors = createCursors(storage);
  const fetcher = createFetcher({ ...needs, intake, cursors });
  let cardsToWait = firstWait(profile.getState().taste);
  let cardsShown = 0;
  const linesAskedAt = new Map<string, number>();

  function startOver(): void {
    linesAskedAt.clear();
    cursors.clear();
    fetcher.renew();
  }
  storage.onWipe(startOver);

  return {
    ...fetcher,
    startOver,
    cardShown() {
      cardsToWait = Math.max(0, cardsToWait - 1);
      cardsShown += 1;
    },
    takeRelated: (from, candidates) =>
      void fetcher.run(`${from.lang}/${from.id}`, relatedCards(intake, from, candidates)),

    meet(demand, only) {
      const { lang } = demand;
      function fetch(want: Want): boolean {
        const isSent = fetcher.fetch(want, demand);
        if (isSent) cardsToWait = waitAfter(want, cardsToWait);
        if (isSent && 'lacksLines' in want && want.lacksLines) linesAskedAt.set(lang, cardsShown);
        return isSent;
      }

      shortages(demand, random)
        .filter(({ category }) => only?.includes(category) ?? true)
        .forEach(fetch);
      if (only || fetcher.isFetching(lang)) return;

      surprises(demand, cardsShown - (linesAskedAt.get(lang) ?? -Infinity)).forEach(fetch);
      if (cardsToWait === 0) improvements(demand, random).some(fetch);
    },

    status({ lang, filter, available }) {
      if (hasCards(available, filter)) return 'ready';

      const isDue = fetcher.isFetching(lang) || !device.getState().inFront;
      const end = intake.hasHadCards(lang, filter) ? 'exhausted' : 'empty';
      return fetcher.trouble(lang) ?? (isDue ? 'loading' : end);
    },
  };
}
