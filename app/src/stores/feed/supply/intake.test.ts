import { categoryOfTopic } from '@learning-feed/core/model/topic';
import { landscapeFile } from '../../../../../dev/wikipedia/endless/landscapes';
import { sampleContent } from '../../../../../dev/wikipedia/sample/sampleContent';
import { startStandIn } from '../../../../../dev/wikipedia/standIn';
import { clientOf, wiredFeed } from '../../../../test/wiredFeed';
import { systemClock } from '../../../platform/systemClock';

let wiki;
let reader;

afterEach(async () => {
  reader.stop();
  await wiki.close();
});

/** All that the feed shows of an edition with these pages, by title. */
async function shownOf(pages, language = 'en') {
  const file = (name) =>
    pages.find(({ picture }) => picture?.name === name && name !== 'Unknown.jpg')?.picture;
  wiki = await startStandIn({ content: { pages: () => [], lines: () => [], file } });
  for (const page of pages) {
    wiki.addPage(language, { lead: `${page.title} is a thing.`, topics: ['biology'], ...page });
  }

  reader = wiredFeed(wiki.site, { settings: { language } });
  return Object.fromEntries((await reader.swipe(50)).map(({ card }) => [card.title, card]));
}

const pictured = (title, name, file = {}, topic = 'biology') => ({
  title,
  topics: [topic],
  picture: { ...landscapeFile(name), ...file },
});

test.each(['en', 'tr'])('a doubtful picture gives way to the gradient in %s', async (language) => {
  const cards = await shownOf(
    [
      pictured('Fern', 'Green_fern.jpg', { categories: ['Ferns of Wales'] }),
      pictured('Frost', 'Frost.jpg', { categories: ['Winter', 'Human corpses in Norway'] }),
      pictured('Skin', 'Skin.jpg', { listed: true }),
      pictured('Sauna', 'Nude_bathers.jpg', {}, 'architecture'),
    ],
    language,
  );

  expect(Object.keys(cards)).toHaveLength(4);
  expect(Object.keys(cards).filter((title) => cards[title].imageUrl)).toEqual(['Fern']);
});

test('the list of bad pictures guards every topic', async () => {
  const cards = await shownOf([
    pictured('Lens', 'A_lens.jpg', { listed: true }, 'physics'),
    pictured('Prism', 'A_prism.jpg', {}, 'physics'),
  ]);

  expect([cards.Lens.imageUrl, cards.Prism.imageUrl]).toEqual([null, expect.any(String)]);
});

test('a picture that could not be looked up is not shown, but its card is', async () => {
  const cards = await shownOf([pictured('Fern', 'Unknown.jpg')]);

  expect(cards.Fern.imageUrl).toBeNull();
});

test('even the widest search leaves out medicine, sex and unreviewed edits', async () => {
  const cards = await shownOf(
    [
      { title: 'Fern' },
      { title: 'Abscess', topics: ['biology', 'medicine-and-health'] },
      { title: 'Courtship', projects: ['Sexology and sexuality'] },
      { title: 'Moss', unreviewed: true },
    ].map((page) => ({ ...page, bytes: 5000 })),
  );

  expect(Object.keys(cards)).toEqual(['Fern']);
});

test("no killing is among a new reader's first ten cards, however famous", async () => {
  const pages = (word, fame) =>
    [...'ABCDEFGHIJKL'].map((letter) => ({
      title: `${letter}ton ${word}`,
      topics: ['history'],
      fame,
    }));

  const titles = Object.keys(await shownOf([...pages('massacre', 9), ...pages('charter', 1)]));

  expect(titles.slice(0, 10).join()).not.toContain('massacre');
  expect(titles).toHaveLength(24);
});

test.each(['en', 'tr'])(
  'the sample is shown whole in %s, each card under its own tag',
  async (language) => {
    wiki = await startStandIn({ content: sampleContent() });
    reader = wiredFeed(wiki.site, { settings: { language } });

    const items = await reader.swipe(500);

    expect(items.map(({ card }) => [card.title, card.category]).sort()).toEqual(
      wiki
        .pages(language)
        .map(({ title, topics }) => [title, categoryOfTopic(topics[0])])
        .sort(),
    );
    expect(items.filter(({ reason }) => reason.kind === 'didYouKnow').length).toBeGreaterThan(8);
    expect(reader.feed.getState().status).toBe('exhausted');
  },
);

test('a related card keeps its own category, and goes when its article is muted', async () => {
  wiki = await startStandIn({ content: sampleContent() });
  reader = wiredFeed(wiki.site);
  const wikipedia = clientOf(wiki.site, { fetch, clock: systemClock });
  await reader.settle();

  async function read(title, related) {
    wiki.addPage('en', {
      title: related,
      lead: `${related} is a drink.`,
      topics: ['food-and-drink'],
    });
    const card = { ...(await wikipedia.summary('en', title)), category: 'history' };
    reader.feed.getState().offerRelated(card, await wikipedia.byTitles('en', [related]));
    await reader.settle();
    return card;
  }
  await read('Inca Empire', 'Chicha');
  reader.profile.getState().dismiss(await read('Silk Road', 'Kumis'));

  const related = (await reader.swipe(500)).filter(({ reason }) => reason.kind === 'related');
  expect(related).toMatchObject([{ card: { title: 'Chicha', category: 'art_culture' } }]);
});
