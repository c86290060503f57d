import { expect } from '@playwright/test';
import type { Row } from '../../core/src/sync/rows';
import { makeRecent } from '../../core/test/rows';
import type { AppDriver } from './appDriver';
import { readCurrentCard } from './reader';

/** The stored values of these rows, as if the reader had made them earlier. */
export const withRows = (...rows: Row[]) =>
  Object.fromEntries(
    rows.map((row) => [
      `${row.kind === 'day' ? 'days' : row.kind}/${row.id}`,
      { row, mark: 'pending' },
    ]),
  );

export const countedReads = (pageIds: number[]) =>
  pageIds.map((pageId) => ({ ...makeRecent(pageId), counted: true }));

/** Reads the card in view and those after it, and stays on the last. Gives their titles. */
export async function readCards(app: AppDriver, count: number) {
  const titles = [await readCurrentCard(app)];
  while (titles.length < count) {
    await app.swipe();
    titles.push(await readCurrentCard(app));
  }
  return titles;
}

/** Expects the Progress screen to show these figures, such as `{ XP: 15 }`. */
export async function expectTallies(app: AppDriver, tallies: Record<string, number>) {
  for (const [name, value] of Object.entries(tallies)) {
    await expect(app.page.getByRole('group', { name: `${name}:` })).toHaveText(`${value}${name}`);
  }
}

export const picture = (app: AppDriver, name: string | RegExp) =>
  app.page.getByRole('img', { name });
