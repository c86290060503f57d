import * as v from 'valibot';
import { byCategory, type Category } from '../model/category';
import { between, clamp } from '../model/numbers';

const LEAST = 0.05;
const MOST = 1;
const CHOSEN = 0.6;
const NOT_CHOSEN = 0.15;

export const weightsSchema = v.object(byCategory(() => between(LEAST, MOST)));

export type Weights = Record<Category, number>;

export function startingWeights(interests: readonly Category[]): Weights {
  return byCategory((category) => (interests.includes(category) ? CHOSEN : NOT_CHOSEN));
}

export function moveWeight(weights: Weights, category: Category, step: number): Weights {
  const moved = Math.round((weights[category] + step) * 100) / 100;
  return { ...weights, [category]: clamp(moved, LEAST, MOST) };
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
