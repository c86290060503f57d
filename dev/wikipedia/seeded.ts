import type { Random } from '@learning-feed/core/model/random';
import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function md5(text: string): string {
  return createHash('md5').update(text).digest('hex');
}

/** A 32-bit number that is always the same for this text. */
export function numberFor(text: string): number {
  return Number.parseInt(md5(text).slice(0, 8), 16);
}

export function randomFor(text: string): Random {
  const generator = xoroshiro128plus(numberFor(text));
  return () => uniformFloat32(generator);
}

export function itemAt<T>(items: readonly T[], position: number): T {
  const item = items[position % items.length];
  if (item === undefined) throw new RangeError('There is nothing to choose from.');
  return item;
}

export function pick<T>(items: readonly T[], random: Random): T {
  return itemAt(items, Math.floor(random() * items.length));
}
