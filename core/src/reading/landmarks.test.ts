import { blocksOf, LEAD } from '../../test/articles';
import { plainText, textsOf } from '../article/text';
import { findLine, lineAt } from './landmarks';

const GATE =
  'The gate shuts by itself as soon as the tide turns, and so holds the water in the pond.';
const mark = (number) => `<sup><a href="#cite_note-a">[${number}]</a></sup>`;
const HTML = `<p>${LEAD}</p><h2>Pond</h2><p>It fills.</p><h2>Gate</h2><p>It is oak.</p><p>${GATE}${mark(1)}</p><p>It leaks.</p><p>It is mended.</p>`;
const LINE = lineAt(blocksOf(HTML), { block: 5, share: 0.5 });

function found(html, line = LINE, whole = true) {
  const blocks = blocksOf(html);
  const position = findLine(blocks, line, whole);
  return (
    position && [plainText(textsOf(blocks[position.block]).flat()).slice(0, 9), position.share]
  );
}

const grown = HTML.replace('<p>It is oak.', '<p>New.</p><p>Newer.</p><p>It is oak.');

test.each([
  ['nothing', HTML, 'The gate ', 0.5],
  ['paragraphs added above', grown, 'The gate ', 0.5],
  [
    'its opening reworded and its mark renumbered',
    grown.replace('The gate', 'A sluice').replace('[1]', '[7]'),
    'A sluice ',
    0.5,
  ],
  ['its section renamed', grown.replace('>Gate<', '>Sluice<'), 'The gate ', 0.5],
  ['all of it rewritten', grown.replace(GATE, 'Rewritten'), 'Rewritten', 0],
  ['its removal', grown.replace(GATE + mark(1), ''), 'It leaks.', 0],
  ['its section rewritten', '<p>One</p><h2>Gate</h2><p>Two</p><p>Three</p><p>Four</p>', 'Three', 0],
  ['a new article', '<p>One</p><p>Two</p><p>Six</p>', 'Two', 0],
])('a line survives %s', (_edit, html, opening, share) => {
  expect(found(html)).toEqual([opening, share]);
});

test('one of many paragraphs that are all alike is told by its offset', () => {
  const blocks = blocksOf('<p>Same.</p>'.repeat(9));
  const position = { block: 5, share: 0 };
  expect(findLine(blocks, lineAt(blocks, position), true)).toEqual(position);
});

test('part of an article gives the line only if it is unchanged', () => {
  expect(found(HTML, LINE, false)).toEqual(['The gate ', 0.5]);
  expect(found(grown.split(GATE)[0], LINE, false)).toBeNull();
});

test.each([
  [1, 'See Weir.'],
  [2, 'Second.'],
  [4, 'Hear it.'],
])('block %i of version 1 is the text that it was', (block, text) => {
  const html = `<div class="hatnote">See Weir.</div><p>${LEAD}</p><p>Second.</p><h2>Sound</h2><audio></audio><p>Hear it.</p>`;
  expect(found(html, { block, share: 0.2, landmarks: null })).toEqual([text, 0.2]);
});
