import { expect, test } from './support/fixtures';
import { article, wholeArticle } from './support/reader';

test.use({ reducedMotion: 'no-preference' });

test('a double tap acts once, whatever its first half brings under the finger', async ({ app }) => {
  await app.launch();
  await app.button('Continue').dblclick();
  for (const interest of ['Science', 'Nature', 'Sports']) await app.checkbox(interest).dblclick();
  await app.button('Continue').dblclick();
  await expect(app.tab('Feed')).toHaveAttribute('aria-selected', 'true');

  const title = await app.cardTitle();
  await app.button('Not interested').dblclick();
  await app.button('Undo').dblclick();
  await app.button('Save').dblclick();
  await app.button('Share').dblclick();
  await app.button('Close').dblclick();

  await app.button('Open').dblclick();
  await wholeArticle(app);
  await article(app).getByRole('link').first().dblclick();
  await app.button('Close').dblclick();
  await app.button('Text size').dblclick();
  await app.button('Larger text').dblclick();
  await expect(app.page.getByText('22 pt'), 'a button that steps counts both halves').toBeVisible();
  await app.page.keyboard.press('Escape');
  await app.button('Back').dblclick();

  await expect(app.card.getByRole('heading')).toHaveText(title);
  await expect(app.button('Remove from Saved')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test("a tap on a sheet's button counts, however soon it comes", async ({ app }) => {
    await app.start('/settings');
    await app.button(/^Clear local data/).tap();
    await app.button('Erase everything').tap();
    await expect(app.button('Continue')).toBeVisible();
  });
});
