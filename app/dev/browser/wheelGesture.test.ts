import { createWheelReader } from './wheelGesture';

const FLICK = [4, 30, 90, 140, 110, 80, 50, 30, 18, 10, 6, 3];

function turns(deltas: number[], apartMs: number) {
  const read = createWheelReader();
  return deltas.map((deltaY, tick) => read({ deltaY, timeStamp: tick * apartMs })).filter(Boolean);
}

test('a flick with its inertia turns one page', () => expect(turns(FLICK, 16)).toEqual([1]));
test('a second flick during the inertia turns another', () =>
  expect(turns([...FLICK, ...FLICK], 16)).toEqual([1, 1]));
test('each deliberate wheel notch turns a page', () =>
  expect(turns([120, 120, -120], 300)).toEqual([1, 1, -1]));
test('a resting finger turns none', () => expect(turns([1, 2, -1, 1], 16)).toEqual([]));
