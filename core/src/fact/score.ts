import type { Cue, Role } from '../language/factRules';
import type { Spaced } from '../text/phrases';

/** A cue counts for less where the sentence is about something other than the subject. */
const ROLE_SHARES: Record<Role, number> = {
  topic: 1,
  owner: 0.85,
  implied: 0.78,
  mention: 0.75,
  absent: 0,
  unclear: 0,
};

/** Each further cue counts this share of the one before, so that many weak ones make no fact. */
const FURTHER_SHARE = 0.5;

/** A sentence is read at a glance up to this length, and loses a tenth for each hundred more. */
const GLANCE_LENGTH = 140;
const COST_PER_CHARACTER = 0.001;

/** How well a sentence says why its subject matters, or how much it surprises. */
export function scoreOf(sentence: Spaced, role: Role, cues: Record<string, Cue>): number {
  if (ROLE_SHARES[role] === 0) return 0;

  const weightsOf = (sign: number): number[] =>
    Object.values(cues)
      .filter(({ weight, matches }) => Math.sign(weight) === sign && matches(sentence))
      .map(({ weight }) => weight);

  const telling = weightsOf(1)
    .sort((a, b) => b - a)
    .reduce((sum, weight, at) => sum + weight * FURTHER_SHARE ** at, 0);
  if (telling === 0) return 0;

  const dull = weightsOf(-1).reduce((sum, weight) => sum + weight, 0);
  const length = Math.max(0, sentence.length - GLANCE_LENGTH) * COST_PER_CHARACTER;
  return Math.max(0, telling * ROLE_SHARES[role] * (1 - length) + dull);
}
