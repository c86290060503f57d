import { expect, test } from './support/fixtures';
import { everythingStored, openSetting, saveAndSwipe } from './support/settings';

test.use({ content: 'sample' });

test('Acceptance 12: language', async ({ app, page, wiki }) => {
  await app.start();
  const saved = await saveAndSwipe(app);
  await app.tab('Settings').click();
  await app.radio('Türkçe').click();

  await expect(page.getByRole('tab')).toHaveText([
    'Akış',
    'Ara',
    'Kitaplık',
    'İlerleme',
    'Ayarlar',
  ]);
  await app.tab('Akış').click();
  await expect(app.button('İlgilenmiyorum')).toBeVisible();
  const turkish = wiki.pages('tr').map(({ title }) => title);
  expect(turkish).toContain(await app.cardTitle());
  for (let card = 0; card < 11; card++) expect(turkish).toContain(await app.swipe());

  await app.tab('Ara').click();
  await page.getByRole('searchbox').fill('ahtapot');
  await expect(app.button(/^Ahtapot/)).toBeVisible();

  await app.launch('/library');
  await expect(app.tab('Kaydedilenler')).toBeVisible();
  await page.getByRole('button', { name: saved }).first().click();
  await expect(page).toHaveURL(/\/read\/en\//);
  await expect(page.getByRole('heading', { name: saved, exact: true })).toBeVisible();
});

test('a chosen theme outlasts a restart, and System follows the system', async ({ app, page }) => {
  const [onLight, onDark] = ['rgb(22, 24, 29)', 'rgb(244, 245, 247)'];
  const heading = page.getByRole('heading', { name: 'Settings' });
  await app.start('/settings');

  await app.radio('Dark').click();
  await app.launch('/settings');
  await expect(heading).toHaveCSS('color', onDark);

  await app.radio('System').click();
  await expect(heading).toHaveCSS('color', onLight);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', onDark);
});

test('clearing local data takes more than a double tap, and leaves a fresh install', async ({
  app,
  page,
}) => {
  await app.start();
  await saveAndSwipe(app);
  await app.tab('Settings').click();
  await app.button(/^Clear local data/).dblclick();
  await app.button('Cancel').click();

  await openSetting(app, 'Clear local data');
  await app.button('Erase everything').click();
  await expect(page.getByText('Learn something with every swipe')).toBeVisible();
  expect(await everythingStored(app)).toEqual({});

  await app.button('Continue').click();
  for (const interest of ['Science', 'Nature', 'Sports']) await app.checkbox(interest).click();
  await app.button('Continue').click();
  await expect(app.button('Open')).toBeVisible();
  await app.tab('Library').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
