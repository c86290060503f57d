import { installed, type AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const END = "You're offline. Reconnect to load more.";
const END_BUTTON = /^(Retry|Go round again)$/;

/** Swipes until no card follows, and gives the titles on the way. */
async function swipeToEnd(app: AppDriver) {
  const titles: string[] = [];
  for (;;) {
    const page = app.card.getByRole('heading').or(app.button(END_BUTTON));
    const title = await page.innerText();
    if (END_BUTTON.test(title)) return titles;

    titles.push(title);
    await app.page.keyboard.press('ArrowDown');
    await expect(page).not.toHaveText(title);
  }
}

test('Acceptance 3: infinite loading', async ({ app, wiki }) => {
  await app.onboard();
  await app.page.waitForLoadState('networkidle');
  const titles = [await app.cardTitle()];
  while (titles.length < 8) titles.push(await app.swipe());

  wiki.behave({ fault: 'hanging' });
  while (titles.length < 20) {
    titles.push(await app.swipe());
    await expect(app.card.getByRole('progressbar')).toHaveCount(0);
  }
  expect(new Set(titles).size).toBe(20);
});

test('a relaunch and a filter tap keep the card and those above it, without any reply', async ({
  app,
  wiki,
}) => {
  await app.start();
  const seen = [await app.cardTitle(), await app.swipe(), await app.swipe()];
  const titled = (name: string) => app.card.getByRole('heading', { name });

  wiki.behave({ fault: 'hanging' });
  await app.launch();
  await expect(titled(seen[2])).toBeInViewport();

  await app.radio('History').click();
  await app.radio('All').click();
  await expect(titled(seen[2])).toBeInViewport();

  await app.page.keyboard.press('ArrowUp');
  await expect(titled(seen[1])).toBeInViewport();
});

test('the feed says when Wikipedia fails, and recovers by itself', async ({ app, wiki }) => {
  wiki.behave({ fault: 'failing' });
  await app.start('/library');
  await app.tab('Feed').click();
  await expect(app.card).toContainText("Couldn't reach Wikipedia");
  await expect(app.button('Retry')).toBeVisible();

  wiki.behave();
  await expect(app.button('Open')).toBeVisible();
});

test.describe('on a Wikipedia of a hundred articles', () => {
  test.use({ content: 'sample' });

  test('Acceptance 2: not interested', async ({ app }) => {
    await app.onboard();
    await app.radio('Sports').click();
    await expect(app.card.getByText('Sports', { exact: true })).toBeVisible();
    const title = await app.cardTitle();
    const before = await app.stored('records/weights');

    await app.button('Not interested').dblclick();
    await expect(app.card.getByRole('heading')).not.toHaveText(title);
    expect((await app.stored('records/weights')).sports).toBeCloseTo(before.sports - 0.15);
    expect(await app.stored('records/mutedTitles')).toEqual([title]);

    await app.launch();
    await app.radio('Sports').click();
    const rest = await swipeToEnd(app);
    expect(rest.length).toBeGreaterThan(9);
    expect(rest).not.toContain(title);
    await expect(app.card).toContainText("You've seen them all");

    await app.button('Go round again').click();
    await expect(app.button('Open')).toBeInViewport();
    expect(await app.cardTitle()).not.toBe(title);
  });

  test('Acceptance 4: offline feed', async ({ app }) => {
    await app.onboard();
    for (let card = 1; card < 10; card++) await app.swipe();

    await app.goOffline();
    const last = (await swipeToEnd(app)).at(-1)!;
    await expect(app.page.getByText(END)).toBeInViewport();

    await app.page.keyboard.press('ArrowUp');
    await app.button('Open').click();
    await expect(app.button('Back')).toBeVisible();
    await expect(app.page.getByRole('heading', { name: last })).toBeVisible();
    await expect(app.page.getByText(/offline.*summary/i)).toBeVisible();
  });
});

test('a reader who goes offline before the rest of the app has come keeps the feed, and the rest follows the connection', async ({
  app,
  page,
  context,
}) => {
  await page.route(/\/assets\/(ReaderScreen|SharePreview)-/, (route) => route.abort());
  await app.start();
  await context.setOffline(true);
  await page.unrouteAll();
  const missing = page.getByText("This couldn't be loaded");

  await app.button('Share').click();
  await expect(missing).toBeVisible();
  await app.button('Close').click();
  await app.button('Open').click();
  await expect(missing).toBeVisible();
  await app.button('Back').click();
  const title = await app.cardTitle();

  await app.button('Open').click();
  await expect(missing).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('document').getByRole('heading', { name: title })).toBeVisible();
  await installed(page);
});
