import { searchable } from './searchable';

test.each([
  ['Güneş', 'gunes'],
  ['Schro\u0308dinger', 'Schrodinger'],
  ['Mass–energy', 'mass-energy'],
  ['−40\u00a0°C', '-40 °c'],
  ['“Hawaiʻi”', '"hawai\'i"'],
  ['photo\u00adsynthesis', 'PHOTOSYNTHESİS'],
])('%s is found by typing %s', (text, typed) => {
  expect(searchable(text)).toBe(searchable(typed));
});

test('a text folds as its characters do, so a match can be traced back', () => {
  const text = 'İzmir’de Straße—ΛΟΓΟΣ\ne\u0301';
  expect(searchable(text)).toBe("izmir'de strasse-λογοσ e");
  expect([...text].map(searchable).join('')).toBe(searchable(text));
});
