import { DAY_MS } from '../../core/src/model/calendar';
import type { Random } from '../../core/src/model/random';
import { pick } from '../../dev/wikipedia/seeded';
import type { AppDriver } from '../support/appDriver';
import { createHand } from './gestures';
import type { Visitor } from './visitor';
import { TROUBLES } from './world';

const ADDRESSES = ['reader@example.com', ' Reader@Example.com ', 'other@example.com'];
const TEXTS = ['a', 'Mar', 'the', 'İL', ' ', '123456', '"(*', '<b>%&', '🙂', 'long '.repeat(80)];
const KEYS = [
  'Tab',
  'Shift+Tab',
  'Enter',
  'Space',
  'Escape',
  'ArrowUp',
  'PageDown+Tab',
  'End',
  'Home',
];
const SKIPS_MS = [5000, 61_000, 20 * 60_000, DAY_MS, 3 * DAY_MS];
/** How long the visitor waits for a reply before doing something else. */
const PAUSE_MS = 500;

/** Makes one move, of one step or a few. A move that finds its way barred goes on regardless. */
export function makeMove(app: AppDriver, visitor: Visitor, random: Random) {
  const { world, step, sight, messages: t } = visitor;
  const hand = createHand(visitor, random);
  const anyOf = <T>(items: T[]) => pick(items, random);
  const pause = () => visitor.waitFor(({ loading }) => !loading, PAUSE_MS);
  const skip = (ms: number) => step(`skip ${ms} ms`, () => world.skip(ms));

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
      if (random() < 0.3 && (await hand.type(anyOf(TEXTS)))) await pause();
      await hand.tapAny(({ name }) => !Object.values(t().common.tabs).includes(name));
    }
  }

  async function browse() {
    await goTo('Feed');
    for (let count = 0; count < 3; count++) {
      await anyOf([
        () => hand.swipe(anyOf([250, 250, 20, -250])),
        () => hand.turnWheel(anyOf([120, 2000, -120])),
        () => hand.press('ArrowDown', anyOf([1, 2, 12])),
        hand.tapWhileTurning,
      ])();
      if (random() < 0.4) await hand.tap(t().library.save);
    }
  }

  async function dismiss() {
    await goTo('Feed');
    await (random() < 0.5 ? hand.swipeLeft() : hand.tap(t().feed.notInterested));
    if (random() < 0.3) await hand.press(anyOf(['ArrowDown', 'ArrowUp']));
    if (random() < 0.6) await hand.tap(t().common.undo);
  }

  async function filter() {
    await goTo('Feed');
    await hand.tapAny(({ role }) => role === 'radio');
  }

  async function read() {
    for (let count = anyOf([1, 1, 1, 5]); count > 0; count--) {
      await goTo('Feed');
      await hand.press('ArrowDown');
      await hand.tap(t().common.open);
      await pause();
      await skip(61_000);
    }
    await wander();
  }

  async function search() {
    await goTo('Search');
    await hand.type(anyOf(TEXTS));
    await skip(300);
    await pause();
    await wander();
  }

  async function tidyLibrary() {
    await goTo('Library');
    await hand.swipeAside();
    await wander();
  }

  async function answerQuestions() {
    const { quiz, common } = t();
    await goTo('Progress');
    await hand.tapAny(({ name }) => name.startsWith(quiz.quiz) || name.startsWith(quiz.review));

    while (random() < 0.9 && sight().controls.some(({ name }) => name === common.continue)) {
      await hand.tapAny(({ name }) => name !== common.close);
      await hand.tap(common.continue);
    }
  }

  async function tapSetting(...names: string[]) {
    const tap = () => hand.tapAny(({ name }) => names.includes(name));
    await goTo('Settings');
    for (const pixels of [-2000, 500]) {
      if (await tap()) return;
      await hand.turnWheel(pixels);
    }
    await tap();
  }

  async function signIn() {
    const { account } = t();
    if (sight().accessToken) await signOut();
    await tapSetting(account.signIn);
    await hand.tap(account.changeAddress);
    await hand.type(anyOf(ADDRESSES));
    await hand.tap(account.sendCode);
    await pause();
    await hand.type(world.mailedCode());
    await pause();
    await hand.tap(anyOf([account.merge, account.merge, account.fresh]));
    await hand.tap(account.erase);
  }

  async function signOut() {
    const { account } = t();
    await tapSetting(anyOf([account.signOut, account.signOut, account.delete]));
    await hand.tapAny(({ name }) => [account.signOutAnyway, account.deleteForGood].includes(name));
  }

  /** Offline, the browser has only the first page in its cache. */
  function restart() {
    const path = sight().online ? anyOf(['/', new URL(app.page.url()).pathname]) : '/';
    return step(`restart at ${path}`, () => app.launch(path));
  }

  function trouble(server: 'wiki' | 'gateway') {
    const behaviour = { ...anyOf(TROUBLES), times: anyOf([2, Infinity, Infinity]) };
    return step(`${server} is ${behaviour.fault ?? 'slow'} × ${behaviour.times}`, () =>
      world[server].behave(behaviour),
    );
  }

  const moves: [weight: number, move: () => Promise<unknown>][] = [
    [8, browse],
    [6, wander],
    [3, filter],
    [2, dismiss],
    [2, read],
    [1, search],
    [1, tidyLibrary],
    [1, answerQuestions],
    [1, () => goTo(anyOf(['Progress', 'Settings'])).then(wander)],
    [2, () => tapSetting(sight().language === 'en' ? 'Türkçe' : 'English')],
    [1, () => tapSetting(...Object.values(t().settings.themes))],
    [2, signIn],
    [3, () => hand.press(anyOf(KEYS))],
    [2, () => skip(anyOf(SKIPS_MS))],
    [3, restart],
    [1, () => step('go offline', () => world.setOffline(true))],
    [4, () => trouble('wiki')],
    [2, () => trouble('gateway')],
    [5, visitor.heal],
  ];
  return anyOf(moves.flatMap(([weight, move]) => Array(weight).fill(move)))();
}
