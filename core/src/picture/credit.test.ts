import { creditOf } from './credit';

const credit = (facts) =>
  creditOf({
    filePageUrl: 'https://example.org/file',
    onCommons: true,
    restricted: false,
    author: 'NASA',
    licence: 'CC0',
    ...facts,
  });

test('an author given as HTML becomes the text that a reader would see', () => {
  const author =
    '<style>p{}</style><a href="//x">ESA &amp; <b>NASA</b></a><span style="display: none;">Q42262</span><p>JPL</p>';
  expect(credit({ author }).author).toBe('ESA & NASA JPL');
});

test.each(['Public domain', 'Kamu malı', 'CC0', 'CC BY 2.0', 'CC BY-SA 3.0 de'])(
  '%s may be shared',
  (licence) => {
    expect(credit({ licence }).shareable).toBe(true);
  },
);

test.each([
  { licence: 'CC BY-NC 2.0' },
  { licence: 'GFDL' },
  { licence: undefined },
  { licence: 'CC BY 4.0', author: ' ' },
  { onCommons: false },
  { restricted: true },
])('%j may not be shared', (facts) => {
  expect(credit(facts).shareable).toBe(false);
});
