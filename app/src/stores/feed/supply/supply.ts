import type { Demand } from '@learning-feed/core/feed/demand';
import { hasCards } from '@learning-feed/core/feed/pooled';
import type { Category } from '@learning-feed/core/model/category';
import type { Marks } from '../../profile/marks';
import type { FeedNeeds } from '../feedNeeds';
import { createAllowance } from './allowance';
import { createDaily } from './daily';
import { createFetcher, type Fetcher } from './fetcher';
import { createIntake, type Intake } from './intake';
import type { Pools } from './pools';
import { createRecovery } from './recovery';

export type SupplyStatus = 'loading' | 'ready' | 'offline' | 'error' | 'empty';

/** Keeps the pools filled. */
interface Supply extends Pick<Fetcher, 'isFetching' | 'renew'> {
  /** Fetches a first pool for each of these categories, and nothing else. */
  warm(categories: readonly Category[], demand: Demand): void;
  meet(demand: Demand): void;
  status(demand: Demand): SupplyStatus;
  /** The reader asked to try again. */
  retry(): void;
  /** Begins again from the first cards of every source, for a reader who goes round again. */
  startOver(): void;
  cardShown(): void;
  takeRelated: Intake['admitRelated'];
}

interface Needs extends FeedNeeds {
  pools: Pools;
  marks: Marks;
  /** A reply came in, or a pause ended. */
  onChange(): void;
  onDailyPicks(): void;
}

export function createSupply(needs: Needs): Supply {
  const intake = createIntake(needs);
  const allowance = createAllowance(needs.storage);
  const recovery = createRecovery(needs, needs.onChange);
  const fetcher = createFetcher({ ...needs, intake, allowance, recovery });
  const fetchDaily = createDaily({ ...needs, intake });

  return {
    warm(categories, demand) {
      if (recovery.mayAsk()) fetcher.refill(categories, demand);
    },

    meet(demand) {
      if (!recovery.mayAsk()) return;
      fetcher.meet(demand);
      if (!fetcher.isFetching(demand.lang)) void fetchDaily(demand.lang);
    },

    status({ lang, filter, available }) {
      if (hasCards(available, filter)) return 'ready';

      const isDue = fetcher.isFetching(lang) || !needs.device.getState().inFront;
      return recovery.trouble() ?? (isDue ? 'loading' : 'empty');
    },

    isFetching: fetcher.isFetching,
    renew: fetcher.renew,
    retry: recovery.insist,
    startOver: fetcher.renew,
    cardShown: () => allowance.cardShown(false),
    takeRelated: intake.admitRelated,
  };
}
