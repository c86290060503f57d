import { outlineOf, runsOf } from '../../../test/articles';

const SQUARE = '<msup><mi>x</mi><mn>2</mn></msup>';
const FORMULA = { kind: 'formula', text: 'x²', mathml: `<math>${SQUARE}</math>` };

test('the older form gives its hidden MathML, and neither its picture nor its TeX', () => {
  const html = `<span class="mwe-math-element"><span class="mwe-math-mathml-a11y" style="display: none;"><math alttext="x^{2}">
    <semantics>${SQUARE}<annotation encoding="application/x-tex">x^{2}</annotation></semantics>
    </math></span><img class="mwe-math-fallback-image-inline" src="//example.org/x" width="30" height="20"></span>`;

  expect(runsOf(html)).toEqual([FORMULA]);
});

test('bare MathML loses its TeX, links and colours', () => {
  const html = `<math data-mw='{"body":{"extsrc":"x^2"}}' href="//example.org" mathcolor="black">${SQUARE}</math>`;
  expect(runsOf(html)).toEqual([FORMULA]);
});

test('a formula is an equation when it stands alone, or asks to', () => {
  expect(
    outlineOf(`<dl><dd><math>${SQUARE}</math>.</dd></dl><p><math>${SQUARE}</math> grows, so
    <math display="block">${SQUARE}</math> does.</p>`),
  ).toEqual(['equation: x².', 'paragraph: x² grows, so', 'equation: x²', 'paragraph: does.']);
});

test('a formula too long to draw keeps its text', () => {
  expect(runsOf(`<math>${'<mi mathvariant="bold">x</mi>'.repeat(1_500)}</math>`)).toMatchObject([
    { kind: 'text', text: 'x'.repeat(1_500) },
  ]);
});

test.each([
  [
    `<mi>y</mi><mo>=</mo><mfrac><mrow><mo>−</mo><mi>b</mi><mo>±</mo><msqrt>${SQUARE}<mo>−</mo><mn>4</mn></msqrt></mrow>
      <mrow><mn>2</mn><mi>a</mi></mrow></mfrac>`,
    'y = (−b ± √(x² − 4))/(2a)',
  ],
  [
    '<msup><mi>e</mi><mrow><mi>i</mi><mi>π</mi></mrow></msup><mo>=</mo><mo>−</mo><mn>1</mn>',
    'e^(iπ) = −1',
  ],
  [
    '<msubsup><mo>∫</mo><mn>0</mn><mn>1</mn></msubsup><mi>sin</mi><mo>&#x2061;</mo><mi>t</mi>',
    '∫₀¹sin t',
  ],
  [
    '<mroot><mi>n</mi><mn>3</mn></mroot><mo>∈</mo><mi mathvariant="double-struck">R</mi>',
    '³√n ∈ ℝ',
  ],
  ['<mover><mi>v</mi><mo>¯</mo></mover><mo>&lt;</mo><mi>c</mi>', 'v\u0304 < c'],
  [
    '<mtable><mtr><mtd><mn>1</mn></mtd><mtd><mn>0</mn></mtd></mtr><mtr><mtd><mn>2</mn></mtd></mtr></mtable>',
    '1 0; 2',
  ],
])('plain form %#', (mathml, text) => {
  expect(runsOf(`<math>${mathml}</math>`)[0].text).toBe(text);
});
