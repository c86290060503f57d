import { makeDay, makeSaved } from '../core/test/rows';
import { expect, test } from './support/fixtures';
import { expectTallies, withRows } from './support/habit';
import { wholeArticle } from './support/reader';
import { downloadBy, everythingStored, saveAndSwipe } from './support/settings';

const TORN = '{"version":1,"value":{"ro';

test.beforeEach(async ({ app }) => {
  await app.start(
    '/',
    withRows(makeSaved(900_001), makeSaved(900_002), makeDay('2026-03-09', [1, 2, 3])),
  );
  await app.swipe();
});

test('corrupt records are kept aside, and cost no other data', async ({ app, page }) => {
  const spared = /records\/settings|days\/|saved\/en:900002/;
  const keys = Object.keys(await everythingStored(app)).filter((key) => !spared.test(key));
  expect(keys).toEqual(expect.arrayContaining(['test/records/hasSwiped', 'test/saved/en:900001']));

  // Torn between two launches, so that the running app cannot write over the damage.
  await page.addInitScript(
    ([torn, ...names]) => {
      if (location.search === '?torn') names.forEach((name) => localStorage.setItem(name, torn));
    },
    [TORN, ...keys],
  );
  await app.launch('/?torn');
  await app.radio('Science').click();
  const added = await saveAndSwipe(app);

  await app.launch('/library');
  await expect(app.button(/^Options for /)).toHaveCount(2);
  for (const title of [added, 'Subject 900002'])
    await expect(app.button(`Options for ${title}`)).toBeVisible();
  await app.tab('Progress').click();
  await expectTallies(app, { XP: 30 });

  const kept = Object.entries(await everythingStored(app)).flatMap(([key, text]) =>
    text === TORN ? key.replace(/unreadable\/\d+\//, '') : [],
  );
  expect(kept).toEqual(expect.arrayContaining(keys));
});

test('a full store refuses a save aloud, and the app goes on with its data whole', async ({
  app,
  page,
}) => {
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        // Half as much may still fit.
      }
    }
  });

  await app.button('Save').click();
  await expect(page.getByText("That couldn't be saved.")).toBeVisible();
  await expect(app.button('Save')).toBeVisible();

  await app.launch();
  await app.swipe();
  await app.button('Open').click();
  await wholeArticle(app);
  await app.button('Back').click();
  await app.tab('Progress').click();
  await expectTallies(app, { XP: 30 });
  await app.tab('Settings').click();
  await downloadBy(app, 'Export');

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await app.tab('Feed').click();
  await saveAndSwipe(app);
  await app.launch('/library');
  await expect(app.button(/^Options for /)).toHaveCount(3);
});
