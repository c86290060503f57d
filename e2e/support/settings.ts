import type { AppDriver } from './appDriver';

/** Taps a row of Settings, by the start of its name. */
export async function openSetting(app: AppDriver, name: string) {
  await app.tab('Settings').click();
  await app.button(new RegExp(`^${name}`)).click();
}

/** Saves the feed's card, moves on from it and gives its title. */
export async function saveAndSwipe(app: AppDriver) {
  const title = await app.cardTitle();
  await app.button('Save').click();
  await app.swipe();
  return title;
}

export async function downloadBy(app: AppDriver, button: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(button).click(),
  ]);
  return download;
}

export const everythingStored = (app: AppDriver) => app.page.evaluate(() => ({ ...localStorage }));

export async function pickFile(app: AppDriver, text: string, button = 'Import') {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button(button).click(),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
