import { watchTaps } from './doubleTap';

const tap = (timestamp: number, pageX = 100, pageY = 700) => ({ timestamp, pageX, pageY });

test.each([
  ['a double tap, by a finger that wavers', [tap(0), tap(220, 108, 691)], [false, true]],
  ['a quick tap on the next button', [tap(0), tap(60, 144)], [false, false]],
  ['a tap elsewhere between two', [tap(0), tap(90, 100, 600), tap(180)], [false, false, false]],
  ['a second thought', [tap(0), tap(450)], [false, false]],
  ['steady tapping', [tap(0), tap(250), tap(500), tap(750)], [false, true, false, true]],
  ["a screen reader's presses", [{}, {}, tap(0), {}], [false, false, false, false]],
  ["a browser's double click", [{ detail: 1 }, { detail: 2 }], [false, true]],
  ["a browser's keyboard", [{ detail: 0 }, { detail: 0 }], [false, false]],
])('finds the second halves in %s', (_name, presses, expected) => {
  expect(presses.map(watchTaps())).toEqual(expected);
});
