import * as v from 'valibot';
import { CATEGORIES, type Category } from '../model/category';
import { sum } from '../model/numbers';
import type { Random } from '../model/random';
import type { Weights } from '../taste/weights';

export const BATCH_SIZE = 10;
const SURPRISES = 2;

export const slotSchema = v.object({
  category: v.picklist(CATEGORIES),
  surprise: v.boolean(),
  /** This surprise is a "Did you know" card, if there is one. */
  didYouKnow: v.optional(v.literal(true)),
});

/** A place in a batch, before a card is chosen for it. */
export type Slot = v.InferOutput<typeof slotSchema>;

/** A surprise gives every category the same chance; any other slot, weight ÷ sum of weights. */
export function drawCategory(
  categories: readonly Category[],
  surprise: boolean,
  weights: Weights,
  random: Random,
): Category | undefined {
  const chance = (category: Category): number => (surprise ? 1 : weights[category]);

  let mark = random() * sum(categories.map(chance));
  return categories.find((category) => (mark -= chance(category)) < 0) ?? categories.at(-1);
}

export function planBatch(weights: Weights, filter: Category | null, random: Random): Slot[] {
  const surprises = new Array<boolean>(BATCH_SIZE).fill(false);
  if (filter) return surprises.map((surprise) => ({ category: filter, surprise }));

  // One surprise falls in each half, and never at its start, so a feed opens on what was asked for.
  const part = BATCH_SIZE / SURPRISES;
  for (let start = 0; start < BATCH_SIZE; start += part) {
    surprises[start + 1 + Math.floor(random() * (part - 1))] = true;
  }

  return surprises.flatMap((surprise, place) => {
    const category = drawCategory(CATEGORIES, surprise, weights, random);
    if (!category) return [];
    return { category, surprise, ...(surprise && place < part && { didYouKnow: true as const }) };
  });
}
