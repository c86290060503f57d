import { resized, thumbnailWidth } from './thumbnail';

const thumbnail = (width, name = 'Lake.jpg') =>
  `https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/${name}/${width}px-${name}`;

test('a thumbnail narrows, but does not widen while the size of its file is unknown', () => {
  expect(resized(thumbnail(960), 250)).toBe(thumbnail(250));
  expect(resized(thumbnail(120), 250)).toBe(thumbnail(120));
});

test.each([
  [4000, 960],
  [960, 500],
  [400, 330],
])('a file %i pixels wide gives a thumbnail of %i', (fileWidth, width) => {
  expect(resized(thumbnail(330), 960, fileWidth)).toBe(thumbnail(width));
});

test('a vector drawing comes at any width', () => {
  expect(thumbnailWidth(resized(thumbnail(330, 'Map.svg.png'), 960, 100))).toBe(960);
});

test('an original is left alone, whatever its name', () => {
  const original = 'https://upload.wikimedia.org/wikipedia/tr/a/ab/500px-Logo.png';

  expect([resized(original, 250), thumbnailWidth(original)]).toEqual([original, null]);
});
