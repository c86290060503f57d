import {
  categoriesInUse,
  isShort,
  promisingTopics,
  rankTopics,
  reliefTopics,
  untriedTopics,
  type Demand,
} from '@learning-feed/core/feed/demand';
import { hasCards } from '@learning-feed/core/feed/pooled';
import type { Candidate } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { categoryOfTopic, type Topic } from '@learning-feed/core/model/topic';
import type { ContentError } from '../../../wikipedia/contentSource';
import type { FeedNeeds } from '../feedNeeds';
import type { Allowance } from './allowance';
import type { Intake } from './intake';
import type { Recovery } from './recovery';
import { createSources, type Source, type Sources } from './sources';

/** One of the gate's three places stays free for an article that the reader opens. */
const AT_ONCE = 2;

/** Chooses the requests to make, and makes them. */
export interface Fetcher {
  /** Fetches for those of the categories whose pools are short. */
  refill(categories: readonly Category[], demand: Demand): void;
  /** Refills what is short and, as far as the allowance goes, fetches what would suit better. */
  meet(demand: Demand): void;
  isFetching(lang: Language): boolean;
  /** Gives the sources that ran dry another chance. */
  renew(): void;
}

interface Needs extends FeedNeeds {
  intake: Intake;
  allowance: Allowance;
  recovery: Recovery;
  onChange(): void;
}

export function createFetcher(needs: Needs): Fetcher {
  const { wikipedia, lifetime, intake, allowance, recovery } = needs;
  const { random } = needs.services;
  const flights = new Map<Source, { lang: Language; category: Category }>();
  let editions: Partial<Record<Language, Sources>> = {};

  const sourcesOf = (lang: Language): Sources =>
    (editions[lang] ??= createSources(wikipedia, lang, random));

  const fetching = (lang: Language): Category[] =>
    [...flights.values()].filter((flight) => flight.lang === lang).map(({ category }) => category);

  async function send(source: Source, category: Category, demand: Demand): Promise<void> {
    const hadFailed = recovery.isResting(source.route);

    function receive(candidates: Candidate[]): void {
      source.note(candidates.length, intake.admit(candidates, null));
      recovery.succeeded(source.route);
    }

    function fail({ fault }: ContentError): void {
      if (fault === 'missing') return receive([]);
      if (fault === 'refused') source.loosen?.();
      // One route's first refusal says nothing of the next, so that is tried at once.
      recovery.failed(source.route, fault === 'refused' && !hadFailed);
    }

    // During a pause, only the reader's own Retry gets as far as this.
    const urgent = demand.urgent || wikipedia.pausedFor() > 0;

    flights.set(source, { lang: demand.lang, category });
    await source.fetch({ urgent, signal: lifetime }).then(receive, fail);
    flights.delete(source);
    if (!lifetime.aborted) needs.onChange();
  }

  function refill(categories: readonly Category[], demand: Demand): void {
    const isStarving = !demand.filter && !hasCards(demand.available, null);
    // While requests are failing, one at a time is enough to learn when they work again.
    const limit = recovery.trouble() ? 1 : AT_ONCE;

    for (const category of categories) {
      const busy = fetching(demand.lang);
      if (busy.length >= limit || busy.includes(category) || !isShort(category, demand)) continue;

      const topics = rankTopics(category, demand, random);
      const source = recovery.prefer(sourcesOf(demand.lang).ladder(category, topics, isStarving));
      if (!source || flights.has(source)) continue;

      allowance.spend();
      void send(source, category, demand);
    }
  }

  /** Searches the first of the topics that has anything left, and says whether there was one. */
  function search(topics: readonly Topic[], demand: Demand): boolean {
    const sources = sourcesOf(demand.lang);
    const topic = topics.find((wanted) => !sources.topic(wanted).isSpent());
    if (topic) void send(sources.topic(topic), categoryOfTopic(topic), demand);
    return topic !== undefined;
  }

  return {
    refill,

    meet(demand) {
      refill(categoriesInUse(demand), demand);
      if (fetching(demand.lang).length > 0 || recovery.isResting('topic')) return;

      if (search(reliefTopics(demand, random), demand)) {
        allowance.spend();
      } else if (allowance.mayTryTopic() && search(untriedTopics(demand, random), demand)) {
        allowance.topicTried();
      } else if (allowance.mayImprove() && search(promisingTopics(demand), demand)) {
        allowance.spend();
      }
    },

    isFetching: (lang) => fetching(lang).length > 0,

    renew() {
      editions = {};
    },
  };
}
