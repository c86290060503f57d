import { makeCard } from '../../test/cards';
import { areAlike, plainerWord, traitsOf } from './traits';

const card = (lang, text) =>
  makeCard(1, { lang, ...(/[.…]$/.test(text) ? { hook: text } : { description: text }) });
const wordsOf = (subject) => traitsOf(subject).flatMap(({ word }) => word ?? []);

test.each([
  ['en', 'Estonian former professional tennis player (born 1985)', ['tennis']],
  ['en', '1974 studio album', ['studio', 'album']],
  ['en', 'Mount Orm is a dormant volcano located in northern Valdoria.', ['dormant', 'volcano']],
  ['tr', 'Orm Gölü, Valdorya’nın kuzeyinde bulunan bir krater gölüdür.', ['gölü', 'krater']],
  ['tr', 'Ali Örnek, Osmanlı döneminde yaşamış bir saray ressamıydı.', ['ressamı', 'saray']],
  ['tr', 'Türk şair', ['şair']],
])('%s: "%s" is known by %j', (lang, text, words) => {
  expect(wordsOf(card(lang, text))).toEqual(words);
});

test('a Turkish hook that was cut short is read to its end in the lead', () => {
  const cut = {
    ...card('tr', 'Orm, kıyıya paralel…'),
    lead: 'Orm, kıyıya paralel bir sıradağdır. Yüksektir.',
  };

  expect(wordsOf(cut)[0]).toBe('sıradağ');
});

test.each([
  ['en', 'Welsh footballer', 'Italian association football player', true],
  ['en', 'Spiral galaxy', 'Cluster of galaxies', true],
  ['en', 'Italian football player', 'Italian tennis player', false],
  ['en', 'Basketball coach', 'Baseball pitcher', false],
  ['tr', 'A, Türk tenisçidir.', 'B, bir tenis turnuvasıdır.', true],
  ['tr', 'A, bir uydudur.', "B, Satürn'ün uydusudur.", true],
  ['tr', 'Işık kaynağı', 'A, görünür bir ışıktır.', true],
  ['tr', 'A, Türk eski millî futbol oyuncusudur.', 'B, Türk eski millî tenis oyuncusudur.', false],
])('%s: "%s" is like "%s": %s', (lang, one, other, alike) => {
  expect(areAlike(card(lang, one), card(lang, other))).toBe(alike);
});

test('the shortest spelling, and then the lower-case one, is the one to show', () => {
  expect(['Gölleri', 'Göl', 'gölü', 'göl', 'Göl'].reduce(plainerWord)).toBe('göl');
});
