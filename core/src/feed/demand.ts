import { CATEGORIES, type Category } from '../model/category';
import type { Language } from '../model/language';
import { sum } from '../model/numbers';
import type { Random } from '../model/random';
import { FEED_TOPICS, type Topic } from '../model/topic';
import { isSure } from '../taste/leanings';
import type { Profile } from '../taste/profile';
import { appealOf, opinionOf, type Taste } from '../taste/taste';
import { topicTrait } from '../taste/traits';
import type { Available } from './pooled';
import { BATCH_SIZE } from './slots';

/** A pool is short when it holds fewer than this besides its part of a batch. */
const RESERVE = 2;
/** Cards of less appeal do not count towards that, until the pool is large: more would be no better. */
const UNWELCOME = -1;
const LARGE_POOL = 30;
/** The most cards kept of a topic. Those drawn but unseen are among them, and a pool must still get large. */
export const POOL_SIZE = LARGE_POOL + 2 * BATCH_SIZE;
/** A category with at least this part of the feed deserves several topics at a time. */
const MAJOR_SHARE = 0.12;
/** A sure liking or a second topic is worth a request readily; anything else, only for a clear gain. */
const EAGERNESS = 0.2;
const CAUTION = 0.35;
/** Only some of a topic's cards have a liked word. */
const WORD_ODDS = 0.6;
/** Against a topic, for each of its cards that is pooled already. */
const ALREADY_POOLED = 0.02;
const CHANCE = 0.3;

/** What the reader's feed draws on at this moment. */
export interface Demand {
  lang: Language;
  profile: Profile;
  filter: Category | null;
  available: Available;
  /** The reader has no card left to go to. */
  urgent: boolean;
}

function shareOf(category: Category, { profile: { weights }, filter }: Demand): number {
  if (filter) return Number(category === filter);
  return weights[category] / sum(Object.values(weights));
}

/** The categories that the feed draws from, the likeliest first. */
export function categoriesInUse(demand: Demand): Category[] {
  return CATEGORIES.filter((category) => shareOf(category, demand) > 0).sort(
    (a, b) => shareOf(b, demand) - shareOf(a, demand),
  );
}

export function isShort(category: Category, demand: Demand): boolean {
  const pool = demand.available[category];
  if (pool.length >= LARGE_POOL) return false;

  const welcome = pool.filter(({ card }) => appealOf(demand.profile.taste, card) > UNWELCOME);
  return welcome.length < RESERVE + BATCH_SIZE * shareOf(category, demand);
}

function countOf(topic: Topic, category: Category, available: Available): number {
  return available[category].filter(({ card }) => card.topic === topic).length;
}

/** A category's topics, the one most worth fetching first. */
export function rankTopics(
  category: Category,
  { profile, available }: Demand,
  random: Random,
): Topic[] {
  const promiseOf = (topic: Topic): number => {
    const { liking, doubt } = opinionOf(profile.taste, topicTrait(topic));
    return (
      liking +
      Math.sqrt(doubt) +
      CHANCE * random() -
      ALREADY_POOLED * countOf(topic, category, available)
    );
  };

  return FEED_TOPICS[category]
    .map((topic) => ({ topic, promise: promiseOf(topic) }))
    .sort((a, b) => b.promise - a.promise)
    .map(({ topic }) => topic);
}

/** What a filtered feed needs when its pool is too much of one topic to avoid three in a row. */
export function topicsForVariety(demand: Demand, random: Random): Topic[] {
  const { filter, available } = demand;
  if (!filter) return [];

  const fills = (topic: Topic): boolean =>
    available[filter].length - countOf(topic, filter, available) < BATCH_SIZE / 3;
  const others = rankTopics(filter, demand, random).filter((topic) => !fills(topic));
  return others.length < FEED_TOPICS[filter].length ? others : [];
}

/** Topics of the reader's main categories that have never had their chance. */
export function untriedTopics(demand: Demand, random: Random): Topic[] {
  const { profile, available } = demand;

  return CATEGORIES.filter((category) => shareOf(category, demand) >= MAJOR_SHARE)
    .sort((a, b) => available[a].length - available[b].length)
    .flatMap((category) =>
      rankTopics(category, demand, random).filter(
        (topic) => !profile.taste.opinions[topic] && countOf(topic, category, available) === 0,
      ),
    );
}

/** For each topic with something that the reader surely likes: the appeal of its better cards. */
function hopesOf(taste: Taste): Map<Topic, number> {
  const hopes = new Map<Topic, number>();

  for (const opinion of Object.values(taste.opinions)) {
    const { word, topic, liking } = opinion;
    if (!topic || liking < 0 || !isSure(opinion)) continue;

    const hope = opinionOf(taste, topicTrait(topic)).liking + (word ? WORD_ODDS * liking : 0);
    hopes.set(topic, Math.max(hope + EAGERNESS, hopes.get(topic) ?? 0));
  }
  return hopes;
}

/** Topics whose fresh cards should beat what is pooled, the greatest gain first. */
export function promisingTopics(demand: Demand): Topic[] {
  const { taste } = demand.profile;
  const hopes = hopesOf(taste);

  const gains = categoriesInUse(demand).flatMap((category) => {
    const share = shareOf(category, demand);
    const cards = demand.available[category].map(({ card }) => card);
    const appeals = cards.map((card) => appealOf(taste, card)).sort((a, b) => b - a);
    const afterNextBatch = appeals[Math.floor(BATCH_SIZE * share)] ?? 0;
    const topics = new Set(cards.map(({ topic }) => topic));
    const isMonotonous = share >= MAJOR_SHARE && topics.size < 2;

    return FEED_TOPICS[category].map((topic) => {
      const known = taste.opinions[topic];
      const addsVariety = known && isMonotonous && !topics.has(topic);
      const guess = (known?.liking ?? 0) + (addsVariety ? EAGERNESS : -CAUTION);
      return { topic, gain: share * ((hopes.get(topic) ?? guess) - afterNextBatch) };
    });
  });

  return gains
    .filter(({ gain }) => gain > 0)
    .sort((a, b) => b.gain - a.gain)
    .map(({ topic }) => topic);
}
