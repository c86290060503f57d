import { blocksOf } from '../../test/articles';
import { outlineOf, plannedTitles } from './outline';

const FILLING =
  ' Much more could be said of this, and later writers have said it at length.'.repeat(3);

/** Each line is a heading (`#`), a note (`>`) or a paragraph, with `[[Title]]` or `[[Title|label]]`. */
function htmlOf(text: string) {
  return text
    .replace(/\[\[(.+?)(?:\|(.+?))?\]\]/g, (_, to, label) => `<a href="./${to}">${label ?? to}</a>`)
    .trim()
    .split(/\n\s*/)
    .map((line) => {
      if (line.startsWith('#')) return `<h2>${line.slice(1)}</h2>`;
      if (line.startsWith('>')) return `<div class="hatnote">${line.slice(1)}</div>`;
      return `<p>${line}${FILLING}</p>`;
    })
    .join('');
}

function pathOf(text: string, subject = { lang: 'en', title: 'Tide mill' }) {
  const outline = outlineOf(blocksOf(htmlOf(text)), subject);
  return outline && plannedTitles(subject, outline);
}

const TIDE_MILL = `
  >For the village, see [[Tide Mills, Sussex]].
  A tide mill is a [[Watermill]] that the [[Tide]] drives. It led to [[Tidal power]].
  #History
  >Main article: [[Nendrum Monastery mill]]
  Monks built the first.
  #Legacy
  Barrages make tidal power in the same way.
  #Parts
  The sea enters by a [[Sluice]], and leaves past a [[Water wheel]].`;

const STEPS = [
  'Watermill',
  'Tide',
  'Nendrum Monastery mill',
  'Sluice',
  'Water wheel',
  'Tidal power',
];

test('a path runs from the subject through its basics and parts to what came of it', () => {
  expect(pathOf(TIDE_MILL)).toEqual(['Tide mill', ...STEPS]);
});

test.each([
  ['a language', '[[Old French]] and [[Dutch language]]'],
  ['a unit', '[[Square kilometre]] and [[Pound (mass)]]'],
  ['a country in passing', '[[Portugal]], [[United States]] and [[Europe]]'],
  ['a date', '[[1170]], [[12th century]] and [[4 May]]'],
  ['an identifier', '[[ISBN (identifier)]]'],
  ['a list', '[[List of mills]]'],
  ['the unfit', '[[Pornography]]'],
  ['a near-duplicate', '[[Water wheels]] and [[Tide mills]]'],
  ['what only a side matter names', 'this.\n#In popular culture\nIt is seen in [[Mill Story]]'],
])('%s is no step', (_, links) => {
  expect(pathOf(`${TIDE_MILL} Compare ${links}.`)).toEqual(['Tide mill', ...STEPS]);
});

test('of many links, those that the text comes back to are taken', () => {
  const others = [...'BCDEFGHJKL'].map((letter) => `[[Thing ${letter}]] was seen.`).join(' ');
  const path = pathOf(`${TIDE_MILL} ${others} It fills a [[Mill pond|mill pond]].
    #Upkeep
    Mill ponds silt up, so the mill pond is dredged.`);

  expect(path).toHaveLength(10);
  expect(path).toContain('Mill pond');
});

test('the yearly editions of one thing leave room for the other steps', () => {
  const fairs = [1901, 1902, 1903, 1904, 1905, 1906, 1907, 1908].map(
    (year) => `#Fair of ${year}\n>Main article: [[${year} Millers' Fair]]\nIt was shown there.`,
  );
  const path = pathOf([TIDE_MILL, ...fairs].join('\n'));

  expect(path).toEqual(expect.arrayContaining([...STEPS, "1901 Millers' Fair"]));
});

test('an article is too thin with little text, or with little put forward', () => {
  expect(pathOf('A tide mill has a [[Dam]], a [[Sluice]], a [[Pond]] and a [[Wheel]].')).toBeNull();
  expect(pathOf(TIDE_MILL.replace('[[Watermill]]', 'mill'))).toBeNull();
});

test('Turkish has its own notes, headings and generic titles', () => {
  const path = pathOf(
    `Su değirmeni ([[Farsça]]: asiyab), [[Su çarkı]] ile dönen bir [[Değirmen]] türüdür.
    #Mirası
    >Ana madde: [[Hidroelektrik]]
    Çarkın yerini türbin aldı.
    #Tarihçe
    >Ana madde: [[Hierapolis bıçkı değirmeni]]
    [[1206]] yılında [[Cezerî]] bunları çizdi. [[Fransa]] her [[Kilometre]] için bir tane kurdu.
    Çoğu bugün çalışmaz.
    #Kaynakça
    [[Değirmenler Kitabı]]`,
    { lang: 'tr', title: 'Su değirmeni' },
  );

  expect(path).toEqual([
    'Su değirmeni',
    'Su çarkı',
    'Değirmen',
    'Hierapolis bıçkı değirmeni',
    'Cezerî',
    'Hidroelektrik',
  ]);
});
