import { normalizeCode } from './code';

test.each([
  ['  731 204\n', '731204'],
  ['731-204', '731204'],
  ['7 3 1 2 0 4', '731204'],
  ['000158', '000158'],
  ['Your code is 731204. It works for 10 minutes.', '731204'],
  ['10 dakika geçerli kodun: 731204', '731204'],
  ['73', '73'],
  ['7312045', '7312045'],
])('%j gives %j', (typed, code) => {
  expect(normalizeCode(typed)).toBe(code);
});
