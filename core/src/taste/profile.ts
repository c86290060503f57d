import * as v from 'valibot';
import { CARD_LIMITS, type Card } from '../model/card';
import type { Category } from '../model/category';
import { instantSchema } from '../sync/stamp';
import { learn, NO_TASTE, tasteSchema, type Reaction } from './taste';
import { giveWay, moveWeight, startingWeights, weightsSchema, type Weights } from './weights';

const MAX_MUTED = 500;
/** For a reader's first cards, the steps are all that moves the weights. */
const FIRST_LOOKS = 50;

const WEIGHT_STEPS: Partial<Record<Reaction, number>> = {
  open: 0.05,
  dwell: 0.02,
  save: 0.08,
  share: 0.08,
  dismiss: -0.15,
};

export const profileSchema = v.object({
  weights: weightsSchema,
  /** The oldest first. */
  mutedTitles: v.pipe(
    v.array(v.pipe(v.string(), v.maxLength(CARD_LIMITS.title))),
    v.maxLength(MAX_MUTED),
  ),
  taste: tasteSchema,
  /** 0 until the first change. */
  updatedAt: instantSchema,
});

/** All that the feed knows of its reader. It leaves the device only in the reader's own backup. */
export type Profile = v.InferOutput<typeof profileSchema>;

export function startingProfile(interests: readonly Category[]): Profile {
  return { weights: startingWeights(interests), mutedTitles: [], taste: NO_TASTE, updatedAt: 0 };
}

export function joinMuted(older: readonly string[], newer: readonly string[]): string[] {
  return [...new Set([...older, ...newer].reverse())].slice(0, MAX_MUTED).reverse();
}

function weightsAfter(
  { weights, taste }: Profile,
  { category }: Card,
  reaction: Reaction,
  interests: readonly Category[],
): Weights {
  const step = WEIGHT_STEPS[reaction];
  if (!step || !category) return weights;

  const moved = moveWeight(weights, category, step);
  return step > 0 && taste.looks >= FIRST_LOOKS
    ? giveWay(moved, step, [category, ...interests])
    : moved;
}

export function afterReaction(
  profile: Profile,
  card: Card,
  reaction: Reaction,
  interests: readonly Category[],
): Profile {
  const { mutedTitles, taste } = profile;

  return {
    ...profile,
    weights: weightsAfter(profile, card, reaction, interests),
    mutedTitles: reaction === 'dismiss' ? joinMuted(mutedTitles, [card.title]) : mutedTitles,
    taste: learn(taste, card, reaction),
  };
}
