import { enrol } from '../core/src/review/schedule';
import { makeCard } from '../core/test/cards';
import { makeDay, makeSaved } from '../core/test/rows';
import { startDevServer } from '../server/dev/start';
import { audit, press, tabTo, visitSheet } from './support/access';
import { ADDRESS, codeField } from './support/account';
import { driveApp } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { countedReads, withRows } from './support/habit';
import { addTideMill, article, progressOf, wholeArticle } from './support/reader';

// Each journey is made by keyboard alone, and axe audits every screen and sheet on its way.

test('onboarding, signing in and Settings', async ({ page, wiki }) => {
  let code = '';
  const server = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    databaseUrl: ':memory:',
    onCode: (_address, mailed) => (code = mailed),
  });
  const app = await driveApp(page, wiki, server.url);

  await app.launch();
  await press(app.radio('Türkçe'), 'Space');
  await expect(app.radio('Türkçe')).toBeChecked();
  await press(app.radio('English'));
  await audit(page);
  await press(app.button('Continue'));
  await expect(app.button('Back')).toBeFocused();
  await press(app.checkbox('Science'));
  for (const interest of ['History', 'Nature']) await press(app.checkbox(interest), 'Space');
  await audit(page);
  await press(app.button('Continue'));
  await audit(page);

  await press(app.button('Sign in'));
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter your e-mail address.')).toBeVisible();
  await audit(page);
  await page.keyboard.type(`${ADDRESS}\n`);
  await expect(codeField(app)).toBeFocused();
  await audit(page);
  await page.keyboard.type(code);
  await press(app.tab('Library'));
  await audit(page);

  await press(app.tab('Settings'), 'Space');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await audit(page);
  await visitSheet(app.button(/^Interests/));
  await press(app.button(/^Your taste/));
  await audit(page);
  await visitSheet(app.button('Reset all'));
  await press(app.button('Back'));
  await expect(app.button(/^Your taste/)).toBeFocused();
  await visitSheet(app.button('Delete account'));

  const [backup] = await Promise.all([page.waitForEvent('download'), press(app.button('Export'))]);
  for (const [file, answer] of [
    [await backup.path(), 'Import backup'],
    ['package.json', 'OK'],
  ] as const) {
    page.once('filechooser', (chooser) => void chooser.setFiles(file));
    await visitSheet(app.button('Import'), app.button(answer));
  }

  await press(app.button(/^About/));
  await audit(page);
  await press(app.button('Back'));
  await visitSheet(app.button(/^Clear local data/));

  await page.route('**/sync*', (route) => route.abort());
  await press(app.tab('Feed'));
  await press(app.button('Save'));
  await press(app.tab('Settings'));
  await press(app.button('Sign out'));
  await audit(page);
  await press(app.button('Sign out anyway'));
  await press(app.button('Sign in'));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('other@example.com\n');
  await expect(codeField(app)).toBeFocused();
  await page.keyboard.type(code);
  await tabTo(app.button('Start fresh'));
  await audit(page);

  await server.close();
  expect(app.complaints).toEqual([]);
});

test('the feed, the library, the quiz and review', async ({ app, page }) => {
  const ids = [1, 2, 3, 4, 5];
  await page.clock.install({ time: '2027-03-10T12:00+03:00' });
  await app.start('/', {
    'waitingReviews/en:1': enrol(makeCard(1), '2027-03-09'),
    ...withRows(makeSaved(1), makeDay('2027-03-10', ids), ...countedReads(ids)),
  });

  await press(app.button('Save'), 'Space');
  await audit(page);
  await visitSheet(app.button('Share'), page.getByRole('img', { name: /^The card to share/ }));
  expect(await app.swipe()).toBe('Daily goal met');
  await audit(page);
  await app.swipe();
  await press(app.button('Not interested'));
  await press(app.button('Undo'));
  await press(app.radio('Sports'), 'Space');
  await expect(app.card).toContainText('Sports');

  await press(app.tab('Library'));
  await press(app.button('Options for Subject 1'));
  await press(page.getByRole('dialog').getByRole('button', { name: 'Add to list' }));
  await expect(page.getByRole('textbox', { name: 'List name' })).toBeFocused();
  await page.keyboard.type('Space\n');
  await expect(page.getByRole('checkbox', { name: 'Space 1 article' })).toBeChecked();
  await audit(page);
  await press(app.button('Done'));
  await audit(page);
  await press(app.button('Options for Subject 1'));
  await press(app.button('Remove from Saved'));
  await expect(app.button('Undo')).toBeVisible();
  await press(app.tab('Recent'), 'Space');
  await expect(app.button('Options for Subject 5')).toBeVisible();
  await audit(page);

  const firstAnswer = page.getByRole('group', { name: 'Answers' }).getByRole('button').first();
  await press(app.tab('Progress'));
  await audit(page);
  await press(app.button('Quiz'));
  await audit(page);
  await visitSheet(page.getByRole('main').getByRole('button', { name: 'Close' }));
  for (let question = 0; question < 5; question++) {
    await press(firstAnswer);
    await press(app.button('Continue'));
  }
  await audit(page);
  await press(app.button('Done'));

  await press(app.button(/^Review · /));
  await press(firstAnswer);
  await audit(page);
});

test('search and the reader', async ({ app, page, wiki }) => {
  const link = (name: string) => page.getByRole('link', { name, exact: true });
  addTideMill(wiki);
  await app.start();

  await press(app.tab('Search'));
  await audit(page);
  await tabTo(page.getByRole('searchbox'));
  await page.keyboard.type('Tide mill');
  await tabTo(app.button('Tide mill'));
  await audit(page);
  await press(app.button('Tide mill'));
  await wholeArticle(app);
  await expect(article(app)).toBeFocused();

  await visitSheet(app.button(/^View picture/), app.button('File page'));
  await visitSheet(link('[1]'));
  await visitSheet(link('millpond'), page.getByText('A millpond holds'));
  await press(app.button('Quick facts'));
  await visitSheet(app.button('Contents'));

  await press(app.button('Find in article'));
  await page.keyboard.type('water');
  await audit(page);
  await press(app.button('Text size'));
  await press(app.button('Larger text'));
  await audit(page);
  await press(app.button('Close'));

  await tabTo(article(app));
  const before = await progressOf(app);
  await page.keyboard.press('PageDown');
  await expect.poll(() => progressOf(app)).toBeGreaterThan(before);

  await press(app.button('Contents'));
  await press(app.button('View original'));
  await expect(app.button('Open in browser')).toBeVisible();
  await audit(page);
  await press(app.button('Back'));
  await press(app.button('Back'));
  await expect(app.button('Tide mill')).toBeFocused();
});

test('loading and failing', async ({ app, page, wiki }) => {
  wiki.behave({ fault: 'hanging' });
  await app.launch();
  await press(app.button('Continue'));
  for (const interest of ['Science', 'History', 'Nature']) await press(app.checkbox(interest));
  await press(app.button('Continue'));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await audit(page);

  wiki.behave({ fault: 'dropped' });
  await app.launch('/read/en/Tide mill');
  await tabTo(app.button('Retry'));
  await audit(page);

  await app.goOffline();
  await press(app.button('Back'));
  await expect(app.card).toContainText("You're offline");
  await tabTo(app.button('Retry'));
  await audit(page);
});
