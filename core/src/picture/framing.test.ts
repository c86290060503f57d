import fc from 'fast-check';
import { framing, matted } from './framing';

const ROOM = { width: 360, height: 400 };

test('a frame stays in its room, a photograph fills it, and nothing is stretched', () => {
  const side = fc.integer({ min: 20, max: 4000 });
  const size = fc.record({ width: side, height: side });

  fc.assert(
    fc.property(size, size, (image, room) => {
      const { frame, picture } = framing('a.jpg', image, room);
      expect(Math.max(frame.width - room.width, frame.height - room.height)).toBeLessThan(0.01);
      expect(Math.max(frame.width - picture.width, frame.height - picture.height)).toBeLessThan(
        0.01,
      );
      expect(picture.width / picture.height).toBeCloseTo(image.width / image.height);
    }),
    { seed: 1 },
  );
});

test.each([
  ['map.png', 960, 600],
  ['chart.svg.png', 960, 600],
  ['panorama.jpg', 960, 200],
])('%s is shown whole', (url, width, height) => {
  const { picture } = framing(url, { width, height }, ROOM);
  expect(Math.min(picture.left, picture.top)).toBeGreaterThanOrEqual(0);
});

test('a portrait is cropped mostly from the bottom', () => {
  const { frame, picture } = framing('a.jpg', { width: 960, height: 1400 }, ROOM);
  expect(picture.top).toBeLessThan(0);
  expect(-picture.top).toBeLessThan((picture.height - frame.height) / 4);
});

test('only a low picture gets a mat, and lies in its middle', () => {
  const usual = framing('a.jpg', { width: 960, height: 640 }, ROOM);
  expect(matted(usual, ROOM)).toEqual(usual);

  expect(matted(framing('a.jpg', { width: 960, height: 320 }, ROOM), ROOM)).toEqual({
    frame: { width: 360, height: 360 },
    picture: { width: 360, height: 120, left: 0, top: 120 },
  });
});
