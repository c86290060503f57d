import { cardSchema } from '@learning-feed/core/model/card';
import fc from 'fast-check';
import * as v from 'valibot';
import { endlessContent } from '../../../dev/wikipedia/endless/endlessContent';
import { landscapeFile } from '../../../dev/wikipedia/endless/landscapes';
import { startStandIn } from '../../../dev/wikipedia/standIn';
import { fakeServices, reaching } from '../../test/fakeServices';
import { launchForTest } from '../../test/launch';
import { systemClock } from '../platform/systemClock';
import { readCandidates } from './actionReplies';

const urgent = { urgent: true };
let wiki;
const client = () => launchForTest(fakeServices(reaching(wiki)), { fresh: true }).wikipedia;

beforeAll(async () => (wiki = await startStandIn({ content: endlessContent() })));
afterEach(() => wiki.behave());
afterAll(() => wiki.close());

test.each(['en', 'tr'])('one request gives twenty whole cards of a topic in %s', async (lang) => {
  const cards = (await client().byTopic(lang, { topic: 'space', kind: 'ranked', offset: 60 })).map(
    ({ card }) => card,
  );

  expect(cards).toHaveLength(20);
  for (const card of cards)
    expect(v.parse(cardSchema, card)).toMatchObject({ lang, topic: 'space', category: 'science' });
});

test('two requests tell six categories apart, and a page of several takes the narrowest', async () => {
  const filed = [
    [['sports', 'history', 'music'], 'sports'],
    [['sports', 'films'], 'sports'],
    [['history', 'architecture', 'physics'], 'history'],
    [['music', 'software'], 'art_culture'],
    [['biology', 'engineering'], 'nature'],
    [['physics', 'computing'], 'science'],
    [['software'], 'technology'],
    [['society'], undefined],
    [['chemistry', 'medicine-and-health'], undefined],
  ];
  const ids = filed.map(
    ([topics], at) => wiki.addPage('en', { title: `Filed ${at}`, lead: 'It is.', topics }).id,
  );

  const categories = await client().categories('en', ids, urgent);

  expect(ids.map((id) => categories.get(id))).toEqual(filed.map(([, category]) => category));
  expect(wiki.requests.filter(({ url }) => url.includes(`${ids[0]}%7C`))).toHaveLength(2);
});

test.each([
  ['Either/or', 'Either%2For'],
  ['B++', 'B%2B%2B'],
  ['Who goes there?', 'Who_goes_there%3F'],
  ['Q&A', 'Q%26A'],
  ['𐰀', '%F0%90%B0%80'],
])('%s opens', async (title, path) => {
  wiki.addPage('en', { title, lead: 'It has a lead.' });

  expect(await client().articleHtml('en', title)).toContain('It has a lead.');
  expect(wiki.requests.at(-1).url).toContain(`/mobile-html/${path}`);
});

test('half an emoji, in a title, a search or a reply, still makes an address', async () => {
  const title = 'Smile \ud83d';
  const wikipedia = client();
  const { id } = wiki.addPage('en', { title: 'Smile \ufffd', lead: 'A face.' });
  const reply = JSON.stringify({ query: { pages: [{ pageid: id, ns: 0, title }] } });

  expect(await wikipedia.articleHtml('en', title)).toContain('A face.');
  expect(await wikipedia.searchTitles('en', title)).toMatchObject([{ id: `en:${id}` }]);
  expect((await readCandidates('en', reply, systemClock))[0].card.sourceUrl).toMatch(
    /\/Smile_%EF%BF%BD$/,
  );
});

test('a redirect gives the card of its target', async () => {
  const page = wiki.addPage('en', { title: 'Big Lake City', lead: 'A city.', redirects: ['BLC'] });

  expect(await client().summary('en', 'BLC')).toMatchObject({
    id: `en:${page.id}`,
    sourceUrl: 'https://en.wikipedia.org/wiki/Big_Lake_City',
  });
});

test("a summary's picture is sharp when it is free, and left out when it may not be", async () => {
  wiki.addPage('en', { title: 'Free', lead: 'A view.', picture: landscapeFile('View.jpg') });
  wiki.addPage('en', {
    title: 'Unfree',
    lead: 'A film.',
    picture: landscapeFile('Film_poster.jpg'),
  });

  expect((await client().summary('en', 'Free')).imageUrl).toMatch(/\/960px-View\.jpg$/);
  expect((await client().summary('en', 'Unfree')).imageUrl).toBeNull();
});

test.each(['missing', 'failing', 'cut', 'misshapen'])(
  'when mobile-html is %s, the article comes as Parsoid HTML',
  async (fault) => {
    wiki.behave({ fault, match: /mobile-html/ });

    expect(await client().articleHtml('en', 'Mars', urgent)).toContain('</html>');
    expect(wiki.requests.at(-1).url).toContain('/page/html/Mars');
  },
);

test.each([
  ['limited', 'busy'],
  ['busy', 'busy'],
  ['dropped', 'unreachable'],
  ['misshapen', 'unreadable'],
])('a %s search is %s, never empty', async (fault, expected) => {
  wiki.behave({ fault });

  await expect(client().searchText('en', 'mars')).rejects.toMatchObject({ fault: expected });
});

test('pages come in rank order, and a malformed one costs only itself', async () => {
  const pages = [
    {
      pageid: 2,
      ns: 0,
      title: 'Second',
      index: 2,
      thumbnail: 'none',
      pageprops: { disambiguation: '' },
    },
    { ns: 0, title: 'Absent', missing: true },
    { pageid: 1, ns: 0, title: 'First', index: 1, pageprops: {} },
  ];

  expect(
    await readCandidates('en', JSON.stringify({ query: { pages } }), systemClock),
  ).toMatchObject([
    { card: { title: 'First' }, disambiguation: false },
    { card: { title: 'Second', imageUrl: null }, disambiguation: true },
  ]);
});

test('whatever text a page holds, its card can be stored and synced', async () => {
  const text = (maxLength) => fc.string({ unit: 'grapheme', maxLength, size: 'max' });
  const page = fc.record({
    pageid: fc.nat(),
    ns: fc.constant(0),
    title: text(60),
    description: text(500),
    extract: text(2000),
  });

  await fc.assert(
    fc.asyncProperty(page, async (sent) => {
      const reply = JSON.stringify({ query: { pages: [sent] } });
      for (const { card } of await readCandidates('tr', reply, systemClock))
        expect(v.is(cardSchema, card)).toBe(true);
    }),
    { seed: 7, numRuns: 40 },
  );
});
