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
        await app.onboard();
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

test('signing in outlasts a restart, and a resent code replaces the first', async ({
  accounts,
}) => {
  const app = await accounts.newDevice();
  await app.page.clock.install();
  await app.tab('Settings').click();
  await askForCode(app, ' Reader@Example.com ');
  const first = accounts.codeFor(ADDRESS);

  await app.launch();
  await expect(app.page.getByText(/You can ask for a new code in \d+ s/)).toBeVisible();
  await app.page.clock.fastForward('01:00');
  await app.button('Send a new code').click();
  await expect(app.page.getByText('A new code is on its way.')).toBeVisible();

  await codeField(app).fill(first);
  await expect(app.page.getByRole('alert')).toContainText('Use the newest one.');
  await codeField(app).fill(`Your code is ${accounts.codeFor(ADDRESS)}.`);
  await expectSynced(app);

  await app.launch();
  await expectSynced(app);
});

test("a save made offline is sent on reconnecting, and outlives the account's deletion", async ({
  accounts,
}) => {
  const app = await accounts.newDevice();
  await signIn(app, accounts);
  await expectSynced(app);

  await app.page.context().setOffline(true);
  const title = await saveCard(app);
  await app.tab('Settings').click();
  await expect(app.page.getByText('Offline. Changes will sync when you reconnect.')).toBeVisible();
  await app.page.context().setOffline(false);
  await expectSynced(app);

  await app.button('Delete account').click();
  await app.button('Delete for good').click();
  await expect(app.button('Sign in')).toBeVisible();
  await expectSaved(app, [title]);
});

test("a second account is asked about the first one's reading, and can start fresh", async ({
  accounts,
}) => {
  const app = await accounts.newDevice();
  await saveCard(app);
  await app.tab('Search').click();
  await app.page.getByRole('searchbox').fill('saturn');
  await signIn(app, accounts);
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

test('clearing local data leaves the account whole, and signing in from onboarding brings it back', async ({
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
});
