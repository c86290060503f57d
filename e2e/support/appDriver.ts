import type { Settings } from '@learning-feed/core/model/settings';
import { expect, type Page } from '@playwright/test';
import { en } from '../../app/src/i18n/en';
import { tr } from '../../app/src/i18n/tr';
import type { StandIn } from '../../dev/wikipedia/standIn';

export type AppDriver = Awaited<ReturnType<typeof driveApp>>;

const SETTINGS: Settings = {
  language: 'en',
  theme: 'system',
  textSize: 3,
  interests: ['science', 'history', 'sports'],
  onboarded: true,
};

const asStored = ([key, value]: [string, unknown]) =>
  [`test/${key}`, JSON.stringify({ version: 1, value })] as const;

/** Waits until the page has all of the app's code, as a phone has from the start. */
export const installed = (page: Page) =>
  page.locator('body.installed').waitFor({ state: 'attached' });

/** Uses the app in a page as a reader would. */
export async function driveApp(page: Page, wiki: StandIn, accountServer: string | null = null) {
  const complaints: string[] = [];
  page.on('pageerror', (error) => complaints.push(String(error.stack)));
  page.on('console', (message) => {
    // The browser itself reports each request that a test made fail.
    if (!message.text().startsWith('Failed to load resource')) complaints.push(message.text());
  });

  await page.addInitScript((devSettings) => Object.assign(window, { devSettings }), {
    site: wiki.site,
    imageOrigins: [wiki.origin],
    accountServer,
    standIn: true,
    dataName: 'test',
  });

  const named = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const card = page.getByRole('article');

  const app = {
    page,
    complaints,
    button: named('button'),
    tab: named('tab'),
    radio: named('radio'),
    checkbox: named('checkbox'),
    /** The feed page in view. */
    card,
    cardTitle: () => card.getByRole('heading').innerText(),

    /** A cold launch, with whatever is stored. */
    launch: (path = '/') => page.goto(`${process.env.APP_URL}${path}`),

    /** A first launch, as a reader who is past onboarding and has these values stored. */
    async start(path = '/', values: Record<string, unknown> = {}) {
      const entries = Object.entries({ 'records/settings': SETTINGS, ...values }).map(asStored);
      const filling = await page.addInitScript(
        (all) => all.forEach(([name, text]) => localStorage.setItem(name, text)),
        entries,
      );
      await app.launch(path);
      await filling.dispose();
      if (path === '/') await expect(app.button(en.common.open)).toBeVisible();
    },

    async onboard(language: 'en' | 'tr' = 'en', interests = SETTINGS.interests) {
      const t = { en, tr }[language];
      await app.launch();
      if (language === 'tr') await app.radio('Türkçe').click();
      await app.button(t.common.continue).click();
      for (const interest of interests) await app.checkbox(t.common.categories[interest]).click();
      await app.button(t.common.continue).click();
      if (accountServer) await app.button(t.account.skip).click();
      await expect(app.button(t.common.open)).toBeVisible();
    },

    async goOffline() {
      await installed(page);
      await page.context().setOffline(true);
    },

    /** Turns to the next card and gives its title. */
    async swipe() {
      const before = await app.cardTitle();
      await page.keyboard.press('ArrowDown');
      await expect(card.getByRole('heading')).not.toHaveText(before);
      return app.cardTitle();
    },

    /** The value under a key such as `records/weights`. */
    stored: (key: string) =>
      page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? '{}').value, `test/${key}`),

    /** Puts a value where the next launch finds it. */
    store: (key: string, value: unknown) =>
      page.evaluate(([name, text]) => localStorage.setItem(name, text), asStored([key, value])),
  };
  return app;
}
