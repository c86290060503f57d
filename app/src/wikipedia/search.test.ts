import { anySpelling, spellingIn } from '@learning-feed/core/search/spelling';
import { sampleContent } from '../../../dev/wikipedia/sample/sampleContent';
import { startStandIn } from '../../../dev/wikipedia/standIn';
import { fakeServices, reaching } from '../../test/fakeServices';
import { createDeviceStore } from '../platform/deviceStore';
import { createWikipedia } from './client';

let wiki, wikipedia;
const lifetime = new AbortController();
const titlesOf = (hits) => hits.map(({ title }) => title);

beforeAll(async () => {
  wiki = await startStandIn({ content: sampleContent() });
  const needs = { services: fakeServices(reaching(wiki)), lifetime: lifetime.signal };
  wikipedia = createWikipedia({ ...needs, device: createDeviceStore(needs) });

  wiki.addPage('tr', {
    title: 'Işıldak',
    redirects: ['Güçlü fener'],
    lead: 'Işıldak, kıyı bekçisi için bir araçtır.',
  });
});
afterAll(() => {
  lifetime.abort();
  return wiki.close();
});

test.each([
  ['isildak', 'ışıldak'],
  ['guclu fener', 'güçlü fener'],
  ['KIYI bekcisi', 'kıyı bekçisi'],
])('%s finds nothing as typed, and one search learns to spell it %s', async (typed, meant) => {
  expect(await wikipedia.searchTitles('tr', typed)).toEqual([]);
  expect((await wikipedia.searchText('tr', typed)).hits).toEqual([]);

  const pages = await wikipedia.searchSpellings('tr', anySpelling(typed, 'tr'));
  expect(spellingIn(pages, typed, 'tr')).toBe(meant);
  expect(titlesOf((await wikipedia.searchText('tr', meant)).hits)).toEqual(['Işıldak']);
});

test('a title that begins with a dotless capital is completed', async () => {
  expect(titlesOf(await wikipedia.searchTitles('tr', 'ışı'))).toContain('Işıldak');
});

test('an address is looked up by its number, or by its possible titles', async () => {
  const { id } = wiki.addPage('en', { title: 'Acme Inc.', lead: 'Acme makes anvils.' });

  for (const kind of ['page', 'revision']) {
    expect(await wikipedia.titleByNumber('en', { of: kind, id })).toBe('Acme Inc.');
    await expect(wikipedia.titleByNumber('en', { of: kind, id: 1 })).rejects.toMatchObject({
      fault: 'missing',
    });
  }
  expect(await wikipedia.existing('en', ['Acme Inc.,', 'acme Inc.'])).toEqual(['acme Inc.']);
});

test('a language link gives a title, a section or nothing', async () => {
  const linked = (otherTitles) => {
    const { id } = wiki.addPage('en', { title: 'Weir', lead: 'A weir is a dam.', otherTitles });
    return wikipedia.languageLink('en', id, 'tr');
  };

  expect(await linked({ tr: 'Savak' })).toEqual({ title: 'Savak' });
  expect(await linked({ tr: 'Baraj#Alçak bent' })).toEqual({
    title: 'Baraj',
    anchor: 'Alçak_bent',
  });
  expect(await linked({})).toBeNull();
});
