import fc from 'fast-check';
import * as v from 'valibot';
import { makeCard } from '../../test/cards';
import { seededRandom } from '../../test/random';
import { planBatch } from '../feed/slots';
import { byCategory } from '../model/category';
import { sum } from '../model/numbers';
import { leaningsOf } from './leanings';
import { joinMuted, profileSchema, afterReaction, startingProfile } from './profile';
import { appealOf } from './taste';

const INTERESTS = ['science', 'history', 'sports'];
const START = startingProfile(INTERESTS);
const REACTIONS = ['dismiss', 'skip', 'glance', 'dwell', 'open', 'countedRead', 'save', 'share'];

let pages = 0;
const of = (topic, description) => makeCard(++pages, { topic, description });
const after = (steps, profile = START) =>
  steps.reduce((held, [card, reaction]) => afterReaction(held, card, reaction, INTERESTS), profile);
const times = (count, stepsAt) => Array.from({ length: count }, (_, at) => stepsAt(at)).flat();
const coined = (number) => `zu${String(number).replace(/\d/g, (digit) => 'abcfghklmn'[digit])}`;
const named = (leanings) => leanings.map(({ topic, word }) => word ?? topic);

const SPACE_FAN = after(
  times(20, (at) => [
    [of('space', coined(at)), 'dwell'],
    [of('chemistry', coined(at + 20)), 'skip'],
  ]),
);

describe('weights', () => {
  test.each([
    ['open', 0.65],
    ['dwell', 0.62],
    ['save', 0.68],
    ['share', 0.68],
    ['dismiss', 0.45],
    ['skip', 0.6],
    ['glance', 0.6],
  ])('%s leaves a chosen category at %d', (reaction, science) => {
    expect(after([[makeCard(1), reaction]]).weights).toEqual({
      science,
      technology: 0.15,
      history: 0.6,
      art_culture: 0.15,
      nature: 0.15,
      sports: 0.6,
    });
  });

  test('stay between 0.05 and 1', () => {
    expect(after(times(9, () => [[makeCard(1), 'save']])).weights.science).toBe(1);
    expect(after(times(9, () => [[makeCard(1), 'dismiss']])).weights.science).toBe(0.05);
  });

  test('take only the steps while the reader is new', () => {
    const cards = ['nature', 'science', 'technology'].map((category) => makeCard(1, { category }));
    const { weights } = after(times(10, () => cards.map((card) => [card, 'dwell'])));

    expect(weights).toMatchObject({ nature: 0.35, science: 0.8, technology: 0.35 });
  });

  /** Cards come as the feed draws them, and each holds the reader with its category's chance. */
  function afterCards(count, chanceOf, start = START) {
    const random = seededRandom('weights');
    let profile = start;
    for (let shown = 0; shown < count; shown += 10) {
      const steps = planBatch(profile.weights, null, random).map(({ category }) => [
        makeCard(1, { category }),
        random() < chanceOf(category) ? 'dwell' : 'glance',
      ]);
      profile = after(steps, profile);
    }
    return profile.weights;
  }
  const chosenShare = (weights) =>
    sum(INTERESTS.map((category) => weights[category])) / sum(Object.values(weights));

  test.each([1, 0.5, 0.2])('keep the interests of one who lingers on %d of all cards', (chance) => {
    expect(chosenShare(afterCards(1000, () => chance))).toBeGreaterThan(0.78);
  });

  test('return to the interests when all have climbed to 1', () => {
    const climbed = { ...START, weights: byCategory(() => 1) };

    expect(chosenShare(afterCards(500, () => 1, climbed))).toBeGreaterThan(0.78);
  });

  test('grow outside the interests for a category that pleases more than the rest', () => {
    const weights = afterCards(1000, (category) => (category === 'nature' ? 0.9 : 0.25));

    expect(weights.nature).toBeGreaterThan(0.6);
    expect(weights.technology).toBeLessThan(0.3);
  });

  test('are left alone by a card without a category', () => {
    expect(after([[makeCard(1, { category: null }), 'save']]).weights).toEqual(START.weights);
  });
});

test('the newest 500 titles stay muted, once each', () => {
  const titles = times(500, coined);

  expect(joinMuted(titles, [titles[0], 'New'])).toEqual([...titles.slice(2), titles[0], 'New']);
});

describe('taste', () => {
  test('can say "space, not chemistry"', () => {
    const { likes, dislikes } = leaningsOf(SPACE_FAN.taste);

    expect([named(likes), named(dislikes)]).toEqual([['space'], ['chemistry']]);
  });

  test.each(['skip', 'glance', 'dwell'])(
    'learns nothing from a reader who gives every card a %s',
    (look) => {
      const { taste } = after(times(50, (at) => [[of('space', coined(at % 3)), look]]));

      expect(leaningsOf(taste)).toEqual({ likes: [], dislikes: [] });
    },
  );

  test('names a word only once it has been met on a second card', () => {
    const dismissed = ['Rocky asteroid', 'Icy asteroid', 'Spiral galaxy'].map((description) => [
      of('space', description),
      'dismiss',
    ]);
    const later = times(25, (at) => [[of('music', coined(at)), 'glance']]);
    const { dislikes } = leaningsOf(after([...dismissed, dismissed[2], ...later]).taste);

    expect(dislikes.flatMap(({ word }) => word ?? [])).toEqual(['asteroid']);
  });

  test('blames a dismissed card’s words before a topic that has pleased', () => {
    const { taste } = after(
      times(2, () => [[of('space', 'Asteroid'), 'dismiss']]),
      SPACE_FAN,
    );

    expect(appealOf(taste, of('space', 'Asteroid'))).toBeLessThan(-1);
    expect(appealOf(taste, of('space', 'Nebula'))).toBeGreaterThan(0);
  });

  test('forgets slowly', () => {
    const saved = after([[of('space', 'Nebula'), 'save']]);
    const later = after(
      times(1500, () => [[of('music', 'Song'), 'skip']]),
      saved,
    );

    expect(later.taste.opinions.space.liking / saved.taste.opinions.space.liking).toBeCloseTo(
      0.5,
      1,
    );
  });

  test('keeps a strong dislike while thousands of other words come and go', () => {
    const { taste } = after([
      ...times(2, () => [[of('sports', 'Boxer'), 'dismiss']]),
      ...times(600, (at) => [
        [
          of('music', times(4, (word) => coined(4 * at + word)).join(' ')),
          at % 3 ? 'skip' : 'dwell',
        ],
      ]),
    ]);

    expect(Object.keys(taste.opinions).length).toBeLessThanOrEqual(400);
    expect(named(leaningsOf(taste).dislikes)).toContain('Boxer');
  });
});

test('any run of reactions leaves a profile that survives being stored', () => {
  const description = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.constantFrom('constructor', '__proto__', 'Comet'),
  );
  const step = fc.tuple(
    fc
      .record({
        description,
        lang: fc.constantFrom('en', 'tr'),
        topic: fc.constantFrom('space', null),
      })
      .map((fields) => makeCard(1, fields)),
    fc.constantFrom(...REACTIONS),
  );

  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      const profile = after(steps);
      expect(v.parse(profileSchema, JSON.parse(JSON.stringify(profile)))).toEqual(profile);
    }),
    { seed: 1, numRuns: 60 },
  );
});
