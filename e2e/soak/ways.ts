import type { Random } from '../../core/src/model/random';
import { pick } from '../../dev/wikipedia/seeded';
import { createHand } from './gestures';
import type { Visitor } from './visitor';

export type Ways = ReturnType<typeof createWays>;

const TEXTS = ['a', 'Mar', 'the', 'İL', ' ', '123456', '"(*', '<b>%&', '🙂', 'long '.repeat(80)];
/** How long the visitor waits for a reply before doing something else. */
const PAUSE_MS = 500;

/** How the visitor gets about. A way that is barred is passed over. */
export function createWays(visitor: Visitor, random: Random) {
  const { world, step, sight, messages: t } = visitor;
  const hand = createHand(visitor, random);
  const anyOf = <T>(items: T[]) => pick(items, random);
  const anyText = () => anyOf(TEXTS);
  const skip = (ms: number) => step(`skip ${ms} ms`, () => world.skip(ms));

  /** Gives replies a moment to come, and a sheet to stop sliding. */
  function pause() {
    let last = '';
    return visitor.waitFor(({ loading, controls }) => {
      const earlier = last;
      last = JSON.stringify(controls);
      return !loading && last === earlier;
    }, PAUSE_MS);
  }

  async function goTo(tab: 'Feed' | 'Search' | 'Library' | 'Progress' | 'Settings') {
    for (let tries = 0; tries < 10; tries++) {
      const { common, quiz, account } = t();
      if (tab === 'Feed' && sight().controls.some(({ role }) => role === 'tab') && sight().feed)
        return;
      if (await hand.tap(common.tabs[tab])) return;

      const waysOut = sight().onboarded
        ? [quiz.leave, common.close, common.back]
        : [account.skip, common.continue, common.back];
      await hand.tapAny(({ role }) => role === 'checkbox');
      for (const name of waysOut) if (await hand.tap(name)) break;
    }
  }

  async function wander() {
    for (let count = 0; count < 4; count++) {
      if (random() < 0.25) await hand.turnWheel(anyOf([-600, 500, 5000]));
      if (random() < 0.3 && (await hand.type(anyText()))) await pause();
      await hand.tapAny(({ name }) => !Object.values(t().common.tabs).includes(name));
    }
  }

  async function openNextCard() {
    await goTo('Feed');
    await hand.press('ArrowDown');
    await hand.tap(t().common.open);
    await pause();
  }

  return { random, hand, anyOf, anyText, pause, skip, goTo, wander, openNextCard };
}
