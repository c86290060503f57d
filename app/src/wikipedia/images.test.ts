import { LIVE_WIKIPEDIA } from './address';
import { fileOf, isWikipediaImage } from './images';

const thumbnail = (host) =>
  `https://${host}.wikimedia.org/wikipedia/commons/thumb/a/ab/G%C3%B6l.jpg/960px-G%C3%B6l.jpg`;

test.each(['thumb', 'upload'])('a file is the same file on the %s host', (host) => {
  expect(isWikipediaImage(thumbnail(host), LIVE_WIKIPEDIA)).toBe(true);
  expect(fileOf(thumbnail(host))).toEqual({ name: 'Göl.jpg', onCommons: true });
});

test.each([
  'https://example.org/pixel.png',
  'https://upload.wikimedia.org.example.org/a.png',
  'https://upload.wikimedia.org/a"),url("//example.org/b',
])('%s is never loaded', (url) => {
  expect(isWikipediaImage(url, LIVE_WIKIPEDIA)).toBe(false);
});
