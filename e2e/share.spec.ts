import sharp from 'sharp';
import { landscapeFile } from '../dev/wikipedia/endless/landscapes';
import type { StandIn } from '../dev/wikipedia/standIn';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { downloadBy } from './support/settings';

const HOOK = 'A tide mill is a water mill that is driven by the rise and fall of the sea.';
const PICTURE = { left: 300, top: 80, width: 60, height: 60 };

const preview = (app: AppDriver) => app.page.getByRole('img', { name: 'The card to share' });

async function openSheet(app: AppDriver, wiki: StandIn, { title = 'Tide mill', lead = HOOK } = {}) {
  wiki.addPage('en', { title, lead, topics: ['engineering'], picture: landscapeFile('Mill.jpg') });
  await app.start(`/read/en/${encodeURIComponent(title)}`);
  await app.button('Share').click();
}

/** Where a text of the preview lies in the image. */
async function placeOf(app: AppDriver, text: string) {
  const box = (await preview(app).getByText(text).first().boundingBox())!;
  const card = (await preview(app).boundingBox())!;
  const [left, top, width, height] = [box.x - card.x, box.y - card.y, box.width, box.height].map(
    (length) => Math.round((length * 1080) / card.width),
  );
  return { left, top, width, height };
}

async function sharedImage(app: AppDriver) {
  const path = await (await downloadBy(app, 'Share image')).path();
  expect(await sharp(path).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect((await sharp(path).stats()).isOpaque).toBe(true);

  return {
    /** Near 0 on paper or the gradient, and more where there is a picture or print. */
    async contrastIn(region: typeof PICTURE) {
      const { channels } = await sharp(await sharp(path).extract(region).toBuffer()).stats();
      return channels[1].stdev;
    },
  };
}

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 2.75 });

  test('Acceptance 8: share card', async ({ app, wiki }) => {
    await openSheet(app, wiki);
    const places = [];
    for (const text of [
      'Picture: Learning Feed stand-in',
      'Tide mill',
      HOOK,
      'en.wikipedia.org/wiki/Tide_mill',
      'Text: Wikipedia contributors, shortened, CC BY-SA 4.0',
    ])
      places.push(await placeOf(app, text));

    const image = await sharedImage(app);
    expect(await image.contrastIn(PICTURE)).toBeGreaterThan(5);
    for (const place of places) expect(await image.contrastIn(place)).toBeGreaterThan(15);
  });
});

test('the longest and widest texts fit, and leave room for the picture', async ({ app, wiki }) => {
  const title = 'W'.repeat(255);
  await openSheet(app, wiki, { title, lead: `${'WWWWWWWWWWWWWW '.repeat(20)}end.` });

  await expect(async () => {
    const credit = await placeOf(app, 'Picture:');
    expect(credit.top + credit.height).toBeLessThan(1320);
    expect((await placeOf(app, title)).top).toBeGreaterThan(500);
  }).toPass();
  expect(await (await sharedImage(app)).contrastIn({ ...PICTURE, left: 500 })).toBeGreaterThan(3);
});

test('a browser that has a share sheet is handed the file', async ({ app, page, wiki }) => {
  const handed: string[] = [];
  await page.exposeFunction('noteFile', (file: string) => handed.push(file));
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = ({ files: [file] }) => noteFile(file.name + ' ' + file.type);
  `);
  await openSheet(app, wiki);
  await app.button('Share image').click();

  await expect(preview(app)).toBeHidden();
  expect(handed).toEqual(['tide-mill.png image/png']);
});

test('sharing from the feed', async ({ app, page, context }) => {
  await app.start();

  await test.step('a capture that cannot load offline says so, and works once back', async () => {
    await app.goOffline();
    await app.button('Share').click();
    await app.button('Share image').click();
    await expect(page.getByRole('alert')).toContainText("The image couldn't be shared.");

    await context.setOffline(false);
    await sharedImage(app);
  });

  await test.step('a link is copied', async () => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const title = await app.cardTitle();
    await app.button('Share').click();
    await app.button('Share link').click();

    await expect(page.getByText('Link copied')).toBeVisible();
    expect(decodeURIComponent(await page.evaluate(() => navigator.clipboard.readText()))).toBe(
      `https://en.wikipedia.org/wiki/${title.replaceAll(' ', '_')}`,
    );
  });

  await test.step('a tap on the title opens the card, and Back closes the sheet with the reader', async () => {
    await app.card.getByRole('heading').click();
    await expect(app.button('Contents')).toBeVisible();
    await app.button('Share').click();
    await expect(preview(app)).toBeVisible();

    await page.goBack();
    await expect(preview(app)).toBeHidden();
  });
});
