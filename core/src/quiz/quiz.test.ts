import fc from 'fast-check';
import { cardFromLead, messyExtract } from '../../test/extracts';
import { sourcesOf } from '../../test/questions';
import { seededRandom } from '../../test/random';
import type { Card } from '../model/card';
import { CATEGORIES } from '../model/category';
import { LANGUAGES } from '../model/language';
import { buildQuiz } from './quiz';

const nature = { category: 'nature' } as const;
const otter = cardFromLead(
  1,
  'Otter',
  'Otters are playful mammals that hunt fish in rivers and seas.',
  nature,
);
const heron = cardFromLead(2, 'Heron', 'Herons are wading birds with long legs.', nature);
const fern = cardFromLead(3, 'Fern', 'Ferns are plants that spread by spores.', nature);
const coral = cardFromLead(4, 'Coral', 'Corals are animals that build reefs.', nature);
const comet = cardFromLead(5, 'Comet', 'A comet is an icy body with a tail.');
const neon = cardFromLead(6, 'Neon', 'Neon is a gas that glows red.');

const villages = ['Norby', 'Sudby', 'Westby', 'Eastby', 'Marlby', 'Oakby', 'Fenby', 'Holby'].map(
  (name, at) =>
    cardFromLead(
      10 + at,
      name,
      `${name} is a village whose mill was built by Ann Q${'aeiouybc'[at]}x in ${1701 + at}.`,
    ),
);

describe('buildQuiz', () => {
  const read = [otter, heron, fern, coral, comet, neon];
  const quizzes = (cards: Card[]) =>
    Array.from({ length: 20 }, (_, seed) =>
      buildQuiz(sourcesOf({ read: cards, random: seededRandom(seed + 1) })),
    ).flat();

  it('varies the reads and the place of the right option', () => {
    const questions = quizzes(villages);
    expect(new Set(questions.map(({ card }) => card.id)).size).toBe(villages.length);
    expect(new Set(questions.map(({ rightIndex }) => rightIndex)).size).toBe(4);
  });

  it('passes over a read that has no fair options, while others have', () => {
    const odd = cardFromLead(9, 'Quillon Papers', 'The Quillon Papers came to light in 1990.');
    expect(quizzes([odd, ...villages]).map(({ card }) => card)).not.toContain(odd);
  });

  it('offers no article that an earlier question was on', () => {
    const quiz = buildQuiz(sourcesOf({ read }));

    quiz.forEach(({ options }, at) => {
      for (const { card } of quiz.slice(0, at)) expect(options).not.toContain(card.title);
    });
  });

  it('asks the given reads before any other', () => {
    const quiz = buildQuiz(sourcesOf({ read }), [comet, neon]);

    expect(
      quiz
        .map(({ card }) => card.title)
        .slice(0, 2)
        .sort(),
    ).toEqual(['Comet', 'Neon']);
    expect(quiz).toHaveLength(5);
  });

  it('asks about a page without text only when it must, by its first letter', () => {
    const empty = cardFromLead(9, 'Zither', '');
    const prompts = (cards: Card[]) => quizzes(cards).map(({ prompt }) => prompt);

    expect(prompts([empty, ...read])).not.toContain('Z____');
    expect(prompts([empty, ...read.slice(0, 4)])).toContain('Z____');
  });

  it('makes five sound questions of any five reads', () => {
    const page = fc.record({
      title: fc.oneof(fc.constantFrom('Moss', 'Işık', '(', 'A'), fc.string({ minLength: 1 })),
      extract: messyExtract,
      lang: fc.constantFrom(...LANGUAGES),
      category: fc.constantFrom(null, ...CATEGORIES),
    });

    fc.assert(
      fc.property(fc.array(page, { minLength: 5, maxLength: 7 }), (pages) => {
        const cards = pages.map(({ title, extract, ...rest }, at) =>
          cardFromLead(at + 1, title, extract, rest),
        );
        const quiz = buildQuiz(sourcesOf({ read: [...cards, ...cards], shown: cards }));

        expect(quiz).toHaveLength(5);
        expect(new Set(quiz.map(({ card }) => card.id)).size).toBe(5);
        for (const { card, prompt, options, rightIndex } of quiz) {
          expect(prompt).not.toBe('');
          expect(new Set(options).size).toBe(4);
          expect(card.title).toContain(options[rightIndex]);
        }
      }),
      { seed: 1 },
    );
  });
});
