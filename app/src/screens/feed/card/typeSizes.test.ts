import fc from 'fast-check';
import { typeSizes } from './typeSizes';

test('the fact is the largest text after the title, whatever their lengths and the text size', () => {
  const text = (most: number) => fc.integer({ min: 1, max: most }).map((n) => 'a'.repeat(n));
  const card = fc.record({ title: text(255), line: text(240), hook: text(160) });
  const setting = fc.record({
    short: fc.boolean(),
    fontScale: fc.constantFrom(0.8, 1, 1.3, 2, 3.5),
    squeeze: fc.constantFrom(1, 0.9, 0.75),
  });

  fc.assert(
    fc.property(card, setting, (...given) => {
      const { title, line, hook } = typeSizes(...given);
      expect(Math.floor(title)).toBeGreaterThan(line);
      expect(line).toBeGreaterThan(hook);
    }),
    { seed: 1 },
  );
});
