import type { Cues, Role } from '../language/factRules';
import { memoized } from '../model/memoized';
import type { Spaced } from '../text/phrases';

/** The score of a sentence without a cue: about one in thirty is telling. */
export const PLAIN_SCORE = -3.4;

/** What it costs that a sentence is about something other than the subject. */
const ROLE_COSTS: Partial<Record<Role, number>> = {
  topic: 0,
  implied: 0.2,
  owner: 0.5,
  mention: 1.1,
};

/** Each further cue counts this share of the one before, so that many weak ones make no fact. */
const FURTHER_SHARE = 0.5;

/** A shorter sentence says little, and a longer one is not read at a glance. */
const LENGTH = { least: 60, most: 140 };
const LOSS_PER_CHARACTER = { short: 0.004, long: 0.001 };

const sortedCues = memoized((cues: Cues) => {
  const all = Object.values(cues).sort((a, b) => b.weight - a.weight);
  return {
    telling: all.filter(({ weight }) => weight > 0),
    dull: all.filter(({ weight }) => weight < 0),
  };
});

/** The log odds that a reader finds that a sentence says why its subject matters, or surprises. */
export function scoreOf(sentence: Spaced, role: Role, cues: Cues): number {
  const roleCost = ROLE_COSTS[role];
  if (roleCost === undefined) return PLAIN_SCORE;

  const { telling, dull } = sortedCues(cues);
  const gain = telling
    .filter(({ matches }) => matches(sentence))
    .reduce((sum, { weight }, at) => sum + weight * FURTHER_SHARE ** at, 0);

  const loss = Math.max(
    0,
    (LENGTH.least - sentence.length) * LOSS_PER_CHARACTER.short,
    (sentence.length - LENGTH.most) * LOSS_PER_CHARACTER.long,
  );
  const left = dull.reduce(
    (sum, { weight, matches }) => (sum > 0 && matches(sentence) ? sum + weight : sum),
    gain * (1 - loss) - roleCost,
  );
  return PLAIN_SCORE + Math.max(0, left);
}
