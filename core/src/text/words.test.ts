import { placedWordsOf, wordsOf } from './words';

it('finds words in any script, and parts them at apostrophes and hyphens', () => {
  expect(wordsOf("Ağrı'nın 2. kuzey-doğu λόγος!")).toEqual([
    'Ağrı',
    'nın',
    '2',
    'kuzey',
    'doğu',
    'λόγος',
  ]);
  expect(wordsOf(' … ')).toEqual([]);
});

it('tells where each word stands', () => {
  expect(placedWordsOf('(İz) ol')).toEqual([
    { word: 'İz', start: 1, end: 3 },
    { word: 'ol', start: 5, end: 7 },
  ]);
});
