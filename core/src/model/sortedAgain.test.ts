import fc from 'fast-check';
import { sortedAgain } from './sortedAgain';

test('it gives what a sort gives, however much of the list is in order', () => {
  const rising = (a: number, b: number) => a - b;
  const numbers = fc.array(fc.nat(20));

  fc.assert(
    fc.property(numbers, numbers, (start, end) => {
      const items = [...start.toSorted(rising), ...end];
      expect(sortedAgain(items, rising)).toEqual(items.toSorted(rising));
    }),
    { seed: 1 },
  );
});
