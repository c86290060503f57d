import { cardSchema, type Card } from '../../model/card';
import { grown, pathSchema, stepNumber, type Path } from '../../path/path';
import type { BackedUp } from '../backedUp';

export const paths: BackedUp<Path> = {
  schema: pathSchema,
  idOf: ({ id }) => id,

  // Only a copy that went deeper brings steps, so an older one never restores a removed step.
  merge(held, imported) {
    const wentDeeper = imported.passed.some((title) => !held.passed.includes(title));
    const steps = imported.steps.filter(({ id }) => wentDeeper || stepNumber(held, id));
    return grown(held, { ...imported, steps });
  },
};

/** The cards of every path's subject, steps and nearby articles. */
export const pathCards: BackedUp<Card> = {
  schema: cardSchema,
  idOf: ({ id }) => id,
  merge: (held) => held,
};
