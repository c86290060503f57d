import { expect, test } from './support/fixtures';
import { scrollArticle } from './support/reader';

test.use({ content: 'sample' });

test('a subject followed in the reader can be read on, step by step, offline', async ({
  app,
  page,
}) => {
  await app.start('/read/en/Geology');
  await app.button('Follow').click();
  // The steps download in order, so the first ones are stored by then.
  await page.waitForResponse(/mobile-html\/Pamukkale/);
  await app.goOffline();

  await app.button('Start with Geology').click();
  await scrollArticle(app, 0.99);
  await app.button('Read the next step').click();
  await expect(page.getByRole('document', { name: 'Earthquake' })).toBeVisible();
  await scrollArticle(app, 0.99);
  await app.button('See the path').click();

  await expect(page.getByText('2 of 10 read')).toBeVisible();
  await expect(app.button('Continue with Volcano')).toBeVisible();
});
