import { makeCard } from '../../test/cards';
import { matching } from './filter';
import { inOrder, shelve } from './shelf';

describe('the filter', () => {
  const shelf = [
    { title: 'İstanbul Boğazı', description: 'İki kıtayı ayıran su yolu' },
    { title: 'Işık hızı', description: 'Fiziksel sabit' },
    { title: 'C++ (dil)', description: null, hook: 'Bir programlama dilidir.' },
    { title: 'Mass–energy equivalence', description: 'Güneş’in kaynağı' },
  ].map((fields, index) => shelve(makeCard(index + 1, fields), index + 1));

  test.each([
    ['istanbul', [1]],
    ['ISTANBUL', [1]],
    ['ışık', [2]],
    ['IŞIK', [2]],
    ['isik', [2]],
    ['  bogaz   İST ', [1]],
    ['sabit', [2]],
    ['programlama', [3]],
    ['c++ (', [3]],
    ['mass-energy', [4]],
    ['mass energy', [4]],
    ["gunes'in", [4]],
    ['.*', []],
    ['  ', [1, 2, 3, 4]],
  ])('%j finds %j', (typed, places) => {
    expect(matching(shelf, typed).map(({ at }) => at)).toEqual(places);
  });
});

describe('sorting', () => {
  const titles = ['İğne', 'Çay', 'Émile', 'Irmak', 'cuma', 'Zebra'];
  const shelf = titles.map((title, index) => shelve(makeCard(index + 1, { title }), -index));
  const minutesOf = (id: string) => ({ 'en:2': 30, 'en:3': 4, 'en:5': 4 })[id] ?? null;

  test.each([
    ['oldest', 'en', 'Zebra cuma Irmak Émile Çay İğne'],
    ['title', 'en', 'Çay cuma Émile İğne Irmak Zebra'],
    ['title', 'tr', 'cuma Çay Émile Irmak İğne Zebra'],
    ['shortest', 'en', 'Émile cuma Çay İğne Irmak Zebra'],
    ['longest', 'en', 'Çay Émile cuma İğne Irmak Zebra'],
  ] as const)('%s in %s', (order, lang, expected) => {
    const sorted = inOrder(shelf, { order, lang, minutesOf });
    expect(sorted.map(({ title }) => title).join(' ')).toBe(expected);
  });
});
