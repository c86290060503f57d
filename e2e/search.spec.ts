import { expect, test } from './support/fixtures';

test.use({ content: 'sample' });

test('what is typed is searched as text, and a misspelling offers the right word', async ({
  app,
  wiki,
  page,
}) => {
  const titles = ['R&D', 'C++', 'Why not?', 'Input/output', '100% cotton'];
  for (const title of titles)
    wiki.addPage('en', { title, lead: `${title} has a page of its own.` });
  await app.start('/search');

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

  await page.getByRole('searchbox').fill('octopsu');

  await app.button('Did you mean “octopus”?').click();
  await expect(page.getByRole('searchbox')).toHaveValue('octopus');
  await expect(app.button(/^Octopus/)).toBeVisible();
});

test('search waits for a connection, finds Turkish without its letters, and opens a pasted address', async ({
  app,
  page,
  context,
}) => {
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  await app.onboard('tr');
  await app.tab('Ara').click();

  await app.goOffline();
  await page.getByRole('searchbox').fill('İPEK YOLU');
  await expect(page.getByText('Çevrimdışısın', { exact: true })).toBeVisible();

  await context.setOffline(false);
  await expect(app.button(/^İpek Yolu/)).toBeVisible();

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
