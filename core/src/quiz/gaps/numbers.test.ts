import { english, everyQuestion, sourcesOf, turkish } from '../../../test/questions';
import type { Card } from '../../model/card';
import { answerOf } from '../question';

const bridge = (sentence: string) => english('Longspan', `Longspan is a bridge. ${sentence}`);
const kemer = (sentence: string) => turkish('Uzunkemer', `Uzunkemer, bir köprüdür. ${sentence}`);

function numberQuestions(card: Card, times = 1) {
  const sources = sourcesOf();
  return Array.from({ length: times }, () => everyQuestion(card, sources))
    .flat()
    .filter(({ kind }) => kind === 'year' || kind === 'quantity');
}

it.each([
  [bridge('It opened to goods trains in 1932.'), '1932', /^19\d\d$/],
  [bridge('It was rebuilt by monks in the 12th century.'), '12th', /^\d+th$/],
  [bridge('Its deck is 1,200 metres long.'), '1,200', /^(\d,\d00|\d\d0)$/],
  [bridge('Its deck is 2.5 km long.'), '2.5', /^\d+\.\d$/],
  [bridge('It stands on seven stone arches.'), 'seven', /^[a-z]+$/],
  [bridge('It carries 60% of the goods of the valley.'), '60', /^[1-9]0$/],
  [kemer('Köprü, 1.250 metre uzunluğundadır.'), '1.250', /^(\d\.\d\d0|\d{3})$/],
  [kemer('Köprü, 3,2 km uzunluğundadır.'), '3,2', /^\d+,\d$/],
])('writes the options as the article writes the answer (%#)', (card, answer, form) => {
  const [question] = numberQuestions(card);

  expect(answerOf(question)).toBe(answer);
  for (const option of question.options) expect(option).toMatch(form);
});

it.each([
  bridge('It was built of steel after 1900.'),
  bridge('It is the longest in the land as of May 2020.'),
  bridge('Its deck is over 200 metres long.'),
  bridge('Its deck is 200 to 300 metres long.'),
  bridge('It was built of steel in 2 years.'),
  bridge('Its tolls were as high as 60 shillings.'),
  kemer('Yirmi beş yaşında bir çırak tarafından çizilmiştir.'),
  kemer('Köprü, ülkenin en uzun 1. köprüsüdür.'),
  kemer('Köprü, ülkenin en uzun 7. ve en yüksek 7. köprüsüdür.'),
  kemer('Köprü, 200 metreden fazla uzanır.'),
])('asks no number that others would fit, or that has none below it: $lead', (card) => {
  expect(numberQuestions(card)).toEqual([]);
});

it.each([
  bridge('It opened to goods trains in 2030.'),
  bridge('It stands on five stone arches.'),
  bridge('Its deck is 340 metres long.'),
])('puts the right number in each place as often: $lead', (card) => {
  const places = numberQuestions(card, 400).map(({ rightIndex }) => rightIndex);

  for (const place of [0, 1, 2, 3]) {
    expect(places.filter((at) => at === place).length / 400).toBeCloseTo(0.25, 1);
  }
});

it('puts a number with little room below it at an end as often as between', () => {
  const places = numberQuestions(bridge('It stands on three stone arches.'), 200).map(
    ({ rightIndex }) => rightIndex,
  );

  expect(places.filter((at) => at === 0).length / 200).toBeCloseTo(0.5, 1);
  expect(new Set(places)).toEqual(new Set([0, 1]));
});

it.each([
  ['today', bridge('It opened to goods trains in 2030.'), 2000, 2040],
  ['another year', bridge('Planned after 1920, the bridge opened in 1932.'), 1920, 1950],
  [
    'a working life',
    english('Ann Example', 'Ann Example (1800–1860) was a poet. She moved to the coast in 1850.'),
    1816,
    1860,
  ],
])('keeps wrong years within the bounds of %s', (_, card, earliest, latest) => {
  const years = numberQuestions(card, 30).flatMap(({ options }) => options.map(Number));

  expect(years).toHaveLength(120);
  expect(Math.min(...years)).toBeGreaterThanOrEqual(earliest);
  expect(Math.max(...years)).toBeLessThanOrEqual(latest);
});
