import { english } from '../../core/test/questions';
import { quizRows } from './quiz';

const cards = Array.from({ length: 104 }, (_, at) =>
  english(
    `Span ${at}`,
    `Span ${at} is a bridge over the Marl. It opened to trains in ${1800 + at}.`,
  ),
);

test('each of the first hundred lines has a quiz question and three reviews', () => {
  const rows = quizRows(cards);

  expect(rows.map(({ title, use }) => [title, use])).toEqual(
    cards
      .slice(0, 100)
      .flatMap(({ title }) => ['quiz', 'review', 'review', 'review'].map((use) => [title, use])),
  );
  expect(rows[1]).toEqual({
    title: 'Span 0',
    use: 'review',
    kind: 'year',
    prompt: 'It opened to trains in ____.',
    options: expect.arrayContaining(['1800']),
    answer: '1800',
  });
});

test('the same lines give the same questions', () => {
  expect(quizRows(cards.slice(0, 5))).toEqual(quizRows(cards.slice(0, 5)));
});
