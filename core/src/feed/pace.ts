import { categoryOfTopic, FEED_TOPICS, type Topic } from '../model/topic';
import type { Taste } from '../taste/taste';
import { isNewcomer } from './choose';
import { needsLookup } from './pictures';
import type { Want } from './wants';

/** Each request of a search puts off the next search for better cards, by so many cards shown. */
const WAIT = { perRequest: 11, most: 55 };
/** So many requests for a newcomer's first pools put nothing off. */
const FIRST_REQUESTS = 5;

export const firstWait = (taste: Taste): number =>
  WAIT.perRequest * (isNewcomer(taste) ? -FIRST_REQUESTS : 1);

export function waitAfter({ topics: [topic] }: Want, wait: number): number {
  if (!topic) return wait;
  return Math.min(WAIT.most, wait + WAIT.perRequest * (needsLookup(topic) ? 2 : 1));
}

/** The topics that share a first request: two of a category, whose pictures both need a lookup or neither. */
export function pairOf(topic: Topic): [Topic, Topic?] {
  const topics: readonly Topic[] = FEED_TOPICS[categoryOfTopic(topic)];
  const alike = topics.filter((other) => needsLookup(other) === needsLookup(topic));
  const [first = topic, second] = alike.slice(alike.indexOf(topic) - (alike.indexOf(topic) % 2));
  return [first, second];
}
