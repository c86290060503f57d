import fc from 'fast-check';
import { cardFromLead, messyExtract } from '../../test/extracts';
import { seededRandom } from '../../test/random';
import { SEED_TITLES } from '../feed/seeds';
import type { Card } from '../model/card';
import { CATEGORIES } from '../model/category';
import { LANGUAGES } from '../model/language';
import { buildQuiz } from './quiz';
import { titleQuestion } from './titleQuestion';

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

const optionsFor = (card: Card, read: Card[], shown: Card[] = []) =>
  titleQuestion(card, { read, shown, random: seededRandom(1) }).options.sort();

describe('wrong options', () => {
  it('come from reads before cards that were only shown', () => {
    const lynx = cardFromLead(7, 'Lynx', 'A lynx is a wild cat.', nature);
    expect(optionsFor(otter, [otter, heron, fern, coral], [lynx])).toEqual([
      'Coral',
      'Fern',
      'Heron',
      'Otter',
    ]);
  });

  it('come from the same category before others', () => {
    expect(optionsFor(otter, [comet, neon, heron], [fern, coral])).toEqual([
      'Coral',
      'Fern',
      'Heron',
      'Otter',
    ]);
  });

  it('come from the seed titles where nothing else is in the language', () => {
    const card = cardFromLead(7, 'Sakarmeke', 'Sakarmeke, bir su kuşudur.', {
      ...nature,
      lang: 'tr',
    });
    const wrong = optionsFor(card, [otter, heron, fern, coral]).filter(
      (title) => title !== card.title,
    );

    expect(wrong).toHaveLength(3);
    expect(SEED_TITLES.tr.nature).toEqual(expect.arrayContaining(wrong));
  });

  it('leave out a namesake, and a twin that the prompt describes as well', () => {
    const namesake = cardFromLead(7, 'OTTER (boat)', 'Otter was a tug.', nature);
    const twin = cardFromLead(8, 'Mink', otter.lead.replace('Otters', 'Minks'), nature);

    expect(optionsFor(otter, [namesake, twin, heron, comet, neon])).toEqual([
      'Comet',
      'Heron',
      'Neon',
      'Otter',
    ]);
  });
});

describe('buildQuiz', () => {
  const read = [otter, heron, fern, coral, comet, neon];
  const quizzes = (cards: Card[]) =>
    Array.from({ length: 20 }, (_, seed) =>
      buildQuiz({ read: cards, shown: [], random: seededRandom(seed + 1) }),
    ).flat();

  it('varies the reads and the place of the right option', () => {
    const questions = quizzes(read);
    expect(new Set(questions.map(({ card }) => card.id)).size).toBe(6);
    expect(new Set(questions.map(({ rightIndex }) => rightIndex)).size).toBe(4);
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
        const quiz = buildQuiz({
          read: [...cards, ...cards],
          shown: cards,
          random: seededRandom(1),
        });

        expect(quiz).toHaveLength(5);
        expect(new Set(quiz.map(({ card }) => card.id)).size).toBe(5);
        for (const { card, prompt, options, rightIndex } of quiz) {
          expect(prompt).not.toBe('');
          expect(new Set(options).size).toBe(4);
          expect(options[rightIndex]).toBe(card.title);
        }
      }),
      { seed: 1 },
    );
  });
});
