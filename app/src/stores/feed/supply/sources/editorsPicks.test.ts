import { createCannedContent } from '../../../../../test/cannedContent';
import { openFeed, pass } from '../../../../../test/feedReader';
import { ContentError } from '../../../../wikipedia/contentSource';

const line = (title) => ({
  title,
  origin: {
    kind: 'didYouKnow',
    text: `…that ${title}?`,
    bold: { start: 6, end: 9 },
    year: '2019',
    page: null,
  },
});
const event = (date, year) => ({
  title: `Bridge of ${year}`,
  origin: { kind: 'onThisDay', date, year, text: 'A bridge was opened.' },
});
const daily = async (_, date) => ({
  featured: [{ title: `Featured on ${date}`, origin: { kind: 'featured', date } }],
  onThisDay: [event(date, 1902), event(date, 1950)],
  didYouKnow: [line(`Line for ${date}`)],
});
const didYouKnow = async () => Array.from({ length: 50 }, (_, at) => line(`Oddity ${at}`));

const count = (items, kind) => items.filter(({ reason }) => reason.kind === kind).length;
const callsOf = ({ calls }, wanted) => calls.filter(({ route }) => route === wanted);

test('the article and one event of the day come once, across relaunches, with their categories', async () => {
  const categories = async (_, [featured]) => new Map([[featured, 'nature']]);
  const wikipedia = createCannedContent({ daily, categories });
  const first = openFeed({ wikipedia });

  const picks = (await first.swipe(30)).filter(
    ({ reason }) => 'year' in reason || 'date' in reason,
  );
  expect(picks.map(({ reason, card }) => [reason.kind, card.category]).sort()).toEqual([
    ['featured', 'nature'],
    ['onThisDay', 'history'],
  ]);
  first.stop();

  const { swipe, device } = openFeed({ wikipedia, disk: first.disk });
  await swipe(20);
  expect(callsOf(wikipedia, 'daily')).toHaveLength(1);

  device.setState({ today: '2027-03-11' });
  expect(count(await swipe(30), 'featured')).toBe(1);
});

test('they are not shown a day late', async () => {
  const { look, swipe, device } = openFeed({ wikipedia: createCannedContent({ daily }) });
  await look();

  device.setState({ today: '2027-03-11', online: false });

  expect((await swipe(200)).filter(({ reason }) => 'date' in reason)).toEqual([]);
});

test('a part that a reply lacked comes later that day, and the others do not come twice', async () => {
  const lacking = async (lang, date) => ({ ...(await daily(lang, date)), featured: [] });
  const { swipe } = openFeed({
    wikipedia: createCannedContent({ daily: jest.fn(daily).mockImplementationOnce(lacking) }),
  });

  const items = await swipe(20);
  await pass(3_600_000);
  items.push(...(await swipe(30)));

  expect([count(items, 'featured'), count(items, 'onThisDay')]).toEqual([1, 1]);
});

test('a "Did you know" line takes one of the two surprises, and none comes twice', async () => {
  const items = await openFeed({ wikipedia: createCannedContent({ daily, didYouKnow }) }).swipe(
    400,
  );
  const lines = items.filter(({ reason }) => reason.kind === 'didYouKnow');

  expect(new Set(lines.map(({ reason }) => reason.text)).size).toBe(40);
  expect(count(items, 'surprise')).toBe(40 - 2);
});

test.each(['daily', 'didYouKnow', 'categories'])(
  'a failure of %s goes unnoticed',
  async (route) => {
    const fail = () => Promise.reject(new ContentError('unreadable'));
    const { swipe, wikipedia } = openFeed({
      wikipedia: createCannedContent({ daily, didYouKnow, [route]: fail }),
    });

    const items = await swipe(100);

    expect(items).toHaveLength(100);
    expect(callsOf(wikipedia, route)).toHaveLength(1);
    expect(count(items, 'featured')).toBe(route === 'didYouKnow' ? 1 : 0);
  },
);
