import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Random } from '../src/model/random';

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat32(generator);
}
