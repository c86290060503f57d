import { createTurns } from './turns';

test('a turn does as many jobs as fit in it, in order', async () => {
  jest.useFakeTimers();
  let now = 0;
  const inTurn = createTurns({ now: () => now });
  const results = Promise.all([1, 2, 3, 4, 5].map(() => inTurn(() => (now += 4))));

  jest.runOnlyPendingTimers();
  expect(now).toBe(12);
  jest.runOnlyPendingTimers();
  jest.useRealTimers();

  expect(await results).toEqual([4, 8, 12, 16, 20]);
});
