import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { Random } from '../src/model/random';

/** The seed is hashed, since neighbouring seeds would otherwise start with nearly the same numbers. */
export function seededRandom(seed: string | number): Random {
  const hash = createHash('md5').update(String(seed)).digest();
  const generator = xoroshiro128plus(hash.readUInt32BE());
  return () => uniformFloat32(generator);
}
