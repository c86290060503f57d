import { inflateRawSync } from 'node:zlib';
import { pack, unpack } from './packing';

const clock = { now: () => 0, utcOffset: () => 0 };
const rows = Array.from({ length: 5000 }, (_, row) => `<td>Işık ${(row * 7919) % 10_007} 𐰀</td>`);

test.each([
  ['a letter', 'İ'],
  ['pairs across every slice', `a${'𐰀'.repeat(20_000)}`],
  ['a long table', rows.join('')],
])('%s comes back whole, and is plain deflate', async (_name, text) => {
  const bytes = await pack(text, clock);

  expect(await unpack(bytes, clock)).toBe(text);
  expect(inflateRawSync(bytes).toString()).toBe(text);
});

test('markup shrinks to under a third', async () => {
  const html = rows.join('');
  expect((await pack(html, clock)).length).toBeLessThan(Buffer.byteLength(html) / 3);
});
