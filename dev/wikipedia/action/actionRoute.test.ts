import { landscapeFile } from '../endless/landscapes';
import { CARD, noPages, visit, type Visit } from '../test/visitor';

let wiki: Visit;
let now = 0;

beforeAll(async () => {
  wiki = await visit({ content: noPages, now: () => now });
  for (let id = 101; id <= 160; id++) {
    wiki.addPage('en', {
      id,
      title: `Star ${id}`,
      lead: 'A star.',
      topics: ['space'],
      bytes: id * 100,
    });
  }
  for (const page of [
    { id: 1, title: 'Tail of a comet', lead: 'A trail of dust.', topics: ['physics'] },
    {
      id: 2,
      title: 'Comet',
      lead: 'An icy body, c. 10 km wide.',
      topics: ['physics', 'biography'],
      redirects: ['Hairy star'],
      picture: landscapeFile('Comet.jpg'),
    },
    { id: 3, title: 'Why?', lead: 'A film about dust.', picture: landscapeFile('Why_poster.jpg') },
    { id: 4, title: 'Mercury', lead: 'Mercury may refer to:', disambiguation: true },
  ]) {
    wiki.addPage('en', page);
  }
  wiki.addPage('tr', { title: 'Işık', lead: 'Işık, gözün algıladığı ışınımdır.' });
});
afterAll(() => wiki.close());

describe('pages', () => {
  test('titles are normalised and redirected, and bad ones are marked', async () => {
    const { query } = await wiki.query({ titles: 'hairy_star|Comet|Nowhere|a<b', redirects: 1 });

    expect(query.normalized).toEqual([
      { fromencoded: false, from: 'hairy_star', to: 'Hairy star' },
    ]);
    expect(query.redirects).toEqual([{ from: 'Hairy star', to: 'Comet' }]);
    expect(query.pages).toMatchObject([{ missing: true }, { invalid: true }, { pageid: 2 }]);
  });

  test('a redirect is followed only on request', async () => {
    const { query } = await wiki.query({ titles: 'Hairy star' });
    expect(query.pages).toMatchObject([{ title: 'Hairy star', redirect: true }]);
  });

  test('a non-free picture comes only on request, and its credit says what it is', async () => {
    const page = async (params) => (await wiki.query(params)).query.pages[0];
    const credit = { prop: 'imageinfo', iiprop: 'url|extmetadata' };

    expect(await page({ ...CARD, pageids: 3 })).not.toHaveProperty('thumbnail');
    expect((await page({ ...CARD, pageids: 3, pilicense: 'any' })).thumbnail.source).toContain(
      `${wiki.origin}/wikipedia/en/thumb/`,
    );
    expect(await page({ ...credit, titles: 'File:Why_poster.jpg' })).toMatchObject({
      imageinfo: [{ extmetadata: { NonFree: { value: 'true' } } }],
    });
    expect(await page({ ...credit, titles: 'File:Comet.jpg' })).toMatchObject({
      missing: true,
      imageinfo: [{ extmetadata: { LicenseShortName: { value: 'CC0' } } }],
    });
  });

  test('disambiguation is an empty page property', async () => {
    const { query } = await wiki.query({ ...CARD, pageids: '1|4' });
    expect(query.pages.map((page) => page.pageprops)).toEqual([undefined, { disambiguation: '' }]);
  });

  test('the search document carries topics', async () => {
    const { query } = await wiki.query({ pageids: 1, prop: 'cirrusdoc' });
    expect(query.pages[0].cirrusdoc[0].source.weighted_tags).toEqual([
      'classification.prediction.articletopic/STEM.Physics|950',
    ]);
  });

  test('only twenty pages get an extract, and only one without exintro', async () => {
    const thirty = {
      generator: 'search',
      gsrsearch: 'star',
      gsrlimit: 30,
      prop: 'extracts',
      exlimit: 30,
    };
    const extracts = (reply) => reply.query.pages.filter((page) => page.extract).length;
    const reply = await wiki.query({ ...thirty, exintro: 1 });

    expect(extracts(reply)).toBe(20);
    expect(reply).toMatchObject({ continue: { excontinue: 20 }, warnings: { extracts: {} } });
    expect(reply).not.toHaveProperty('batchcomplete');
    expect(extracts(await wiki.query(thirty))).toBe(1);
  });

  test.each([
    [{ exchars: 4 }, 'An icy...'],
    [{ exsentences: 1 }, 'An icy body, c.'],
  ])('%j cuts an extract as crudely as the real module', async (cut, extract) => {
    expect((await wiki.query({ ...CARD, ...cut, pageids: 2 })).query.pages[0].extract).toBe(
      extract,
    );
  });
});

describe('search', () => {
  test('pages come out of rank order, with an index', async () => {
    const { query } = await wiki.query({ generator: 'search', gsrsearch: 'comet' });
    expect(query.pages).toMatchObject([
      { title: 'Tail of a comet', index: 2 },
      { title: 'Comet', index: 1 },
    ]);
  });

  test('no hits means no query', async () => {
    expect(await wiki.query({ generator: 'search', gsrsearch: 'zebra' })).toEqual({
      batchcomplete: true,
    });
  });

  test('continuation gives the next hits', async () => {
    const params = { generator: 'search', gsrsearch: 'articletopic:space', gsrlimit: 2 };
    const first = await wiki.query(params);
    expect(await wiki.ranked({ ...params, ...first.continue })).toEqual(['Star 158', 'Star 157']);
  });

  test.each([
    ['articletopic:physics|music -articletopic:biography', ['Tail of a comet']],
    ['articletopic:space textbytes:>15950', ['Star 160']],
    ['pageid:119|120 incategory:Featured_articles|Good_articles', ['Star 120']],
    ['incategory:Seçkin_maddeler', []],
    ['dust -film', ['Tail of a comet']],
    ['"about dust"', ['Why?']],
    ['"dust about"', []],
    ['intitle:dust', []],
    ['merc*', ['Mercury']],
    ['morelike:Why\\?', ['Tail of a comet']],
    ['morelike:Why?', []],
    ['morelike:Comet articletopic:physics', []],
    ['"', []],
  ])('%s finds %j first', async (text, first) => {
    expect((await wiki.search(text)).slice(0, 1)).toEqual(first);
  });

  test('an unknown topic warns and matches nothing', async () => {
    expect(await wiki.query({ generator: 'search', gsrsearch: 'articletopic:astronomy' })).toEqual({
      batchcomplete: true,
      warnings: { search: { warnings: 'Topic not found: astronomy' } },
    });
  });

  test('Turkish full text has Turkish case and keeps its letters', async () => {
    expect(await wiki.search('IŞIK', 'tr')).toEqual(['Işık']);
    expect(await wiki.search('isik', 'tr')).toEqual([]);
  });

  test('a typo is forgiven in a prefix, and corrected in full text', async () => {
    expect(await wiki.ranked({ generator: 'prefixsearch', gpssearch: ' merk' })).toEqual([
      'Mercury',
    ]);
    const misspelt = { generator: 'search', gsrsearch: 'icy comit', gsrinfo: 'suggestion' };
    expect((await wiki.query(misspelt)).query.searchinfo.suggestion).toBe('icy comet');
  });

  test('a random draw repeats only for the same URL, and only while the CDN would hold it', async () => {
    const uncached = { generator: 'search', gsrsearch: 'articletopic:space', gsrsort: 'random' };
    const cached = { ...uncached, smaxage: 60, requestid: 1 };
    const first = await wiki.ranked(cached);

    expect(await wiki.ranked(cached)).toEqual(first);
    expect(await wiki.ranked({ ...cached, requestid: 2 })).not.toEqual(first);
    expect(await wiki.ranked(uncached)).not.toEqual(await wiki.ranked(uncached));
    now += 60_000;
    expect(await wiki.ranked(cached)).not.toEqual(first);
  });
});

test.each([
  ['missingparam', { generator: 'search', gsrsearch: '' }],
  ['cirrussearch-query-too-long', { generator: 'search', gsrsearch: 'a'.repeat(301) }],
  ['cirrussearch-offset-too-large', { generator: 'search', gsrsearch: 'a', gsroffset: 10_000 }],
  ['request_too_long', { generator: 'prefixsearch', gpssearch: 'a'.repeat(256) }],
  ['toomanyvalues', { pageids: Array.from({ length: 51 }, (_, id) => id).join('|') }],
  ['badinteger', { pageids: 'one' }],
  ['badvalue', { generator: 'constructor' }],
  ['invalidparammix', { pageids: 1, prop: 'extracts', exchars: 9, exsentences: 1 }],
])('%s is sent under HTTP 200', async (code, params) => {
  const reply = await wiki.get(wiki.queryPath(params));
  expect([reply.status, (await reply.json()).error.code]).toEqual([200, code]);
});
