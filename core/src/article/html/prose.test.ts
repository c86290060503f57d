import { blocksOf, outlineOf, runsOf } from '../../../test/articles';
import { BLOCK_LIMITS } from '../limits';
import { plainText } from '../text';

describe('text', () => {
  test.each([
    ['<p>\n  One <b> two </b>\tthree <br> four<br></p>', ['paragraph: One two three\nfour']],
    ['<pre>if x:\n    y  = 1\n</pre>', ['code: if x:\n    y  = 1']],
    ['<h3>Wheel</h3>Loose <x-new>words</x-new>', ['heading: Wheel', 'paragraph: Loose words']],
    ['<p>He said <q>grind</q>.</p>', ['paragraph: He said “grind”.']],
    ['a<div>&#8203;</div>', ['paragraph: a']],
    ['<div class="hatnote">See Weir.</div>', ['note: See Weir.']],
    ['<p>&lt;b&gt; &amp;lt;</p><p> &nbsp; </p>', ['paragraph: <b> &lt;']],
  ])('%j', (html, outline) => {
    expect(outlineOf(html)).toEqual(outline);
  });

  test('a list of sources is small print, but not a citation among other items', () => {
    const list = '<ul><li><cite class="citation">A book</cite></li><li>A film</li></ul>';
    const blocks = blocksOf(`${list}<div class="refbegin">${list}</div>`);

    expect(blocks.map(({ place }) => place.smallPrint)).toEqual([false, false, true, true]);
  });

  test('styles nest, and end with their element', () => {
    expect(
      runsOf('<b>a<i>b</i></b><sub>c</sub><s><code>d</code></s>e').map((run) => run.style),
    ).toEqual([
      { bold: true },
      { bold: true, italic: true },
      { script: 'sub' },
      { strike: true, code: true },
      {},
    ]);
  });

  test('a quotation marks its blocks', () => {
    const blocks = blocksOf('<blockquote><p>a</p><p>b</p></blockquote>c');
    expect(blocks.map(({ place }) => place.quoted)).toEqual([true, true, false]);
  });

  test('a phrase has a direction only when it runs against its block', () => {
    const [block] = blocksOf(
      '<body dir="rtl"><p><span dir="rtl">טחנה</span><bdi dir="ltr">mill</bdi>',
    );

    expect(block.place.direction).toBe('rtl');
    expect(block.runs.map((run) => run.style.direction)).toEqual([undefined, 'ltr']);
  });
});

describe('a huge paragraph', () => {
  test.each([
    ['sentences', 'The pond fills at high tide. '.repeat(900)],
    ['words', 'sluice '.repeat(3_000)],
    ['one word of emoji', `x${'🌊'.repeat(9_000)}`],
    ['links', '<a href="./Weir">a</a>,'.repeat(2_000)],
  ])('of %s is split, and loses nothing', (_content, html) => {
    const blocks = blocksOf(`<p>${html}</p>`);
    const texts = blocks.map(({ runs }) => plainText(runs));

    expect(Math.max(...texts.map((text) => text.length))).toBeLessThanOrEqual(
      BLOCK_LIMITS.textLength,
    );
    expect(Math.max(...blocks.map(({ runs }) => runs.length))).toBeLessThanOrEqual(
      BLOCK_LIMITS.textRuns,
    );
    expect(texts.join('').replaceAll(' ', '')).toBe(html.replace(/<.*?>| /g, ''));
    expect(texts.filter((text) => /\p{Surrogate}/u.test(text))).toEqual([]);
  });

  test('is split between sentences where it has any', () => {
    const outline = outlineOf('The pond fills at high tide. '.repeat(900));
    expect(outline.filter((line) => !line.endsWith('tide.'))).toEqual([]);
  });
});

describe('lists', () => {
  const items = (html) =>
    blocksOf(html).map(({ place, marker, runs }) => [place.depth, marker, plainText(runs)]);

  test('each item is a block with its depth and marker', () => {
    expect(
      items('<ol start="4"><li>a<ul><li>b</li></ul>c</li><li><p>d</p><p>e</p></li></ol>'),
    ).toEqual([
      [1, '4.', 'a'],
      [2, '◦', 'b'],
      [1, null, 'c'],
      [1, '5.', 'd'],
      [1, null, 'e'],
    ]);
  });

  test.each([
    ['<ol type="A"><li value="3">x', 'C.'],
    ['<ol style="list-style-type: lower-roman" start="14"><li>x', 'xiv.'],
    ['<div class="plainlist"><ul><li>x', null],
    ['<ul><li></li></ul>x', null],
  ])('%s has the marker %s', (html, marker) => {
    expect(blocksOf(html)[0].marker).toBe(marker);
  });

  test('a definition is indented under its term', () => {
    expect(blocksOf('<dl><dt>Leat</dt><dd>A channel</dd></dl>')).toMatchObject([
      { kind: 'term', place: { depth: 0 } },
      { kind: 'item', place: { depth: 1 }, marker: null },
    ]);
  });

  test('a horizontal list is one line', () => {
    expect(outlineOf('<div class="hlist"><ul>\n<li>a</li>\n<li>b</li></ul></div>')).toEqual([
      'paragraph: a · b',
    ]);
  });
});
