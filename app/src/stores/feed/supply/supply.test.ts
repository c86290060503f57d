import { CATEGORIES } from '@learning-feed/core/model/category';
import { FEED_TOPICS } from '@learning-feed/core/model/topic';
import { createCannedContent, makeCandidate } from '../../../../test/cannedContent';
import { openFeed, pass } from '../../../../test/feedReader';
import { ContentError } from '../../../wikipedia/contentSource';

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
  [...new Set(calls.map(({ route }) => route))].filter((route) => route !== 'daily');

function brokenFeed(fault, options = {}) {
  const wikipedia = createCannedContent();
  const working = { ...wikipedia.answers };
  Object.assign(wikipedia.answers, everyRoute(failing(fault)));
  return {
    ...openFeed({ wikipedia, ...options }),
    mend: () => Object.assign(wikipedia.answers, working),
  };
}

describe('the order of sources', () => {
  test.each([
    ['match nothing', nothing],
    ['are refused', failing('refused')],
  ])('filters that %s are loosened', async (_, strict) => {
    const wikipedia = createCannedContent();
    const { byTopic } = wikipedia.answers;
    wikipedia.answers.byTopic = (lang, search) =>
      search.looseness === 0 ? strict() : byTopic(lang, search);

    const items = await openFeed({ wikipedia }).swipe(100);

    expect(items.filter(({ card }) => card.topic).length).toBeGreaterThan(60);
    expect(wikipedia.calls.filter(({ args }) => args[1].looseness === 2)).toEqual([]);
  });

  test('without topic search, seed titles come, then their like, filed by category', async () => {
    const { swipe, state, wikipedia } = openFeed({
      wikipedia: createCannedContent({ byTopic: nothing }),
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

    expect(items.map(({ card, reason }) => [card.lead, reason.kind])).toEqual(
      Array(25).fill([long, 'surprise']),
    );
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
    expect(state().status).toBe('empty');
    expect(wikipedia.calls.length).toBeLessThan(60);
  });

  test('a tiny edition is shown whole and is then empty, until Retry finds more', async () => {
    const articles = CATEGORIES.flatMap((category, block) =>
      Array.from({ length: 15 }, (_, at) => {
        const topics = FEED_TOPICS[category];
        return makeCandidate(1 + 15 * block + at, { category, topic: topics[at % topics.length] });
      }),
    );
    const byTopic = async (_, { topic }) => articles.filter(({ card }) => card.topic === topic);
    const { swipe, state, wikipedia } = openFeed({
      wikipedia: createCannedContent({ ...everyRoute(failing('missing')), byTopic }),
    });

    expect(await swipe(100)).toHaveLength(90);
    expect(state().status).toBe('empty');
    expect(wikipedia.calls.length).toBeLessThan(60);

    articles.push(makeCandidate(91));
    state().retry();
    expect(await swipe(100)).toHaveLength(1);
  });
});

describe('faults', () => {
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
    await pass();

    device.setState({ inFront: false });
    expect(jest.getTimerCount()).toBe(0);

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
    expect(wikipedia.calls).toHaveLength(2);
  });
});

describe('the picks of the day', () => {
  const pick = (pageId) => makeCandidate(pageId, { category: null, topic: null });
  const daily = async (_, date) => {
    const base = Number(date.replaceAll('-', '')) * 10;
    return {
      featured: pick(base),
      events: [
        {
          year: 1801,
          text: 'A list was drawn up.',
          candidate: { ...pick(base + 1), disambiguation: true },
        },
        { year: 1902, text: 'A bridge was opened.', candidate: pick(base + 2) },
      ],
    };
  };
  const unplanned = (items) =>
    items.map(({ reason }) => reason).filter(({ category }) => !category);

  test('take the surprise slots once a day, across relaunches', async () => {
    const topics = async () => [{ topic: 'STEM.Biology', score: 0.9 }];
    const wikipedia = createCannedContent({ daily, topics });
    const first = openFeed({ wikipedia });

    const items = await first.swipe(20);
    const reasons = unplanned(items);
    expect(items.find(({ reason }) => reason.kind === 'featured').card.category).toBe('nature');
    expect(reasons.map(({ kind }) => kind).sort()).toEqual([
      'featured',
      'onThisDay',
      'surprise',
      'surprise',
    ]);
    expect(reasons).toContainEqual({
      kind: 'onThisDay',
      date: '2027-03-10',
      year: 1902,
      text: 'A bridge was opened.',
    });
    first.stop();

    const { swipe, device } = openFeed({ wikipedia, disk: first.disk });
    await swipe(20);
    expect(wikipedia.calls.filter(({ route }) => route === 'daily')).toHaveLength(1);

    device.setState({ today: '2027-03-11' });
    expect(unplanned(await swipe(20))).toContainEqual({ kind: 'featured', date: '2027-03-11' });
  });

  test('are not shown a day late', async () => {
    const { look, swipe, device } = openFeed({ wikipedia: createCannedContent({ daily }) });
    await look();

    device.setState({ today: '2027-03-11', online: false });

    expect(new Set(unplanned(await swipe(200)).map(({ kind }) => kind))).toEqual(
      new Set(['surprise']),
    );
  });

  test('fail unnoticed, and are asked for once', async () => {
    const { swipe, wikipedia } = openFeed({
      wikipedia: createCannedContent({ daily: failing('busy') }),
    });

    expect(unplanned(await swipe(30))).toEqual(Array(6).fill({ kind: 'surprise' }));
    expect(wikipedia.calls.filter(({ route }) => route === 'daily')).toHaveLength(1);
  });
});
