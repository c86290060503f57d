import { makeCard } from '../../test/cards';
import { chooseSteps } from './choose';

const subject = makeCard(1, { title: 'Tide mill' });

const page = (id: number, title: string, { description = null, lead, ...rest } = {}) => ({
  card: makeCard(id, { title, description, ...(lead && { lead }) }),
  bytes: 20_000,
  disambiguation: false,
  ...rest,
});

function choose(asked: string[], linked, related = [], wanted = {}) {
  const section = { index: 1, role: 'part' };
  const outline = asked.map((title, place) => ({ title, score: 9 - place, section, place }));
  const { steps, nearby, passed } = chooseSteps(
    { subject, outline, asked, linked, related },
    { steps: [], passed: [], count: 3, atLeast: 1, ...wanted },
  );
  const titlesOf = (cards) => cards.map(({ title }) => title);
  return { steps: titlesOf(steps), nearby: titlesOf(nearby), passed };
}

test('redirects to one article, or to the subject, give no second step', () => {
  const linked = [
    page(2, 'Sluice', { aliases: ['Sea gate'] }),
    page(1, 'Tide mill', { aliases: ['Sea mill'] }),
  ];
  expect(choose(['Sea gate', 'Sluice', 'Sea mill'], linked, linked).steps).toEqual(['Sluice']);
});

test('what a card shows to be generic or unfit is passed for good', () => {
  const linked = [
    page(2, 'Bushel', { description: 'Unit of volume' }),
    page(3, 'Tuvalu', { description: 'Country in Oceania' }),
    page(4, 'Race', { disambiguation: true }),
    page(5, 'Leat', { bytes: 900 }),
    page(6, 'Sluice'),
  ];
  const asked = ['Missing', ...linked.map(({ card }) => card.title)];

  expect(choose(asked, linked)).toEqual({
    steps: ['Sluice'],
    nearby: [],
    passed: expect.arrayContaining(asked),
  });
});

test('a related article is a step if it speaks of the subject, or if the path would be short', () => {
  const lead = 'Eling has one of the last tide mills that still work. It grinds flour.';
  const found = [
    ['Sluice'],
    [page(2, 'Sluice')],
    [page(3, 'Windmill'), page(4, 'Eling', { lead })],
  ];

  expect(choose(...found)).toMatchObject({ steps: ['Sluice', 'Eling'], nearby: ['Windmill'] });
  expect(choose(...found, { atLeast: 3 }).steps).toEqual(['Sluice', 'Eling', 'Windmill']);
  expect(choose(...found, { passed: ['Eling'] }).steps).toEqual(['Sluice']);
});
