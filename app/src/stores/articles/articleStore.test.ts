import { DAY_MS } from '@learning-feed/core/model/calendar';
import { makeCard } from '../../../../core/test/cards';
import { cards, MINUTE, offlinePhone, pass, savedRow } from '../../../test/offlinePhone';
import { en } from '../../i18n/en';
import { RENEWAL_WAIT_MS } from './articleStore';
import { CACHE_LIMITS } from './cache';
import { TITLE_WAIT_MS } from './findCard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('opened articles', () => {
  test('open again after a restart with no network, by card or by title', async () => {
    const { site, launch } = offlinePhone();
    const html = await launch().read(makeCard(1));
    await pass();

    site.up = false;
    const app = launch();
    expect(await app.read(makeCard(1))).toBe(html);
    expect(app.storedCard('en', 'Subject 1')).toEqual(makeCard(1));
    expect(app.storedCard('tr', 'Subject 1')).toBeUndefined();
  });

  test('the least recently read one makes room, with its file', async () => {
    const { files, launch } = offlinePhone();
    const app = launch();
    for (const card of [...cards(CACHE_LIMITS.articles), makeCard(1)]) await app.read(card);

    await app.read(makeCard(999));
    await pass();

    expect(['en:1', 'en:2', 'en:999'].map(app.isReadyOffline)).toEqual([true, false, true]);
    expect(files.size).toBe(CACHE_LIMITS.articles);
  });

  test('large ones are bounded by size, and never push out a saved one', async () => {
    const limit = jest.replaceProperty(CACHE_LIMITS, 'length', 10_000);
    const { site, launch } = offlinePhone();
    const app = launch();
    site.text = 'x'.repeat(4000);
    app.toggleSaved(makeCard(1));

    for (const card of cards(4)) await app.open(card);
    await pass();
    limit.restore();

    expect(cards(4).map(({ id }) => app.isReadyOffline(id))).toEqual([true, false, true, true]);
  });

  test('an old copy gives way to a quick renewal, and opens before a slow one', async () => {
    const { site, launch } = offlinePhone();
    const app = launch();
    const storedAt = Date.now();
    for (const card of cards(2)) await app.open(card);
    await pass();

    site.text = 'Second edition';
    jest.setSystemTime(storedAt + 8 * DAY_MS);
    expect(await app.read(makeCard(1))).toContain('Second edition');

    site.seconds = 5;
    const opening = app.open(makeCard(2));
    await pass(RENEWAL_WAIT_MS);
    expect(await opening).toMatchObject({ storedAt, html: expect.stringContaining('First') });

    await pass(MINUTE);
    expect(await app.read(makeCard(2))).toContain('Second edition');
    expect(site.asked).toHaveLength(4);
  });

  test('an old copy stays when a full device cannot note its renewal', async () => {
    const { services, launch } = offlinePhone();
    const app = launch();
    app.toggleSaved(makeCard(1));
    await pass();

    services.disk.full = true;
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    await app.read(makeCard(1));
    await pass();

    services.setOnline(false);
    expect(app.isReadyOffline('en:1')).toBe(true);
    expect(await app.read(makeCard(1))).toContain('Subject 1');
  });

  test.each([
    ['lost', (files) => files.clear()],
    ['cut short', (files) => files.forEach((bytes, name) => files.set(name, bytes.slice(0, -9)))],
  ])('one whose file is %s is fetched again', async (_fate, harm) => {
    const { files, launch } = offlinePhone();
    const app = launch();
    await app.read(makeCard(1));
    await pass();

    harm(files);
    expect(await app.read(makeCard(1))).toContain('Subject 1</section></html>');
  });

  test('one that arrives after the account was wiped is not kept', async () => {
    const { files, site, launch } = offlinePhone();
    const app = launch();
    site.seconds = 5;

    const opening = app.open(makeCard(1)).catch(({ fault }) => fault);
    await pass();
    app.storage.wipeAccount();
    await pass(MINUTE);
    expect([await opening, files.size]).toEqual(['cancelled', 0]);
  });

  test('on a full device one still opens, and the reader is told that it was not kept', async () => {
    const { services, launch } = offlinePhone();
    services.files.write = () => Promise.reject(new Error('No space left on device'));
    const app = launch();

    expect(await app.read(makeCard(1))).toContain('Subject 1');
    await pass();

    expect(app.isReadyOffline('en:1')).toBe(false);
    expect(app.notices.getState().notice?.text(en)).toBe(en.reader.copyFailed);
  });
});

describe('a saved article whose title has passed to another page', () => {
  const card = makeCard(1);

  async function savedLongAgo() {
    const { site, launch } = offlinePhone();
    const app = launch();
    app.toggleSaved(card);
    await pass();

    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    site.pages[card.title] = { id: 2, text: 'A film' };
    return { site, app };
  }

  test.each([200, 404])('follows its own page when the old title answers %i', async (status) => {
    const { site, app } = await savedLongAgo();
    site.statuses[card.title] = status;
    site.pages['Old weir'] = { id: 1, text: 'Moved' };
    site.info[1] = { ns: 0, title: 'Old weir' };

    expect(await app.read(card)).toContain('Moved');
    await pass();
    expect(app.storedCard('en', card.title)).toBeUndefined();
    expect(app.storedCard('en', 'Old weir').sourceUrl).toMatch(/Old_weir$/);
  });

  test.each([
    ['deleted', { missing: true }],
    ['merged', { ns: 0, title: card.title, redirect: true }],
    ['made a draft', { ns: 118, title: 'Draft:Weir' }],
    ['still listed under that title', { ns: 0, title: card.title }],
  ])('keeps its copy when its page is %s', async (_fate, info) => {
    const { site, app } = await savedLongAgo();
    site.info[1] = info;

    await expect(app.renew(await app.open(card))).rejects.toMatchObject({ fault: 'missing' });
    await pass(MINUTE);
    expect(await app.read(card)).toContain('First edition');
  });

  test('is opened by its id, and by its title only while Wikipedia does not answer', async () => {
    const { app } = await savedLongAgo();
    const film = makeCard(2, { title: card.title });
    const name = { lang: card.lang, title: card.title };
    const summary = jest.spyOn(app.wikipedia, 'summary').mockResolvedValue(film);

    expect([await app.findCard(name), await app.findCard(card)]).toEqual([film, card]);

    summary.mockRejectedValue(new TypeError('Network request failed'));
    expect(await app.findCard(name)).toEqual(card);

    summary.mockReturnValue(new Promise(() => undefined));
    const slow = app.findCard(name);
    await pass(TITLE_WAIT_MS);
    expect(await slow).toEqual(card);
  });

  test('is found by its id on a phone that holds nothing of it', async () => {
    const { site, launch } = offlinePhone();
    const app = launch();
    site.info[1] = { ns: 0, title: 'Old weir' };
    jest
      .spyOn(app.wikipedia, 'summary')
      .mockImplementation(async (_lang, title) =>
        makeCard(title === 'Old weir' ? 1 : 2, { title }),
      );

    expect(await app.findCard(card)).toMatchObject({ id: card.id, title: 'Old weir' });
  });

  test('gets no copy of the other page on a new phone', async () => {
    const { site, launch } = offlinePhone();
    site.pages[card.title] = { id: 2, text: 'A film' };
    const app = launch();

    app.replica.mergeBackup([savedRow(card)]);
    await pass(10 * MINUTE);
    expect([app.isReadyOffline(card.id), site.asked.length]).toEqual([false, 1]);
  });
});

test.each(['opened', 'saved'])(
  'an article that takes minutes comes once, if first %s',
  async (first) => {
    const { site, launch } = offlinePhone();
    const app = launch();
    site.seconds = 180;

    if (first === 'saved') app.toggleSaved(makeCard(1));
    await pass();
    const reading = app.read(makeCard(1));
    await pass();
    if (first === 'opened') app.toggleSaved(makeCard(1));
    await pass(3 * MINUTE + 100);

    expect(await reading).toContain('Subject 1');
    expect(app.isReadyOffline('en:1')).toBe(true);
    // A download that had begun gives way to the reader's request.
    expect(site.asked).toHaveLength(first === 'saved' ? 2 : 1);
  },
);

test('a save whose file is found lost while offline is downloaded again by itself', async () => {
  const { files, site, launch } = offlinePhone();
  const app = launch();
  app.toggleSaved(makeCard(1));
  await pass();

  files.clear();
  site.up = false;
  await expect(app.read(makeCard(1))).rejects.toThrow();

  site.up = true;
  await pass(10 * MINUTE);
  expect(app.isReadyOffline('en:1')).toBe(true);
});
