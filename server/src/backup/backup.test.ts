import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../../core/test/rows';
import { refusal } from '../../test/apiClient';
import { databaseForTest, serverForTest } from '../../test/forTest';
import { DIALECTS } from '../../test/testDatabase';
import { withDatabase } from '../db/openDatabase';
import { backUp, restore } from './backup';
import { withScratchFile } from './scratchFile';

const ROWS = [makeSaved(1), makeRecent(1), makeDay('2027-05-20', [1]), makeTombstone('saved', 2)];

describe.each(DIALECTS)('on %s', (dialect) => {
  async function setUp() {
    const server = await serverForTest({ databaseUrl: await databaseForTest(dialect) });
    const reader = await server.api.signIn('reader@example.com');
    await server.api.push(reader, ROWS);
    return { ...server, reader, file: await databaseForTest('SQLite') };
  }

  test('after a restore a device stays signed in, and puts back what is missing', async () => {
    const { api, database, reader, file } = await setUp();
    await backUp(database, file);

    let phone = reader;
    for (let rotation = 0; rotation < 4; rotation++) phone = (await api.refresh(phone)).body;
    await api.push(phone, [makeSaved(3)]);
    const { cursor } = await api.pullAll(phone);

    await restore(database, file);
    phone = (await api.refresh(phone)).body;
    await api.push(phone, [makeSaved(4)]);

    expect(await api.pull(phone, cursor)).toEqual(refusal(410, 'stale_cursor'));
    await api.push(phone, [...ROWS, makeSaved(3), makeSaved(4)]);
    expect((await api.pullAll(phone)).rows).toEqual([...ROWS, makeSaved(4), makeSaved(3)]);
  });

  test('accounts deleted and sign-ins ended since the backup stay so', async () => {
    const { api, database, dump, reader, file } = await setUp();
    const leaver = await api.signIn('leaver@example.com');
    await api.push(leaver, ROWS);
    expect(await backUp(database, file)).toBe(2);

    await api.deleteAccount(leaver);
    await api.logout(reader);
    expect(await restore(database, file)).toBe(1);

    expect(JSON.stringify(await dump())).not.toMatch(new RegExp(`leaver|${leaver.userId}`));
    expect((await api.refresh(leaver)).status).toBe(401);
    expect((await api.refresh(reader)).status).toBe(401);
  });

  test.each(DIALECTS)('a backup fills an empty %s with every account', async (target) => {
    const { api, database, reader, file } = await setUp();
    const others = [];
    for (let n = 1; n <= 21; n++) {
      others.push(await api.signIn(`reader${n}@example.com`));
      await api.push(others.at(-1), [makeSaved(n)]);
    }
    await backUp(database, file);

    const databaseUrl = await databaseForTest(target);
    await withDatabase(databaseUrl, (empty) => restore(empty, file));
    const moved = await serverForTest({ databaseUrl });

    expect((await moved.api.pullAll(reader)).rows).toEqual(ROWS);
    for (const [index, other] of others.entries()) {
      expect((await moved.api.pullAll(other)).rows).toEqual([makeSaved(index + 1)]);
    }
  });

  test('an account of many pages comes back whole', async () => {
    const { api, database, reader, file } = await setUp();
    for (const first of [100, 200])
      await api.push(
        reader,
        Array.from({ length: 40 }, (_, n) => makeSaved(first + n)),
      );
    const { rows } = await api.pullAll(reader);

    await backUp(database, file);
    await restore(database, file);
    expect(rows).toHaveLength(84);
    expect((await api.pullAll(reader)).rows).toEqual(rows);
  });

  test('a backup is one private file, and overwrites nothing', async () => {
    const { database, file } = await setUp();
    await backUp(database, file);

    await expect(backUp(database, file)).rejects.toThrow('exists already');
    expect(readdirSync(dirname(file))).toEqual([basename(file)]);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  test('what is missing, empty or no database is refused, and nothing is lost', async () => {
    const { database, dump, file } = await setUp();
    const before = await dump();

    await expect(restore(database, file)).rejects.toThrow('cannot be restored');
    for (const content of ['', 'a note, not a database']) {
      writeFileSync(file, content);
      await expect(restore(database, file)).rejects.toThrow('cannot be restored');
    }
    expect(await dump()).toEqual(before);
  });
});

test("a backup removes a killed one's partial copy, and spares a running one's", async () => {
  const { database } = await serverForTest();
  const file = await databaseForTest('SQLite');
  const killed = join(dirname(file), '.learning-feed-killed');
  mkdirSync(killed);
  writeFileSync(join(killed, 'copy.sqlite'), 'half');

  await withScratchFile(dirname(file), async (running) => {
    writeFileSync(running, 'half');
    await backUp(database, file);
    expect(statSync(running).size).toBe(4);
  });
  expect(readdirSync(dirname(file))).toEqual([basename(file)]);
});
