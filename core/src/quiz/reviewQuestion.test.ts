import fc from 'fast-check';
import { cardFromLead, messyExtract } from '../../test/extracts';
import { english, everyQuestion, sourcesOf } from '../../test/questions';
import { factOf } from '../fact/fact';
import { LANGUAGES } from '../model/language';
import { answerOf, BLANK } from './question';
import { quizQuestion } from './quiz';
import { passageQuestion, reviewQuestion } from './reviewQuestion';

const FACT = 'It was the longest bridge in the world for 40 years.';
const OPENING = 'It opened to goods trains in 1932.';
const IRON = 'Its iron was cast in Sweden at great cost.';
const card = english(
  'Longspan',
  `Longspan is a steel railway bridge over the Marl estuary. ${OPENING} ${FACT} ${IRON}`,
);

function reviews(count: number, sources = sourcesOf()) {
  const questions = [quizQuestion(card, sources)];
  while (questions.length <= count) {
    questions.push(reviewQuestion(card, sources, { asked: questions.map(({ key }) => key) }));
  }
  return questions;
}

describe('reviewQuestion', () => {
  it("asks the card's fact first, and then its other sentences", () => {
    const [, first, ...later] = reviews(3);

    expect(factOf(card)).toBe(FACT);
    expect(first).toMatchObject({ kind: 'quantity', sentence: FACT });
    expect(later.map(answerOf).sort()).toEqual(['1932', 'Sweden']);
  });

  it('never asks the same way twice running, nor as the quiz just did', () => {
    const prompts = reviews(12).map(({ prompt }) => prompt);
    expect(prompts.filter((prompt, at) => prompt === prompts[at - 1])).toEqual([]);
  });

  it('says where the answer stands, and has one more fact to show', () => {
    const { sentence, answerSpans, extraFact } = reviewQuestion(card, sourcesOf());

    expect(answerSpans.map(({ start, end }) => sentence.slice(start, end))).toEqual(['40']);
    expect([OPENING, IRON]).toContain(extraFact);
  });

  it('keys a question by its words, whatever its options', () => {
    const [one, other] = [0.1, 0.9].map((roll) =>
      reviewQuestion({ ...card }, sourcesOf({ random: () => roll })),
    );

    expect(one.options).not.toEqual(other.options);
    expect(one.key).toBe(other.key);
  });

  it('has nothing to ask once every question is dropped', () => {
    const dropped = everyQuestion(card).map(({ key }) => key);

    expect(dropped.length).toBeGreaterThan(3);
    expect(reviewQuestion(card, sourcesOf(), { dropped })).toBeNull();
  });

  it('has nothing to ask of a page that only lists others', () => {
    expect(reviewQuestion(english('Marl', 'Marl may refer to:'), sourcesOf())).toBeNull();
  });

  it('has nothing to ask of a page that only repeats its title', () => {
    const stub = english('Market days in Marl', 'Market days in Marl are working days.');
    expect(reviewQuestion(stub, sourcesOf())).toBeNull();
  });

  it('varies the questions on a lead without names or numbers', () => {
    const idea = english(
      'Gleaning',
      'Gleaning is the gathering of leftover crops from a field after the harvest. Poor families relied on it.',
    );
    const quiz = quizQuestion(idea, sourcesOf());
    const review = reviewQuestion(idea, sourcesOf(), { asked: [quiz.key] });

    expect(quiz.prompt).not.toContain('Poor families');
    expect(review.prompt).toContain('Poor families');
  });

  it('asks no title among mere examples while the lead has two other blanks', () => {
    const mill = english(
      'Marl Mill',
      'Marl Mill is a building that went up in 1790. It ground the corn of Eastwick and Norby for the garrison. It closed in 1931.',
    );
    const asked = [quizQuestion(mill, sourcesOf()).key];
    const kinds = [1, 2, 3].map(() => {
      const { key, kind } = reviewQuestion(mill, sourcesOf(), { asked });
      asked.push(key);
      return kind;
    });

    expect(kinds).not.toContain('title');
  });

  it('asks no amount that the sentence gives in another unit', () => {
    const span = english(
      'Longspan',
      'Longspan is a bridge. It runs for about 800 metres, or 2,600 feet.',
    );
    expect(everyQuestion(span).map(({ kind }) => kind)).not.toContain('quantity');
  });

  it('asks for nothing that an earlier answer in the round has shown', () => {
    const [, first] = reviews(1);
    const earlier = english(
      'Eastwick',
      'Eastwick is a port that has traded with Sweden since 1932.',
    );
    const round = [quizQuestion(earlier, sourcesOf())];

    const answer = answerOf(reviewQuestion(card, sourcesOf(), { asked: [first.key], round }));
    expect(['1932', 'Sweden']).not.toContain(answer);
  });

  it('asks what a subject is among definitions of its kind', () => {
    const village = (title: string, place: string) =>
      english(title, `${title} is a village ${place}.`);
    const read = [
      english('Ann Example', 'Ann Example was a poet of the northern isles.'),
      village('Norby', 'on the chalk downs'),
      village('Sudby', 'beside a Roman road'),
      village('Westby', 'among peat marshes'),
    ];
    const question = reviewQuestion(village('Eastby', 'under sea cliffs'), sourcesOf({ read }));

    expect(question.prompt).toBe('Eastby is ____.');
    for (const option of question.options) expect(option).toMatch(/^a village /);
  });

  it('makes only sound questions of any lead', () => {
    const extract = fc
      .tuple(messyExtract, messyExtract)
      .map(([a, b]) => `${a} ${FACT} ${IRON} ${b}`);

    fc.assert(
      fc.property(extract, fc.constantFrom(...LANGUAGES), (text, lang) => {
        for (const { prompt, options, rightIndex } of everyQuestion(
          cardFromLead(1, 'Moss', text, { lang }),
        )) {
          expect([2, 3]).toContain(prompt.split(BLANK).length);
          expect(new Set(options).size).toBe(4);
          expect(options[rightIndex]).toBeDefined();
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('passageQuestion', () => {
  it('asks a sentence from the body of the article, even one that does not name its subject', () => {
    const passage = 'Steam ferries first crossed the Marl estuary in 1848.';

    expect(passageQuestion(card, passage, sourcesOf())).toMatchObject({
      kind: 'year',
      prompt: 'Steam ferries first crossed the Marl estuary in ____.',
      sentence: passage,
    });
  });

  it.each(['However, this failed again in 1848.', 'the tides'])('asks nothing of %j', (passage) => {
    expect(passageQuestion(card, passage, sourcesOf())).toBeNull();
  });
});
