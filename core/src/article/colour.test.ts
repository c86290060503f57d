import { getContrast, parseToHsla } from 'color2k';
import fc from 'fast-check';
import { blocksOf, printed, runsOf } from '../../test/articles';
import { readableOn } from './colour';

test.each([
  ['span', 'background: #F00', { shape: 'square', colours: ['#ff0000'] }],
  [
    'span',
    'display:inline-block;border-top:2px dashed navy',
    { shape: 'dashed', colours: ['#000080'] },
  ],
  [
    'span',
    'display:inline-block;border-top:rgb(0, 128, 0) solid 3px',
    { shape: 'solid', colours: ['#008000'] },
  ],
  ['span', 'border-left:1.2em solid gold', { shape: 'square', colours: ['#ffd700'] }],
  [
    'span',
    'background:linear-gradient(to right, red 50%, blue 50%)',
    { colours: ['#ff0000', '#0000ff'] },
  ],
  ['div', 'background:teal;width:40%', { shape: 'bar', ems: 4 }],
])('a blank %s with %s is a key', (tag, style, key) => {
  expect(runsOf(`<${tag} style="${style}">&nbsp;</${tag}>`)).toMatchObject([key]);
});

test('keys keep their lines, and a blank without a colour is no key', () => {
  const key = (colour) => `<span style="background:${colour}">&nbsp;</span>`;
  expect(printed(`${key('red')} A<br>${key('blue')} B<span style="background:none"></span>`)).toBe(
    '■ A\n■ B',
  );
});

test('words keep their colour and the one behind them, unless it is just ink', () => {
  const runs = runsOf(
    '<b style="color:red">12</b><font color="green">38</font><span style="background:tan">Won</span><i style="color:#222">x</i>',
  );

  expect(runs.map(({ style }) => style.colour ?? style.ground)).toEqual([
    '#ff0000',
    '#008000',
    '#d2b48c',
    undefined,
  ]);
});

test("silver is a cell's colour, but the page's own pale ground is not", () => {
  const [{ cells }] = blocksOf(
    '<table><tr><td bgcolor="C0C0C0">2</td><td style="background:#f8f9fa">4</td></tr></table>',
  );
  expect(cells.map(({ tint }) => tint)).toEqual(['#c0c0c0', null]);
});

test('a row of shades keeps its palest ones, so that a dark page leaves no holes in it', () => {
  const row = (...colours: string[]) =>
    `<tr><th bgcolor="#eee">Frost${colours.map((colour) => `<td bgcolor="${colour}">1`).join('')}`;
  const [{ cells }] = blocksOf(
    `<table>${row('#99f', '#fdfdff', '#fff')}${row('#fff', '#fff', '#fff')}`,
  );

  expect(cells.map(({ tint }) => tint)).toEqual([
    ...[null, '#9999ff', '#fdfdff', '#ffffff'],
    ...[null, null, null, null],
  ]);
});

test('any ink becomes readable on any ground', () => {
  const colour = fc.nat(0xffffff).map((number) => `#${number.toString(16).padStart(6, '0')}`);
  const isReadable = (ground, ink) => getContrast(ground, readableOn(ground, ink)) >= 4.5;

  expect(fc.check(fc.property(colour, colour, isReadable), { seed: 1 }).counterexample).toBeNull();
});

test('an ink keeps its hue, and is left alone if it can be read', () => {
  expect(parseToHsla(readableOn('#12141a', '#004600'))[0]).toBeCloseTo(120);
  expect(readableOn('#ffffff', '#004600')).toBe('#004600');
});
