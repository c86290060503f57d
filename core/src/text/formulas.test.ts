import { plainFormulas } from './formulas';

const formula = (symbols: string, tex: string) => `${symbols}{\\displaystyle ${tex}}`;

it.each([
  ['ab', '{\\frac {a}{b}}', 'a/b'],
  ['355113', '{\\tfrac {355}{113}}', '355/113'],
  ['109', '10^{9}', '10⁹'],
  ['A=πr2', 'A=\\pi r^{2}', 'A = πr²'],
  ['x0+12', '{\\frac {x_{0}+1}{2}}', '(x₀ + 1)/2'],
  ['2', '{\\sqrt {2}}', '√2'],
  ['13', '{1 \\over 3}', '1/3'],
  ['sinθ', '\\sin \\theta ', 'sin θ'],
  ['n − 1 ', 'n-1', 'n − 1'],
])('lays out %s by %s', (symbols, tex, expected) => {
  expect(plainFormulas(`It is ${formula(symbols, tex)} here.`)).toBe(`It is ${expected} here.`);
});

it('reads symbols that come indented, one to a line', () => {
  const extract =
    'The \n  \n    \n      \n        k\n      \n    \n    {\\displaystyle k}\n  \n-th term.';
  expect(plainFormulas(extract)).toBe('The k-th term.');
});

it('keeps an equation on its own line inside its sentence', () => {
  expect(plainFormulas(`Yasa şudur:\n\n${formula('F=ma', 'F=ma')}ve genel geçerdir.`)).toBe(
    'Yasa şudur: F = ma ve genel geçerdir.',
  );
});

it('takes nothing from the prose where the symbols are missing', () => {
  expect(plainFormulas(`A ratio${formula('', '{\\frac {a}{b}}')}, say.`)).toBe('A ratio, say.');
});

it('marks the text as cut where the TeX is', () => {
  expect(plainFormulas('It is x{\\displaystyle {\\frac {x')).toBe('It is x…');
});
