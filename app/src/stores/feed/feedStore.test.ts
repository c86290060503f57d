import { wordingOf } from '@learning-feed/core/feed/wording';
import { FEED_TOPICS } from '@learning-feed/core/model/topic';
import fc from 'fast-check';
import { createCannedContent } from '../../../test/cannedContent';
import { openFeed, pass } from '../../../test/feedReader';
import { memoryDisk } from '../../../test/memory';

const ids = (items) => items.map(({ card }) => card.id);

function slowed(delayOf) {
  const { byTopic } = createCannedContent();
  return createCannedContent({
    byTopic: (lang, search) =>
      new Promise((resolve) =>
        setTimeout(() => resolve(byTopic(lang, search)), delayOf(lang, search.topic)),
      ),
  });
}

function watchedDisk(disk = memoryDisk()) {
  const touches = [];
  const openStore = (name) => {
    const store = disk.openStore(name);
    return {
      ...store,
      keys: () => (touches.push({ name, act: 'list' }), store.keys()),
      get: (key) => (touches.push({ name, act: 'read' }), store.get(key)),
      set: (key, text) => (
        touches.push({ name, act: 'write', size: text.length }),
        store.set(key, text)
      ),
    };
  };
  return { ...disk, openStore, touches };
}

describe('batches', () => {
  test('ten cards come at first, and ten more at the eighth', async () => {
    const { state, cards, swipe } = openFeed();

    await swipe(6);
    expect(cards()).toHaveLength(10);
    await swipe(1);
    expect(state()).toMatchObject({ position: 7, status: 'ready' });
    expect(cards()).toHaveLength(20);
  });

  test('a thousand cards have no repeat, two surprises a batch, few requests and small writes', async () => {
    const disk = watchedDisk();
    const { swipe, wikipedia, state, cards } = openFeed({ disk });
    await pass();
    expect(wikipedia.calls.filter(({ route }) => route === 'byTopic')).toHaveLength(6);

    const items = await swipe(500);
    wikipedia.calls.length = 0;
    items.push(...(await swipe(500)));

    expect(new Set(ids(items)).size).toBe(1000);
    expect(wikipedia.calls.length / 5).toBeLessThanOrEqual(10);
    expect(disk.touches.filter(({ size }) => size > 4000)).toEqual([]);
    for (let start = 0; start < 1000; start += 10) {
      const batch = items.slice(start, start + 10);
      expect(batch.filter(({ reason }) => reason.kind === 'surprise')).toHaveLength(2);
    }
    expect(
      state()
        .shownCards()
        .map(({ id }) => id),
    ).toEqual(ids(cards().slice(901, 1001)));
  });

  test('a swipe is one update, which keeps every page that it does not change', async () => {
    const { feed, state, swipe } = openFeed();
    await swipe(2);
    const { pages } = state();
    const updates = [];
    feed.subscribe((update) => updates.push(update));

    await pass(5000);
    state().turnBy(1);

    expect(updates).toHaveLength(1);
    expect(updates[0].pages).toBe(pages);
  });

  test('the first card waits for no slow pool, and the slow pool keeps its slots', async () => {
    const isSlow = (topic) => FEED_TOPICS.history.includes(topic);
    const { cards, look } = openFeed({
      wikipedia: slowed((_, topic) => (isSlow(topic) ? 9000 : 100)),
    });

    await pass(100);
    expect(await look()).toBeDefined();
    await pass(9000);
    expect(cards()).toHaveLength(10);
    expect(cards().map(({ card }) => card.category)).toContain('history');
  });

  test('onboarding fetches each interest once, and Continue finds cards waiting', async () => {
    const { state, cards, settings, wikipedia } = openFeed({
      settings: { onboarded: false, interests: [] },
    });
    const interests = ['nature', 'technology', 'sports'];

    for (const count of [0, 1, 2, 3, 2, 3]) {
      state().warm('tr', interests.slice(0, count));
      await pass(1000);
    }
    expect(wikipedia.calls).toHaveLength(3);

    settings.getState().update({ language: 'tr', interests, onboarded: true });
    expect(interests).toContain(cards()[0].card.category);
  });
});

describe('the filter', () => {
  test('gives one category, with no surprises and no three of a topic in a row', async () => {
    const { state, swipe, look } = openFeed();
    await look();
    state().setFilter('art_culture');

    const items = await swipe(60);
    const topics = items.map(({ card }) => card.topic);

    expect(items.map(({ card, reason }) => [card.category, reason.kind])).toEqual(
      Array(60).fill(['art_culture', 'mix']),
    );
    expect(
      topics.filter((topic, at) => topic === topics[at + 1] && topic === topics[at + 2]),
    ).toEqual([]);
  });

  test('repeats no card that was seen under another', async () => {
    const { state, swipe, current } = openFeed();
    const seen = await swipe(2);

    state().setFilter('science');
    seen.push(...(await swipe(30)), current());
    state().setFilter(null);
    seen.push(...(await swipe(60)));

    expect(new Set(ids(seen)).size).toBe(93);
  });
});

test('after a language switch, replies in flight bring no card of the old language', async () => {
  const { settings, swipe, state } = openFeed({
    wikipedia: slowed((lang) => (lang === 'en' ? 300 : 700)),
  });

  await pass(400);
  settings.getState().update({ language: 'tr' });
  await pass(300);
  expect(state()).toMatchObject({ pages: [{ kind: 'end' }], status: 'loading' });

  await pass(5000);
  expect((await swipe(40)).map(({ card }) => card.lang)).toEqual(Array(40).fill('tr'));
});

describe('a relaunch', () => {
  test('shows the same cards with no request, and without loading the pools', async () => {
    const first = openFeed();
    await first.swipe(4);
    first.stop();

    const disk = watchedDisk(first.disk);
    const { state, cards, wikipedia, device } = openFeed({ disk });
    expect(disk.touches.filter(({ name }) => name === 'seen')).toEqual([]);
    device.setState({ online: true });
    state().setVisible(true);

    expect(cards()).toEqual(first.cards());
    expect(state().position).toBe(4);
    for (const { card, wording } of state().pages.slice(0, -1))
      expect(wording).toEqual(wordingOf(card, null));
    expect(disk.touches.filter(({ act }) => act === 'list')).toEqual([
      { act: 'list', name: 'paths' },
    ]);
    expect(wikipedia.calls).toEqual([]);
  });

  test('repeats nothing, though Wikipedia sends the same pages again', async () => {
    const first = openFeed();
    const before = await first.swipe(120);
    first.stop();

    const after = await openFeed({ disk: first.disk }).swipe(250);

    expect(new Set(ids([...before, ...after])).size).toBe(370);
  });
});

test('a full device still gives a feed without repeats', async () => {
  const disk = Object.assign(memoryDisk(), { full: true });

  expect(new Set(ids(await openFeed({ disk }).swipe(150))).size).toBe(150);
});

test('whatever the reader does, no card is lost or repeated, or of another language or filter', async () => {
  const act = fc.constantFrom(
    'swipe',
    'swipe',
    'wait',
    'back',
    'dismiss',
    'undo',
    'filter',
    'language',
    'connection',
    'relaunch',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(act, { minLength: 60, maxLength: 60 }), async (acts) => {
      const wikipedia = slowed((_, topic) => 40 * topic.length);
      let reader = openFeed({ wikipedia });
      const seenIn = new Map();
      const leftOn = new Map();

      for (const name of acts) {
        const { filter, turnBy, dismiss, setFilter } = reader.state();
        const { language, update } = reader.settings.getState();

        if (name === 'swipe' || name === 'back') turnBy(name === 'back' ? -1 : 1);
        if (name === 'wait') await pass(500);
        if (name === 'dismiss') dismiss(reader.current()?.card.id);
        if (name === 'undo') reader.undo();
        if (name === 'filter') setFilter(filter ? null : 'history');
        if (name === 'language') update({ language: language === 'en' ? 'tr' : 'en' });
        if (name === 'connection') reader.device.setState(({ online }) => ({ online: !online }));
        if (name === 'relaunch') {
          reader.stop();
          reader = openFeed({ wikipedia, disk: reader.disk, settings: { language } });
        }
        reader.state().setVisible(true);

        const { placeKey, filter: category } = reader.state();
        const lang = reader.settings.getState().language;
        const id = reader.current()?.card.id;

        if (name === 'undo') leftOn.clear();
        if (!['swipe', 'back', 'dismiss'].includes(name))
          expect(id).toBe(leftOn.get(placeKey) ?? id);
        expect(
          reader
            .cards()
            .filter(
              ({ card }) =>
                card.lang !== lang ||
                card.category !== (category ?? card.category) ||
                placeKey !== (seenIn.get(card.id) ?? placeKey),
            ),
        ).toEqual([]);
        expect(new Set(ids(reader.cards())).size).toBe(reader.cards().length);

        seenIn.set(id, placeKey);
        leftOn.set(placeKey, id);
      }
      reader.stop();
    }),
    { seed: 1, numRuns: 8 },
  );
});
