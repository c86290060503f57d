import { english, everyQuestion, sourcesOf, turkish } from '../../../test/questions';
import { answerOf } from '../question';
import { reviewQuestion } from '../reviewQuestion';

const termsOf = (card) => everyQuestion(card).filter(({ kind }) => kind === 'term');

it('asks a plain word among others of its kind, in its form', () => {
  const [question] = termsOf(
    english('Marl vole', 'The Marl vole is a rodent. It feeds on beetles.'),
  ).filter(({ prompt }) => prompt === 'It feeds on ____.');

  expect(answerOf(question)).toBe('beetles');
  for (const option of question.options)
    expect(option).toMatch(/^(beetle|moth|spider|wasp|snail|grasshopper)s$/);
});

it('gives Turkish words the same case', () => {
  const [question] = termsOf(
    turkish('Uzunkemer', 'Uzunkemer, bir yapıdır. Ayakları mermerden yapılmıştır.'),
  );

  expect(answerOf(question)).toBe('mermerden');
  for (const option of question.options) expect(option).toMatch(/[dt][ae]n$/);
});

it('asks no word that others would fit as well', () => {
  expect(termsOf(english('Longspan', 'Longspan is a bridge. Some parts may hold zinc.'))).toEqual(
    [],
  );
});

it.each(['It holds zinc and lead in its piers.', 'It carries a canal festival every year.'])(
  'puts off a word in a list or before a noun: %s',
  (sentence) => {
    const card = english(
      'Longspan',
      `Longspan is a bridge of note. ${sentence} It opened in 1932.`,
    );
    const first = reviewQuestion(card, sourcesOf());
    const second = reviewQuestion(card, sourcesOf(), { asked: [first.key] });
    const third = reviewQuestion(card, sourcesOf(), { asked: [first.key, second.key] });

    expect([first, third].map(answerOf)).toEqual(['1932', '1932']);
  },
);

it("asks a person's calling, but not who studied an idea while there is more to ask", () => {
  const first = (card) => answerOf(reviewQuestion(card, sourcesOf()));

  expect(first(english('Ann Example', 'Ann Example was a noted and busy geologist.'))).toBe(
    'geologist',
  );
  expect(
    first(
      english(
        'Gleaning',
        'Gleaning is the gathering of leftover crops after the harvest. Historians have written of it.',
      ),
    ),
  ).toBe('Gleaning');
});
