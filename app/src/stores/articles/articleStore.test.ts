import { DAY_MS } from '@learning-feed/core/model/calendar';
import type { Card } from '@learning-feed/core/model/card';
import { makeCard } from '../../../../core/test/cards';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { memoryFiles } from '../../../test/memory';
import { en } from '../../i18n/en';
import { CACHE_LIMITS } from './copies';

const PICTURE = 'https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/M.jpg/960px-M.jpg';
const MINUTE = 60_000;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const cards = (count: number) => Array.from({ length: count }, (_, index) => makeCard(index + 1));
const savedRow = (card: Card) =>
  ({ kind: 'saved', id: card.id, stamp: 1, deleted: false, card, savedAt: card.pageId }) as const;

function phone() {
  const files = new Map<string, string>();
  const site = {
    text: 'First edition',
    up: true,
    statuses: {} as Record<string, number>,
    asked: [] as string[],
  };

  const services = fakeServices({
    files: memoryFiles(files),
    async fetch(url) {
      if (!site.up) throw new TypeError('Network request failed');
      const title = url.split('/').at(-1)!.replace('_', ' ');
      const status = site.statuses[title] ?? 200;
      site.asked.push(title);

      const text = async () => `<html><section>${site.text} of ${title}</section></html>`;
      return { ok: status === 200, status, headers: new Headers(), text } as Response;
    },
  });

  function launch() {
    const app = launchForTest(services, { fresh: true });
    return { ...app, ...app.articles.getState(), ...app.library.getState() };
  }
  return { files, site, services, launch };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('opened articles', () => {
  test('open again after a restart with no network, by card or by title', async () => {
    const { site, launch } = phone();
    const html = await launch().open(makeCard(1));
    await pass();

    site.up = false;
    const app = launch();
    expect(await app.open(makeCard(1))).toBe(html);
    expect(app.storedCard('en', 'Subject 1')).toEqual(makeCard(1));
    expect(app.storedCard('tr', 'Subject 1')).toBeUndefined();
  });

  test('the least recently read one makes room, with its file', async () => {
    const { files, launch } = phone();
    const app = launch();
    for (const card of [...cards(CACHE_LIMITS.articles), makeCard(1)]) await app.open(card);

    await app.open(makeCard(999));
    await pass();

    expect(['en:1', 'en:2', 'en:999'].map(app.isReadyOffline)).toEqual([true, false, true]);
    expect(files.size).toBe(CACHE_LIMITS.articles);
  });

  test('large ones are bounded by size, and never push out a saved one', async () => {
    const { site, launch } = phone();
    const app = launch();
    site.text = 'x'.repeat(CACHE_LIMITS.length * 0.4);
    app.toggleSaved(makeCard(1));

    for (const card of cards(4)) await app.open(card);
    await pass();

    expect(cards(4).map(({ id }) => app.isReadyOffline(id))).toEqual([true, false, true, true]);
  });

  test('an old copy opens at once and is renewed for the next time', async () => {
    const { site, launch } = phone();
    const app = launch();
    await app.open(makeCard(1));
    await pass();

    site.text = 'Second edition';
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    expect(await app.open(makeCard(1))).toContain('First edition');
    await pass();

    expect(await app.open(makeCard(1))).toContain('Second edition');
    expect(site.asked).toHaveLength(2);
  });

  test('an old copy stays when a full device cannot note its renewal', async () => {
    const { services, site, launch } = phone();
    const app = launch();
    app.toggleSaved(makeCard(1));
    await pass();

    services.disk.full = true;
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    await app.open(makeCard(1));
    await pass();

    site.up = false;
    expect(app.isReadyOffline('en:1')).toBe(true);
    expect(await app.open(makeCard(1))).toContain('Subject 1');
  });

  test('one whose file is lost is fetched again', async () => {
    const { files, launch } = phone();
    const app = launch();
    await app.open(makeCard(1));
    await pass();

    files.clear();
    expect(await app.open(makeCard(1))).toContain('Subject 1');
  });

  test('on a full device one still opens, and the reader is told that it was not kept', async () => {
    const { services, launch } = phone();
    services.files.write = () => Promise.reject(new Error('No space left on device'));
    const app = launch();

    expect(await app.open(makeCard(1))).toContain('Subject 1');
    await pass();

    expect(app.isReadyOffline('en:1')).toBe(false);
    expect(app.notices.getState().notice?.text(en)).toBe(en.reader.copyFailed);
  });
});

describe('saved articles', () => {
  test('are downloaded with their picture, and Undo after a removal costs no request', async () => {
    const { site, launch } = phone();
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
    const app = phone().launch();
    app.replica.mergeBackup([savedRow(makeCard(1, { imageUrl: 'https://example.org/spy.jpg' }))]);
    await pass(MINUTE);

    expect(app.isReadyOffline('en:1')).toBe(true);
    expect(await app.pictureUri('en:1')).toBeNull();
  });

  test('a save made offline is fetched on reconnecting, also after a restart', async () => {
    const { services, site, launch } = phone();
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
    const { site, launch } = phone();
    const app = launch();

    app.replica.mergeBackup(cards(10_000).map(savedRow));
    await pass(MINUTE);
    expect(site.asked).toEqual(['Subject 10000', 'Subject 9999', 'Subject 9998']);

    app.toggleSaved(makeCard(20_000));
    await pass();
    expect(app.isReadyOffline('en:20000')).toBe(true);
  });

  test('a new save follows at once on a download that was under way', async () => {
    const { services, launch } = phone();
    services.files.download = () => new Promise((done) => setTimeout(done, 2000));
    const app = launch();
    app.replica.mergeBackup(cards(50).map((card) => savedRow({ ...card, imageUrl: PICTURE })));
    await pass(4000);

    app.toggleSaved(makeCard(99));
    await pass(1500);
    expect(app.isReadyOffline('en:99')).toBe(true);
  });

  test('a launch reads only the saved rows that it goes on to fetch', async () => {
    const { services, site, launch } = phone();
    const before = launch();
    before.replica.mergeBackup(cards(300).map(savedRow));
    before.stop();

    const saved = services.disk.openStore('saved');
    const reads = jest.spyOn(saved, 'get');
    services.openStore = (name) => (name === 'saved' ? saved : services.disk.openStore(name));
    launch();
    await pass(MINUTE);

    expect(site.asked).toHaveLength(3);
    expect(reads).toHaveBeenCalledTimes(3);
  });

  test('one that is deleted or keeps failing holds up no other', async () => {
    const { site, launch } = phone();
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
    const { files, services, launch } = phone();
    services.files.download = (name) =>
      new Promise((done) => setTimeout(() => done(void files.set(name, '')), 500));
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
