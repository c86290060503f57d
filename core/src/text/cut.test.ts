import fc from 'fast-check';
import { cutAtWord } from './cut';

it.each([
  ['one two three', 13, 'one two three'],
  ['one two three', 12, 'one two…'],
  ['one two three', 8, 'one two…'],
  ['one two, three', 12, 'one two…'],
  ['a incomprehensible', 10, 'a incompr…'],
  ['🐙🐙🐙🐙', 6, '🐙🐙…'],
])('cuts %j to %i as %j', (text, limit, expected) => {
  expect(cutAtWord(text, limit)).toBe(expected);
});

it('stays within the limit and splits no surrogate pair', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 30 }),
      (text, limit) => {
        const cut = cutAtWord(text, limit);
        expect(cut.length).toBeLessThanOrEqual(limit);
        expect(cut).not.toMatch(/\p{Cs}/u);
      },
    ),
    { seed: 1 },
  );
});
