import { TIDE_MILL_LEAD, tideMillHtml } from '../app/test/tideMill';
import { landscapeFile } from '../dev/wikipedia/endless/landscapes';
import { originalOf } from '../dev/wikipedia/pictures/mediaFile';
import { expect, test } from './support/fixtures';
import { addTideMill, article, scrollArticle, TIDE_MILL } from './support/reader';

test('a saved article that was never opened reads in full, with its pictures, without Wikipedia', async ({
  app,
  page,
  wiki,
}) => {
  const picture = landscapeFile('Mill.jpg');
  const wheel = `<img alt="Wheel" src="${originalOf(picture).source}" width="24" height="16">`;
  const html = tideMillHtml(12).replace('Passage 12.3', `${wheel} Passage 12.3`);
  wiki.addPage('en', { title: 'Tide mill', lead: TIDE_MILL_LEAD, html, picture });
  const lead = 'A weir holds back a river, as does a <a href="./Tide_mill">tidal cousin</a>.';
  wiki.addPage('en', {
    title: 'Weir',
    lead: 'A weir holds back a river.',
    html: `<html><section><p>${lead}</p></section></html>`,
  });
  await app.start('/read/en/Weir');

  await page.getByRole('link', { name: 'tidal cousin' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  const waitingDownloads = () =>
    page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.includes('/askedDownloads/')),
    );
  await expect.poll(waitingDownloads).toEqual([]);

  // Routing also turns off the browser's cache, so the picture can come only from the app's copy.
  await page.route(`${wiki.origin}/**`, (route) => route.abort());
  await app.launch('/library');
  await expect(app.button(/^Tide mill/).locator('img[src^="blob:"]')).toBeAttached();
  await app.button(/^Tide mill/).click();

  await expect(article(app).getByText(TIDE_MILL_LEAD)).toBeVisible();
  await expect(article(app).locator('img[src^="blob:"]').first()).toBeAttached();
  await scrollArticle(app, 1);
  await expect(page.getByRole('link', { name: 'dam 12' })).toBeInViewport();
  await expect(article(app).locator('img[alt="Wheel"][src^="blob:"]')).toBeAttached();
});

test('offline, the reader shows the summary and says why, and the rest follows the connection', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  const title = await app.cardTitle();
  await app.goOffline();

  await app.button('Open').click();
  await expect(article(app).getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/You're offline.*only the summary/);
  await expect(app.button('Contents')).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByText(/\d+ min read/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the lead is there before any reply, and a failure offers Retry', async ({
  app,
  page,
  wiki,
}) => {
  addTideMill(wiki);
  wiki.behave({ fault: 'hanging', match: /html\// });
  await app.start(TIDE_MILL);
  await expect(page.getByText(TIDE_MILL_LEAD, { exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  wiki.behave({ fault: 'failing', match: /html\// });
  await page.reload();
  await expect(page.getByText('Wikipedia is busy')).toBeVisible();

  wiki.behave();
  await app.button('Retry').click();
  await expect(app.button('Quick facts')).toBeVisible();
});
