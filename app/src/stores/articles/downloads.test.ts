import { makeCard } from '../../../../core/test/cards';
import {
  cards,
  MINUTE,
  offlinePhone,
  pass,
  pictureUrl,
  savedRow,
} from '../../../test/offlinePhone';

const PICTURE = pictureUrl('M.jpg', 960);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saved articles', () => {
  test('are downloaded with their picture, and Undo after a removal costs no request', async () => {
    const { site, launch } = offlinePhone();
    const app = launch();
    const card = makeCard(1, { imageUrl: PICTURE });

    app.toggleSaved(card);
    await pass();
    app.toggleSaved(card);
    app.notices.getState().undo();
    await pass(MINUTE);

    expect(app.isReadyOffline(card.id)).toBe(true);
    expect(await app.pictureUri(card.id)).not.toBeNull();
    expect(site.asked).toEqual([card.title]);
  });

  test('a picture on a host that is not Wikipedia is left alone', async () => {
    const app = offlinePhone().launch();
    app.replica.mergeBackup([savedRow(makeCard(1, { imageUrl: 'https://example.org/spy.jpg' }))]);
    await pass(MINUTE);

    expect(app.isReadyOffline('en:1')).toBe(true);
    expect(await app.pictureUri('en:1')).toBeNull();
  });

  test('a save made offline is fetched on reconnecting, also after a restart', async () => {
    const { services, site, launch } = offlinePhone();
    site.up = false;
    const before = launch();
    before.toggleSaved(makeCard(1));
    await pass(MINUTE);
    before.stop();

    const app = launch();
    services.setOnline(false);
    await pass(MINUTE);
    site.up = true;
    services.setOnline(true);
    await pass();

    expect(app.isReadyOffline('en:1')).toBe(true);
  });

  test('a whole library comes slowly, newest first, and a new save does not wait for it', async () => {
    const { site, launch } = offlinePhone();
    const app = launch();

    app.replica.mergeBackup(cards(10_000).map(savedRow));
    await pass(MINUTE);
    expect(site.asked).toEqual(['Subject 10000', 'Subject 9999', 'Subject 9998']);

    app.toggleSaved(makeCard(20_000));
    await pass();
    expect(app.isReadyOffline('en:20000')).toBe(true);
  });

  test('a new save follows at once on a download that was under way', async () => {
    const { services, launch } = offlinePhone();
    services.files.download = () => new Promise((done) => setTimeout(done, 2000, 9));
    const app = launch();
    app.replica.mergeBackup(cards(50).map((card) => savedRow({ ...card, imageUrl: PICTURE })));
    await pass(2000);

    app.toggleSaved(makeCard(99));
    await pass(1500);
    expect(app.isReadyOffline('en:99')).toBe(true);
  });

  test('a launch reads only the saved rows that it goes on to fetch', async () => {
    const { services, site, launch } = offlinePhone();
    const before = launch();
    before.replica.mergeBackup(cards(300).map(savedRow));
    await pass(MINUTE);
    before.stop();
    site.asked.length = 0;

    const saved = services.disk.openStore('saved');
    const reads = jest.spyOn(saved, 'get');
    services.openStore = (name) => (name === 'saved' ? saved : services.disk.openStore(name));
    launch();
    await pass(MINUTE);

    expect(site.asked).toHaveLength(3);
    expect(reads).toHaveBeenCalledTimes(3);
  });

  test('one that is deleted or keeps failing holds up no other', async () => {
    const { site, launch } = offlinePhone();
    const app = launch();
    site.statuses = { 'Subject 3': 500, 'Subject 2': 404 };

    app.replica.mergeBackup(cards(3).map(savedRow));
    await pass(MINUTE);
    expect(app.isReadyOffline('en:1')).toBe(true);

    site.statuses = {};
    await pass(10 * MINUTE);
    expect(['en:2', 'en:3'].map(app.isReadyOffline)).toEqual([false, true]);
  });

  test('starting fresh leaves no file of the last account, not even a picture that was on its way', async () => {
    const { files, services, launch } = offlinePhone();
    services.files.download = (name) =>
      new Promise((done) => setTimeout(() => done(files.set(name, '').size), 500));
    const app = launch();
    app.toggleSaved(makeCard(1, { imageUrl: PICTURE }));
    await pass(100);
    expect(files.size).toBe(1);

    app.storage.wipeAccount();
    await pass(MINUTE);

    expect(files.size).toBe(0);
    expect(app.isReadyOffline('en:1')).toBe(false);
  });
});

describe('many at once', () => {
  test("wait for Wi-Fi, while the reader's own save does not, and count on after a restart", async () => {
    const { services, site, launch } = offlinePhone();
    const before = launch();
    services.setOnline(true, true);
    before.replica.mergePulled(cards(30).map(savedRow));
    before.toggleSaved(makeCard(99));
    await pass(10 * MINUTE);

    expect(site.asked).toEqual(['Subject 99']);
    expect(before.bulk()).toEqual({
      counts: 'articles',
      done: 0,
      total: 30,
      status: 'waitingForWifi',
    });

    services.setOnline(true, false);
    await pass(MINUTE / 2);
    before.stop();

    const app = launch();
    services.setOnline(true, true);
    await pass(MINUTE);
    expect(app.bulk()).toEqual({
      counts: 'articles',
      done: 2,
      total: 30,
      status: 'waitingForWifi',
    });

    app.allowMobileData(true);
    await pass(10 * MINUTE);
    expect([app.bulk(), site.asked.length]).toEqual([null, 31]);
  });

  test.each([
    [3, { counts: 'articles', done: 3, total: 5 }],
    [5, { counts: 'pictures', done: 0, total: 5 }],
  ])('tell what is lacking when %i of five have their text here', async (here, progress) => {
    const { services, launch } = offlinePhone();
    const app = launch();
    services.setOnline(true, true);
    for (const card of cards(here)) void app.open(card);
    await pass(MINUTE);
    app.replica.mergePulled(cards(5).map(savedRow));

    expect(app.bulk()).toMatchObject(progress);
  });

  test.each(['a kill', 'full storage'])('all come after an import that %s cut', async (cause) => {
    const { services, launch } = offlinePhone();
    const saved = services.disk.openStore('saved');
    const set = saved.set;
    services.openStore = (name) => (name === 'saved' ? saved : services.disk.openStore(name));

    const before = launch();
    saved.set = (key, value) => {
      set(key, value);
      if (key === 'en:25' && cause === 'a kill') before.stop();
      else if (key === 'en:25') services.disk.full = true;
    };
    expect(before.replica.mergeBackup(cards(30).map(savedRow))).toBe(false);
    before.stop();
    services.disk.full = false;

    const app = launch();
    app.replica.mergeBackup(cards(30).map(savedRow));
    await pass(10 * MINUTE);
    expect(cards(30).filter(({ id }) => !app.isReadyOffline(id))).toEqual([]);
  });

  test('once they are here, a launch reads none of them and asks for nothing', async () => {
    const { services, site, launch } = offlinePhone();
    const before = launch();
    before.replica.mergeBackup(cards(8).map(savedRow));
    await pass(MINUTE);
    before.stop();

    const read = [];
    services.openStore = (name) => {
      const store = services.disk.openStore(name);
      return { ...store, get: (key) => read.push(key) && store.get(key) };
    };
    launch();
    await pass(MINUTE);
    expect([read.filter((key) => /en:\d/.test(key)), site.asked.length]).toEqual([[], 8]);
  });
});

test("another source's articles come in order, and are kept until it lets them go", async () => {
  const { site, launch } = offlinePhone();
  const app = launch();
  let steps = cards(3);
  const changed = app.keepOffline({ cards: () => steps });

  changed();
  await pass(100);
  expect(site.asked).toEqual(['Subject 1', 'Subject 2', 'Subject 3']);

  steps = cards(1);
  changed();
  await app.removeOpened();
  expect(cards(3).map(({ id }) => app.isReadyOffline(id))).toEqual([true, false, false]);
});

test('freed space stays free, until the reader asks for the downloads again', async () => {
  const { files, launch } = offlinePhone();
  const bytes = () => [...files.values()].reduce((sum, file) => sum + file.length, 0);
  const before = launch();
  before.toggleSaved(makeCard(1, { imageUrl: PICTURE }));
  await pass();
  const downloaded = bytes();
  await before.open(makeCard(2));
  await pass();
  expect(await before.spaceUsed()).toEqual({
    downloaded,
    opened: bytes() - downloaded,
    removed: 0,
  });

  await before.removeAll();
  before.stop();
  const app = launch();
  await pass(MINUTE);
  expect([files.size, await app.spaceUsed()]).toEqual([
    0,
    { downloaded: 0, opened: 0, removed: 1 },
  ]);

  await app.downloadAgain();
  await pass(MINUTE);
  expect(await app.spaceUsed()).toEqual({ downloaded, opened: 0, removed: 0 });
});
