import { readFile } from 'node:fs/promises';
import { backupText } from '../core/test/backups';
import { driveApp } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { expectTallies } from './support/habit';
import { readCurrentCard } from './support/reader';
import { downloadBy, openSetting, pickFile, saveAndSwipe } from './support/settings';

test('a reader changes phones, with a file that an editor has saved', async ({
  app,
  browser,
  wiki,
}) => {
  await app.onboard();
  await app.radio('Science').click();
  await readCurrentCard(app);
  const saved = await saveAndSwipe(app);
  const muted = await app.cardTitle();
  await app.button('Not interested').click();
  await app.tab('Settings').click();
  await app.radio('Dark').click();
  const download = await downloadBy(app, 'Export');
  expect(download.suggestedFilename()).toMatch(/^learning-feed-\d{4}-\d\d-\d\d\.json$/);
  const file = JSON.parse(await readFile(await download.path(), 'utf8'));

  const next = await driveApp(await browser.newPage(), wiki);
  await next.onboard('en', ['nature', 'technology', 'sports']);
  await next.radio('Technology').click();
  const own = await saveAndSwipe(next);
  await next.tab('Settings').click();
  await pickFile(next, `\uFEFF${JSON.stringify(file, null, 2).replaceAll('\n', '\r\n')}`);
  for (const name of ['Saved articles', 'Recent reads', 'Articles in review', 'Muted articles'])
    await expect(next.page.getByRole('group', { name: `${name}: 1` })).toBeVisible();
  await next.button('Import backup').click();

  await expect(next.radio('Dark')).toBeChecked();
  expect(await next.stored('records/weights')).toEqual(await app.stored('records/weights'));
  await openSetting(next, 'Your taste');
  await expect(next.button(`Unmute ${muted}`)).toBeVisible();

  await next.launch('/library');
  for (const title of [saved, own]) await expect(next.button(`Options for ${title}`)).toBeVisible();
  await next.tab('Progress').click();
  await expectTallies(next, { XP: 15 });
  expect(next.complaints).toEqual([]);
  await next.page.close();
});

test('a backup takes the place of onboarding', async ({ app }) => {
  await app.launch();
  await pickFile(app, backupText(), 'I have a backup');
  await app.button('Import backup').click();

  await expect(app.button('Oku')).toBeVisible();
  await app.tab('Kitaplık').click();
  await expect(app.button(/^Seçenekler: /)).toHaveCount(2);
});
