import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { seededRandom } from '../core/test/random';
import { MADE_KINDS, makingMoves } from './soak/making';
import { makeMove } from './soak/moves';
import { watchClicks } from './soak/sight';
import { createVisitor } from './soak/visitor';
import { createWays } from './soak/ways';
import { startWorld } from './soak/world';
import { signIn } from './support/account';
import { driveApp, installed } from './support/appDriver';

// The seed fixes the order of the moves and faults. What a tap finds also depends on timing.
// The default one reaches saves, both languages, an account change and both servers' faults early.
const SEED = process.env.SOAK_SEED ?? '495';
const STEPS = Number(process.env.SOAK_STEPS ?? 120);
const MOST_TRIES = 10;

test.use({ reducedMotion: 'no-preference' });

test(`soak: ${STEPS} random steps among faults, from seed ${SEED}`, async ({ page }, testInfo) => {
  expect(STEPS, 'SOAK_STEPS is a number of steps').toBeGreaterThan(0);
  test.setTimeout(testInfo.timeout + STEPS * 2000);

  const world = await startWorld(page);
  const app = await driveApp(page, world.wiki, world.gateway.url);
  await page.addInitScript(watchClicks);
  page.on('filechooser', (chooser) => chooser.element().dispatchEvent('cancel'));
  await app.onboard();
  await installed(page);
  await signIn(app, { codeFor: world.mailedCode });
  const visitor = await createVisitor(app, world);

  try {
    // Faults come once there is something of each kind to lose.
    for (const kind of MADE_KINDS) {
      for (let tries = 0; !visitor.ledger.kindsMade.has(kind); tries++) {
        expect(tries, `Tries at making a ${kind}`).toBeLessThan(MOST_TRIES);
        await makingMoves(visitor, createWays(visitor, seededRandom(`${SEED} ${kind} ${tries}`)))[
          kind
        ]();
      }
    }
    for (let move = 0; visitor.trail.length < STEPS; move++) {
      await makeMove(app, visitor, seededRandom(`${SEED} ${move}`));
    }
    await visitor.heal();
  } finally {
    const path = testInfo.outputPath('steps.txt');
    await writeFile(path, visitor.trail.join('\n'));
    await testInfo.attach('steps', { path });
    await world.close();
  }
});
