import { cardFromLead } from '../../test/extracts';
import { seededRandom } from '../../test/random';
import type { Card } from '../model/card';
import { descriptionQuestion } from './descriptionQuestion';
import { quantityQuestion } from './quantityQuestion';
import { reviewQuestion } from './reviewQuestion';
import { yearQuestion } from './yearQuestion';

const english = (lead: string, overrides: Partial<Card> = {}) =>
  cardFromLead(1, 'Longspan', lead, { topic: 'engineering', ...overrides });
const turkish = (lead: string) =>
  cardFromLead(1, 'Uzunkemer', lead, { lang: 'tr', topic: 'engineering' });
const rolling = (roll: number, read: Card[] = []) => ({
  read,
  shown: [],
  random: () => roll,
  today: '2040-03-10',
});

const others = [
  cardFromLead(2, 'Heron', 'The heron is a wading bird.'),
  cardFromLead(3, 'Neon', 'Neon glows.', { description: 'noble gas (Ne)' }),
  cardFromLead(4, 'Comet', 'A comet is an icy body.'),
];

describe('a year question', () => {
  it('blanks the year among evenly spaced ones', () => {
    expect(
      yearQuestion(english('Longspan is a bridge opened in 1932.'), rolling(0.3)),
    ).toMatchObject({
      prompt: 'Longspan is a bridge opened in ____.',
      options: ['1914', '1923', '1932', '1941'],
      rightIndex: 2,
      sentence: 'Longspan is a bridge opened in 1932.',
    });
  });

  it('offers years up to the present one, and none to come', () => {
    const question = yearQuestion(english('Longspan is a bridge opened in 2036.'), rolling(0.99));
    expect(question?.options).toEqual(['2028', '2032', '2036', '2040']);
  });

  it('drops the Turkish suffix that would tell how the year ends', () => {
    const question = yearQuestion(turkish("Uzunkemer, 1563'te yapılan bir köprüdür."), rolling(0));
    expect(question?.prompt).toBe('Uzunkemer, ____ yılında yapılan bir köprüdür.');
  });

  it.each([
    'Longspan is a bridge built after 1900.',
    'Longspan is a bridge begun in 1930 and opened in 1932.',
    'Longspan is a bridge built in 1200 BC.',
    'Longspan is the longest bridge as of May 2020.',
    'Longspan is a bridge. This design failed badly in 1940.',
  ])('is not made of %j', (lead) => {
    expect(yearQuestion(english(lead), rolling(0))).toBeNull();
  });
});

describe('a quantity question', () => {
  it.each([
    [english('Longspan is a bridge of 1,200 metres.'), ['700', '1,200', '2,000', '3,500']],
    [english('Longspan is a bridge of 2.5 km.'), ['1.5', '2.5', '4.3', '7.2']],
    [
      turkish('Uzunkemer, 1.250 metre uzunluğunda bir köprüdür.'),
      ['740', '1.250', '2.130', '3.610'],
    ],
    [turkish('Uzunkemer, 3,2 km uzunluğunda bir köprüdür.'), ['1,9', '3,2', '5,4', '9,2']],
  ])('writes the options as the article writes the answer (%#)', (card, options) => {
    expect(quantityQuestion(card, rolling(0.3))).toMatchObject({ options, rightIndex: 1 });
  });

  it.each([
    english('Longspan is a bridge of over 200 metres.'),
    english('Longspan is a bridge of 200 to 300 metres.'),
    english('Longspan is a bridge of 300 metres, of which 250 are over water.'),
    english('Longspan is a bridge that took 2 years.'),
    turkish('Uzunkemer, 200 metreden fazla uzanan bir köprüdür.'),
  ])('is not made of $lead', (card) => {
    expect(quantityQuestion(card, rolling(0.6))).toBeNull();
  });
});

describe('a description question', () => {
  const bridge = english('Longspan is a steel bridge in Wales.');

  it('offers descriptions that all look alike', () => {
    const { prompt, options, rightIndex } = descriptionQuestion(bridge, rolling(0, others))!;

    expect(prompt).toBe('Longspan');
    expect(options[rightIndex]).toBe('Steel bridge in Wales');
    expect([...options].sort()).toEqual([
      'Icy body',
      'Noble gas',
      'Steel bridge in Wales',
      'Wading bird',
    ]);
  });

  it('capitalises by Turkish rules, and takes no event for a description', () => {
    const read = ['Turna, göçmen kuş.', 'Neon, soy gaz.', 'Ney, üflemeli çalgı.'].map((lead, at) =>
      cardFromLead(at + 2, lead.split(',')[0]!, lead, { lang: 'tr' }),
    );

    expect(
      descriptionQuestion(turkish('Uzunkemer, iki katlı köprüdür.'), rolling(0, read))?.options,
    ).toContain('İki katlı köprüdür');
    expect(
      descriptionQuestion(turkish('Uzunkemer, selde yıkılmıştır.'), rolling(0, read)),
    ).toBeNull();
  });

  it.each([
    ['shares a word', cardFromLead(5, 'Highway', 'Highway is a toll bridge.')],
    [
      'shares the topic',
      cardFromLead(5, 'Highway', 'Highway is a river crossing.', { topic: 'engineering' }),
    ],
    ['repeats an option', cardFromLead(5, 'Stork', 'The stork is a wading bird.')],
  ])('does without a description that %s', (_, other) => {
    expect(descriptionQuestion(bridge, rolling(0, [...others.slice(0, 2), other]))).toBeNull();
  });

  it('is not asked where the title tells the answer', () => {
    const card = cardFromLead(1, 'Long Bridge', 'Long Bridge is a steel bridge.', { topic: null });
    expect(descriptionQuestion(card, rolling(0, others))).toBeNull();
  });
});

describe('reviewQuestion', () => {
  const kindsFor = (card: Card) => {
    const sources = { ...rolling(0, others), random: seededRandom(1) };
    return [
      ...new Set(Array.from({ length: 40 }, () => reviewQuestion(card, sources).kind)),
    ].sort();
  };

  it('varies among the kinds that the lead supports', () => {
    const card = english(
      'Longspan is a steel bridge. It opened to goods trains in 1932. Its deck is 900 metres long.',
    );
    expect(kindsFor(card)).toEqual(['description', 'quantity', 'title', 'year']);
  });

  it('can always ask for the title', () => {
    expect(kindsFor(english(''))).toEqual(['title']);
  });
});
