import { expect, test } from './support/fixtures';

test.use({ content: 'sample' });

test('what is typed is searched as text', async ({ app, wiki, page }) => {
  const titles = ['R&D', 'C++', 'Why not?', 'Input/output', '100% cotton'];
  for (const title of titles)
    wiki.addPage('en', { title, lead: `${title} has a page of its own.` });
  await app.onboard();
  await app.tab('Search').click();

  for (const title of titles) {
    await page.getByRole('searchbox').fill(`  ${title.toUpperCase()} `);
    await app.button(title).click();
    await expect(page.getByText(`${title} has a page of its own.`)).toBeVisible();
    await app.button('Back').click();
  }

  for (const typed of ['"', 'articletopic:sports', '-octopusx', '🦑']) {
    await app.button('Clear').click();
    await expect(page.getByText('What do you want to learn?')).toBeVisible();
    await page.getByRole('searchbox').fill(typed);
    await expect(page.getByText('No results')).toBeVisible();
  }

  await page.getByRole('searchbox').fill('long '.repeat(200));
  await expect(page.getByText('Shorten it to 200 characters or fewer.')).toBeVisible();
});

test('a misspelling offers the right word', async ({ app, page }) => {
  await app.onboard();
  await app.tab('Search').click();
  await page.getByRole('searchbox').fill('octopsu');

  await app.button('Did you mean “octopus”?').click();
  await expect(page.getByRole('searchbox')).toHaveValue('octopus');
  await expect(app.button(/^Octopus/)).toBeVisible();
});

test('Turkish is found without its letters, and a pasted address opens at its section', async ({
  app,
  page,
}) => {
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  await app.onboard('tr');
  await app.tab('Ara').click();

  await page.getByRole('searchbox').fill('gokkusagi');
  await app.button(/^Gökkuşağı /).click();
  await app.button('İngilizce oku').click();
  await expect(heading('Rainbow')).toBeVisible();

  await app.launch('/search');
  await page.getByRole('searchbox').fill('Bak: en.m.wikipedia.org/wiki/Saturn?wprov=sfla1#Moons');
  await expect(heading('Moons')).toBeInViewport();
  await app.button('Geri').click();
  await expect(page.getByText('İngilizce Vikipedi · Moons')).toBeVisible();
});

test('a slow reply never replaces a newer one', async ({ app, wiki, page }) => {
  await app.onboard();
  await app.tab('Search').click();
  wiki.behave({ delayMs: 1000, match: /search=piano/ });

  await Promise.all([
    page.waitForRequest(/search=piano/),
    page.getByRole('searchbox').fill('piano'),
  ]);
  await page.getByRole('searchbox').fill('saturn');
  await expect(app.button(/^Saturn/)).toBeVisible();

  await page.waitForTimeout(1000);
  await expect(app.button(/^Piano/)).toHaveCount(0);
});

test('offline, search says so, and answers once the connection is back', async ({
  app,
  page,
  context,
}) => {
  await app.onboard('tr');
  await app.tab('Ara').click();

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('İPEK YOLU');
  await expect(page.getByText('Çevrimdışısın', { exact: true })).toBeVisible();

  await context.setOffline(false);
  await expect(app.button(/^İpek Yolu/)).toBeVisible();
});
