import fc from 'fast-check';
import { addressProblem, normalizeAddress } from './address';

test.each([
  ['Reader@Example.COM', 'reader@example.com'],
  [' reader@example.com \n', 'reader@example.com'],
  ['\u202Areader@example.com\u200B\u00A0', 'reader@example.com'],
  ['İLK@example.com', 'ilk@example.com'],
  ['I\u0307LK@example.com', 'ilk@example.com'],
  ['ILIK@example.com', 'ilik@example.com'],
  ["o'clock.news+feed@mail.example.com.tr", "o'clock.news+feed@mail.example.com.tr"],
])('%j is the address %j', (typed, address) => {
  expect(normalizeAddress(typed)).toBe(address);
  expect(addressProblem(address)).toBeNull();
});

test.each([
  ['  ', 'empty'],
  [`${'a'.repeat(250)}@example.com`, 'too_long'],
  ['ılık@example.com', 'dotless_i'],
  ['güneş@example.com', 'not_ascii'],
  ['reader', 'malformed'],
  ['reader@example', 'malformed'],
  ['reader@example,com', 'malformed'],
  ['reader@127.0.0.1', 'malformed'],
  ['two..dots@example.com', 'malformed'],
  ['one@example.com,two@example.com', 'malformed'],
  ['Reader <reader@example.com>', 'malformed'],
  ['one@example.com\r\nBcc: two@example.com', 'malformed'],
])('%j is refused as %s', (typed, problem) => {
  expect(addressProblem(normalizeAddress(typed))).toBe(problem);
});

test('the server changes nothing in an address that the form accepted', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'aIİi\u0307\u200B. '), minLength: 1 });

  fc.assert(
    fc.property(letters, (name) => {
      const address = normalizeAddress(`${name}@example.com`);
      fc.pre(addressProblem(address) === null);
      expect(normalizeAddress(address)).toBe(address);
    }),
    { seed: 1 },
  );
});
