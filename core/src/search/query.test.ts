import { cleanQuery, rankHits, withoutSyntax } from './query';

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

test('the exact title leads, then titles, then text, each once', () => {
  const hit = (title) => ({ id: title, title });
  const ranked = rankHits(
    'ILGIN',
    ['Ilgaz', 'Ilgın Ovası'].map(hit),
    ['Konya', 'Ilgaz', 'Ilgın'].map(hit),
  );
  expect(ranked.map(({ title }) => title)).toEqual(['Ilgın', 'Ilgaz', 'Ilgın Ovası', 'Konya']);
});
