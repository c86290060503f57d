import { DAY_MS } from '../../core/src/model/calendar';
import type { Random } from '../../core/src/model/random';
import type { AppDriver } from '../support/appDriver';
import { makingMoves } from './making';
import type { Visitor } from './visitor';
import { createWays } from './ways';
import { TROUBLES } from './world';

type Weighted = [weight: number, move: () => Promise<unknown>];

const ADDRESSES = ['reader@example.com', ' Reader@Example.com ', 'other@example.com'];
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

/** Makes one move, of one step or a few. A move that finds its way barred goes on regardless. */
export function makeMove(app: AppDriver, visitor: Visitor, random: Random) {
  const { world, step, sight, messages: t } = visitor;
  const ways = createWays(visitor, random);
  const { hand, anyOf, anyText, pause, skip, goTo, wander, openNextCard } = ways;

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
    await (random() < 0.5
      ? hand.swipeCard(anyOf([-150, -150, -40, 150]))
      : hand.tap(t().feed.notInterested));
    if (random() < 0.3) await hand.press(anyOf(['ArrowDown', 'ArrowUp']));
    if (random() < 0.6) await hand.tap(t().common.undo);
  }

  async function filter() {
    await goTo('Feed');
    await hand.tapAny(({ role }) => role === 'radio');
  }

  async function read() {
    for (let count = anyOf([1, 1, 1, 5]); count > 0; count--) {
      await openNextCard();
      await skip(61_000);
    }
    await wander();
  }

  async function search() {
    await goTo('Search');
    await hand.type(anyText());
    await skip(300);
    await pause();
    await wander();
  }

  async function tidyLibrary() {
    await goTo('Library');
    if (random() < 0.5) await hand.tapAny(({ name }) => /\d/.test(name));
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

  const moves: Weighted[] = [
    [8, browse],
    [6, wander],
    [3, filter],
    [2, dismiss],
    [2, read],
    [1, search],
    [2, tidyLibrary],
    ...Object.values(makingMoves(visitor, ways)).map((move): Weighted => [2, move]),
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
