import { expect, type Locator } from '@playwright/test';
import { en, type Messages } from '../../app/src/i18n/en';
import { TIDE_MILL_LEAD, tideMillHtml } from '../../app/test/tideMill';
import { landscapeFile } from '../../dev/wikipedia/endless/landscapes';
import type { StandIn } from '../../dev/wikipedia/standIn';
import type { AppDriver } from './appDriver';

/** The scrolling article of the reader in view. */
export const article = (app: AppDriver) => app.page.locator('[role=document]:visible');

/** The share of the body passed, as the progress bar has it. */
export async function progressOf(app: AppDriver, t: Messages = en) {
  const bar = app.page.getByRole('progressbar', { name: t.reader.progress });
  return Number(await bar.getAttribute('aria-valuenow')) / 100;
}

/** Waits until the body has arrived and all of it is parsed. */
export async function wholeArticle(app: AppDriver) {
  await expect(article(app)).toHaveAttribute('aria-busy', 'false');
}

/** One turn of the wheel over the article, and the frames that draw it. */
export async function turnWheel(app: AppDriver, pixels: number) {
  await article(app).hover({ position: { x: 5, y: 100 } });
  await app.page.mouse.wheel(0, pixels);
  await app.page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

/** Holds the mouse down on some words until their sentence is selected. */
export async function holdDown(words: Locator) {
  const page = words.page();
  await words.hover();
  await page.mouse.down();
  await page.getByRole('toolbar').waitFor();
  await page.mouse.up();
}

/** Scrolls down by wheel until at least this share of the body has been passed. */
export async function scrollArticle(app: AppDriver, share: number, t: Messages = en) {
  await wholeArticle(app);
  while ((await progressOf(app, t)) < share) await turnWheel(app, 500);
}

/** Opens the feed's card, reads it until it counts and goes back. Gives its title. */
export async function readCurrentCard(app: AppDriver, t: Messages = en) {
  const title = await app.cardTitle();
  await app.button(t.common.open).click();
  await scrollArticle(app, 0.85, t);
  // A body that fits on one screen counts after ten seconds instead.
  await expect(app.page.getByRole('status').getByText(/\+\d+ XP/)).toBeVisible({ timeout: 15_000 });
  await app.button(t.common.back).click();
  return title;
}

export const PAGE_IDS = { tideMill: 70_000_001, millpond: 70_000_002 };

/** Adds a long article with a picture, and the short one that its links lead to. */
export function addTideMill(wiki: StandIn, chapters = 12) {
  wiki.addPage('en', {
    id: PAGE_IDS.tideMill,
    title: 'Tide mill',
    lead: TIDE_MILL_LEAD,
    html: tideMillHtml(chapters),
    redirects: ['Sea gate'],
    redirectSections: { 'Sea gate': 'Chapter 5' },
    picture: landscapeFile('Mill.jpg'),
  });
  wiki.addPage('en', {
    id: PAGE_IDS.millpond,
    title: 'Millpond',
    lead: 'A millpond holds the water that a mill will use.',
    redirects: ['Mill dam'],
    topics: ['engineering'],
    form: 'parsoid',
  });
}

export const TIDE_MILL = '/read/en/Tide%20mill';

export async function openBySearch(app: AppDriver, title: string) {
  await app.tab('Search').click();
  await app.page.getByRole('searchbox').fill(title);
  await app.button(title).click();
  await wholeArticle(app);
}
