import type { Stressed } from './stress';

/** More would keep the reader from the subject itself. */
const MOST_BASICS = 3;

const STAGE_OF: Partial<Record<Stressed['section']['role'], number>> = { seeAlso: 2, outcome: 3 };

/**
 * Puts steps, given the most stressed first, in a teacher's order: what one needs to know, the
 * parts as the article has them, and what came of it.
 */
export function inTeachingOrder<Step extends Stressed>(steps: readonly Step[]): Step[] {
  const basics = steps.filter(({ isBasic }) => isBasic).slice(0, MOST_BASICS);
  const stageOf = (step: Step): number =>
    basics.includes(step) ? 0 : (STAGE_OF[step.section.role] ?? 1);

  return [...steps].sort(
    (a, b) => stageOf(a) - stageOf(b) || a.section.index - b.section.index || a.place - b.place,
  );
}
