import { DAY_MS } from '@learning-feed/core/model/calendar';
import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { makeCard } from '../../core/test/cards';
import { seededRandom } from '../../core/test/random';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../core/test/rows';
import { NOON, refusal } from '../test/apiClient';
import { databaseForTest, serverForTest } from '../test/forTest';
import { DIALECTS } from '../test/testDatabase';
import { withDatabase } from './db/openDatabase';

const ADDRESS = 'private.reader@example.com';
const card = makeCard(987_654_321, { title: 'Tardigrade' });
const ROWS = [
  { ...makeSaved(card.pageId), card },
  { ...makeRecent(card.pageId), card },
  makeDay('2027-05-20', [card.pageId]),
];

describe.each(DIALECTS)('on %s', (dialect) => {
  let databaseUrl: string;

  beforeEach(async () => {
    databaseUrl = await databaseForTest(dialect);
  });

  test('the database holds no code, token, unknown field or removed card', async () => {
    const { api, dump, codeFor } = await serverForTest({ databaseUrl });
    const reader = await api.signIn(ADDRESS);
    const extra = { mutedTitles: ['Unwanted'] };

    await api.push(reader, [
      ROWS[0],
      { ...makeSaved(1), ...extra, card: { ...makeCard(1), ...extra } },
    ]);
    await api.push(reader, [{ ...makeTombstone('saved', card.pageId, 2000), card }]);

    const everything = JSON.stringify(await dump());
    const [seed, , signature] = reader.refreshToken.split('.');
    expect(everything).toContain(makeCard(1).title);
    for (const secret of [`"${codeFor(ADDRESS)}"`, seed, signature, 'Unwanted', 'Tardigrade']) {
      expect(everything).not.toContain(secret);
    }
  });

  test('after deletion no row of the account is left, even with pushes under way', async () => {
    const { api, dump } = await serverForTest({ databaseUrl });
    const reader = await api.signIn(ADDRESS);
    await api.push(reader, ROWS);

    const push = (pageId) => api.push(reader, [makeSaved(pageId)]);
    const replies = await Promise.all([
      push(1),
      push(2),
      api.deleteAccount(reader),
      push(3),
      push(4),
    ]);

    const { epoch, revoked, ...ofAccounts } = await dump();
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(Object.values(ofAccounts).flat()).toEqual([]);
    expect(JSON.stringify([epoch, revoked])).not.toContain(reader.userId);
  });

  test('the sweep forgets codes, then the articles of a day, then sign-ins', async () => {
    const { api, dump } = await serverForTest({ databaseUrl });
    await api.push(await api.signIn(ADDRESS), ROWS);
    await api.logout(await api.signIn('other@example.com'));

    async function afterDays(days: number) {
      const later = await serverForTest({ databaseUrl, now: () => NOON + days * DAY_MS });
      await later.close();
      return dump();
    }

    const fresh = await dump();
    expect(await afterDays(0.9)).toEqual(fresh);
    expect(await afterDays(30)).toEqual({ ...fresh, otp: [] });

    const blanked = { ...fresh, otp: [], dailyStat: [{ ...fresh.dailyStat[0], articleIds: [] }] };
    expect(await afterDays(31)).toEqual(blanked);
    expect(await afterDays(90)).toEqual({ ...blanked, refreshToken: [], revoked: [] });
  });

  test('logs hold no address, code, token or article, whatever fails', async () => {
    const lines: string[] = [];
    const sendCode = jest.fn();
    const { api, database } = await serverForTest({
      databaseUrl,
      mailer: { sendCode },
      log: { level: 'info', stream: { write: (line) => lines.push(line) } },
    });

    sendCode.mockImplementationOnce(async (address, code) => {
      const response = `550 <${address}> refused\n    at "${code}"`;
      throw Object.assign(new Error(response), {
        code: 'EENVELOPE',
        response,
        rejected: [address],
      });
    });
    await api.requestCode(ADDRESS);
    await api.requestCode(ADDRESS);
    const codes = sendCode.mock.calls.map(([, code]) => code);
    const { body: reader } = await api.verify(ADDRESS, codes[1]);

    await api.refresh(reader);
    await api.send('GET', `/${ADDRESS}?token=${reader.refreshToken}`);
    await api.send('GET', `/%zz/${ADDRESS}`);
    await api.pull(reader, card.title);

    const dropColumn = sql`alter table saved drop column saved_at`;
    await database.run(async ({ db }) => (db.run ?? db.execute).call(db, dropColumn));
    expect(await api.push(reader, ROWS)).toEqual(refusal(500, 'internal'));

    const entries = lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
    const log = JSON.stringify(entries);
    expect(log).toContain('EENVELOPE');
    expect(log).toMatch(/SQLITE_ERROR|42703/);
    expect(entries.at(-1)).toMatchObject({ method: 'POST', route: '/sync', status: 500 });

    const secrets = [
      'private.reader',
      '127.0.0.1',
      ...codes,
      ...Object.values(reader),
      card.title,
      card.id,
    ];
    for (const secret of secrets) expect(log).not.toContain(secret);
  });
});

describe("in a running server's SQLite files, a deleted account", () => {
  async function setUp() {
    const databaseUrl = await databaseForTest('SQLite');
    const before = await serverForTest({ databaseUrl });
    const reader = await before.api.signIn(ADDRESS);
    await before.api.push(reader, [ROWS[0]]);
    await before.close();

    const { api } = await serverForTest({ databaseUrl });
    await api.push(reader, ROWS);
    const readableIn = () =>
      [databaseUrl, `${databaseUrl}-wal`].filter((file) =>
        /Tardigrade|private\.reader/.test(readFileSync(file, 'latin1')),
      );
    return { databaseUrl, readableIn, deleteAccount: () => api.deleteAccount(reader) };
  }

  test('cannot be read', async () => {
    const { readableIn, deleteAccount } = await setUp();
    expect(readableIn()).toHaveLength(2);

    await deleteAccount();
    expect(readableIn()).toEqual([]);
  });

  test('goes as soon as a backup has finished reading', async () => {
    const { databaseUrl, readableIn, deleteAccount } = await setUp();

    await withDatabase(databaseUrl, (backup) =>
      backup.snapshot(async ({ db, tables }) => {
        await db.select().from(tables.users);
        expect((await deleteAccount()).status).toBe(204);
      }),
    );
    for (let wait = 0; wait < 200 && readableIn().length > 0; wait++) await sleep(50);
    expect(readableIn()).toEqual([]);
  });

  test('leaves no copy in a page that its rows once shared with others', async () => {
    const databaseUrl = await databaseForTest('SQLite');
    const { api } = await serverForTest({ databaseUrl });
    const readers = [await api.signIn(ADDRESS), await api.signIn('other@example.com')];
    const random = seededRandom(2);

    // Rows that grow and shrink make SQLite move them between pages.
    for (let stamp = 1; stamp <= 100; stamp++) {
      const title = stamp % 2 === 0 ? 'Tardigrade' : 'Lichen';
      const rows = [1, 2, 3].map(() => {
        const pageId = Math.ceil(random() * 40);
        const lead = 'a'.repeat(Math.ceil(random() * 1000));
        return { ...makeSaved(pageId, stamp), card: makeCard(pageId, { title, lead }) };
      });
      await api.push(readers[stamp % 2], rows);
    }
    await api.deleteAccount(readers[0]);

    const file = readFileSync(databaseUrl);
    expect([file.includes('Lichen'), file.includes('Tardigrade')]).toEqual([true, false]);
  });
});
