import { blocksOf } from '../../test/articles';
import { findInArticle, MAX_MATCHES } from './find';
import { plainText } from './text';

const found = (html, typed) =>
  findInArticle(blocksOf(html), typed).map(({ runs, start, end }) =>
    plainText(runs).slice(start, end),
  );

test.each([
  ['İzmir, İstanbul', '  istanbul ', ['İstanbul']],
  ['Işık ve ışık', 'IŞIK', ['Işık', 'ışık']],
  ['şelale', 's\u0327elale', ['şelale']],
  ['a <b>tide</b> <i>mi</i>ll', 'Tide  Mill', ['tide mill']],
  ['12&nbsp;km', '12 km', ['12\u00a0km']],
  ['C++ (a.k.a.)', '++ (', ['++ (']],
  ['Güneş ve güneşin', 'gunes', ['Güneş', 'güneş']],
  ['Schrödinger', 'Schrodinger', ['Schrödinger']],
  ['a plain cafe', 'café', ['cafe']],
  ['mass–energy, mass‑energy', 'mass-energy', ['mass–energy', 'mass‑energy']],
  ['at −40 °C', '-40', ['−40']],
  ['Æsir on Große Straße here', 'strasse', ['Straße']],
  ['Maß', 's', ['ß']],
  ['x\u0304 and q\u0301 then', 'q', ['q\u0301']],
  ['한글 🌊 ßß tide', 'tide', ['tide']],
  ['anything', '.*', []],
  ['any thing', ' ', []],
])('in %j, %j finds %j', (html, typed, matches) => {
  expect(found(html, typed)).toEqual(matches);
});

test('a match names its block and its very text', () => {
  const blocks = blocksOf('<p>Lead</p><table><tr><td>weir<td>the mill</table>');
  const [match] = findInArticle(blocks, 'mill');

  expect(match).toMatchObject({ block: 1, start: 4, end: 8 });
  expect(match.runs).toBe(blocks[1].cells[1].runs);
});

test('matches are bounded', () => {
  expect(found('e '.repeat(5_000), 'e')).toHaveLength(MAX_MATCHES);
});
