import { blocksOf, image, LEAD, outlineOf, runsOf } from '../../../test/articles';
import { plainText } from '../text';

const table = (rows) => `<table class="wikitable">${rows}</table>`;
const layout = ({ cells }) =>
  cells.map((cell) => [plainText(cell.runs), cell.row, cell.column, cell.rowSpan, cell.columnSpan]);

describe('tables', () => {
  test('cells make way for spans, which end with the table', () => {
    const [block] = blocksOf(
      table(`<tr><th rowspan="2">a<th colspan="2">b
      <tr><td>c<td rowspan="9">d<tr><td colspan="99">e`),
    );

    expect(layout(block)).toEqual([
      ['a', 0, 0, 2, 1],
      ['b', 0, 1, 1, 2],
      ['c', 1, 1, 1, 1],
      ['d', 1, 2, 2, 1],
      ['e', 2, 0, 1, 2],
    ]);
    expect(block.cells.map(({ header }) => header)).toEqual([true, true, false, false, false]);
  });

  test('a long one comes in groups that share their widths and split no span', () => {
    const year = `<tr><td rowspan="4">Year<td>1${'<tr><td>2'.repeat(3)}`;
    const blocks = blocksOf(table(`${year.repeat(7)}<tr><td>All<td>A much longer cell`));

    expect(blocks.map(({ firstRow, rowCount }) => [firstRow, rowCount])).toEqual([
      [0, 12],
      [12, 12],
      [24, 5],
    ]);
    expect(blocks[0]).toMatchObject({ table: blocks[2].table, columns: blocks[2].columns });
    expect(blocks[0].columns[1]).toBeGreaterThan(2 * blocks[0].columns[0]);
  });

  test('a span too long for one block is repeated in the next', () => {
    const blocks = blocksOf(table(`<tr><td rowspan="70">Wales<td>1${'<tr><td>2'.repeat(69)}`));

    expect(blocks.map((block) => layout(block)[0])).toEqual([
      ['Wales', 0, 0, 60, 1],
      ['Wales', 0, 0, 10, 1],
    ]);
    expect(layout(blocks[1])[1]).toEqual(['2', 0, 1, 1, 1]);
  });

  test('a column of prose wraps, and a spanning cell gets room', () => {
    const [prose] = blocksOf(table(`<tr><td>${LEAD.repeat(9)}`));
    const [spanned] = blocksOf(table('<tr><td colspan="2">Northumberland<tr><td>1<td>2'));

    expect(prose.columns[0]).toBeLessThanOrEqual(20);
    expect(spanned.columns[0] + spanned.columns[1]).toBeGreaterThan(8);
  });

  test('a cell holds lines, lists and the text of a nested table', () => {
    const cell = '<p>a</p><ul><li>b</li></ul><table><tr><td>c<td>d<tr><td>e</table>';
    expect(outlineOf(table(`<caption>Mills</caption><tr><td>${cell}</td></tr>`))).toEqual([
      'title: Mills',
      'table: a\n• b\nc · d\ne',
    ]);
  });

  test('a picture in a cell is scaled down', () => {
    const [{ cells }] = blocksOf(table(`<tr><td>${image(320, 200)}`));
    expect(cells[0].runs).toMatchObject([{ picture: { width: 160, height: 100 } }]);
  });

  test('a cell has its own colour, or else that of its row', () => {
    const [{ cells }] = blocksOf(
      table(`<tr bgcolor="Gold"><td>a<td style="background: #cfc;">b
      <tr><td style="background:url(x.png)">c`),
    );
    expect(cells.map(({ tint }) => tint)).toEqual(['#ffd700', '#ccffcc', null]);
  });

  test('a table that only arranges others gives way to them', () => {
    const html = `<table><tr><td>${table('<tr><td>a<td>b')}</td><td>${table('<tr><td>c')}</td></tr></table>`;
    expect(outlineOf(html)).toEqual(['table: a|b', 'table: c']);
  });

  test('tables nested very deep keep their text', () => {
    const outline = outlineOf('<table><tr><td>leaf'.repeat(40));
    expect(outline.join().match(/leaf/g)).toHaveLength(40);
  });

  test('a row too large for a block becomes ordinary blocks, in its place', () => {
    const rows = `<tr><td>a<tr><td>${`<p>${LEAD}</p>`.repeat(50)}<tr><td>z`;
    const [, ...outline] = outlineOf(`<h2>Mills</h2>${table(rows)}`);
    expect(outline).toEqual(['table: a', ...Array(50).fill(`paragraph: ${LEAD}`), 'table: z']);
  });
});

describe('boxes', () => {
  const infobox = `<table class="infobox"><tr><th colspan="2">Eling</th></tr>
    <tr><td colspan="2">${image()}<div>From the pond</div></td></tr>
    <tr><th>Built</th><td>1785</td><td>brick</td></tr></table>`;

  test('notes and the infobox follow the introduction, a row to a block, under one toggle', () => {
    const html = `<div class="hatnote">Note</div>${infobox}<p>${LEAD}</p><p>More</p>`;
    const blocks = blocksOf(html);
    const { id, title } = blocks[3];

    expect(outlineOf(html)).toEqual([
      `paragraph: ${LEAD}`,
      'paragraph: More',
      'note: Note',
      'box: ',
      'title: Eling',
      'figure: From the pond',
      'fact: Built|1785 · brick',
    ]);
    expect(title).toBeNull();
    expect(blocks.map(({ place }) => place.box)).toEqual([null, null, null, null, id, id, id]);
  });

  test('a table that is no infobox follows it too, and the list that it leads up to', () => {
    const html = `<table><caption>Tides<tr><td>High<td>Low</table><p>${LEAD}</p><ul><li>One</ul>`;
    expect(blocksOf(html).map(({ kind }) => kind)).toEqual(['paragraph', 'item', 'title', 'table']);
  });

  test('it does not break into a first sentence that runs through a formula', () => {
    const formula = '<dl><dd><math><mi>x</mi></math></dd></dl>';
    const outline = outlineOf(
      `${infobox}<p>${LEAD}</p>${formula}<p>where x is 1.</p><h2>More</h2>`,
    );
    expect(outline.slice(1, 4)).toEqual(['equation: x', 'paragraph: where x is 1.', 'box: ']);
  });

  test('without a first paragraph it stays above the first heading', () => {
    expect(outlineOf(`${infobox}<h2>Use</h2>`)).toEqual([...outlineOf(infobox), 'heading: Use']);
    expect(outlineOf(infobox)).toHaveLength(4);
  });

  test('an infobox inside another shares its toggle', () => {
    expect(outlineOf(`<table class="infobox"><tr><td>${infobox}`)).toEqual(outlineOf(infobox));
  });

  test.each([
    ['<td style="background:gold">First<td>1904', '■ First|1904', ['#ffd700']],
    ['<th>Line<td bgcolor="008000">', 'Line|■', ['#008000']],
    ['<td colspan="2" style="background:#c08081">&nbsp;', '■', ['#c08081']],
    ['<th>Mayor<td style="border-bottom: 6px solid red">Hale', 'Mayor|Hale ■', ['#ff0000']],
    ['<th style="background:khaki">Built<td style="background:#fff">1785', 'Built|1785', []],
    ['<td colspan="2" style="background:khaki">Mills of Kent', 'Mills of Kent', []],
  ])('a colour that says something becomes a key: %s', (cells, text, colours) => {
    const html = `<table class="infobox"><tr>${cells}</table>`;

    expect(outlineOf(html)[1].replace(/^\w+: /, '')).toBe(text);
    expect(runsOf(html).flatMap((run) => run.colours ?? [])).toEqual(colours);
  });

  test('a sidebar is folded under its own title', () => {
    const [toggle] = blocksOf('<table class="sidebar"><tr><td>Part of<tr><th>Milling<tr><td>Flour');
    expect(toggle).toMatchObject({ kind: 'box', title: 'Milling' });
  });
});
