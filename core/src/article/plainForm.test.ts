import { printed } from '../../test/articles';

const fraction = (above, below, whole = '') =>
  `<span class="sfrac">&#8288;${whole && `${whole}<span class="sr-only">+</span>`}<span class="tion">` +
  `<span class="num">${above}</span><span class="sr-only">/</span><span class="den">${below}</span></span>&#8288;</span>`;

const stack = (shift, content) =>
  `<span style="display:inline-block;vertical-align:${shift}em;font-size:80%">${content}</span>`;

test.each([
  ['10<sup>−9</sup> m of H<sub>2</sub>O', '10⁻⁹ m of H₂O'],
  ['10<sup><a href="./Hundred">100</a></sup>', '10¹⁰⁰'],
  ['5<span style="vertical-align: super">3</span>', '5³'],
  ['7<span style="position:relative;top:-0.5em;font-size:80%">2</span>', '7²'],
  ['7<span style="position:relative;top:0.3em;font-size:80%">2</span>', '7₂'],
  ['7<span style="vertical-align:text-top;font-size:smaller">2</span>', '7²'],
  ['e<sup><i>x</i>+1</sup> and 4<sup>0.5</sup>', 'e^(x+1) and 4^0.5'],
  ['C<sub>x</sub>H<sub>y</sub>', 'C_(x)H_y'],
  ['2<sup>2<sup>5</sup></sup> + 1', '2^2⁵ + 1'],
  ['the 19<sup>th</sup> Brand<sup>®</sup>', 'the 19th Brand®'],
  ['km<sup>2</sup><sup><a href="#cite_note-1">[1]</a></sup><sup>: 12</sup>', 'km²[1]: 12'],
  ['km<sup>2</sup><sup>[<i>when?</i>]</sup>', 'km²[when?]'],
])('raised and lowered: %s', (html, text) => {
  expect(printed(html)).toBe(text);
});

test.each([
  ['0.8<span style="text-decoration: overline">3</span>', '0.83\u0305'],
  ['<span style="border-top:1px solid black">AB</span>', 'A\u0305B\u0305'],
  ['√<span style="border-top:1px solid">x + 1</span> + 2', '√(x + 1) + 2'],
  ['<math><mover><mn>27</mn><mo>¯</mo></mover></math>', '2\u03057\u0305'],
  ['<math><menclose notation="updiagonalstrike"><mn>6</mn></menclose></math>', '6\u0336'],
  ['<s>no</s> <del>1</del>', 'n\u0336o\u0336 1\u0336'],
  ['<table><tr style="text-decoration:line-through"><td>9</td></tr></table>', '9\u0336'],
])('barred and struck out: %s', (html, text) => {
  expect(printed(html)).toBe(text);
});

test.each([
  [`${fraction('5<sup>3</sup>', '2<sup>7</sup>')}.`, '5³/2⁷.'],
  [fraction('a + b', '2c'), '(a + b)/(2c)'],
  [`${fraction(3, 4, '−2')} miles`, '−2³⁄₄ miles'],
  [fraction('3<sup>2</sup>', 7, '4'), '4 3²/7'],
  [`2${fraction('3<sup>2</sup>', 'a')}x`, '2\u20093²/a\u2009x'],
  [fraction(1, `1 + ${fraction('x', 'y')}`), '1/(1 + x/y)'],
  [`x<sup>${fraction(1, 2)}</sup>`, 'x^(1/2)'],
  [
    '<span class="sfrac" style="display:inline-block;vertical-align:-0.5em;font-size:85%"><span style="display:block">b</span>' +
      '<span>/</span><span style="display:block;border-top:1px solid">2a</span></span>',
    'b/(2a)',
  ],
])('fraction %#', (html, text) => {
  expect(printed(html)).toBe(text);
});

test.each([
  ['PO<span class="template-chem2-su"><span>3−</span><span>4</span></span> ion', 'PO₄³⁻ ion'],
  [`NH${stack(-0.4, '<sup>+</sup><br><sub>4</sub>')} ion`, 'NH₄⁺ ion'],
  [`Na${stack(0.8, '<sup>+</sup><br><sub></sub>')} ion`, 'Na⁺ ion'],
  [`O${stack(-0.4, '<br>3')} gas`, 'O₃ gas'],
  [`70${stack(-0.4, '+5<br>−2')} m`, '70₋₂⁺⁵ m'],
])('stacked scripts %#', (html, text) => {
  expect(printed(html)).toBe(text);
});

test.each([
  '<ruby>川<rp>（</rp><rt>かわ</rt><rp>）</rp></ruby>へ',
  '<ruby>川<rt>かわ</rt></ruby>へ',
])('a reading stands apart from its base: %s', (html) => {
  expect(printed(html)).toBe('川(かわ)へ');
});
