import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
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
