import { test as base, expect } from '@playwright/test';
import { endlessContent } from '../../dev/wikipedia/endless/endlessContent';
import { sampleContent } from '../../dev/wikipedia/sample/sampleContent';
import { startStandIn, type StandIn } from '../../dev/wikipedia/standIn';
import { driveApp, type AppDriver } from './appDriver';

export { expect };

interface Fixtures {
  content: 'endless' | 'sample';
  wiki: StandIn;
  app: AppDriver;
}

/** Each test has a Wikipedia of its own, and fails if the app throws or writes to the console. */
export const test = base.extend<Fixtures>({
  content: ['endless', { option: true }],

  async wiki({ content }, use) {
    const wiki = await startStandIn({
      content: content === 'sample' ? sampleContent() : endlessContent(),
    });
    await use(wiki);
    await wiki.close();
  },

  async app({ page, wiki }, use) {
    const app = await driveApp(page, wiki);
    await use(app);
    expect(app.complaints).toEqual([]);
  },
});
