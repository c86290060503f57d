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
