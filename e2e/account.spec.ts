import { startDevServer } from '../server/dev/start';
import { ADDRESS, askForCode, codeField, signIn } from './support/account';
import { driveApp, type AppDriver } from './support/appDriver';
import { test as base, expect } from './support/fixtures';

interface Accounts {
  /** A browser of its own, past onboarding. */
  newDevice(): Promise<AppDriver>;
  codeFor(address: string): string;
}

const test = base.extend<{ accounts: Accounts }>({
  async accounts({ browser, wiki }, use) {
    const mails: { address: string; code: string }[] = [];
    const devices: AppDriver[] = [];
    const server = await startDevServer({
      host: '127.0.0.1',
      port: 0,
      databaseUrl: ':memory:',
      onCode: (address, code) => mails.unshift({ address, code }),
      // Each mail moves the server's clock past the wait for the next.
      now: () => Date.now() + mails.length * 60_000,
    });

    await use({
      codeFor: (address) => mails.find((mail) => mail.address === address)!.code,
      async newDevice() {
        const app = await driveApp(await browser.newPage(), wiki, server.url);
        devices.push(app);
        await app.start();
        return app;
      },
    });

    for (const { page } of devices) await page.close();
    await server.close();
    expect(devices.flatMap(({ complaints }) => complaints)).toEqual([]);
  },
});

async function expectSynced(app: AppDriver) {
  await app.tab('Settings').click();
  await expect(app.page.getByText('Everything is synced')).toBeVisible();
}

async function saveCard(app: AppDriver, otherThan?: string) {
  await app.tab('Feed').click();
  if ((await app.cardTitle()) === otherThan) await app.swipe();
  await app.button('Save').click();
  return app.cardTitle();
}

async function expectSaved(app: AppDriver, titles: string[]) {
  await app.tab('Library').click();
  for (const name of titles)
    await expect(app.page.getByRole('button', { name }).first()).toBeVisible();
}

test('Acceptance 10: sync merge', async ({ accounts }) => {
  const a = await accounts.newDevice();
  await signIn(a, accounts);
  const x = await saveCard(a);
  await expectSynced(a);

  const b = await accounts.newDevice();
  const y = await saveCard(b, x);
  await signIn(b, accounts);
  await expectSynced(b);

  await expectSaved(b, [x, y]);
  await expectSaved(a, [x, y]);
});

test('a save made offline is sent on reconnecting, and a second account can start fresh', async ({
  accounts,
}) => {
  const app = await accounts.newDevice();
  await app.tab('Search').click();
  await app.page.getByRole('searchbox').fill('saturn');
  await signIn(app, accounts);
  await expectSynced(app);

  await app.goOffline();
  await saveCard(app);
  await app.tab('Settings').click();
  await expect(app.page.getByText('Offline. Changes will sync when you reconnect.')).toBeVisible();
  await app.page.context().setOffline(false);
  await expectSynced(app);
  await app.button('Sign out').click();

  await signIn(app, accounts, 'other@example.com');
  await app.button('Back').click();
  await expect(app.page.getByText('Not signed in.')).toBeVisible();

  await signIn(app, accounts, 'other@example.com');
  await app.button('Start fresh').click();
  await app.button('Erase and start fresh').click();
  await expectSynced(app);

  await app.tab('Search').click();
  await expect(app.page.getByRole('searchbox')).toHaveValue('');
  await app.tab('Library').click();
  await expect(app.page.getByText('Nothing saved yet')).toBeVisible();
});

test('clearing local data leaves the account whole, and deleting the account leaves the device whole', async ({
  accounts,
}) => {
  const app = await accounts.newDevice();
  const title = await saveCard(app);
  await signIn(app, accounts);
  await expectSynced(app);
  await app.button(/^Clear local data/).click();
  await app.button('Erase everything').click();

  await app.button('Continue').click();
  for (const interest of ['Science', 'History', 'Nature']) await app.checkbox(interest).click();
  await app.button('Continue').click();
  await askForCode(app, ADDRESS);
  await app.page.reload();
  await codeField(app).fill(accounts.codeFor(ADDRESS));
  await expectSaved(app, [title]);

  await app.launch();
  await expectSynced(app);
  await app.button('Delete account').click();
  await app.button('Delete for good').click();
  await expect(app.button('Sign in')).toBeVisible();
  await expectSaved(app, [title]);
});
