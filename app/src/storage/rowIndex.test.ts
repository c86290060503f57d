import { makeSaved } from '../../../core/test/rows';
import { fakeServices } from '../../test/fakeServices';
import { createReplica } from './replica';
import { createRowIndex, FEW_ROWS } from './rowIndex';
import { createStorage } from './storage';
import { createUpkeep, UPKEEP_AFTER_MS } from './upkeep';

beforeEach(() => jest.useFakeTimers());

const upkeep = () => jest.advanceTimersByTimeAsync(UPKEEP_AFTER_MS);
const removal = (pageId: number) => ({ kind: 'saved', id: `en:${pageId}`, deleted: true }) as const;

async function indexedPhone() {
  const services = fakeServices();
  let lifetime = new AbortController();

  function launch() {
    lifetime.abort();
    lifetime = new AbortController();

    const given = { services, lifetime: lifetime.signal };
    const storage = createStorage({ ...given, onWriteFailure() {} });
    const replica = createReplica({ services, storage });
    const summarise = jest.fn(({ id, savedAt }) => `${id} ${savedAt}`);
    const needs = { services, storage, replica, upkeep: createUpkeep(given.lifetime) };
    const index = createRowIndex(needs, 'saved', summarise, { order: (a, b) => (a < b ? -1 : 1) });

    function expectTruth() {
      const rows = replica.list('saved').filter((row) => !row.deleted);
      expect(index.all()).toEqual(rows.map(summarise).sort());
    }
    return { storage, replica, index, summarise, expectTruth };
  }

  launch().replica.mergeBackup(Array.from({ length: FEW_ROWS }, (_, n) => makeSaved(n + 1)));
  await upkeep();
  return { launch, disk: services.disk };
}

test('after a launch, only the rows that changed are read', async () => {
  const { launch } = await indexedPhone();
  const { replica } = launch();
  [removal(1), makeSaved(2, 5), makeSaved(900)].forEach(replica.edit);

  const { index, summarise, expectTruth } = launch();
  expect([index.get('en:1'), index.get('en:3')]).toEqual([undefined, 'en:3 1000']);
  expect(summarise.mock.calls.map(([row]) => row.id)).toEqual(['en:2', 'en:900']);
  expectTruth();
});

test.each([0, 1, 2, 3, 4, 5])('it tells the truth after a crash at write %i', async (writes) => {
  const { launch, disk } = await indexedPhone();
  const { replica } = launch();

  Object.defineProperty(disk, 'full', { get: () => writes-- <= 0 });
  [removal(1), makeSaved(900)].forEach(replica.edit);
  launch().expectTruth();
});

test('a missing one is made soon after launch, and a damaged one loses nothing', async () => {
  const { launch, disk } = await indexedPhone();
  const stored = disk.openStore('savedIndex');
  const [key] = stored.keys();

  stored.remove(key);
  launch();
  await upkeep();
  const { index, summarise } = launch();
  expect(index.all()).toHaveLength(FEW_ROWS);
  expect(summarise).not.toHaveBeenCalled();

  stored.set(key, '{"version":1,"val');
  launch().expectTruth();
});

test('it goes with the account', async () => {
  const { launch, disk } = await indexedPhone();
  const { storage, replica, index } = launch();
  index.all();
  replica.edit(removal(1));

  storage.wipeAccount();
  await upkeep();
  expect([index.all(), disk.contents()]).toEqual([[], []]);
});

test('a save shows again after signing in has forgotten its removal', async () => {
  const { launch } = await indexedPhone();
  const { replica, index } = launch();
  replica.edit(removal(1));
  index.all();

  replica.join();
  replica.mergePulled(Array.from({ length: FEW_ROWS }, (_, n) => makeSaved(n + 100)));
  await upkeep();
  replica.edit(makeSaved(1));

  expect(launch().index.get('en:1')).toBeDefined();
});

test('it names no row that a wipe took before it was cut short', async () => {
  const { launch, disk } = await indexedPhone();
  disk.openStore('saved').remove('en:1');
  launch().expectTruth();
});

test('a removal that a full device could not forget never reaches the account', async () => {
  const { launch, disk } = await indexedPhone();
  const { replica } = launch();
  replica.edit(removal(1));
  replica.join();

  let writes = 0;
  Object.defineProperty(disk, 'full', { get: () => writes++ === 0 });
  if (!replica.mergePulled([])) replica.mergePulled([]);
  expect(replica.unsent().pending.filter((row) => row.deleted)).toEqual([]);
});
