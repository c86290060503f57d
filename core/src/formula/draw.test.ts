import { runsOf } from '../../test/articles';
import { drawFormula } from './draw';

const draw = (content) => drawFormula(runsOf(`<math>${content}</math>`)[0].mathml);
const cell = (text, classes = '') => `<mtd class="${classes}"><mn>${text}</mn></mtd>`;

test('a formula is self-contained, and takes the colour of its text', () => {
  const { svg } = draw('<mi mathcolor="black" mathvariant="double-struck">Z</mi>');

  expect(svg).toContain('<path d="M');
  expect(new Set(svg.match(/(?<= (fill|stroke)=")[^"]+/g))).toEqual(new Set(['currentColor']));
  expect(svg).not.toMatch(/<use|<text|style=|class=|data-/);
});

test('its size and baseline are in ems', () => {
  const letter = draw('<mi>x</mi>');
  const fraction = draw('<mstyle displaystyle="true"><mfrac><mn>1</mn><mn>2</mn></mfrac></mstyle>');

  expect(letter.width).toBeCloseTo(0.65, 1);
  expect(letter.depth).toBeLessThan(0.1);
  expect(fraction.height).toBeCloseTo(2.1, 1);
  expect(fraction.depth).toBeCloseTo(0.7, 1);
});

test('a tall bracket is clipped, not nested in another svg', () => {
  const { svg } = draw(`<mo>[</mo><mtable>${`<mtr>${cell(1)}</mtr>`.repeat(6)}</mtable><mo>]</mo>`);

  expect(svg.match(/<svg/g)).toHaveLength(1);
  expect(svg).toContain(`<clipPath id="${svg.match(/url\(#(.*?)\)/)[1]}">`);
});

test('lines and crossings that the site leaves to its style sheet are drawn', () => {
  const row = (classes) => `<mtable><mtr>${cell(1)}${cell(2, classes)}</mtr></mtable>`;

  expect(draw(row('')).svg).not.toContain('<line');
  expect(draw(row('mwe-math-matrix-left')).svg).toMatch(/<line[^>]* stroke-width="70"/);
  expect(draw('<mrow class="menclose menclose-updiagonalstrike"><mi>a</mi></mrow>').svg).toContain(
    '<line',
  );
});

test('punctuation is drawn from the font, and letters that it lacks are left to the device', () => {
  expect(draw(`<mtext>'"&amp;&lt;</mtext>`).svg.match(/<path/g)).toHaveLength(4);
  expect(draw('<mtext>ağırlık</mtext>').svg).toContain('>ğ</text>');
});

test.each(['', 'words', '<math><mfrac><mn>1</mn></mfrac></math>', '<math><blink/></math>'])(
  '%j cannot be drawn',
  (mathml) => {
    expect(drawFormula(mathml)).toBeNull();
  },
);
