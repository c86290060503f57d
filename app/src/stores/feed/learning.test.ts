import { leaningsOf } from '@learning-feed/core/taste/leanings';
import { makeRecent } from '../../../../core/test/rows';
import { createCannedContent, makeCandidate } from '../../../test/cannedContent';
import { openFeed } from '../../../test/feedReader';

const SPORTS = {
  en: [
    'Brazilian footballer (born 1990)',
    'Italian tennis player',
    'Kenyan runner',
    'English association football player',
    'Spanish tennis player (born 1986)',
    'Dutch cyclist',
  ].map((description) => ({ description })),
  tr: [
    'Brezilyalı eski futbolcudur',
    'İtalyan tenisçidir',
    'Kenyalı atlettir',
    'kaleci pozisyonunda görev yapan Türk millî futbolcu',
    'İspanyol eski tenis oyuncusudur',
    'Hollandalı bisikletçidir',
  ].map((rest) => ({ hook: `Adı Soyadı, ${rest}.` })),
};

function sportsContent() {
  const wikipedia = createCannedContent();
  const { byTopic } = wikipedia.answers;
  wikipedia.answers.byTopic = async (lang, search) =>
    (await byTopic(lang, search)).map(({ card, ...rest }) => ({
      ...rest,
      card: { ...card, ...(search.topic === 'sports' && SPORTS[lang][card.pageId % 6]) },
    }));
  return wikipedia;
}

const about =
  (pattern) =>
  ({ card }) =>
    pattern.test(card.description ?? card.hook);
const isFootballer = about(/football|futbol/);
const isTennis = about(/tenn?is/);

async function spaceFan(cards) {
  const reader = openFeed();
  const items = [];
  while (items.length < cards) {
    const { card } = await reader.look();
    items.push(...(await reader.swipe(1, card.topic === 'space' ? 6000 : 500)));
  }
  return { ...reader, items };
}

describe.each(['en', 'tr'])('in %s', (language) => {
  test.each([
    ['the sports filter', 'sports', 60],
    ['the whole feed', null, 300],
  ])(
    'two dismissed footballers make them rare in %s, and leave tennis alone',
    async (_, filter, count) => {
      const sports = [];
      // One reader meets too few of them for a share of one in twenty to mean anything.
      for (const seed of ['feed', 'a', 'b', 'c']) {
        const { state, look, swipe, learned, stop } = openFeed({
          wikipedia: sportsContent(),
          settings: { language },
          seed,
        });
        state().setFilter('sports');
        while (learned().mutedTitles.length < 2) {
          const item = await look();
          if (isFootballer(item)) state().dismiss(item.card.id);
          else await swipe(1);
        }

        state().setFilter(filter);
        sports.push(...(await swipe(count)).filter(({ card }) => card.category === 'sports'));
        expect(leaningsOf(learned().taste).likes).toEqual([]);
        stop();
      }

      expect(sports.filter(isFootballer).length / sports.length).toBeLessThan(0.05);
      expect(sports.filter(isTennis).length / sports.length).toBeGreaterThan(1 / 3);
    },
  );
});

test('a liked topic comes more often and says so, and the others still come', async () => {
  const { items } = await spaceFan(200);
  const science = items.slice(60).filter(({ card }) => card.category === 'science');
  const liked = items.filter(({ reason }) => reason.kind === 'topic');

  expect(
    science.filter(({ card }) => card.topic === 'space').length / science.length,
  ).toBeGreaterThan(0.6);
  expect(new Set(science.map(({ card }) => card.topic)).size).toBeGreaterThan(2);
  expect(new Set(liked.flatMap(({ card, reason }) => [card.topic, reason.topic]))).toEqual(
    new Set(['space']),
  );
});

test.each([
  ['a reset', (profile) => profile.reset()],
  ['forgetting the topic', (profile) => profile.forget('space')],
])('after %s, no waiting card claims that it is liked', async (_, act) => {
  const { state, cards, swipe, profile } = await spaceFan(98);
  const claims = (pages) => pages.filter(({ reason }) => reason.kind === 'topic');
  expect(claims(cards().slice(state().position))).not.toEqual([]);

  act(profile.getState());
  expect(claims(await swipe(12))).toEqual([]);
});

test('changed interests bring a new batch at once', async () => {
  const { cards, settings, look } = openFeed();
  await look();
  const interests = ['technology', 'art_culture', 'nature'];

  settings.getState().update({ interests });

  const planned = cards().filter(({ reason }) => reason.kind === 'mix');
  expect(planned).toHaveLength(1 + 8);
  expect(planned.filter(({ card }) => interests.includes(card.category)).length).toBeGreaterThan(4);
});

test.each([
  [1, true],
  [6, false],
])('after %i articles opened from Search, the waiting batch stays: %s', async (count, stays) => {
  const { state, profile, look } = openFeed();
  const card = await look();
  const { pages } = state();

  state().setVisible(false);
  for (let id = 9000; id < 9000 + count; id++)
    profile.getState().signal(makeCandidate(id, { category: 'nature' }).card, 'open');

  expect(await look()).toBe(card);
  expect(state().pages === pages).toBe(stays);
});

test('related articles join the feed without a request, except those already read', async () => {
  const { state, swipe, device } = await spaceFan(60);
  const unfiled = { category: null, topic: null };
  const [read, alsoRead, unfit, ...unread] = [9000, 9001, 9002, 9003, 9004].map((id) =>
    makeCandidate(id, unfiled),
  );
  device.setState({ online: false });

  state().offerRelated({ ...read.card, category: 'science' }, [
    alsoRead,
    { ...unfit, bytes: 300 },
    ...unread,
  ]);
  state().offerRelated({ ...alsoRead.card, category: 'science' }, [read]);

  const related = (await swipe(40)).filter(({ card }) => card.pageId >= 9000);
  expect(related.map(({ card }) => card.pageId).sort()).toEqual([9003, 9004]);
  expect(related.map(({ reason }) => reason)).toEqual(
    Array(2).fill({ kind: 'related', title: read.card.title }),
  );
});

test.each([
  ['in an unchosen category', { category: 'nature', topic: 'geographical' }],
  ['outside the six categories', { category: null, topic: null }],
])('22 reads on a subject %s bring it often, but not all the time', async (_, filing) => {
  const categories = async (_lang, ids) => new Map(ids.map((id) => [id, filing.category]));
  const { state, swipe, profile } = openFeed({ wikipedia: createCannedContent({ categories }) });
  await swipe(12);
  state().setVisible(false);

  for (let id = 9000; id < 9220; id += 10) {
    const [read, ...related] = Array.from({ length: 10 }, (_item, at) =>
      makeCandidate(id + at, { category: null, topic: null, description: 'Glacier' }),
    );
    const card = { ...read.card, ...filing };
    profile.getState().signal(card, 'open');
    profile.getState().signal(card, 'countedRead');
    state().offerRelated(card, related);
  }

  const onSubject = (await swipe(100, 2500)).filter(({ card }) => card.pageId >= 9000);
  expect(onSubject.length).toBeGreaterThan(20);
  expect(onSubject.length).toBeLessThan(40);
  expect(onSubject[0].card).toMatchObject(filing);
});

test("starting fresh leaves nothing that tells of the last account's reading", async () => {
  const { state, swipe, look, learned, replica, storage } = await spaceFan(60);
  const read = makeRecent(9000);
  replica.edit(read);
  state().dismiss((await look()).card.id);
  state().offerRelated(read.card, [makeCandidate(9001), makeCandidate(9002)]);

  state().setVisible(false);
  storage.wipeAccount();

  expect(leaningsOf(learned().taste)).toEqual({ likes: [], dislikes: [] });
  expect([learned().mutedTitles, state().shownCards()]).toEqual([[], []]);
  expect((await swipe(60)).map(({ reason }) => reason.kind)).not.toContain('related');
});
