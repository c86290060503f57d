import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  addTideMill,
  article,
  openBySearch,
  PAGE_IDS,
  progressOf,
  scrollArticle,
  TIDE_MILL,
  turnWheel,
  wholeArticle,
} from './support/reader';

const boxOf = async (element: Locator) => (await element.boundingBox())!;

test.beforeEach(async ({ app, wiki }) => {
  addTideMill(wiki);
  await app.start(TIDE_MILL);
  await wholeArticle(app);
});

test('Acceptance 7: text size', async ({ app }) => {
  const lead = article(app).getByText('It lifts');
  await expect(lead).toHaveCSS('font-size', '18px');

  await app.button('Text size').click();
  await app.button('Larger text').click();
  await app.button('Larger text').click();
  await expect(lead).toHaveCSS('font-size', '22px');
  await expect(app.button('Larger text')).toBeDisabled();

  await app.launch(TIDE_MILL);
  await expect(lead).toHaveCSS('font-size', '22px');
});

test('the same line is at the top after Back, a change of size and reopening', async ({
  app,
  page,
}) => {
  const passage = article(app).getByText('Passage 6.3 begins here. The pond');
  /** The share of the passage that lies above the screen. */
  async function passed() {
    const { y, height } = await boxOf(passage);
    return ((await boxOf(article(app))).y - y) / height;
  }

  // The browser's Back needs a screen to go back to.
  await app.button('Back').click();
  await openBySearch(app, 'Tide mill');
  await app.button('Contents').click();
  await app.button('Chapter 7').click();
  await expect(page.getByRole('heading', { name: 'Chapter 7' })).toBeInViewport();
  await turnWheel(app, -150);
  await expect.poll(passed).toBeLessThan(0.9);
  const line = await passed();

  await page.getByRole('link', { name: 'dam 6' }).click();
  await app.button('Open').click();
  await expect(page.getByRole('heading', { name: 'Millpond' })).toBeVisible();
  await app.button('Back').click();
  await expect.poll(passed).toBeCloseTo(line, 1);

  await app.button('Text size').click();
  await app.button('Larger text').click();
  await app.button('Larger text').click();
  await expect(passage).toHaveCSS('font-size', '22px');
  await expect.poll(passed).toBeCloseTo(line, 1);

  await page.goBack();
  await expect(app.button('Larger text')).toBeHidden();
  await expect(passage).toBeVisible();
  await app.button('Back').click();
  await app.launch(TIDE_MILL);
  await expect.poll(passed).toBeCloseTo(line, 1);
});

test("jumps and a restored position do not count as reading; the reader's own keys do", async ({
  app,
  page,
}) => {
  await app.button('Find in article').click();
  await page.getByRole('searchbox').fill('passage 11.3');
  await expect.poll(() => progressOf(app)).toBeGreaterThan(0.8);
  await app.button('Close').click();
  await app.button('Contents').click();
  await app.button('Chapter 11').click();
  await expect(article(app)).toBeFocused();
  await turnWheel(app, 40);
  await app.button('Back').click();

  await openBySearch(app, 'Tide mill');
  await expect.poll(() => progressOf(app)).toBeGreaterThan(0.8);
  await app.button('Back').click();
  await app.tab('Progress').click();
  await expect(page.getByRole('img', { name: 'Daily goal: 0/5 read' })).toBeVisible();

  await openBySearch(app, 'Tide mill');
  await expect.poll(() => progressOf(app)).toBeGreaterThan(0.8);
  await page.keyboard.press('Home');
  await expect.poll(() => progressOf(app)).toBeLessThan(0.1);
  while ((await progressOf(app)) < 0.8) await page.keyboard.press('PageDown');
  await expect(page.getByText('+15 XP')).toBeVisible();
});

test('find knows Turkish casing, steps round, and opens what is folded', async ({ app, page }) => {
  await app.button('Find in article').click();
  await page.keyboard.type(' ışık ');
  await expect(page.getByText('1 / 12')).toBeVisible();
  await expect(page.getByRole('link', { name: 'dam 1', exact: true })).toBeInViewport();

  await app.button('Previous match').click();
  await expect(page.getByText('12 / 12')).toBeVisible();
  await expect(page.getByRole('link', { name: 'dam 12' })).toBeInViewport();

  for (const hidden of ['Two tides', 'volume 8', '1406']) {
    await page.getByRole('searchbox').fill(hidden.toUpperCase());
    await expect(article(app).getByText(hidden, { exact: true })).toBeInViewport();
  }

  await page.getByRole('searchbox').fill('(.*');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a link is previewed, saved and opened by keyboard, and is one article under both its names', async ({
  app,
  page,
  wiki,
}) => {
  await page.getByRole('link', { name: 'millpond' }).press('Enter');
  const preview = page.getByRole('dialog');
  await expect(preview.getByText('A millpond holds the water')).toBeVisible();
  await preview.getByRole('button', { name: 'Save' }).press('Enter');
  await page.keyboard.press('Escape');

  await app.button('Contents').click();
  await app.button('Chapter 2').click();
  await page.getByRole('link', { name: 'dam 2' }).press('Enter');
  await expect(preview.getByRole('button', { name: 'Remove from Saved' })).toBeVisible();
  await app.button('Open').press('Enter');

  // Its HTML names no topic, so the category takes a request of its own.
  await expect(page.getByText('Technology · 1 min read')).toBeVisible();
  expect(
    wiki.requests.filter(({ url }) => url.includes(`pageids=${PAGE_IDS.millpond}&prop=cirrusdoc`)),
  ).toHaveLength(1);
});

test('a body that fits on one screen counts after ten seconds', async ({ app, page }) => {
  // The fake clock starts in 1970 for an instant, and an open article would count the years as read.
  await page.goto('about:blank');
  await page.clock.install();
  await app.launch('/read/en/Millpond');
  await expect.poll(() => progressOf(app)).toBe(1);
  await expect(page.getByText('+15 XP')).toBeHidden();

  // The jump of the clock would time out a request for the category that was still under way.
  await expect(article(app).getByText(/^Technology/)).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('+15 XP')).toBeVisible();
});

test('the end has related cards, the licence and the original, and only it costs their request', async ({
  app,
  page,
  wiki,
}) => {
  const aboutIt = new RegExp(`morelike|Tide_mill|File%3AMill|${PAGE_IDS.tideMill}`);
  const asked = () => wiki.requests.filter(({ url }) => aboutIt.test(url));
  const kinds = () =>
    asked().map(({ url }) => url.match(/summary|mobile-html|imageinfo|langlinks/)?.[0]);
  await expect
    .poll(() => kinds().sort())
    .toEqual(['imageinfo', 'langlinks', 'mobile-html', 'summary']);

  await scrollArticle(app, 1);
  await turnWheel(app, 2000);
  await expect(app.button(/^Millpond/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'CC BY-SA 4.0' })).toBeVisible();
  expect(asked()).toHaveLength(5);

  await app.button('View original').click();
  await expect(page.frameLocator('iframe').getByText('A tide mill is')).toBeVisible();
});

test('formulas, pictures and tables are drawn', async ({ app, page }) => {
  await test.step("a formula has the theme's ink", async () => {
    const stroke = page.getByRole('img', { name: 'mgh' }).locator('path').first();
    await expect(stroke).toHaveCSS('fill', 'rgb(22, 24, 29)');

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(stroke).toHaveCSS('fill', 'rgb(244, 245, 247)');
  });

  await test.step('the picture is credited, and opens with the way to its file page', async () => {
    await app.button(/^View picture: Tide mill .+ · /).click();
    await expect(page.getByText(/^Author: /)).toBeVisible();
    await expect(app.button('File page')).toBeVisible();
    await app.button('Close').click();
  });

  await test.step('a table keeps its spans, and its rows scroll sideways beside their names', async () => {
    const cell = (name: string | RegExp) => page.getByRole('cell', { name, exact: true });
    await app.button('Contents').click();
    await app.button('Mills').click();

    await expect(async () => {
      const names = [/^Mill, by/, 'Sacks', 'Year 1', 'Year 6', 'Mill 1'];
      const [tall, wide, first, last, below] = await Promise.all(
        names.map((name) => boxOf(cell(name))),
      );
      expect([tall.y, tall.y + tall.height]).toEqual([wide.y, below.y]);
      expect([wide.x, wide.x + wide.width]).toEqual([first.x, last.x + last.width]);
    }).toPass();
    await expect(cell('Year 6')).not.toBeInViewport();

    await cell('Mill 1').hover();
    await page.mouse.wheel(600, 0);
    await expect(cell('Year 6')).toBeInViewport();
    await expect(cell('1406')).toBeInViewport();
    await expect(page.getByText('Mill 14', { exact: true }).last()).toBeInViewport({ ratio: 1 });
  });
});
