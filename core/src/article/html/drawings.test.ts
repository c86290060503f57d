import { blocksOf, image, printed } from '../../../test/articles';

describe('a chart', () => {
  const chart = (content) => `<wiki-chart><svg viewBox="0 0 400 200">${content}</svg></wiki-chart>`;

  test('keeps its shapes and words, and nothing that runs or loads', () => {
    const [block] = blocksOf(
      chart(`<style>a{}</style><script>run()</script>
        <path d="M0 0L9 9" stroke="var(--ink, #36c)" fill="url(//example.org/a)" onclick="run()"/>
        <text x="4" style="font-size:12px">Sacks &lt; 9</text>`),
    );

    expect(block).toMatchObject({ kind: 'chart', width: 400, height: 200, label: 'Sacks < 9' });
    expect(block.svg).toBe(
      '<svg viewBox="0 0 400 200"><path d="M0 0L9 9" stroke="#36c"></path><text x="4" font-size="12px">Sacks ＜ 9</text></svg>',
    );
  });

  test.each([
    chart('<path d="M0 0"/><image href="a.png"/>'),
    '<div class="enwiki-chart"><wiki-chart class="ext-chart"></wiki-chart></div>',
    '<div class="timeline-wrapper"><img src="//example.org/a.png"></div>',
    '<canvas>Your browser is too old</canvas>',
  ])('that cannot be drawn is told of once: %s', (html) => {
    expect(printed(`<p>Before.</p>${html}<p>After.</p>`)).toBe(
      'Before.\n[chart: on the original page]\nAfter.',
    );
  });

  const pie = (...labels) =>
    `<div class="PieChartTemplate thumbcaption">${labels.map((label) => `<div><span style="background:red"> </span> ${label}</div>`).join('')}</div>`;

  test('of slices is drawn from its legend, in either way of writing a percentage', () => {
    const [{ svg }] = blocksOf(pie('Wheat (25%)', 'Arpa (%50,0)'));
    expect(svg.match(/\S+ \S+(?=Z)/g)).toEqual(['60.00 -0.00', '-60.00 0.00']);
  });

  test.each([pie('Wheat (80%)', 'Rye (70%)'), pie('Wheat (80%)', 'Rye')])(
    'of slices that make no whole is left to the original %#',
    (html) => {
      expect(printed(html)).toMatch(/^\[chart: on the original page]\n■ Wheat/);
    },
  );
});

test('a map has its pins, whose names also stay in its caption', () => {
  const pin = (style, file, name) =>
    `<div style="${style}"><div><img src="//example.org/${file}" width="6" height="6"></div><div>${name}</div></div>`;
  const html = `<div class="locmap"><div style="position:relative">${image()}
    ${pin('top:25%;left:50%', 'Blue_pog.svg', 'Eling')}
    ${pin('position:absolute;left:10%;top:75%', 'Star.svg', 'Carew')}</div><div>Two mills</div></div>`;

  expect(blocksOf(html)[0].picture.pins).toEqual([
    { x: 0.5, y: 0.25, colour: '#0000ff', label: 'Eling' },
    { x: 0.1, y: 0.75, colour: '#dd0000', label: 'Carew' },
  ]);
  expect(printed(html)).toBe('Eling · Carew\nTwo mills');
});

test('a cladogram has its branches, also inside a table', () => {
  const clade = (...branches) =>
    `<table class="clade">${branches.map(([label, leaf]) => `<tr><td class="clade-label">${label}</td><td class="clade-leaf">${leaf}</td></tr><tr><td class="clade-slabel"></td></tr>`).join('')}</table>`;
  const tree = clade(
    ['', clade(['', 'Wheat'], ['', 'Rye'])],
    ['Oats', clade(['', 'Wild'], ['', 'Sown'])],
  );

  expect(printed(`<table><tr><td>${tree}</td></tr></table>`).split('\n')).toEqual([
    '┬┬ Wheat',
    '│└ Rye',
    '└ Oats',
    ' ├ Wild',
    ' └ Sown',
  ]);
});

describe('a table whose empty cells have borders', () => {
  const line = (side) => `<td style="height:1em;border-${side}:1px solid">`;
  const rows = `<tr><td>Ada<tr>${line('right')}${line('bottom')}<tr>${line('left')}<td>Bea`;

  test('is a diagram, and says that its lines are missing', () => {
    expect(printed(`<table>${rows}</table>`)).toMatch(/^\[diagram: [^]*Ada[^]*Bea$/);
  });

  test('is none if it holds data', () => {
    expect(printed(`<table class="wikitable">${rows}</table>`)).not.toContain('diagram');
  });
});
