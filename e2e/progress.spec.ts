import { makeDay } from '../core/test/rows';
import { expect, test } from './support/fixtures';
import { countedReads, expectTallies, picture, withRows } from './support/habit';
import { readCurrentCard, scrollArticle } from './support/reader';

const TODAY = '2027-03-10';
const FIVE = [1, 2, 3, 4, 5];

test.beforeEach(async ({ app }) => {
  await app.page.clock.install({ time: `${TODAY}T23:00+03:00` });
});

test('Acceptance 5: read counting', async ({ app }) => {
  await app.start();
  await app.radio('History').click();
  await expect(app.card.getByText('History', { exact: true })).toBeVisible();
  const title = await readCurrentCard(app);
  await app.button('Daily goal: streak 0 · 1/5 read').click();
  await app.button('See your progress').click();
  await expectTallies(app, { XP: 15 });

  await app.tab('Library').click();
  await app.tab('Recent').click();
  const row = app.page.getByRole('button').filter({ hasText: title });
  await expect(row).toContainText(/(8[5-9]|9\d|100)% read/);
  await row.click();
  await scrollArticle(app, 1);
  await app.page.clock.fastForward('01:01');
  await app.button('Back').click();

  await app.tab('Progress').click();
  await expect(picture(app, 'Daily goal')).toHaveText('1/5');
  await expectTallies(app, { XP: 15 });
});

test('Acceptance 6: goal and streak', async ({ app }) => {
  const streak = ['2027-03-07', '2027-03-08', '2027-03-09'].map((date) => makeDay(date, FIVE));
  const today = makeDay(TODAY, [1, 2, 3, 4], { categories: ['history'] });
  await app.start('/progress', withRows(...streak, today));
  await expectTallies(app, { 'Day streak': 3, XP: 255 });

  await app.tab('Feed').click();
  await app.radio('History').click();
  await app.button('Open').click();
  await scrollArticle(app, 0.85);
  await expect(app.page.getByRole('status').getByText('4-day streak · +30 XP')).toBeVisible();

  await app.launch('/progress');
  await expect(app.page.getByText('Daily goal met')).toBeVisible();
  await expectTallies(app, { 'Day streak': 4, 'Best streak': 4, XP: 255 + 10 + 20 });
});

test('the day rolls over while Progress is open, and a missed day ends the streak', async ({
  app,
}) => {
  await app.start(
    '/progress',
    withRows(makeDay(TODAY, FIVE, { quizXp: 10 }), ...countedReads(FIVE)),
  );
  const lastBar = picture(app, /articles$/).last();
  await expect(lastBar).toHaveAccessibleName('March 10: 5 articles');
  await expect(app.button('Quiz · practice')).toBeVisible();

  await app.page.clock.fastForward('01:00:00');
  await expect(picture(app, 'Daily goal')).toHaveText('0/5');
  await expect(lastBar).toHaveAccessibleName('March 11: 0 articles');
  await expect(app.button('Quiz')).toBeVisible();
  await expectTallies(app, { 'Day streak': 1 });

  await app.page.clock.fastForward('24:00:00');
  await expectTallies(app, { 'Day streak': 0, 'Best streak': 1 });
});

test("the day's closing card fits a small phone, starts the quiz, and a swipe passes it", async ({
  app,
}) => {
  const forty = Array.from({ length: 40 }, (_, index) => index + 1);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.start('/', withRows(makeDay(TODAY, forty), ...countedReads(forty)));
  await app.swipe();

  for (const text of ['Daily goal met', 'and 36 more', 'Quiz', 'A good place to stop']) {
    await expect(app.card.getByText(text)).toBeInViewport({ ratio: 1 });
  }

  await app.button('Quiz').click();
  await expect(app.page.getByText('Question 1 of 5')).toBeVisible();
  await app.button('Close').click();
  await app.button('Leave').click();
  await app.swipe();
  await expect(app.button('Open')).toBeVisible();
});

test('where the bars cannot load, their counts still show', async ({ app, page }) => {
  const reads = Array.from({ length: 17 }, (_, index) => index + 1);
  await page.route(/DayBars/, (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('DayBars')),
    app.start('/progress', withRows(makeDay('2027-03-09', reads))),
  ]);
  await app.tab('Feed').click();
  await app.tab('Progress').click();
  await expect(page.getByText('17', { exact: true }).first()).toBeVisible();
});
