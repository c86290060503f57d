import { makeCard } from '../../../../core/test/cards';
import { makeSaved } from '../../../../core/test/rows';
import { afterTest, databaseForTest } from '../../../../server/test/forTest';
import { startRealServer } from '../../../../server/test/realServer';
import { DIALECTS } from '../../../../server/test/testDatabase';
import { createPhone, freezeTime, MINUTE, passTime } from '../../../test/accountRig';
import { laterRelease, STICKERS_KEPT, updated } from '../../../test/laterRelease';

const STICKER = { kind: 'sticker', id: 'a', text: 'Well done' };
const LATER_FIELDS = { colour: 'red', card: { motto: 'Onwards' } };
const SAVE = { ...makeSaved(1), colour: 'red', card: { ...makeCard(1), motto: 'Onwards' } };

describe.each(DIALECTS)('on %s', (dialect) => {
  /** A server whose release can be changed, on one database, and a later phone that has used all it knows. */
  async function withLaterPhone(start: typeof startRealServer) {
    freezeTime();
    const options = { databaseUrl: await databaseForTest(dialect), now: () => Date.now() };
    const server = await start(options);
    afterTest(() => server.close());

    async function deploy(next: typeof startRealServer) {
      await server.close();
      Object.assign(server, await next(options));
    }

    async function newcomer() {
      const phone = laterRelease.createPhone(server);
      await phone.signIn();
      return phone;
    }

    const phone = await newcomer();
    phone.replica.edit(STICKER);
    phone.replica.edit(SAVE);
    await phone.syncNow();
    return { server, phone, deploy, newcomer };
  }

  function expectEverythingOn({ replica }) {
    expect(replica.list('sticker')).toMatchObject([STICKER]);
    expect(replica.get('saved', 'en:1')).toMatchObject(LATER_FIELDS);
  }

  test('an older phone syncs the rest, strips nothing, and has it all after updating', async () => {
    const { server, phone, newcomer } = await withLaterPhone(laterRelease.startRealServer);
    const older = createPhone(server);
    await older.signIn();
    expect([older.listed('saved'), older.sync().phase]).toEqual([[1], 'idle']);

    passTime(MINUTE);
    older.save(1, makeCard(1, { title: 'Saved again' }));
    await older.syncNow();
    await phone.syncNow();
    expect(phone.replica.get('saved', 'en:1').card.title).toBe('Saved again');
    expectEverythingOn(phone);
    expectEverythingOn(await newcomer());

    const pulled = [];
    older.restart();
    older.network = async (_route, send) => {
      const reply = await send();
      pulled.push((await reply.clone().json()).changes);
      return reply;
    };
    await older.syncNow();
    expect(pulled).toEqual([[]]);

    const renewed = updated(older, server);
    await renewed.syncNow();
    expectEverythingOn(renewed);
    expect(renewed.requests).not.toContain('POST /sync');
  });

  test('what an older server refused or dropped is sent once it is updated', async () => {
    const { phone, deploy, newcomer } = await withLaterPhone(startRealServer);
    await phone.syncNow();
    expect(phone.sync()).toMatchObject({ phase: 'idle', setAside: 1 });
    expectEverythingOn(phone);

    await deploy(laterRelease.startRealServer);
    await phone.syncNow();
    expect(phone.sync()).toMatchObject({ phase: 'idle', setAside: 0 });
    expectEverythingOn(await newcomer());
  });

  test('a server that is rolled back, and restored, still hands out the later kind', async () => {
    const { server, deploy, newcomer } = await withLaterPhone(laterRelease.startRealServer);
    await deploy(startRealServer);
    await server.restore(await server.backup());

    expect((await newcomer()).replica.list('sticker')).toMatchObject([STICKER]);
  });

  test("the server keeps to a later kind's cap", async () => {
    const { server, phone } = await withLaterPhone(laterRelease.startRealServer);
    for (let n = 0; n < STICKERS_KEPT; n++) phone.replica.edit({ ...STICKER, id: `b${n}` });
    await phone.syncNow();

    const kept = (await server.dump()).syncedRow.map(({ id }) => id);
    expect(kept).toHaveLength(STICKERS_KEPT);
    expect(kept.sort()).toEqual(phone.replica.ids('sticker').sort());
  });
});
