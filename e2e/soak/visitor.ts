import assert from 'node:assert';
import type { AppDriver } from '../support/appDriver';
import { createLedger } from './belongings';
import {
  answersCountOnce,
  freshCards,
  messagesOf,
  noCrash,
  noLostNote,
  nothingTwice,
  savingSaves,
} from './checks';
import { look, type Sight } from './sight';
import type { World } from './world';

export type Visitor = Awaited<ReturnType<typeof createVisitor>>;

/** Only a fault uses all of this, so it can allow for a busy machine. */
const PATIENCE_MS = 30_000;
/** A timeout or a backoff is hurried on by this much at a time. */
const HURRY_MS = 8000;

/** Takes steps in the app, and runs every check on all that it sees. */
export async function createVisitor({ page, complaints }: AppDriver, world: World) {
  const ledger = createLedger();
  const checks = [
    noCrash(complaints),
    nothingTwice,
    freshCards(world.wiki),
    savingSaves,
    noLostNote,
    answersCountOnce,
    ledger.nothingLost,
  ];
  const trail: string[] = [];
  let sight = await page.evaluate(look);

  async function lookAgain() {
    const before = sight;
    sight = await page.evaluate(look);
    for (const check of checks) check(sight, before);
  }

  async function waitFor(wanted: (sight: Sight) => boolean, ms: number) {
    const end = Date.now() + ms;
    do await lookAgain();
    while (!wanted(sight) && Date.now() < end);
    return wanted(sight);
  }

  async function expectSoon(wanted: (sight: Sight) => boolean, problem: string) {
    assert(await waitFor(wanted, PATIENCE_MS), problem);
  }

  const isWhole = ({ controls, feed, loading }: Sight) =>
    controls.length > 0 && (!feed || ((feed.text !== '' || loading) && feed.offBy < 1));

  async function step(description: string, act: () => unknown) {
    trail.push(`${trail.length + 1}. ${new URL(page.url()).pathname}: ${description}`);
    await act();
    await expectSoon(isWhole, 'The page stays blank or half scrolled');
  }

  /** Lets time pass until there is no problem to name. */
  async function outwait(problem: () => Promise<string | null> | string | null) {
    const end = Date.now() + PATIENCE_MS;

    for (let wait = 50; ; wait *= 1.3) {
      await waitFor(() => false, wait);
      const found = await problem();
      if (!found) return;
      assert(Date.now() < end, found);
      await world.skip(HURRY_MS);
    }
  }

  function stuck() {
    const { feed, account } = messagesOf(sight);
    const { syncing, failed, offline } = account.status;
    // The feed and sync promise to try again. The reader and search wait for a tap on Retry.
    const excuse =
      [feed.offline, feed.failed].find((text) => sight.feed?.text.includes(text)) ??
      [syncing, failed, offline].find((text) => sight.text.includes(text));

    if (sight.loading) return 'A spinner or skeleton is stuck';
    if (excuse) return `The app still says "${excuse}"`;
    return sight.accessToken && sight.unsent > 0 ? 'Edits stay unsent' : null;
  }

  async function lostOnServer() {
    if (!sight.accessToken) return null;

    // Reconnecting makes the device renew the token that this check borrows.
    await world.setOffline(true);
    await world.setOffline(false);
    const lost = ledger.missingFrom(await world.rowsOnServer(sight.accessToken));
    return lost.length > 0 ? `The server lacks ${lost.join(', ')}` : null;
  }

  return {
    page,
    world,
    trail,
    step,
    waitFor,
    expectSoon,
    ledger,
    sight: () => sight,
    messages: () => messagesOf(sight),

    /** Ends every fault. The app must then recover by itself, with nothing but time. */
    async heal() {
      await step('heal', world.heal);
      await outwait(stuck);
      await outwait(lostOnServer);
    },
  };
}
