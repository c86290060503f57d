import { isNewcomer } from '@learning-feed/core/feed/choose';
import type { Demand } from '@learning-feed/core/feed/demand';
import { needsLookup } from '@learning-feed/core/feed/pictures';
import { hasCards } from '@learning-feed/core/feed/pooled';
import {
  improvements,
  shortages,
  surprises,
  type CategoryWant,
} from '@learning-feed/core/feed/wants';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { FeedNeeds } from '../feedNeeds';
import { createFetcher, type Fetcher } from './fetcher';
import { createIntake, hasCategory } from './intake';
import type { Pools } from './pools';
import { createCursors } from './sources/cursors';

/** A feed is `exhausted` when the reader has seen all that its sources have, and `empty` if they had nothing. */
export type SupplyStatus = 'loading' | 'ready' | 'offline' | 'error' | 'empty' | 'exhausted';

/** Each request of a search puts off the next search for better cards, by so many cards shown. */
const WAIT = { perRequest: 11, most: 55 };
/** So many requests for a newcomer's first pools put nothing off. */
const FIRST_REQUESTS = 5;
/** How famous the articles like one that was read are taken to be, for want of a rank. */
const RELATED_FAME = 0.5;

/** Keeps the pools filled. */
export interface Supply extends Pick<Fetcher, 'isFetching' | 'retry' | 'renew'> {
  /** Fetches a first pool for each of these categories, and nothing else. */
  warm(categories: readonly Category[], demand: Demand): void;
  meet(demand: Demand): void;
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
  const { storage, pools, marks, device, profile } = needs;
  const { random } = needs.services;
  const intake = createIntake(needs);
  const cursors = createCursors(storage);
  const fetcher = createFetcher({ ...needs, intake, cursors });
  let cardsToWait = WAIT.perRequest * (isNewcomer(profile.getState().taste) ? -FIRST_REQUESTS : 1);

  function search(want: CategoryWant, demand: Demand): boolean {
    const isSent = fetcher.fetch(want, demand);
    const requests = needsLookup(want.topics[0] ?? null) ? 2 : 1;
    if (isSent) cardsToWait = Math.min(WAIT.most, cardsToWait + requests * WAIT.perRequest);
    return isSent;
  }

  function startOver(): void {
    cursors.clear();
    fetcher.renew();
  }

  storage.onWipe(startOver);

  return {
    warm(categories, demand) {
      for (const want of shortages(demand, random)) {
        if (categories.includes(want.category)) search(want, demand);
      }
    },

    meet(demand) {
      for (const want of shortages(demand, random)) search(want, demand);
      if (fetcher.isFetching(demand.lang)) return;

      for (const want of surprises(demand)) fetcher.fetch(want, demand);
      if (cardsToWait === 0) {
        improvements(demand, random).some((want) => search(want, demand));
      }
    },

    status({ lang, filter, available }) {
      if (hasCards(available, filter)) return 'ready';

      const trouble = fetcher.trouble(lang);
      if (trouble) return trouble;
      if (fetcher.isFetching(lang) || !device.getState().inFront) return 'loading';
      return intake.hasHadCards(lang, filter) ? 'exhausted' : 'empty';
    },

    takeRelated(from, candidates) {
      marks.add('read', from);
      pools.remove(from);

      const origin = { kind: 'related', title: from.title } as const;
      const found = candidates.map((item) => ({ ...item, origin, fame: RELATED_FAME }));

      fetcher.run(from.id, from.lang, async (ask) => {
        const filed = await intake.categorise(found, ask);
        // A subject outside the six categories, such as economics, has only such cards near it.
        await intake.admit(from.category ? filed.filter(hasCategory) : filed, ask);
      });
    },

    cardShown() {
      cardsToWait = Math.max(0, cardsToWait - 1);
    },

    startOver,
    isFetching: fetcher.isFetching,
    retry: fetcher.retry,
    renew: fetcher.renew,
  };
}
