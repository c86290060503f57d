import type { Random } from '@learning-feed/core/model/random';
import { createHash } from 'node:crypto';

export function md5(text: string): string {
  return createHash('md5').update(text).digest('hex');
}

/** A 32-bit number that is always the same for this text. */
export function numberFor(text: string): number {
  return Number.parseInt(md5(text).slice(0, 8), 16);
}

export function itemAt<T>(items: readonly T[], position: number): T {
  const item = items[position % items.length];
  if (item === undefined) throw new RangeError('There is nothing to choose from.');
  return item;
}

export function pick<T>(items: readonly T[], random: Random): T {
  return itemAt(items, Math.floor(random() * items.length));
}
