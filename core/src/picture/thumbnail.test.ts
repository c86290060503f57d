import { pictureAt, resized, thumbnailWidth } from './thumbnail';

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

describe('a card whose picture is an original', () => {
  const cardWith = (width, name = 'Lake.jpg') => ({
    imageUrl: `https://upload.wikimedia.org/wikipedia/commons/a/ab/${name}`,
    imageSize: { width, height: 300 },
  });

  test.each([
    [960, 960, 500],
    [501, 960, 500],
    [500, 960, 330],
    [800, 250, 250],
  ])('of %i pixels, wanted at %i, asks for a thumbnail of %i', (fileWidth, wanted, width) => {
    expect(pictureAt(cardWith(fileWidth), wanted)).toBe(thumbnail(width));
  });

  test('does not repeat a name of over 160 bytes', () => {
    const leafOf = (letters) =>
      pictureAt(cardWith(800, `${'%C3%B6'.repeat(letters)}.JPG`), 960)
        .split('/')
        .pop();

    expect(leafOf(78)).toMatch(/^500px-%C3%B6/);
    expect(leafOf(79)).toBe('500px-thumbnail.jpg');
  });

  test('keeps it when its thumbnails have another format', () => {
    const card = cardWith(800, 'Lake.webp');
    expect(pictureAt(card, 960)).toBe(card.imageUrl);
  });
});
