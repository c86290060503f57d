import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { makeSaved } from '../../core/test/rows';
import { apiClient } from '../test/apiClient';
import { afterTest, databaseForTest } from '../test/forTest';
import { startInbox } from '../test/inbox';
import {
  buildProductionServer,
  MAIN,
  SETTINGS,
  startProductionServer,
} from '../test/productionServer';
import { DIALECTS } from '../test/testDatabase';

const KILLS = Number(process.env.SERVER_KILLS ?? 2);
const BATCH = 20;

const command = (args: string[], env: object) =>
  promisify(execFile)(process.execPath, [MAIN, ...args], { env: { ...process.env, ...env } });

async function start(DATABASE_URL: string, beforeAccepting?: () => Promise<void>) {
  const inbox = await startInbox(beforeAccepting);
  afterTest(inbox.close);
  const { url, stop } = await startProductionServer({ DATABASE_URL, SMTP_URL: inbox.url });
  afterTest(stop);
  return { url, stop, inbox, api: apiClient({ url, fetch, codeFor: inbox.codeFor }) };
}

beforeAll(buildProductionServer);

test('it refuses to start without its settings, naming each', async () => {
  await expect(command([], { AUTH_SECRET: 'short', SMTP_URL: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^AUTH_SECRET must .*\nSMTP_URL must /),
  });
});

test('it names the setting when its port is taken', async () => {
  const DATABASE_URL = await databaseForTest('SQLite');
  const occupant = await startInbox();
  afterTest(occupant.close);
  const { hostname: HOST, port: PORT } = new URL(occupant.url);

  await expect(command([], { ...SETTINGS, DATABASE_URL, HOST, PORT })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/PORT.*EADDRINUSE/),
  });
});

test('a code arrives by SMTP, in the language of the reader, and signs in', async () => {
  const { api, inbox } = await start(await databaseForTest('SQLite'));

  await api.requestCode("O'Reader+feed@Example.com ");
  await api.requestCode('İLKIN@example.com', 'tr');

  const [english, turkish] = inbox.mails;
  expect(english.to).toEqual(["o'reader+feed@example.com"]);
  expect(english.head).toContain(`From: ${SETTINGS.MAIL_FROM}`);
  expect(english.body).toContain('It works once, for 10 minutes.');
  expect(turkish.to).toEqual(['ilkin@example.com']);
  expect(turkish.body).toContain('10 dakika geçerlidir. Kimseyle paylaşma.');

  for (const [address] of [english.to, turkish.to]) {
    expect((await api.verify(address, inbox.codeFor(address))).status).toBe(200);
  }
});

test('it goes on serving when its log cannot be written', async () => {
  const server = await startProductionServer({ DATABASE_URL: await databaseForTest('SQLite') });
  afterTest(server.stop);
  server.breakLog();

  for (let n = 0; n < 3; n++) expect((await fetch(`${server.url}/health`)).status).toBe(200);
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('asked to stop, it finishes the request under way and then ends', async () => {
  let exitCode;
  const { api, stop } = await start(await databaseForTest('SQLite'), async () => {
    exitCode = stop('SIGTERM');
    await sleep(200);
  });

  expect((await api.requestCode('reader@example.com')).status).toBe(204);
  expect(await exitCode).toBe(0);
});

test('the backup, restore and resync commands make devices start over', async () => {
  const settings = { DATABASE_URL: await databaseForTest('SQLite') };
  const file = await databaseForTest('SQLite');
  const { api } = await start(settings.DATABASE_URL);
  const reader = await api.signIn('reader@example.com');

  await api.push(reader, [makeSaved(1)]);
  expect((await command(['backup', file], settings)).stdout).toContain('Accounts backed up: 1');
  await api.push(reader, [makeSaved(2)]);

  for (const args of [['restore', file], ['resync']]) {
    const { cursor } = await api.pullAll(reader);
    await command(args, settings);
    expect((await api.pull(reader, cursor)).status).toBe(410);
    expect((await api.pullAll(reader)).rows).toEqual([makeSaved(1)]);
  }
});

test.each(DIALECTS)(
  `on %s, killed under load ${KILLS} times, it keeps every acknowledged batch and no part of another`,
  async (dialect) => {
    const databaseUrl = await databaseForTest(dialect);
    let server = await start(databaseUrl);
    const reader = await server.api.signIn('reader@example.com');
    const acknowledged: number[] = [];
    let sent = 0;

    async function pushUntilKilled(killAfter: number) {
      for (;;) {
        // A row's stamp says which batch it came in.
        const batch = ++sent;
        const rows = Array.from({ length: BATCH }, (_, n) => makeSaved(batch * BATCH + n, batch));
        const reply = await server.api.push(reader, rows).catch(() => null);
        if (!reply) return;

        expect(reply).toMatchObject({ status: 200, body: { refused: [] } });
        if (acknowledged.push(batch) === killAfter) void server.stop('SIGKILL');
      }
    }

    for (let kill = 1; kill <= KILLS; kill++) {
      const killAfter = acknowledged.length + 8 + kill;
      await Promise.all(Array.from({ length: 8 }, () => pushUntilKilled(killAfter)));
      expect(await server.stop()).toBeNull();
      server = await start(databaseUrl);

      const sizes = new Map<number, number>();
      const { rows } = await server.api.pullAll(reader);
      for (const { stamp } of rows) sizes.set(stamp, (sizes.get(stamp) ?? 0) + 1);

      expect(acknowledged.filter((batch) => !sizes.has(batch))).toEqual([]);
      expect(new Set(sizes.values())).toEqual(new Set([BATCH]));
    }
  },
  30_000 + KILLS * 10_000,
);
