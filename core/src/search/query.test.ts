import { cleanQuery, isPaste, withoutSyntax } from './query';

test('pasted text is tidied', () => {
  expect(cleanQuery('\u200b  Go\u0308reme\u00a0\n vadisi \ud83d')).toBe('Göreme vadisi');
});

test.each([
  ['intitle:owl -barn', 'intitle owl barn'],
  ['WAR AND PEACE', 'WAR and PEACE'],
  ['"why?" not*', 'why not'],
  ['R&D, C++ and X-rays', 'R&D, C++ and X-rays'],
  ['ORÇUN ANDES', 'ORÇUN ANDES'],
])('%s is searched as %s', (typed, sent) => {
  expect(withoutSyntax(typed)).toBe(sent);
});

test.each([
  ['', 'wiki/Mars', true],
  ['wiki/Mars', 'wiki/Moon', true],
  ['wiki/Jupiter', 'wiki/Io', true],
  ['wiki/Mar', 'wiki/Mars', false],
  ['wiki/Mrs', 'wiki/Mars', false],
  ['wiki/Mars', 'wiki/M', false],
  ['en.m.wiki', 'en.wiki', false],
])('from %j to %j is a paste: %s', (before, after, pasted) => {
  expect(isPaste(before, after)).toBe(pasted);
});
