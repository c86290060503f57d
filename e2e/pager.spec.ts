import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true, reducedMotion: 'no-preference' });

/** Learns the first titles, and comes back to the first card. */
async function firstTitles(app: AppDriver) {
  await app.start();
  const titles = [await app.cardTitle()];
  while (titles.length < 6) titles.push(await app.swipe());
  for (let card = 1; card < 6; card++) await app.page.keyboard.press('ArrowUp');
  await restsOn(app, titles[0]);
  return titles;
}

async function restsOn(app: AppDriver, title: string) {
  await expect(app.card.getByRole('heading')).toHaveText(title);
  await expect.poll(async () => Math.round(Math.abs((await app.card.boundingBox())!.y))).toBe(0);
}

test('every gesture moves exactly one card', async ({ app, page }) => {
  const titles = await firstTitles(app);
  const devtools = await page.context().newCDPSession(page);
  const at = { x: 200, y: 560 };

  await page.mouse.move(at.x, at.y);
  await page.mouse.wheel(0, 120);
  await restsOn(app, titles[1]);

  const start = Date.now() / 1000 + 1;
  for (let tick = 0; tick < 30; tick++) {
    const inertia = { deltaX: 0, deltaY: 900 * 0.85 ** tick, timestamp: start + tick * 0.016 };
    await devtools.send('Input.dispatchMouseEvent', { type: 'mouseWheel', ...at, ...inertia });
  }
  await restsOn(app, titles[2]);

  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  for (const y of [400, 200, 20])
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ ...at, y }],
    });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await restsOn(app, titles[3]);

  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(200, 420, { steps: 4 });
  await page.mouse.up();
  await restsOn(app, titles[2]);

  await page.keyboard.press('PageDown');
  await restsOn(app, titles[3]);
});

test('a card swiped right by mouse is saved, and one swiped left by touch is dismissed', async ({
  app,
  page,
}) => {
  await app.start();
  await expect(app.tab('Feed')).toBeVisible();
  const title = await app.cardTitle();

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(240, 330, { steps: 8 });
  await expect(page.getByText('Save', { exact: true })).toBeVisible();
  await page.mouse.up();
  await expect(app.button('Remove from Saved')).toBeVisible();
  await restsOn(app, title);
  await app.button('Undo').click();
  await expect(app.button('Save')).toBeVisible();

  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x) => ({ x, y: 300 })),
    });
  await touch('touchStart', 300);
  for (const x of [280, 220, 160, 100]) await touch('touchMove', x);
  await touch('touchEnd');
  await expect(app.card.getByRole('heading')).not.toHaveText(title);

  await app.button('Undo').click();
  await restsOn(app, title);
});

test('nothing else turns the feed or leaves it half scrolled', async ({ app, page }) => {
  await app.start();

  await test.step('a mouse wheel reaches the last filter', async () => {
    await expect(app.radio('Nature')).not.toBeInViewport();

    await app.radio('All').hover();
    await page.mouse.wheel(0, 600);
    await expect(app.radio('Nature')).toBeInViewport();
  });

  await test.step("gestures in a card's picture viewer", async () => {
    while ((await app.card.locator('img').count()) === 0) await app.swipe();
    const title = await app.cardTitle();

    await app.button('Picture and credit').click();
    await expect(app.button('Close')).toBeVisible();
    await page.mouse.move(200, 420);
    await page.mouse.down();
    await page.mouse.move(200, 200, { steps: 4 });
    await page.mouse.up();
    await page.mouse.wheel(0, 120);
    await app.button('Close').click();
    await restsOn(app, title);
  });

  await test.step('focus that lands on a card out of view', async () => {
    const share = await app.button('Share').elementHandle();
    const title = await app.swipe();
    await restsOn(app, title);

    // A closing sheet gives the focus back to the button that opened it.
    await share!.evaluate((button) => button.focus());
    await restsOn(app, title);
  });

  await test.step('a resize, the reader and another tab', async () => {
    const title = await app.swipe();

    await page.setViewportSize({ width: 320, height: 568 });
    await expect.poll(async () => (await app.card.boundingBox())?.height).toBeLessThan(568);
    await restsOn(app, title);

    await app.button('Open').click();
    await app.button('Back').click();
    await restsOn(app, title);

    await app.tab('Search').click();
    await app.tab('Feed').click();
    await restsOn(app, title);
  });
});
