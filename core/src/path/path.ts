import * as v from 'valibot';
import { selfVersioned } from '../format/format';
import { articleIdSchema, CARD_LIMITS } from '../model/card';
import { LANGUAGES } from '../model/language';
import { instantSchema } from '../sync/stamp';

/** The steps of a new path, the subject included, and those that "Go deeper" adds. */
export const PATH_LENGTH = 10;
/** How many steps follow the subject in a new path. */
export const NEW_PATH = { count: PATH_LENGTH - 1, atLeast: 4 } as const;
export const PATH_LIMITS = { paths: 20, steps: 50, nearby: 20, passed: 300 } as const;

const title = v.pipe(v.string(), v.nonEmpty(), v.maxLength(CARD_LIMITS.title));

/** Its cards are stored apart, so that a launch need not read them. */
export const pathSchema = selfVersioned({
  version: 1,
  schema: v.object({
    /** The subject's. */
    id: articleIdSchema,
    lang: v.picklist(LANGUAGES),
    title,
    followedAt: instantSchema,
    steps: v.pipe(
      v.array(v.object({ id: articleIdSchema, read: v.boolean() })),
      v.nonEmpty(),
      v.maxLength(PATH_LIMITS.steps),
    ),
    /** Articles that came close to being steps. They follow the steps in the feed. */
    nearby: v.pipe(v.array(articleIdSchema), v.maxLength(PATH_LIMITS.nearby)),
    /** Titles that are not to be offered again: taken, removed, unfit or missing. */
    passed: v.pipe(v.array(title), v.maxLength(PATH_LIMITS.passed)),
  }),
});

export type Path = v.InferOutput<typeof pathSchema>;
type Step = Path['steps'][number];
type Growth = Pick<Path, 'steps' | 'nearby' | 'passed'>;

export const stepsRead = ({ steps }: Path): number => steps.filter(({ read }) => read).length;

export const isFinished = ({ steps }: Path): boolean => steps.every(({ read }) => read);

/** Counted from 1. It is 0 for an article that is no step. */
export const stepNumber = ({ steps }: Pick<Path, 'steps'>, id: string): number =>
  steps.findIndex((step) => step.id === id) + 1;

export const articleIdsOf = ({ id, steps, nearby }: Path): string[] => [
  id,
  ...steps.map((step) => step.id),
  ...nearby,
];

/** The first unread step, or the first after a given one, going round to those that were skipped. */
export function nextStep(path: Path, afterId = ''): Step | undefined {
  const from = stepNumber(path, afterId);
  return [...path.steps.slice(from), ...path.steps].find(({ id, read }) => !read && id !== afterId);
}

/** Adds what is new to the end. A step that either has read is read. */
export function grown(path: Path, more: Growth): Path {
  const isRead = (id: string): boolean => more.steps.some((step) => step.id === id && step.read);
  const steps = [
    ...path.steps.map(({ id, read }) => ({ id, read: read || isRead(id) })),
    ...more.steps.filter(({ id }) => !stepNumber(path, id)),
  ].slice(0, PATH_LIMITS.steps);
  const nearby = [...new Set([...path.nearby, ...more.nearby])];

  return {
    ...path,
    steps,
    nearby: nearby.filter((id) => !stepNumber({ steps }, id)).slice(0, PATH_LIMITS.nearby),
    passed: [...new Set([...path.passed, ...more.passed])].slice(0, PATH_LIMITS.passed),
  };
}
