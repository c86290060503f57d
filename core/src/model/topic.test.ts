import { classify } from './topic';

const guesses = (scores) => Object.entries(scores).map(([topic, score]) => ({ topic, score }));

test.each([
  [{ 'STEM.STEM*': 0.99, 'STEM.Biology': 0.6 }, 'nature', 'biology'],
  [{ 'STEM.STEM*': 0.9 }, 'science', null],
  [
    { 'Culture.Biography.Biography*': 0.99, 'Culture.Food & drink': 0.7, 'Culture.Sports': 0.6 },
    'art_culture',
    'food-and-drink',
  ],
  [{ 'Geography.Regions.Europe.Europe*': 0.9 }, null, null],
])('%j is %s', (scores, category, topic) => {
  expect(classify(guesses(scores))).toEqual({ category, topic });
});
