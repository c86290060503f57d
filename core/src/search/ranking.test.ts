import { rankHits } from './ranking';

function ranked(query, titles, respelledTitles = [], text = []) {
  const hits = (names) => names.map((title) => ({ id: title, title }));
  const found = { titles: hits(titles), respelledTitles: hits(respelledTitles), text: hits(text) };
  return rankHits(query, 'tr', found).map(({ title }) => title);
}

test('the exact title leads, then titles, then text, each once', () => {
  expect(ranked('ILGIN', ['Ilgaz', 'Ilgın Ovası'], [], ['Konya', 'Ilgaz', 'Ilgın'])).toEqual([
    'Ilgın',
    'Ilgaz',
    'Ilgın Ovası',
    'Konya',
  ]);
});

test('the title that was meant goes before those that only resemble the typed one', () => {
  expect(ranked('isik', ['İsim', 'Isık Göl'], ['Işık yılı', 'Işık'])).toEqual([
    'Işık',
    'Işık yılı',
    'İsim',
    'Isık Göl',
  ]);
});

test('of two words that differ by their dots, the typed one leads', () => {
  expect(ranked('sınır', ['Sinir', 'Sınır'])[0]).toBe('Sınır');
  expect(ranked('sinir', ['Sinir', 'Sinir ağı'], ['Sınır kapısı', 'Sınır'])).toEqual([
    'Sinir',
    'Sınır',
    'Sinir ağı',
    'Sınır kapısı',
  ]);
});
