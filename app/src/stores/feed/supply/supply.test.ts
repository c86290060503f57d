import { CATEGORIES } from '@learning-feed/core/model/category';
import { FEED_TOPICS } from '@learning-feed/core/model/topic';
import { createStore } from 'zustand/vanilla';
import { createCannedContent, makeCandidate } from '../../../../test/cannedContent';
import { openFeed, pass } from '../../../../test/feedReader';
import { ContentError } from '../../../wikipedia/contentSource';
import { createGate } from '../../../wikipedia/gate';

const nothing = async () => [];
const failing = (fault) => () => Promise.reject(new ContentError(fault));
const everyRoute = (answer) => ({
  byTopic: answer,
  byTitles: answer,
  similar: answer,
  random: answer,
  daily: answer,
});
const routesOf = ({ calls }) =>
  [...new Set(calls.map(({ route }) => route))].filter((route) => /^by|similar/.test(route));

const gateOfTest = () =>
  createGate({
    services: { clock: { now: () => Date.now() }, random: () => 0 },
    device: createStore(() => ({})),
    lifetime: new AbortController().signal,
  });

function brokenFeed(fault, options = {}) {
  const wikipedia = createCannedContent();
  const working = { ...wikipedia.answers };
  const gate = gateOfTest();
  const fail = (...args) => gate.pass(failing(fault), args.at(-1));
  Object.assign(wikipedia.answers, everyRoute(fail), { pausedFor: gate.pausedFor });

  return {
    ...openFeed({ wikipedia, ...options }),
    mend: () => Object.assign(wikipedia.answers, working, { pausedFor: gate.pausedFor }),
  };
}

describe('the order of sources', () => {
  const searches = ({ calls }) =>
    calls.filter(({ route }) => route === 'byTopic').map(({ args }) => args[1]);

  test('a ranking is read from the top, across relaunches, and random draws follow it', async () => {
    const wikipedia = createCannedContent();
    const first = openFeed({ wikipedia });
    first.state().setFilter('sports');
    await first.swipe(50);
    first.stop();

    const second = openFeed({ wikipedia, disk: first.disk });
    second.state().setFilter('sports');
    await second.swipe(380);

    const made = searches(wikipedia).filter(({ topic }) => topic === 'sports');
    expect(made.slice(0, 25)).toEqual(
      Array.from({ length: 25 }, (_, part) => ({
        topic: 'sports',
        kind: 'ranked',
        offset: 20 * part,
      })),
    );
    expect(made[25].kind).toBe('best');
  });

  test.each([
    ['match nothing', nothing],
    ['are refused', failing('refused')],
  ])('searches that %s give way to wider ones', async (_, narrow) => {
    const wikipedia = createCannedContent();
    const { byTopic } = wikipedia.answers;
    wikipedia.answers.byTopic = (lang, search) =>
      search.kind === 'any' ? byTopic(lang, search) : narrow();
    const { state, swipe } = openFeed({ wikipedia });
    state().setFilter('sports');

    const items = await swipe(100, 3000);

    expect(items.filter(({ card }) => card.topic).length).toBeGreaterThan(50);
  });

  test("one refusal widens no other topic's search", async () => {
    const wikipedia = createCannedContent();
    const { byTopic } = wikipedia.answers;
    const draw = jest.fn(byTopic).mockImplementationOnce(failing('refused'));
    wikipedia.answers.byTopic = (lang, search) =>
      search.kind === 'ranked' ? nothing() : draw(lang, search);

    await openFeed({ wikipedia }).swipe(200);

    const [[, refused]] = draw.mock.calls;
    const others = searches(wikipedia).filter(({ topic }) => topic !== refused.topic);
    expect(new Set(others.map(({ kind }) => kind))).toEqual(new Set(['ranked', 'best']));
  });

  test('without topic search, seed titles come, then their like, filed by category', async () => {
    const { swipe, state, wikipedia } = openFeed({
      wikipedia: createCannedContent({ byTopic: nothing, categories: async () => new Map() }),
    });
    state().setFilter('nature');

    const cards = (await swipe(80)).map(({ card }) => card);

    expect(cards.map(({ category }) => category)).toEqual(Array(80).fill('nature'));
    expect(routesOf(wikipedia)).toEqual(['byTopic', 'byTitles', 'similar']);
  });

  test('while search stays busy, seed titles feed the reader within seconds', async () => {
    const { swipe } = openFeed({
      wikipedia: createCannedContent({ byTopic: failing('busy'), similar: failing('busy') }),
    });

    await pass(1500);
    expect(await swipe(100, 2000)).toHaveLength(100);
  });

  test('random pages are the last resort, and one-line ones are passed over', async () => {
    let pageId = 0;
    const long = 'It is a subject with a long and winding history. '.repeat(5).trim();
    const oneLine = `It is a village${' in a district of a province'.repeat(9)}.`;
    const random = async () => ({
      ...makeCandidate(++pageId, {
        category: null,
        topic: null,
        lead: [long, oneLine, 'It is a village. It is small.'][pageId % 3],
      }),
      bytes: null,
    });

    const items = await openFeed({
      wikipedia: createCannedContent({ ...everyRoute(failing('missing')), random }),
    }).swipe(25);

    expect(items.map(({ card }) => card.lead)).toEqual(Array(25).fill(long));
  });

  test('one page sent for ever makes one card, after a bounded number of calls', async () => {
    const same = async () => [makeCandidate(42)];
    const wikipedia = createCannedContent({
      byTopic: same,
      byTitles: same,
      similar: same,
      random: async () => makeCandidate(42),
    });
    const { swipe, state } = openFeed({ wikipedia });

    expect(await swipe(5)).toHaveLength(1);
    await pass(600_000);
    expect(state().status).toBe('exhausted');
    expect(wikipedia.calls.length).toBeLessThan(120);
  });

  test('a tiny edition is shown whole and is then exhausted, until another day brings more', async () => {
    const articles = CATEGORIES.flatMap((category, block) =>
      Array.from({ length: 15 }, (_, at) => {
        const topics = FEED_TOPICS[category];
        return makeCandidate(1 + 15 * block + at, { category, topic: topics[at % topics.length] });
      }),
    );
    const byTopic = async (_, { topic }) => articles.filter(({ card }) => card.topic === topic);
    const { swipe, state, wikipedia, device } = openFeed({
      wikipedia: createCannedContent({
        byTopic,
        byTitles: nothing,
        similar: nothing,
        random: async () => articles[0],
      }),
    });

    expect(await swipe(100)).toHaveLength(90);
    expect(state().status).toBe('exhausted');
    expect(wikipedia.calls.length).toBeLessThan(100);

    articles.push(makeCandidate(91));
    device.setState({ today: '2027-03-11' });
    expect(await swipe(100)).toHaveLength(1);
  });
});

test('a reader who dislikes a whole category does not keep the feed asking', async () => {
  const { state, look, wikipedia } = openFeed();
  const { byTopic } = wikipedia.answers;
  state().setFilter('sports');
  const { card } = await look();
  wikipedia.calls.length = 0;
  wikipedia.answers.byTopic = (lang, search) =>
    wikipedia.calls.length < 20 ? byTopic(lang, search) : nothing();

  state().dismiss(card.id);
  await pass(1000);

  expect(wikipedia.calls.length).toBeLessThan(4);
});

test('a Wikipedia that has no cards is empty, not exhausted', async () => {
  const stub = async () => makeCandidate(1, { lead: 'It is small.' });
  const { state } = openFeed({
    wikipedia: createCannedContent({ ...everyRoute(nothing), random: stub }),
  });

  await pass(1000);

  expect(state().status).toBe('empty');
});

describe('faults', () => {
  test('the feed recovers by itself from pages that were missing at first launch', async () => {
    const { state, mend, look } = brokenFeed('missing');
    await pass(10_000);
    expect(state().status).toBe('error');

    mend();
    await pass(20_000);
    expect(await look()).toBeDefined();
  });

  test.each(['busy', 'unreachable', 'unreadable', 'refused'])(
    '%s: the feed backs off, then recovers by itself',
    async (fault) => {
      const { state, wikipedia, mend, swipe } = brokenFeed(fault);

      await pass(300_000);
      expect(state()).toMatchObject({ pages: [{ kind: 'end' }], status: 'error' });
      expect(wikipedia.calls.length).toBeLessThan(35);

      mend();
      await pass(30_000);
      expect((await swipe(50)).filter(({ card }) => card.topic).length).toBeGreaterThan(25);
    },
  );

  test('a ranked search that hangs delays the first card by one timeout, not by six', async () => {
    const wikipedia = createCannedContent();
    const { byTopic } = wikipedia.answers;
    const gate = gateOfTest();
    const timeOut = () =>
      new Promise((done) => setTimeout(done, 10_000)).then(failing('unreachable'));
    wikipedia.answers.byTopic = (lang, search, ask) =>
      gate.pass(search.kind === 'ranked' ? timeOut : () => byTopic(lang, search), ask);
    const { look } = openFeed({ wikipedia });

    await pass(12_000);

    expect(await look()).toBeDefined();
  });

  test('nothing is sent while the gate is paused, and pooled cards go on', async () => {
    const { swipe, wikipedia } = openFeed();
    await pass();
    const until = Date.now() + 45_000;
    wikipedia.answers.pausedFor = () => Math.max(0, until - Date.now());
    wikipedia.calls.length = 0;

    expect(await swipe(80)).toHaveLength(80);
    expect(wikipedia.calls).toEqual([]);
    await pass(5000);
    expect(wikipedia.calls).not.toEqual([]);
  });

  test('no timer runs in the background or after the end, and the feed resumes in front', async () => {
    const { device, wikipedia, stop } = brokenFeed('unreachable');
    await pass(100_000);

    device.setState({ inFront: false });
    expect(jest.getTimerCount()).toBe(0);

    await pass(30_000);
    wikipedia.calls.length = 0;
    device.setState({ inFront: true });
    expect(wikipedia.calls).toHaveLength(1);

    stop();
    await pass();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('connection', () => {
  test('offline, the pools are used up before the feed says so, and reconnecting goes on', async () => {
    const { device, swipe, state, wikipedia, look } = openFeed();
    await pass();
    device.setState({ online: false });
    wikipedia.calls.length = 0;

    expect(await swipe(500)).toHaveLength(6 * 17);
    expect(state().status).toBe('offline');
    expect(wikipedia.calls).toEqual([]);

    device.setState({ online: true });
    expect(state().status).toBe('loading');
    expect(await look()).toBeDefined();
  });

  test('Retry overrules a stale "offline" for as long as requests work', async () => {
    const { state, swipe } = openFeed({ online: false });
    expect(state().status).toBe('offline');

    state().retry();
    expect(await swipe(150)).toHaveLength(150);
  });

  test('a Retry that fails offline says so again, and asks no more', async () => {
    const { state, wikipedia } = brokenFeed('unreachable', { online: false });

    state().retry();
    expect(state().status).toBe('loading');
    await pass(120_000);

    expect(state().status).toBe('offline');
    expect(wikipedia.calls).toHaveLength(CATEGORIES.length);
  });
});
