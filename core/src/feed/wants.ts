import type { Category } from '../model/category';
import type { Random } from '../model/random';
import { categoryOfTopic, type Topic } from '../model/topic';
import {
  categoriesInUse,
  isShort,
  promisingTopics,
  rankTopics,
  topicsForVariety,
  untriedTopics,
  type Demand,
} from './demand';
import { hasCards } from './pooled';

/** How often an untried topic goes before a promising one. */
const EXPLORING = 0.25;

/** "Did you know" lines take four requests, so they are fetched at most once in so many cards. */
const CARDS_PER_LINES = 100;

/** Cards of one category, from the first of the topics that has any. */
export interface CategoryWant {
  /** Its pool is `short`, or could be `better`, or the feed has no card at all and takes `any`. */
  kind: 'short' | 'better' | 'any';
  category: Category;
  topics: readonly Topic[];
}

/** What the feed would like a source to fetch. */
export type Want = CategoryWant | { kind: 'picks'; topics: readonly []; lacksLines: boolean };

export function isShortage(want: Want): want is CategoryWant & { kind: 'short' | 'any' } {
  return want.kind === 'short' || want.kind === 'any';
}

/** What keeps the feed going. */
export function shortages(demand: Demand, random: Random): CategoryWant[] {
  const kind = demand.filter || hasCards(demand.available, null) ? 'short' : 'any';

  return categoriesInUse(demand).flatMap((category): CategoryWant[] => {
    if (isShort(category, demand)) {
      return [{ kind, category, topics: rankTopics(category, demand, random) }];
    }
    const topics = topicsForVariety(demand, random);
    return topics.length > 0 ? [{ kind: 'better', category, topics }] : [];
  });
}

/** What would make it suit the reader better, the most promising first. */
export function improvements(demand: Demand, random: Random): CategoryWant[] {
  const [promising, untried] = [promisingTopics(demand), untriedTopics(demand, random)];
  const topics = random() < EXPLORING ? [...untried, ...promising] : [...promising, ...untried];

  return topics.map((topic) => ({
    kind: 'better',
    category: categoryOfTopic(topic),
    topics: [topic],
  }));
}

/** What the surprise slots take. It waits until the reader has other cards to look at. */
export function surprises({ filter, available }: Demand, cardsSinceLines: number): Want[] {
  if (filter || !hasCards(available, null)) return [];
  const lacksLines = available.didYouKnow.length === 0 && cardsSinceLines >= CARDS_PER_LINES;
  return [{ kind: 'picks', topics: [], lacksLines }];
}
