import type { Random } from './random';

const SHORTEST_MS = 1000;
const LONGEST_MS = 30_000;

/** How long to wait after so many failures in a row. The jitter keeps installs from retrying in step. */
export function backoffMs(failures: number, random: Random): number {
  const longest = Math.min(LONGEST_MS, 1.5 * SHORTEST_MS * 2 ** (failures - 1));
  return longest * (1 - random() / 3);
}
