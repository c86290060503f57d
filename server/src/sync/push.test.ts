import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import { makeCard } from '../../../core/test/cards';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../../core/test/rows';
import { databaseForTest, serverForTest } from '../../test/forTest';
import { DIALECTS } from '../../test/testDatabase';

test.each(DIALECTS)(
  'on %s, a full account refuses new rows and still takes edits',
  async (dialect) => {
    const { api, database } = await serverForTest({ databaseUrl: await databaseForTest(dialect) });
    const reader = await api.signIn('reader@example.com');
    await database.run(({ db, tables }) =>
      db.update(tables.users).set({ rowCount: SYNC_LIMITS.rowsPerAccount - 1 }),
    );

    await api.push(reader, [makeSaved(1)]);
    const taken = [makeTombstone('saved', 1, 2000), makeRecent(1)];
    const { body } = await api.push(reader, [makeSaved(2), makeDay('2027-05-20', [1]), ...taken]);

    expect(body.refused).toEqual([0, 1].map((index) => ({ index, reason: 'account_full' })));
    expect((await api.pullAll(reader)).rows).toEqual(taken);
  },
);

test.each(DIALECTS)(
  'on %s, an account stops at its limit in bytes until a removal makes room',
  async (dialect) => {
    const { api, database } = await serverForTest({ databaseUrl: await databaseForTest(dialect) });
    const reader = await api.signIn('reader@example.com');
    const refused = async (...rows) => (await api.push(reader, rows)).body.refused;
    // 1,200 characters, and 3,600 bytes.
    const long = (pageId, stamp = 1000) => ({
      ...makeSaved(pageId, stamp),
      card: makeCard(pageId, { lead: '語'.repeat(1200) }),
    });
    await database.run(({ db, tables }) =>
      db.update(tables.users).set({ byteCount: SYNC_LIMITS.bytesPerAccount - 6000 }),
    );

    const full = (index) => ({ index, reason: 'account_full' });
    expect(await refused(long(1), long(2), makeSaved(3), long(3, 2000))).toEqual([1, 3].map(full));
    expect(await refused(long(1, 2000), makeTombstone('saved', 1, 3000), long(2))).toEqual([]);
  },
);
