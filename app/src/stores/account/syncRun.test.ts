import { streakOf, totalXp } from '@learning-feed/core/progress/history';
import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import { shownRecent } from '@learning-feed/core/sync/retention';
import { makeCard } from '../../../../core/test/cards';
import { makeDay, makeRecent } from '../../../../core/test/rows';
import { serverForTest } from '../../../../server/test/forTest';
import {
  createPhone,
  EIGHT_YEARS,
  freezeTime,
  HOUR,
  MINUTE,
  passTime,
  type Phone,
} from '../../../test/accountRig';

let server: Awaited<ReturnType<typeof serverForTest>>;
let phone: Phone;
let tablet: Phone;

beforeEach(async () => {
  freezeTime();
  server = await serverForTest({ now: () => Date.now() });
  phone = createPhone(server);
  tablet = createPhone(server);
  await phone.signIn();
  await tablet.signIn();
});

async function syncInTurn(...devices: Phone[]) {
  for (const device of devices) await device.syncNow();
}

test('what was saved before signing in joins the account', async () => {
  const newcomer = createPhone(server);
  phone.save(1);
  newcomer.save(2);
  await phone.syncNow();

  await newcomer.signIn();
  await phone.syncNow();

  expect([phone.listed('saved'), newcomer.listed('saved')]).toEqual([
    [1, 2],
    [1, 2],
  ]);
});

test.each(['before signing in', 'before its first pull'])(
  'a removal made %s never reaches the account',
  async (when) => {
    const newcomer = createPhone(server);
    const online = newcomer.network;
    phone.save(1);
    phone.read(1);
    await phone.syncNow();

    newcomer.network = (route, send) =>
      route === 'GET /sync' ? Promise.reject(new TypeError()) : send();
    if (when === 'before its first pull') await newcomer.signIn();
    passTime(MINUTE);
    newcomer.save(1);
    newcomer.read(1);
    newcomer.remove('saved', 1);
    newcomer.remove('recent', 1);
    if (when === 'before signing in') await newcomer.signIn();

    newcomer.network = online;
    newcomer.restart();
    await syncInTurn(newcomer, phone);
    for (const device of [phone, newcomer])
      expect([device.listed('saved'), device.listed('recent')]).toEqual([[1], [1]]);
  },
);

test('a removal made while signed out of the same account does', async () => {
  phone.save(1);
  await syncInTurn(phone, tablet);
  await tablet.session().signOut();
  tablet.remove('saved', 1);

  await tablet.signIn();
  await phone.syncNow();
  expect(phone.listed('saved')).toEqual([]);
});

test('a glance on another device leaves a finished article finished', async () => {
  phone.read(1);
  await phone.syncNow();
  passTime(HOUR);
  tablet.replica.edit({ ...makeRecent(1, Date.now()), progress: 0.11 });
  await syncInTurn(tablet, phone);

  for (const { replica } of [phone, tablet])
    expect(replica.get('recent', 'en:1')).toMatchObject({
      readAt: Date.now(),
      progress: 1,
      counted: true,
    });
});

test('a library of several batches arrives whole', async () => {
  for (let pageId = 1; pageId <= 260; pageId++) phone.save(pageId);
  await syncInTurn(phone, tablet);

  expect(tablet.listed('saved')).toHaveLength(260);
});

test('a sync that meets the hourly limit goes on from where it stopped', async () => {
  const limit = jest.replaceProperty(SYNC_LIMITS, 'requestsPerHour', 2);
  const strict = await serverForTest({ now: () => Date.now() }).finally(limit.restore);
  const [first, second, stranger] = [1, 2, 3].map(() => createPhone(strict));
  for (let pageId = 1; pageId <= 210; pageId++) first.save(pageId);

  async function hoursToSync(device: Phone) {
    let hours = 0;
    for (await device.signIn(); device.sync().phase === 'failed' && hours < 9; hours++) {
      passTime(HOUR);
      await device.syncNow();
    }
    return hours;
  }

  expect([await hoursToSync(first), await hoursToSync(second)]).toEqual([3, 1]);
  expect(second.listed('saved')).toHaveLength(210);

  stranger.save(1);
  await stranger.signIn('other@example.com');
  expect(stranger.sync().countUnsent()).toBe(0);
});

test('a stale device brings nothing back, and a later save or read wins', async () => {
  phone.save(1);
  phone.read(2);
  await syncInTurn(phone, tablet);
  await tablet.session().signOut();
  phone.remove('saved', 1);
  phone.remove('recent', 2);
  await phone.syncNow();

  passTime(7 * 24 * HOUR);
  await tablet.signIn();
  await phone.syncNow();
  for (const device of [phone, tablet])
    expect([device.listed('saved'), device.listed('recent')]).toEqual([[], []]);

  tablet.save(1);
  tablet.read(2);
  await syncInTurn(tablet, phone);
  expect([phone.listed('saved'), phone.listed('recent')]).toEqual([[1], [2]]);
});

test('a device whose clock is two hours slow can remove what it pulled', async () => {
  tablet.skew = -2 * HOUR;
  phone.save(1);
  await syncInTurn(phone, tablet);

  tablet.remove('saved', 1);
  await syncInTurn(tablet, phone);

  expect(phone.listed('saved')).toEqual([]);
});

test('an old edit that is uploaded late reaches a device that synced in between', async () => {
  phone.save(1);
  passTime(HOUR);
  tablet.save(2);
  await tablet.syncNow();
  passTime(HOUR);
  await syncInTurn(phone, tablet);

  expect(tablet.listed('saved')).toEqual([1, 2]);
});

test('a device set to 2035 syncs its edits, and harms no other', async () => {
  phone.skew = EIGHT_YEARS;
  phone.save(1);
  phone.read(1);
  phone.replica.edit(makeDay('2035-03-08', [1, 2, 3, 4, 5]));
  await syncInTurn(phone, tablet);
  expect(tablet.replica.get('saved', 'en:1')).toMatchObject({
    stamp: Date.now(),
    savedAt: Date.now(),
  });

  passTime(MINUTE);
  tablet.remove('saved', 1);
  tablet.read(2);
  await syncInTurn(tablet, phone);

  expect(phone.listed('saved')).toEqual([]);
  expect(shownRecent(tablet.replica.list('recent')).map(({ id }) => id)).toEqual(['en:2', 'en:1']);
  expect(streakOf(tablet.replica.list('day'), '2027-03-10')).toEqual({ current: 0, best: 0 });
});

test('reads add up across devices into one streak, and syncing again adds nothing', async () => {
  phone.replica.edit(makeDay('2027-03-08', [1, 2, 3, 4, 5]));
  tablet.replica.edit(makeDay('2027-03-09', [1, 2, 3, 4, 5]));
  phone.replica.edit(makeDay('2027-03-10', [1, 2, 3]));
  tablet.replica.edit(makeDay('2027-03-10', [4, 5]));
  await syncInTurn(phone, tablet, phone);

  await tablet.session().signOut();
  await tablet.signIn();
  await phone.syncNow();

  for (const { replica } of [phone, tablet]) {
    expect(streakOf(replica.list('day'), '2027-03-10').current).toBe(3);
    expect(totalXp(replica.list('day'))).toBe(3 * 70);
  }
});

test('a row that the server refuses blocks nothing, and is sent once there is room', async () => {
  const limit = jest.replaceProperty(SYNC_LIMITS, 'rowsPerAccount', 1);
  phone.save(1);
  phone.save(2);
  phone.read(3);
  await syncInTurn(phone, tablet).finally(limit.restore);

  expect([tablet.listed('saved'), tablet.listed('recent')]).toEqual([[1], [3]]);
  expect(phone.listed('saved')).toEqual([1, 2]);
  expect(phone.sync()).toMatchObject({ phase: 'idle', setAside: 1 });

  phone.restart();
  await syncInTurn(phone, tablet);
  expect(tablet.listed('saved')).toEqual([1, 2]);
  expect(phone.sync().setAside).toBe(0);
});

describe('with long rows', () => {
  const saveLong = (pageId: number) =>
    phone.save(pageId, makeCard(pageId, { lead: 'a'.repeat(1200) }));
  afterEach(() => jest.restoreAllMocks());

  test('a full account is named as such, and a removal lets what waited through', async () => {
    jest.replaceProperty(SYNC_LIMITS, 'bytesPerAccount', 2500);
    [1, 2].forEach(saveLong);
    await syncInTurn(phone, phone);
    expect(phone.sync()).toMatchObject({ accountFull: true, setAside: 1 });

    phone.remove('saved', 1);
    await syncInTurn(phone, tablet);
    expect(phone.sync()).toMatchObject({ accountFull: false, setAside: 0 });
    expect(tablet.listed('saved')).toEqual([2]);
  });

  test("every push goes up a 32 kbit/s line within the server's ten seconds", async () => {
    phone.network = async (_route, send, { body = '' }) =>
      Buffer.byteLength(body) > 40_000 ? new Response(null, { status: 408 }) : send();
    for (let pageId = 1; pageId <= 60; pageId++) saveLong(pageId);
    await syncInTurn(phone, tablet);

    expect(tablet.listed('saved')).toHaveLength(60);
  });
});

test('a refusal for a reason that only a later server knows sets that row aside', async () => {
  const refused = [{ index: 0, reason: 'a_later_reason' }];
  phone.network = async (route, send) =>
    route === 'POST /sync' ? Response.json({ refused, serverTime: Date.now() }) : send();
  phone.save(1);
  tablet.save(2);
  await syncInTurn(tablet, phone);

  expect(phone.listed('saved')).toEqual([1, 2]);
  expect(phone.sync()).toMatchObject({ phase: 'idle', setAside: 1 });
});

test('a pull that a full device could not store comes again', async () => {
  phone.save(1);
  await phone.syncNow();

  tablet.services.disk.full = true;
  await tablet.syncNow();
  expect(tablet.sync().phase).toBe('failed');

  tablet.services.disk.full = false;
  await tablet.syncNow();
  expect(tablet.listed('saved')).toEqual([1]);
});

test('after a restore from an old backup, the devices put back what it lacks', async () => {
  phone.save(1);
  await phone.syncNow();
  const backup = await server.backup();

  passTime(HOUR);
  phone.remove('saved', 1);
  phone.save(2);
  tablet.replica.edit(makeDay('2027-03-10', [1, 2, 3, 4, 5]));
  await syncInTurn(phone, tablet);

  await server.restore(backup);
  passTime(HOUR);
  await syncInTurn(phone, tablet);

  const newcomer = createPhone(server);
  await newcomer.signIn();
  expect(newcomer.listed('saved')).toEqual([2]);
  expect(totalXp(newcomer.replica.list('day'))).toBe(70);
});

test('a restore is noticed by a device whose first sync was cut short after its push', async () => {
  const newcomer = createPhone(server);
  let backup;
  newcomer.save(1);
  newcomer.network = async (route, send) => {
    if (backup) throw new TypeError('Network request failed');
    if (route === 'POST /sync') backup = await server.backup();
    return send();
  };
  await newcomer.signIn();

  await server.restore(backup);
  newcomer.network = (_route, send) => send();
  await syncInTurn(newcomer, phone);

  expect(phone.listed('saved')).toEqual([1]);
});
