import { afterDownload, afterStay, UNKNOWN_PACE, widthFor } from './pace';

const BYTES = { 330: 22_000, 500: 48_000, 960: 160_000 };

/** The widths that are chosen, card after card. */
function widthsOver(staysMs: number[], megabits: number, delayMs = 150) {
  let pace = UNKNOWN_PACE;

  return staysMs.map((stayMs) => {
    const width = widthFor(pace);
    const ms = delayMs + (8 * BYTES[width]) / (1000 * megabits);
    pace = afterStay(afterDownload(pace, width, ms), stayMs);
    return width;
  });
}

test.each([
  [20, 600, 960],
  [1.6, 600, 500],
  [1.6, 100, 500],
  [0.5, 600, 330],
  [1.6, 5000, 960],
])('at %d Mbit/s and %i ms a card, pictures settle at %i pixels', (megabits, stayMs, width) => {
  const settled = widthsOver(Array(30).fill(stayMs), megabits).slice(6);
  expect(new Set(settled)).toEqual(new Set([width]));
});

test('one quick swipe after slow reading narrows the next picture', () => {
  expect(widthsOver([...Array(10).fill(5000), 500, 500], 1.6).slice(-2)).toEqual([960, 500]);
});

test('one slow download on a good link changes nothing', () => {
  const pace = [200, 200, 4000].reduce((held, ms) => afterDownload(held, 960, ms), UNKNOWN_PACE);
  expect(widthFor(pace)).toBe(960);
});
