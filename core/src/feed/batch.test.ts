import fc from 'fast-check';
import { makeCard } from '../../test/cards';
import { seededRandom } from '../../test/random';
import { CATEGORIES } from '../model/category';
import { categoryOfTopic, TOPICS } from '../model/topic';
import { startingProfile } from '../taste/profile';
import { fillSlots } from './batch';
import { availableOf } from './pooled';
import { planBatch } from './slots';

const profile = startingProfile(['science', 'history', 'sports']);

let pageId = 0;
const pool = (count, topic, fields = {}, rating = {}) =>
  Array.from({ length: count }, () => ({
    card: makeCard(++pageId, { topic, category: categoryOfTopic(topic), hook: '', ...fields }),
    worth: 0,
    telling: false,
    origin: null,
    ...rating,
  }));

const slotsFor = (...categories) => categories.map((category) => ({ category, surprise: false }));
const tenOf = (category) => slotsFor(...Array(10).fill(category));

function fill(
  slots,
  cards,
  { filter = null, atLeast = Infinity, seed = 1, recent = [], following = [] } = {},
) {
  const available = availableOf(cards, filter);
  const { drawn, open } = fillSlots(slots, {
    profile,
    filter,
    available,
    recent,
    following,
    atLeast,
    random: seededRandom(seed),
  });
  return { cards: drawn.map(({ card }) => card), open };
}

test('eight slots follow the weights, and two surprises give every category the same chance', () => {
  const random = seededRandom(1);
  const batches = Array.from({ length: 3000 }, () => planBatch(profile.weights, null, random));
  const shareOf = (category, surprise) =>
    batches.flat().filter((slot) => slot.category === category && slot.surprise === surprise)
      .length /
    (3000 * (surprise ? 2 : 8));

  expect(
    new Set(
      batches.map((slots) => `${slots.length}/${slots.filter(({ surprise }) => surprise).length}`),
    ),
  ).toEqual(new Set(['10/2']));
  for (const category of CATEGORIES) {
    expect(Math.abs(shareOf(category, false) - profile.weights[category] / 2.25)).toBeLessThan(
      0.01,
    );
    expect(Math.abs(shareOf(category, true) - 1 / 6)).toBeLessThan(0.02);
  }
});

test('a filter takes all ten slots', () => {
  expect(planBatch(profile.weights, 'nature', seededRandom(1))).toEqual(tenOf('nature'));
});

test('each slot gets a card of its category, and no three of a topic run where an order avoids it', () => {
  const cards = TOPICS.flatMap((topic) => pool(10, topic));
  const categories = fc.array(fc.constantFrom('sports', 'history', 'sports', 'nature'), {
    minLength: 10,
    maxLength: 10,
  });

  fc.assert(
    fc.property(categories, fc.nat(), (planned, seed) => {
      const drawn = fill(slotsFor(...planned), cards, { seed }).cards;
      const hasRun = drawn.some(
        ({ topic }, at) => topic === drawn[at + 1]?.topic && topic === drawn[at + 2]?.topic,
      );

      expect(drawn.map(({ category }) => category).sort()).toEqual([...planned].sort());
      expect(new Set(drawn).size).toBe(10);
      expect(hasRun).toBe(planned.filter((category) => category === 'sports').length > 7);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a replacement makes no run with the cards on either side of it', () => {
  const cards = [...pool(1, 'space', {}, { worth: 0.5 }), ...pool(1, 'physics')];
  const topicBetween = (recent, following) =>
    fill(slotsFor('science'), cards, { recent, following }).cards[0].topic;

  expect(topicBetween([], pool(1, 'space'))).toBe('space');
  expect(topicBetween([], pool(2, 'space'))).toBe('physics');
  expect(topicBetween(pool(1, 'space'), pool(1, 'space'))).toBe('physics');
});

test('near-twins are spread out', () => {
  const others = ['Nebula', 'Comet', 'Quasar', 'Pulsar', 'Telescope', 'Rocket', 'Crater'];
  const cards = [
    ...pool(20, 'space', { description: 'Asteroid' }),
    ...others.flatMap((description) => pool(1, 'space', { description })),
  ];

  const drawn = fill(tenOf('science').slice(2), cards).cards.map(({ description }) => description);

  expect(drawn.filter((description) => description === 'Asteroid').length).toBeLessThanOrEqual(2);
  expect(drawn.join()).not.toContain('Asteroid,Asteroid');
});

test("a newcomer's cards come in order of worth", () => {
  const cards = [0.2, 0.8, 0.4, 0.6].flatMap((worth) =>
    pool(1, 'sports', { title: String(worth) }, { worth }),
  );

  expect(fill(tenOf('sports'), cards).cards.map(({ title }) => title)).toEqual([
    '0.8',
    '0.6',
    '0.4',
    '0.2',
  ]);
});

test('a surprise needs a fact, even if that takes another category', () => {
  const famous = pool(3, 'sports', {}, { worth: 0.5 });
  const surprise = [{ category: 'sports', surprise: true }];

  for (const topic of ['sports', 'space']) {
    const [telling] = pool(1, topic, {}, { worth: 0.3, telling: true });
    expect(fill(surprise, [...famous, telling]).cards).toEqual([telling.card]);
  }
});

describe('a slot whose pool is empty', () => {
  const slots = slotsFor('history', 'science', 'nature');
  const cards = [...pool(5, 'space'), ...pool(5, 'physics')];

  test('stays open while the others are filled', () => {
    expect(fill(slots, cards, { atLeast: 0 })).toMatchObject({
      cards: { length: 1 },
      open: slotsFor('history', 'nature'),
    });
  });

  test('goes to another category only when the card is needed', () => {
    expect(fill(slots, cards, { atLeast: 2 })).toMatchObject({
      cards: { length: 2 },
      open: slotsFor('nature'),
    });
  });

  test('never does so under a filter', () => {
    expect(fill(tenOf('history'), cards, { filter: 'history' }).cards).toEqual([]);
  });
});
