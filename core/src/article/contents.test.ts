import { blocksOf } from '../../test/articles';
import { blockOfAnchor, contentsOf, sourceOf } from './contents';
import { plainText } from './text';

const mark = (name, label) =>
  `<sup class="mw-ref"><a href="#cite_note-${name}"><span>[</span>${label}<span>]</span></a></sup>`;

const blocks = blocksOf(`<p>Lead</p><h2 id="Ebb_&amp;_flow">Ebb &amp; flow${mark('x', 'a')}</h2>
  <h3><span id="Old_name"></span>Ponds</h3>
  <table>${'<tr><td>row'.repeat(12)}<tr id="Last"><td>row</table>
  <ol class="references">
    <li id="cite_note-x"><span class="mw-cite-backlink">↑</span> Two books:<ul><li>One</li><li>Two</li></ul></li>
    <li id="cite_note-empty"></li>
    <li id="cite_note-y">A survey.</li>
  </ol><p>After</p>`);

test('the contents are the headings, without reference marks', () => {
  expect(contentsOf(blocks)).toEqual([
    { block: 1, level: 2, title: 'Ebb & flow' },
    { block: 2, level: 3, title: 'Ponds' },
  ]);
});

test.each([
  ['Ebb_&_flow', 1],
  ['Old_name', 2],
  ['Last', 4],
  ['Nowhere', null],
])('the anchor %s leads to block %s', (anchor, index) => {
  expect(blockOfAnchor(blocks, anchor)).toBe(index);
});

test('a mark gives its whole source and no more', () => {
  expect(plainText(sourceOf(blocks, 'cite_note-x'))).toBe('Two books:\n\u2003◦ One\n\u2003◦ Two');
  expect(plainText(sourceOf(blocks, 'cite_note-y'))).toBe('A survey.');
});

test('a mark whose source is empty or missing gives nothing', () => {
  expect(sourceOf(blocks, 'cite_note-empty')).toBeNull();
  expect(sourceOf(blocks, 'cite_note-z')).toBeNull();
});

test('a source is labelled as its mark is', () => {
  expect(blocks[blockOfAnchor(blocks, 'cite_note-x')].marker).toBe('a.');
});
