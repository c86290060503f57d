import {
  categoriesInUse,
  isShort,
  promisingTopics,
  rankTopics,
  untriedTopics,
  type Outlook,
} from '@learning-feed/core/feed/demand';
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

export interface Demand extends Outlook {
  lang: Language;
  /** The reader has no card left to go to. */
  urgent: boolean;
}

export interface Supply {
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
  onReply(): void;
}

export function createSupply(needs: Needs): Supply {
  const {
    services: { random },
    wikipedia,
    lifetime,
    intake,
    allowance,
    recovery,
  } = needs;
  const flights = new Map<Source, { lang: Language; category: Category }>();
  let editions: Partial<Record<Language, Sources>> = {};

  const sourcesOf = (lang: Language): Sources =>
    (editions[lang] ??= createSources(wikipedia, lang, random));

  const fetching = (lang: Language): Category[] =>
    [...flights.values()].filter((flight) => flight.lang === lang).map(({ category }) => category);

  async function send(source: Source, category: Category, { lang, urgent }: Demand): Promise<void> {
    flights.set(source, { lang, category });

    const receive = (candidates: Candidate[]): void => {
      source.note(candidates.length, intake.fetched(candidates));
      recovery.succeeded(source.route);
    };

    await source.fetch({ urgent, signal: lifetime }).then(receive, ({ fault }: ContentError) => {
      if (lifetime.aborted) return;
      if (fault === 'missing') return receive([]);
      if (fault === 'refused') source.loosen?.();
      recovery.failed(source.route, fault);
    });

    flights.delete(source);
    if (!lifetime.aborted) needs.onReply();
  }

  /** Topic search, then the seed titles and their like, and only for an empty feed, random pages. */
  function nextSource(category: Category, demand: Demand): Source | undefined {
    const sources = sourcesOf(demand.lang);
    const isBare =
      !demand.filter && Object.values(demand.stock).every(({ length }) => length === 0);
    const ladder = [
      ...rankTopics(category, demand, random).map(sources.topic),
      ...sources.seeds[category],
      ...(isBare ? [sources.random] : []),
    ];
    return recovery.prefer(ladder.filter((source) => !source.isSpent()));
  }

  function refill(categories: readonly Category[], demand: Demand): void {
    // While requests are failing, one at a time is enough to learn when they work again.
    const limit = recovery.trouble() ? 1 : AT_ONCE;

    for (const category of categories) {
      const busy = fetching(demand.lang);
      if (busy.length >= limit || busy.includes(category) || !isShort(category, demand)) continue;

      const source = nextSource(category, demand);
      if (!source || flights.has(source)) continue;

      allowance.spend();
      void send(source, category, demand);
    }
  }

  function searchFirst(topics: readonly Topic[], demand: Demand): boolean {
    const sources = sourcesOf(demand.lang);
    const topic = topics.find((wanted) => !sources.topic(wanted).isSpent());
    if (topic) void send(sources.topic(topic), categoryOfTopic(topic), demand);
    return topic !== undefined;
  }

  return {
    refill,

    meet(demand) {
      refill(categoriesInUse(demand), demand);
      if (flights.size > 0 || recovery.isResting('topic')) return;

      if (allowance.mayTryTopic() && searchFirst(untriedTopics(demand, random), demand)) {
        allowance.topicTried();
      } else if (allowance.mayImprove() && searchFirst(promisingTopics(demand), demand)) {
        allowance.spend();
      }
    },

    isFetching: (lang) => fetching(lang).length > 0,

    renew() {
      editions = {};
    },
  };
}
