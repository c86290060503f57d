import { FEED_TOPICS } from '@learning-feed/core/model/topic';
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
    const { state, swipe } = openFeed();

    await swipe(6);
    expect(state().items).toHaveLength(10);
    await swipe(1);
    expect(state()).toMatchObject({ index: 7, status: 'ready', items: { length: 20 } });
  });

  test('a thousand cards have no repeat, two surprises a batch, few requests and small writes', async () => {
    const disk = watchedDisk();
    const { swipe, wikipedia, state } = openFeed({ disk });
    await pass();
    expect(wikipedia.calls.length).toBeLessThanOrEqual(7);

    const items = await swipe(500);
    wikipedia.calls.length = 0;
    items.push(...(await swipe(500)));

    expect(new Set(ids(items)).size).toBe(1000);
    expect(wikipedia.calls.length / 5).toBeLessThanOrEqual(6.5);
    expect(disk.touches.filter(({ size }) => size > 4000)).toEqual([]);
    for (let start = 0; start < 1000; start += 10) {
      const batch = items.slice(start, start + 10);
      expect(batch.filter(({ reason }) => reason.kind === 'surprise')).toHaveLength(2);
    }
    expect(
      state()
        .shownCards()
        .map(({ id }) => id),
    ).toEqual(ids(state().items.slice(901, 1001)));
  });

  test('the first card waits for no slow pool, and the slow pool keeps its slots', async () => {
    const isSlow = (topic) => FEED_TOPICS.history.includes(topic);
    const { state, look } = openFeed({
      wikipedia: slowed((_, topic) => (isSlow(topic) ? 9000 : 100)),
    });

    await pass(100);
    expect(await look()).toBeDefined();
    await pass(9000);
    expect(state().items).toHaveLength(10);
    expect(state().items.map(({ card }) => card.category)).toContain('history');
  });

  test('onboarding fetches each interest once, and Continue finds cards waiting', async () => {
    const { state, settings, wikipedia } = openFeed({
      settings: { onboarded: false, interests: [] },
    });
    const interests = ['nature', 'technology', 'sports'];

    for (const count of [0, 1, 2, 3, 2, 3]) {
      state().warm('tr', interests.slice(0, count));
      await pass(1000);
    }
    expect(wikipedia.calls).toHaveLength(3);

    settings.getState().update({ language: 'tr', interests, onboarded: true });
    expect(interests).toContain(state().items[0].card.category);
  });
});

describe('the filter', () => {
  test('gives one category, with no surprises and no three of a topic in a row', async () => {
    const { state, swipe, look } = openFeed();
    await look();
    state().setFilter('art_culture');

    const items = await swipe(60);
    const topics = items.map(({ card }) => card.topic);

    expect(items.map(({ reason }) => reason)).toEqual(
      Array(60).fill({ kind: 'filter', category: 'art_culture' }),
    );
    expect(
      topics.filter((topic, at) => topic === topics[at + 1] && topic === topics[at + 2]),
    ).toEqual([]);
  });

  test('loses no unseen card and repeats no seen one', async () => {
    const { state, swipe, current } = openFeed();
    const seen = [...(await swipe(2)), current()];
    const waiting = state()
      .items.slice(3)
      .filter(({ card }) => card.category !== 'science');

    state().setFilter('science');
    seen.push(...(await swipe(30)), current());
    state().setFilter(null);
    seen.push(...(await swipe(30)));

    expect(new Set(ids(seen)).size).toBe(64);
    expect(ids(seen)).toEqual(expect.arrayContaining(ids(waiting)));
  });
});

test('after a language switch, replies in flight bring no card of the old language', async () => {
  const { settings, swipe, state } = openFeed({
    wikipedia: slowed((lang) => (lang === 'en' ? 300 : 700)),
  });

  await pass(400);
  settings.getState().update({ language: 'tr' });
  await pass(300);
  expect(state()).toMatchObject({ items: [], status: 'loading' });

  await pass(5000);
  expect((await swipe(40)).map(({ card }) => card.lang)).toEqual(Array(40).fill('tr'));
});

describe('a relaunch', () => {
  test('shows the next unseen card with no request, and without loading the pools', async () => {
    const first = openFeed();
    await first.swipe(4);
    first.stop();

    const disk = watchedDisk(first.disk);
    const { state, wikipedia, device } = openFeed({ disk });
    expect(disk.touches.filter(({ name }) => name === 'seen')).toEqual([]);
    device.setState({ online: true });
    state().show(0);

    expect(state().items).toEqual(first.state().items.slice(5));
    expect(disk.touches.filter(({ act }) => act === 'list')).toEqual([]);
    expect(wikipedia.calls).toEqual([]);
  });

  test('repeats nothing, though Wikipedia sends the same pages again', async () => {
    const first = openFeed();
    const before = [...(await first.swipe(120)), first.current()];
    first.stop();

    const after = await openFeed({ disk: first.disk }).swipe(250);

    expect(new Set(ids([...before, ...after])).size).toBe(371);
  });
});

test('a full device still gives a feed without repeats', async () => {
  const disk = Object.assign(memoryDisk(), { full: true });

  expect(new Set(ids(await openFeed({ disk }).swipe(150))).size).toBe(150);
});

describe('dwell', () => {
  async function onFirstCard() {
    const reader = openFeed();
    const { category } = (await reader.look()).card;
    const start = reader.learned().weights[category];
    return {
      ...reader,
      gain: () => Number((reader.learned().weights[category] - start).toFixed(2)),
    };
  }

  test.each([
    [4000, 0],
    [4001, 0.02],
  ])('%i ms on a card adds %d', async (ms, expected) => {
    const { swipe, gain } = await onFirstCard();
    await swipe(1, ms);
    expect(gain()).toBe(expected);
  });

  test('counts once, however often the reader comes back', async () => {
    const { swipe, state, gain } = await onFirstCard();
    await swipe(1, 5000);
    state().show(0);
    await swipe(1, 5000);
    expect(gain()).toBe(0.02);
  });

  test('stops under another screen and in the background, and neither is a skip', async () => {
    const { state, device, learned } = await onFirstCard();
    const before = learned();

    state().leave();
    await pass(60_000);
    state().show(0);
    device.setState({ inFront: false });
    await pass(60_000);
    device.setState({ inFront: true });
    state().show(1);

    expect(learned()).toBe(before);
  });
});

describe('Not interested', () => {
  test('removes the card, mutes it, costs 0.15, and starts the next card’s dwell', async () => {
    const { state, look, current, learned } = openFeed();
    state().setFilter('sports');
    const { card } = await look();

    await pass(6000);
    state().dismiss(card.id);
    expect(ids(state().items)).not.toContain(card.id);
    expect(current()).toBeDefined();
    expect(learned()).toMatchObject({ weights: { sports: 0.45 }, mutedTitles: [card.title] });

    await pass(4500);
    state().show(1);
    expect(learned().weights.sports).toBe(0.47);
  });

  test('is undone exactly, and only once', async () => {
    const { state, swipe, current, learned } = openFeed();
    await swipe(3, 5000);
    const [item, profile] = [current(), learned()];

    const undo = state().dismiss(item.card.id);
    await pass(4500);
    undo();
    undo();

    expect(state().index).toBe(3);
    expect(state().items.filter(({ card }) => card === item.card)).toEqual([item]);
    expect(current()).toEqual(item);
    expect(learned()).toEqual(profile);
  });

  test('undone after a language switch, brings no foreign card back', async () => {
    const { state, look, settings, learned } = openFeed();
    const undo = state().dismiss((await look()).card.id);

    settings.getState().update({ language: 'tr' });
    await look();
    undo();

    expect(state().items.filter(({ card }) => card.lang !== 'tr')).toEqual([]);
    expect(learned().mutedTitles).toEqual([]);
  });
});
