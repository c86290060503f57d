import fc from 'fast-check';
import { messyExtract } from '../../test/extracts';
import { CARD_LIMITS } from '../model/card';
import { LANGUAGES } from '../model/language';
import { leadAndHook } from './hook';
import { cleanLead } from './lead';

const hookOf = (extract, lang, title = '') => leadAndHook(extract, lang, title).hook;

it.each([
  ['A. B. Example (c. 1900) was a U.S. chemist. She taught.', 'A. B. Example was a U.S. chemist.'],
  ['Oslo (Norwegian: [ˈʊʂlʊ] (old: Christiania)) is a city.', 'Oslo is a city.'],
  ['Oslo /ˈɒzloʊ/ is a city.', 'Oslo is a city.'],
  ['Tea, (Chinese: 茶), is sold by Acme Inc. (ACM). It is hot.', 'Tea, is sold by Acme Inc.'],
  ['The wall is a 10 km (6 mi)-long ruin.', 'The wall is a 10 km-long ruin.'],
  ['Aurora (Russian: Аврора (Dawn) is a cruiser. It floats.', 'Aurora is a cruiser.'],
  ['Hafez (Persian: حافظ); 1325 – 1390) was a poet.', 'Hafez was a poet.'],
  ['The guild (1410 – 1520 was a league. It traded.', 'The guild was a league.'],
])('drops the asides of %j', (extract, hook) => {
  expect(hookOf(extract, 'en')).toBe(hook);
});

it.each([
  ['Mimar Sinan(d. 1490) – (ö. 1588), Osmanlı mimarı.Cami yaptı.', 'Mimar Sinan, Osmanlı mimarı.'],
  ["Kurum, Birleşmiş Milletler (BM)'e bağlıdır.", "Kurum, Birleşmiş Milletler'e bağlıdır."],
])('drops the asides of %j', (extract, hook) => {
  expect(hookOf(extract, 'tr')).toBe(hook);
});

it.each([
  ['Iron(III) oxide', 'Iron(III) oxide reacts with (NH4)2SO4.'],
  ['Unit interval', 'The unit interval is [0, 1], where f(x) is n × (n − 1).'],
  ['Song', '"(Do Not) Wake Me" is a song.'],
  ['Wake Me (When It Rains)', 'Wake Me (When It Rains) is an album.'],
  ['(9999) Example', '(9999) Example is an asteroid.'],
  ['Stop. The Band', 'Stop. The Band is a trio.'],
])('keeps the brackets and stops that belong to %s', (title, sentence) => {
  expect(hookOf(`${sentence} It is known.`, 'en', title)).toBe(sentence);
});

it('goes on where a stop follows the bare name', () => {
  expect(hookOf('Itri (1640-1712). Türk besteci. Çok eser verdi.', 'tr', 'Itri')).toBe(
    'Itri. Türk besteci.',
  );
});

it.each([
  ['Overview\nMoss is a plant.', 'Moss is a plant.'],
  ['A wall in Wales, covered in moss after rain\nMoss is a plant.', 'Moss is a plant.'],
  ['Moss is a plant\nIt is green.', 'Moss is a plant'],
  [`Moss is ${'very '.repeat(12)}soft\nand green.`, `Moss is ${'very '.repeat(12)}soft and green.`],
  ['Moss has two parts:\nStem\nLeaf.', 'Moss has two parts…'],
])('finds the opening line of %j', (extract, hook) => {
  expect(hookOf(extract, 'en', 'Moss')).toBe(hook);
});

it.each([
  ['en', 'Orva, also known as the Pink Lake or Old Orva, is a', 'Orva is a'],
  ['en', 'Orva, officially the Republic of Orva, is a', 'Orva is a'],
  ['tr', 'Orva veya resmî adıyla Orva Halk Cumhuriyeti,', 'Orva,'],
  ['tr', 'Büyük Pembe Tuz Gölü Havzası ya da Orva,', 'Orva,'],
])('drops other names before it cuts: %s %j', (lang, long, short) => {
  const rest = `${' very'.repeat(26)} cold.`;

  expect(hookOf(long + rest, lang, 'Orva')).toBe(short + rest);
  expect(hookOf(`${long} lake.`, lang, 'Orva')).toBe(`${long} lake.`);
});

it('cuts a long sentence at a word', () => {
  expect(hookOf(`Moss is ${'very '.repeat(60)}green.`, 'en')).toBe(`Moss is${' very'.repeat(30)}…`);
});

it('is one tidy line that fits a card, and is empty only without text', () => {
  fc.assert(
    fc.property(messyExtract, fc.constantFrom(...LANGUAGES), (extract, lang) => {
      const hook = hookOf(extract, lang, 'Moss');
      expect(hook.length).toBeLessThanOrEqual(CARD_LIMITS.hook);
      expect(hook).not.toMatch(/\n| {2}|^ | $|displaystyle/);
      expect(hook === '').toBe(cleanLead(extract, lang) === '');
    }),
    { seed: 1, numRuns: 500 },
  );
});
