import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { readCurrentCard } from './support/reader';
import { openSetting, saveAndSwipe } from './support/settings';

test.use({ reducedMotion: 'reduce' });

/** All that is written on the card in view and those after it. */
async function nextCards(app: AppDriver, count: number) {
  const cards: string[] = [];
  while (cards.length < count) {
    cards.push(await app.card.innerText());
    await app.swipe();
  }
  return cards;
}

async function swipeTo(app: AppDriver, reason: string) {
  for (let card = 0; card < 40 && !(await app.card.innerText()).includes(reason); card++)
    await app.swipe();
  await expect(app.card).toContainText(reason);
}

test("a new reader's cards claim only what is known", async ({ app }) => {
  await app.onboard();
  const cards = await nextCards(app, 20);
  const saying = (reason: RegExp) => cards.filter((card) => reason.test(card));

  expect(saying(/You like|Because you read/)).toEqual([]);
  expect(saying(/featured article|On this day/i)).not.toEqual([]);
});

test('a read article brings related ones, which name it', async ({ app }) => {
  await app.onboard();
  await swipeTo(app, `Because you read ${await readCurrentCard(app)}`);
});

test('what is learned shows on cards and in Settings, and can be undone or reset', async ({
  app,
  page,
}) => {
  const startingShare = page.getByRole('group', { name: 'Sports: 27%' });
  await app.onboard();
  await app.radio('Sports').click();
  for (let card = 0; card < 5; card++) await saveAndSwipe(app);
  await app.radio('All').click();
  await swipeTo(app, 'You like sports');
  const muted = await app.cardTitle();
  await app.button('Not interested').click();

  await openSetting(app, 'Your taste');
  for (const name of ['Forget sports', `Unmute ${muted}`]) {
    await app.button(name).click();
    await expect(app.button(name)).toBeHidden();
    await app.button('Undo').click();
    await expect(app.button(name)).toBeVisible();
  }
  await expect(startingShare).toBeHidden();

  await app.button('Reset all').click();
  await app.button('Reset').click();
  await expect(startingShare).toBeVisible();
  await expect(app.button(/^(Forget|Unmute)/)).toHaveCount(0);

  await app.button('Back').click();
  await app.tab('Feed').click();
  expect((await nextCards(app, 10)).join()).not.toContain('You like');
});
