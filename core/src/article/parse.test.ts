import fc from 'fast-check';
import { articleOf, blocksOf, image, LEAD, outlineOf, PAGE } from '../../test/articles';
import { contentsOf, sourceOf } from './contents';
import { findInArticle } from './find';
import { ARTICLE_LIMITS, BLOCK_LIMITS } from './limits';
import { createArticleParser, parseArticle } from './parse';
import { progressMarks } from './reading';
import { articleText, plainText, textsOf } from './text';

describe('parsing in steps', () => {
  const html = `<p>${LEAD} Caf&eacute; &amp; quay.</p>`.repeat(2_000);

  function states() {
    const parser = createArticleParser(html, PAGE);
    const all = [];
    let time = 0;
    do all.push(parser.step(() => time++));
    while (all.at(-1).status === 'parsing');
    return all;
  }

  test('gives the first blocks after one short step', () => {
    const [first] = states();

    expect(first.status).toBe('parsing');
    expect(first.article.blocks.length).toBeGreaterThan(0);
    expect(first.article.blocks.length).toBeLessThan(100);
  });

  test('only appends, and ends with the whole article', () => {
    const all = states();
    const whole = all.at(-1).article.blocks;

    expect(whole).toHaveLength(2_000);
    expect(all.every(({ article }) => article.blocks.every((b, i) => b === whole[i]))).toBe(true);
  });

  test('decodes entities wherever a chunk ends', () => {
    expect(new Set(outlineOf(html))).toEqual(new Set([`paragraph: ${LEAD} Café & quay.`]));
  });

  test('an empty page is an empty article', () => {
    expect(blocksOf('')).toEqual([]);
  });
});

describe('limits', () => {
  test('a page that is too long is refused', () => {
    const html = 'a'.repeat(ARTICLE_LIMITS.length + 1);
    expect(parseArticle(html, PAGE)).toEqual({ status: 'refused', reason: 'too-large' });
  });

  test('a page is read up to the deepest nesting, and refused past it', () => {
    const nested = (depth) => `${'<div>'.repeat(depth)}core`;

    expect(outlineOf(nested(ARTICLE_LIMITS.depth))).toEqual(['paragraph: core']);
    for (const depth of [ARTICLE_LIMITS.depth + 1, 500_000]) {
      expect(parseArticle(nested(depth), PAGE)).toEqual({ status: 'refused', reason: 'too-deep' });
    }
  });
});

describe('the head', () => {
  test('gives the topics, title and description', () => {
    const article = articleOf(`<head><title>Tide mill</title>
      <meta property="pcs:topics" content="[{&quot;topic&quot;:&quot;STEM.Engineering&quot;,&quot;score&quot;:0.9}]">
      </head><header><h1><i>Tide</i> mill</h1><p>Kind of mill</p></header><p>Body</p>`);

    expect(article).toMatchObject({
      topics: [{ topic: 'STEM.Engineering', score: 0.9 }],
      title: 'Tide mill',
      description: 'Kind of mill',
      blocks: [{ kind: 'paragraph' }],
    });
  });

  test('leaves out what cannot be read', () => {
    expect(articleOf('<meta property="pcs:topics" content="[1">').topics).toEqual([]);
  });
});

describe('damaged HTML never throws, and gives bounded blocks', () => {
  const SOUND = `<header><h1>Tide mill</h1></header><section><div class="hatnote">See also</div>
    <table class="infobox"><tr><th>Built</th><td class="hlist"><ul><li>787</li></ul></td></tr></table>
    <p dir="rtl">${LEAD} &amp; <a href="./Caf%C3%A9#Top">more</a><sup><a href="#cite_note-1">[1]</a></sup></p>
    <h2 id="Use">Use</h2><figure>${image()}<figcaption>Wheel</figcaption></figure>
    <ul class="gallery"><li class="gallerybox">${image()}</li><li class="gallerybox">${image()}</li></ul>
    <table class="wikitable"><tr><td rowspan="3">a</td><td colspan="99">b</td></tr>
    <tr><td>c</td><td rowspan="999"><table><tr><td>d</td></tr></table></td></tr><tr><td colspan="4">e</td></tr></table>
    <dl><dt>Head</dt><dd><math><mfrac><mi>x</mi><msqrt><mn>2</mn></msqrt></mfrac></math></dd></dl>
    <pre>${'long line\n'.repeat(400)}</pre><blockquote>Quote<br></blockquote><style>p{top:0}</style>
    <ol class="references" type="i" start="-3"><li id="cite_note-1">Source</li></ol></section>`;
  const PIECES = SOUND.split(/(?=<)/);
  const OPENINGS = PIECES.filter((piece) => !piece.startsWith('</') && piece.length < 200);

  function faultsOf(block) {
    const faults = textsOf(block)
      .filter(
        (runs) =>
          runs.length > BLOCK_LIMITS.textRuns || plainText(runs).length > BLOCK_LIMITS.textLength,
      )
      .map(() => 'a text is too long');
    if (block.kind !== 'table') return faults;

    const taken = new Set();
    for (const cell of block.cells) {
      for (let row = cell.row; row < cell.row + cell.rowSpan; row++) {
        for (let column = cell.column; column < cell.column + cell.columnSpan; column++) {
          if (row >= block.rowCount || !(block.columns[column] > 0))
            faults.push('a cell sticks out');
          if (taken.has(`${row},${column}`)) faults.push('cells overlap');
          taken.add(`${row},${column}`);
        }
      }
    }
    return faults;
  }

  function survives(html) {
    const parsed = parseArticle(html, PAGE);
    if (parsed.status === 'refused') return expect(parsed.reason).toBe('too-deep');

    const { blocks } = parsed.article;
    expect(parsed.status).toBe('done');
    expect(blocks.flatMap(faultsOf)).toEqual([]);
    expect(articleText(parsed.article)).not.toMatch(/<[a-z]|top:0/);
    expect(progressMarks(blocks).every((mark) => mark >= 0 && mark <= 1)).toBe(true);
    expect(() => [
      contentsOf(blocks),
      sourceOf(blocks, 'cite_note-1'),
      findInArticle(blocks, 'e'),
    ]).not.toThrow();
  }

  const span = fc.constantFrom(0, 1, 1, 1, 2, 3, 70, 150);
  const cell = fc
    .tuple(span, span, fc.constantFrom('', 'a', 'b', 'c', 'd', 'e', '<h3>f</h3>'))
    .map(([rows, columns, content]) => `<td rowspan=${rows} colspan=${columns}>${content}</td>`);
  const row = fc.array(cell, { maxLength: 3 }).map((cells) => `<tr>${cells.join('')}</tr>`);

  test.each([
    ['truncated', fc.nat(SOUND.length).map((end) => SOUND.slice(0, end))],
    ['shuffled', fc.shuffledSubarray(PIECES).map((pieces) => pieces.join(''))],
    [
      'deeply nested',
      fc
        .tuple(fc.shuffledSubarray(OPENINGS, { minLength: 1, maxLength: 4 }), fc.nat(250))
        .map(([openings, depth]) => openings.join('').repeat(depth) + SOUND),
    ],
    [
      'with any spans',
      fc
        .array(row, { maxLength: 90, size: 'max' })
        .map((rows) => `<table>${rows.join('')}</table>`),
    ],
  ])('%s', (_damage, pages) => {
    fc.assert(fc.property(pages, survives), { seed: 20270107, numRuns: 100 });
  });
});
