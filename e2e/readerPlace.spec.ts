import { expect, test } from './support/fixtures';
import { addTideMill, TIDE_MILL, turnWheel } from './support/reader';

test('a redirect opens its section, and that place outlasts links and a vain search', async ({
  app,
  page,
  wiki,
}) => {
  addTideMill(wiki);
  const chapter = page.getByRole('heading', { name: 'Chapter 5' });
  const status = page.getByText(/^Chapter 5· \d+ min left$/);

  await app.start('/read/en/Sea%20gate');
  await expect(status).toBeVisible();

  const link = page.getByRole('link', { name: 'mills of chapter 4' });
  await turnWheel(app, -200);
  await expect(page.getByText(/^Chapter 4· /)).toBeVisible();
  await link.press('Enter');
  await expect(page.getByRole('heading', { name: 'Mills' })).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(link).toBeInViewport();

  await app.button('Contents').click();
  await app.button('Chapter 5').click();
  await expect(status).toBeVisible();
  await app.button('Find in article').click();
  await page.keyboard.type('year');
  await expect(chapter).not.toBeInViewport();
  await page.keyboard.type('ling');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(chapter).toBeInViewport();

  await page.keyboard.press('Escape');
  await app.tab('Library').click();
  await page.getByText('Recent', { exact: true }).click();
  await expect(page.getByText(/^\d% read$/)).toBeVisible();

  // A link to a section leads elsewhere, so the place is offered.
  await app.launch('/read/en/Tide%20mill?anchor=Mills');
  await app.button('Go to where you left off').click();
  await expect(chapter).toBeInViewport();
});

test('a long article that arrives under another screen draws one screenful', async ({
  app,
  page,
  wiki,
}) => {
  addTideMill(wiki, 400);
  let arrive = () => {};
  const arrival = new Promise<void>((resolve) => (arrive = resolve));
  await page.route(/mobile-html\/Tide_mill/, (route) => arrival.then(() => route.continue()));

  await app.start(TIDE_MILL);
  await app.button('Follow').click();
  await expect(page.locator('[role=document]')).toBeHidden();
  arrive();
  await expect(page.locator('[role=document]')).toHaveAttribute('aria-busy', 'false');
  expect(await page.getByText(/^Passage \d/).count()).toBeLessThan(30);

  await app.button('Back').click();
  await expect(page.getByRole('link', { name: 'millpond' })).toBeInViewport();
});
