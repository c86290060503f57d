import type { FeedItem } from '@learning-feed/core/feed/reason';
import { isCardPage } from '../src/stores/feed/pages';
import { createCannedContent } from './cannedContent';
import { startFeed, type FeedRig } from './feedRig';

const rigs: FeedRig[] = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  for (const rig of rigs.splice(0)) rig.stop();
  jest.useRealTimers();
});

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The feed under jest's clock until the test ends, with a reader's thumb. */
export function openFeed({
  wikipedia = createCannedContent(),
  ...options
}: Partial<Parameters<typeof startFeed>[0]> = {}) {
  const rig = startFeed({ wikipedia, now: () => Date.now(), ...options });
  rigs.push(rig);

  const state = rig.feed.getState;
  const cards = () => state().pages.filter(isCardPage);
  const current = () => [state().pages[state().position]].find(isCardPage);

  /** Lets replies arrive and shows the card that the feed is at. */
  async function look() {
    await pass();
    state().setVisible(true);
    await pass();
    return current();
  }

  /** Spends `ms` on each of so many cards, or on all that there are, and returns them. */
  async function swipe(count: number, ms = 500) {
    const passed: FeedItem[] = [];
    while (passed.length < count && (await look())) {
      passed.push(current());
      await pass(ms);
      state().turnBy(1);
    }
    await pass();
    return passed;
  }

  return {
    ...rig,
    wikipedia,
    state,
    cards,
    current,
    undo: () => rig.notices.getState().undo(),
    look,
    swipe,
    learned: () => rig.profile.getState().exportProfile(),
  };
}
