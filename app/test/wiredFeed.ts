import type { FeedItem } from '@learning-feed/core/feed/reason';
import { setImmediate as nextTask } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { seededRandom } from '../../core/test/random';
import type { Services } from '../src/platform/services';
import { isCardPage } from '../src/stores/feed/pages';
import { createWikipedia } from '../src/wikipedia/client';
import type { ContentSource } from '../src/wikipedia/contentSource';
import { startFeed, type FeedRig } from './feedRig';

type Options = Pick<Parameters<typeof startFeed>[0], 'seed' | 'settings' | 'disk'>;

export interface WiredFeed extends FeedRig {
  /** Waits until every reply is in the pools. */
  settle(): Promise<void>;
  /** Goes through so many cards, or all that there are, spending `msOn` each. */
  swipe(count: number, msOn?: (item: FeedItem) => number): Promise<FeedItem[]>;
}

/** The real client, for a site that is always within reach. */
export function clientOf(site: string, services: Pick<Services, 'fetch' | 'clock'>): ContentSource {
  const headers = { 'User-Agent': 'LearningFeed/1.0 (https://example.org)' };

  return createWikipedia({
    services: {
      ...services,
      random: seededRandom('gate'),
      wikipedia: { site, headers, imageOrigins: [] },
    },
    device: createStore(() => ({ online: true, metered: false, inFront: true, today: '' })),
    lifetime: new AbortController().signal,
  });
}

/** The feed's stores and the real client on a stand-in, for a reader who never outruns a reply. */
export function wiredFeed(site: string, options: Options = {}): WiredFeed {
  let time = 0;
  const now = (): number => time;
  const calls = new Set<unknown>();

  const client = clientOf(site, { fetch, clock: { now, utcOffset: () => 0 } });
  const wikipedia = new Proxy(client, {
    get:
      (_, route: keyof ContentSource) =>
      (...args: unknown[]) => {
        const result: unknown = Reflect.apply(client[route], client, args);
        calls.add(result);
        return result;
      },
  });
  const rig = startFeed({ wikipedia, now, ...options });

  async function settle(): Promise<void> {
    do {
      const underWay = [...calls];
      calls.clear();
      await Promise.allSettled(underWay);
      await nextTask();
    } while (calls.size > 0);
  }

  return {
    ...rig,
    settle,

    async swipe(count, msOn = () => 2000) {
      const passed: FeedItem[] = [];

      while (passed.length < count) {
        rig.feed.getState().setVisible(true);
        await settle();

        const { pages, position, turnBy } = rig.feed.getState();
        const page = pages[position];
        if (!page || !isCardPage(page)) break;

        passed.push(page);
        time += msOn(page);
        turnBy(1);
      }
      return passed;
    },
  };
}
