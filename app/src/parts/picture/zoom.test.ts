import { confined, enlarged, FITTED } from './zoom';

const ROOM = { width: 400, height: 600 };
const PICTURE = { width: 400, height: 200 };

test('the point under the fingers stays there, also at the greatest scale', () => {
  expect(enlarged(FITTED, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
  expect(enlarged(FITTED, 80, { x: 100, y: -50 })).toEqual({ scale: 5, x: -400, y: 200 });
});

test('a picture moves only as far as it sticks out', () => {
  expect(confined({ scale: 2, x: -900, y: 70 }, PICTURE, ROOM)).toEqual({
    scale: 2,
    x: -200,
    y: 0,
  });
});
