import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { openSetting, saveAndSwipe } from './support/settings';

async function swipeTo(app: AppDriver, reason: string) {
  for (let card = 0; card < 40 && !(await app.card.innerText()).includes(reason); card++)
    await app.swipe();
  await expect(app.card).toContainText(reason);
}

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
});
