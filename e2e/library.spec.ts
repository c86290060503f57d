import { makeCard } from '../core/test/cards';
import { makeSaved } from '../core/test/rows';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { withRows } from './support/habit';

test.use({ reducedMotion: 'no-preference' });

const TITLES = ['Amber', 'Basalt', 'Işık', 'İzmir', 'Tundra'];

const row = (app: AppDriver, title: string) =>
  app.page.getByRole('button').filter({ has: app.page.getByText(title, { exact: true }) });

/** Expects these rows and no others, in this order, each touching the next. */
async function expectRows(app: AppDriver, titles: string[]) {
  await expect(app.button(/^Options for /)).toHaveCount(titles.length);
  await expect(async () => {
    const boxes = await Promise.all(
      titles.map(async (title) => (await row(app, title).boundingBox())!),
    );
    boxes.slice(1).forEach(({ x, y }, above) => {
      expect(x).toBe(boxes[above]!.x);
      expect(y).toBeCloseTo(boxes[above]!.y + boxes[above]!.height, 0);
    });
  }).toPass({ timeout: 10_000 });
}

async function dragRow(app: AppDriver, title: string, ...stops: number[]) {
  await row(app, title).hover();
  const { x, y, width, height } = (await row(app, title).boundingBox())!;

  await app.page.mouse.down();
  for (const stop of stops)
    await app.page.mouse.move(x + width / 2 + stop, y + height / 2, { steps: 6 });
  await app.page.mouse.up();
}

test('Acceptance 9: anonymous save', async ({ app }) => {
  await app.start();
  const first = await app.cardTitle();
  await app.button('Save').click();
  const second = await app.swipe();
  await app.button('Save').click();

  await app.launch();
  await app.tab('Library').click();
  await expectRows(app, [second, first]);
  await expect(row(app, first)).toContainText('Ready offline');
});

test('rows come and go without leaving a hole', async ({ app }) => {
  const rows = TITLES.map((title, index) => ({
    ...makeSaved(index + 1, 1000 - index),
    card: makeCard(index + 1, { title }),
  }));
  await app.start('/library', withRows(...rows));
  // A row grows when its download ends, which would bring another one under the mouse.
  await expect(app.page.getByText('Ready offline')).toHaveCount(TITLES.length);
  await expectRows(app, TITLES);

  await test.step('a swipe removes one, and Undo brings it back', async () => {
    await dragRow(app, 'Tundra', -120, -30);
    await dragRow(app, 'Basalt', -175);
    await expectRows(app, ['Amber', 'Işık', 'İzmir', 'Tundra']);

    await app.button('Undo').click();
    await expectRows(app, TITLES);
  });

  await test.step('the filter finds Turkish titles however they are typed', async () => {
    const filter = app.page.getByRole('searchbox');

    await app.button('Filter saved articles').click();
    await filter.fill('IZMIR ');
    await expectRows(app, ['İzmir']);
    await filter.fill('granite');
    await expect(app.page.getByText('No matches')).toBeVisible();
    await app.button('Clear').click();
    await expectRows(app, TITLES);
  });

  await test.step('the menu removes one for a double tap, and by keyboard', async () => {
    await app.button('Options for Amber').click();
    await app.button('Remove from Saved').dblclick();
    await expectRows(app, TITLES.slice(1));

    for (const title of TITLES.slice(1)) {
      await app.button(`Options for ${title}`).press('Enter');
      await app.button('Remove from Saved').press('Enter');
    }
    await expect(app.page.getByText('Nothing saved yet')).toBeVisible();
    await app.tab('Recent').click();
    await expect(app.page.getByText('Articles you read appear here')).toBeVisible();
  });
});
