import * as v from 'valibot';
import { CARD_LIMITS, type Card } from '../model/card';
import type { Category } from '../model/category';
import { instantSchema } from '../sync/stamp';
import { learn, NO_TASTE, tasteSchema, type Reaction } from './taste';
import { moveWeight, startingWeights, weightsSchema } from './weights';

const MAX_MUTED = 500;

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

export function afterReaction(profile: Profile, card: Card, reaction: Reaction): Profile {
  const { weights, mutedTitles, taste } = profile;
  const step = WEIGHT_STEPS[reaction];

  return {
    ...profile,
    weights: step && card.category ? moveWeight(weights, card.category, step) : weights,
    mutedTitles: reaction === 'dismiss' ? joinMuted(mutedTitles, [card.title]) : mutedTitles,
    taste: learn(taste, card, reaction),
  };
}
