import { LIVE_WIKIPEDIA } from './address';
import { fileOf, isWikipediaImage, narrowed, sharpest } from './images';

const thumbnail = (width, host = 'thumb') =>
  `https://${host}.wikimedia.org/wikipedia/commons/thumb/a/ab/G%C3%B6l.jpg/${width}px-G%C3%B6l.jpg`;
const original = 'https://upload.wikimedia.org/wikipedia/tr/a/ab/500px-Logo.png';

test.each(['thumb', 'upload'])('a file is the same file on the %s host', (host) => {
  expect(isWikipediaImage(thumbnail(960, host), LIVE_WIKIPEDIA)).toBe(true);
  expect(fileOf(thumbnail(960, host))).toEqual({ name: 'Göl.jpg', onCommons: true });
});

test.each([
  'https://example.org/pixel.png',
  'https://upload.wikimedia.org.example.org/a.png',
  'https://upload.wikimedia.org/a"),url("//example.org/b',
])('%s is never loaded', (url) => {
  expect(isWikipediaImage(url, LIVE_WIKIPEDIA)).toBe(false);
});

test('a thumbnail narrows but never widens, and an original is left alone', () => {
  expect(narrowed(thumbnail(960), 250)).toBe(thumbnail(250));
  expect(narrowed(thumbnail(120), 250)).toBe(thumbnail(120));
  expect(narrowed(original, 250)).toBe(original);
});

test('the sharpest thumbnail has a listed width below that of its original', () => {
  const square = (width) => ({ source: thumbnail(width), width, height: width });

  expect(sharpest(square(330), 4000)).toEqual(square(960));
  expect(sharpest(square(330), 960)).toEqual(square(500));
  expect(sharpest(square(330), 300)).toEqual(square(330));
});
