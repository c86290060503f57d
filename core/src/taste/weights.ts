import * as v from 'valibot';
import { byCategory, CATEGORIES, type Category } from '../model/category';
import { between, clamp } from '../model/numbers';
import { rounded, takenBack, type Shift } from './amounts';

const LEAST = 0.05;
const MOST = 1;
const CHOSEN = 0.6;
const NOT_CHOSEN = 0.15;
/** At this rate an unchosen category holds its start by pleasing as much as the others do. */
const GIVE_WAY = 0.6;
/** More than one card can move a weight. */
const FAR = 0.24;

export const weightsSchema = v.object(byCategory(() => between(LEAST, MOST)));

export type Weights = Record<Category, number>;

export function startingWeights(interests: readonly Category[]): Weights {
  return byCategory((category) => (interests.includes(category) ? CHOSEN : NOT_CHOSEN));
}

export function moveWeight(weights: Weights, category: Category, step: number): Weights {
  return { ...weights, [category]: clamp(rounded(weights[category] + step), LEAST, MOST) };
}

export function takeBackStep(weights: Weights, step: Shift & { category: Category }): Weights {
  const weight = takenBack(weights[step.category], step, NOT_CHOSEN);
  return { ...weights, [step.category]: clamp(weight, LEAST, MOST) };
}

/**
 * Steps mostly go up, so alone they would carry every weight to 1. With each rise, the categories
 * that are not spared lose a little of what they have gained; only one that pleases more stays up.
 */
export function giveWay(weights: Weights, step: number, spared: readonly Category[]): Weights {
  return byCategory((category) => {
    const weight = weights[category];
    if (weight <= NOT_CHOSEN || spared.includes(category)) return weight;
    return Math.max(NOT_CHOSEN, rounded(weight * (1 - GIVE_WAY * step)));
  });
}

/** A new interest rises to the starting weight and a dropped one falls; the rest stay as learned. */
export function followInterests(
  weights: Weights,
  before: readonly Category[],
  after: readonly Category[],
): Weights {
  return byCategory((category) => {
    const weight = weights[category];
    if (before.includes(category) === after.includes(category)) return weight;
    return after.includes(category) ? Math.max(weight, CHOSEN) : Math.min(weight, NOT_CHOSEN);
  });
}

/** Whether a batch planned by the earlier weights has ceased to be the reader's mix. */
export function haveMovedFar(before: Weights, after: Weights): boolean {
  return CATEGORIES.some((category) => Math.abs(after[category] - before[category]) > FAR);
}
