import { getTableColumns, getTableName } from 'drizzle-orm';
import { makeDay, makeRecent, makeSaved } from '../../../core/test/rows';
import { wrongCode } from '../../test/apiClient';
import { databaseForTest, serverForTest } from '../../test/forTest';
import { DIALECTS, onPostgres } from '../../test/testDatabase';
import * as postgresSchema from './postgresSchema';
import * as sqliteSchema from './sqliteSchema';

const ADDRESS = 'reader@example.com';
const available = DIALECTS.includes('PostgreSQL');

if (!available) process.stderr.write('PostgreSQL is NOT tested: TEST_DATABASE_URL is not set.\n');

test('both schemas have the same tables and columns', () => {
  const outline = (schema: typeof postgresSchema | typeof sqliteSchema) =>
    Object.entries(schema).flatMap(([name, table]) =>
      Object.entries(getTableColumns(table)).map(([field, column]) => [
        `${name}.${field} is ${getTableName(table)}.${column.name}`,
        column.dataType,
        column.notNull,
        column.default,
      ]),
    );

  expect(outline(sqliteSchema)).toEqual(outline(postgresSchema));
});

(available ? describe : describe.skip)('two instances on one PostgreSQL', () => {
  async function startTogether() {
    const databaseUrl = await databaseForTest('PostgreSQL');
    const instances = await Promise.all([1, 2].map(() => serverForTest({ databaseUrl })));
    return { databaseUrl, dump: instances[0].dump, instance: (n: number) => instances[n % 2].api };
  }

  test('skip no revision under concurrent pushes and pulls for one account', async () => {
    const { instance, dump } = await startTogether();
    const reader = await instance(0).signIn(ADDRESS);
    const pageIds = Array.from({ length: 120 }, (_, index) => index + 1);
    const waiting = [...pageIds];
    let pushing = true;

    async function push(device: number) {
      for (let id = waiting.pop(); id; id = waiting.pop()) {
        const rows = [makeSaved(id), makeRecent(id), makeDay('2027-05-20', [id])];
        expect((await instance(device).push(reader, rows)).body.refused).toEqual([]);
      }
    }

    async function follow(device: number) {
      const seen = {};
      let since = '';
      for (let turn = device, last = false; !last; turn++) {
        last = !pushing;
        const { rows, cursor } = await instance(turn).pullAll(reader, since);
        for (const row of rows) seen[`${row.kind} ${row.id}`] = row;
        since = cursor;
      }
      return seen;
    }

    const followers = Promise.all([0, 1, 2].map(follow));
    await Promise.all([0, 1, 2, 3, 4, 5].map(push)).finally(() => (pushing = false));

    for (const seen of await followers) {
      expect(Object.keys(seen)).toHaveLength(2 * pageIds.length + 1);
      expect(seen['day 2027-05-20']).toEqual(makeDay('2027-05-20', pageIds));
    }
    expect((await dump()).users).toMatchObject([{ revision: 3 * pageIds.length }]);
  });

  test('share the count of tries', async () => {
    const { instance, dump } = await startTogether();
    const code = await instance(0).mailedCode(ADDRESS);

    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, n) => instance(n).verify(ADDRESS, wrongCode(code, n + 1))),
    );
    expect(replies.filter(({ body }) => body.error === 'wrong_code')).toHaveLength(2);
    expect((await dump()).otp).toMatchObject([{ attempts: 3 }]);
  });

  test('outlive the loss of their connections', async () => {
    const { instance, databaseUrl } = await startTogether();
    const reader = await instance(0).signIn(ADDRESS);
    await instance(1).push(reader, [makeSaved(1)]);

    const ours = new URL(databaseUrl).searchParams.get('application_name');
    await onPostgres(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = '${ours}'`,
    );
    expect((await instance(0).pullAll(reader)).rows).toEqual([makeSaved(1)]);
  });
});
