import { blankIds } from '@learning-feed/core/sync/kinds/day';
import { makeDay, makeRecent, makeSaved, makeTombstone } from '../../../core/test/rows';
import { memoryDisk } from '../../test/memory';
import { createReplica } from './replica';
import { createStorage } from './storage';

const DATE = '2027-03-10';
const range = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

function device() {
  const disk = memoryDisk();
  const clock = { time: 5000, now: () => clock.time, utcOffset: () => 0 };
  const calls: string[] = [];

  const openStore = (name: string) =>
    new Proxy(disk.openStore(name), {
      get(store, method: string) {
        calls.push(`${method} ${name}`);
        return store[method];
      },
    });

  function launch() {
    const storage = createStorage({
      services: { openStore },
      lifetime: new AbortController().signal,
      onWriteFailure() {},
    });
    return { ...createReplica({ storage, services: { clock } }), wipe: storage.wipeAccount };
  }
  return { disk, clock, calls, launch, replica: launch() };
}

test('an edit is stamped, pending, and still there after a restart', () => {
  const { replica, launch } = device();
  const stamped = { ...makeSaved(1), stamp: 5000 };

  expect(replica.edit(makeSaved(1))).toBe(true);
  expect(launch().get('saved', 'en:1')).toEqual(stamped);
  expect(launch().unsent().pending).toEqual([stamped]);
});

test('stamps rise past all that was seen, also after a restart with the clock set back', () => {
  const { replica, launch, clock } = device();
  replica.mergePulled([makeSaved(1, 9000)]);
  replica.edit(makeRecent(2));

  clock.time = 10;
  const restarted = launch();
  restarted.edit(makeRecent(3));

  expect(
    restarted
      .list('recent')
      .map(({ stamp }) => stamp)
      .sort(),
  ).toEqual([9001, 9002]);
});

test('a failed write changes nothing and tells no listener', () => {
  const { replica, disk } = device();
  const listener = jest.fn();
  replica.subscribe(listener);
  disk.full = true;

  expect(replica.edit(makeSaved(1))).toBe(false);
  expect(replica.mergeBackup([makeSaved(2)])).toBe(false);
  expect(replica.list('saved')).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

test('a list stays the same array until one of its rows changes', () => {
  const { replica } = device();
  const listener = jest.fn();
  replica.mergeBackup([makeSaved(1)]);
  const list = replica.list('saved');
  replica.subscribe(listener);

  replica.mergeBackup([makeSaved(1)]);
  replica.edit(makeRecent(1));
  replica.settle(makeSaved(1), 'sent');
  expect(replica.list('saved')).toBe(list);

  replica.mergePulled([makeSaved(2)]);
  expect(replica.list('saved')).toHaveLength(2);
  expect(listener.mock.calls.flat()).toEqual([
    { kind: 'recent', ids: ['en:1'], source: 'edit' },
    { kind: 'saved', ids: ['en:2'], source: 'server' },
  ]);
});

test('a backup adds what is newer, to be sent, and undoes no later removal', () => {
  const { replica } = device();
  replica.mergePulled([makeTombstone('saved', 1, 2000)]);
  replica.mergeBackup([makeSaved(1, 1000), makeSaved(2, 3000), makeSaved(2, 1000)]);

  expect(replica.get('saved', 'en:1')?.deleted).toBe(true);
  expect(replica.unsent().pending).toEqual([makeSaved(2, 3000)]);
});

test("a backup's removal is never sent, and gives way to the account's save", () => {
  const { replica } = device();
  replica.mergeBackup([makeTombstone('saved', 1, 2000)]);
  replica.mergeBackup([makeSaved(1, 1000)]);
  replica.markAllPending();
  expect([replica.get('saved', 'en:1')?.deleted, replica.unsent().pending]).toEqual([true, []]);

  replica.mergePulled([makeSaved(1, 1000)]);
  expect(replica.get('saved', 'en:1')).toEqual(makeSaved(1, 1000));
});

test('a backup brings back a read that a glance has covered', () => {
  const { replica } = device();
  replica.edit({ ...makeRecent(1), progress: 0.11 });
  replica.mergeBackup([{ ...makeRecent(1), progress: 1, counted: true }]);

  expect(replica.unsent().pending).toMatchObject([{ stamp: 5000, progress: 1, counted: true }]);
});

test('a row that was edited while it was being sent stays pending', () => {
  const { replica } = device();
  replica.edit(makeSaved(1));
  const [sent] = replica.unsent().pending;

  replica.edit(makeTombstone('saved', 1));
  replica.settle(sent!, 'sent');
  expect(replica.unsent().pending).toMatchObject([{ deleted: true }]);

  replica.mergePulled([sent!]);
  expect(replica.unsent().pending).toMatchObject([{ deleted: true }]);
});

test('a day that the server blanked is sent again only for greater totals', () => {
  const { replica } = device();
  replica.mergePulled([makeDay(DATE, [1, 2])]);

  replica.mergePulled([blankIds(makeDay(DATE, [1, 2]))]);
  expect(replica.unsent().pending).toEqual([]);

  replica.mergePulled([blankIds(makeDay(DATE, [3]))]);
  expect(replica.unsent().pending).toEqual([makeDay(DATE, [1, 2])]);
});

test('only the newest 200 recent rows stay in storage', () => {
  const { replica, launch } = device();
  for (const pageId of range(205)) replica.edit(makeRecent(pageId));

  expect(launch().list('recent')).toHaveLength(200);
  expect(replica.get('recent', 'en:5')).toBeUndefined();
});

test('a wipe leaves no tombstones to send', () => {
  const { replica, launch } = device();
  replica.mergeBackup([makeSaved(1), makeRecent(1), makeDay(DATE, [1])]);
  replica.wipe();

  expect(replica.list('saved')).toEqual([]);
  expect(launch().unsent()).toEqual({ pending: [], refused: [] });
});

test('a full exchange makes every row pending with one write, also after a restart', () => {
  const { replica, launch, calls } = device();
  replica.mergePulled([makeSaved(1), makeSaved(2)]);
  calls.length = 0;

  replica.markAllPending();
  expect(calls).toEqual(['set records']);

  replica.mergePulled([makeSaved(1)]);
  expect(launch().unsent().pending).toEqual([makeSaved(2)]);
});

test('a damaged ledger loses no pending edit', () => {
  const { replica, launch, disk } = device();
  replica.unsent();
  replica.edit(makeSaved(1));
  disk.openStore('records').set('replica', '{"version":1,');

  expect(launch().unsent().pending).toHaveLength(1);
});

test('launching, saving and finding what to send touch no other row', () => {
  const callsWith = (savedCount: number) => {
    const { replica, launch, calls } = device();
    replica.mergePulled(range(savedCount).map((pageId) => makeSaved(pageId)));
    replica.unsent();
    calls.length = 0;

    launch().edit(makeSaved(9999));
    expect(launch().unsent().pending).toHaveLength(1);
    return calls;
  };

  expect(callsWith(500)).toEqual(callsWith(5));
  expect(callsWith(5)).not.toContain('keys saved');
});

test('a restamped edit outranks the one restamped before it, which may still be on its way', () => {
  const { replica, clock } = device();
  const serverTime = 5000;
  replica.mergePulled([makeSaved(2, 9000)]);
  clock.time = Date.parse('2035-01-01');

  const stamps = [makeSaved(1), makeTombstone('saved', 1)].map((row) => {
    replica.edit(row);
    replica.restamp(serverTime);
    return replica.get('saved', 'en:1')?.stamp;
  });

  expect(stamps).toEqual([9001, 9002]);
});
