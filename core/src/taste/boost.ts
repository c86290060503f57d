import * as v from 'valibot';
import type { Card } from '../model/card';
import { CATEGORIES } from '../model/category';
import type { Profile } from './profile';
import { opinionOf, takeBackLiking } from './taste';
import { traitsOf } from './traits';
import { takeBackStep } from './weights';

export const boostSchema = v.object({
  weights: v.array(
    v.object({ category: v.picklist(CATEGORIES), from: v.number(), to: v.number() }),
  ),
  /** Each liking before and after, and how much doubt went. */
  traits: v.array(
    v.object({ key: v.string(), from: v.number(), to: v.number(), doubt: v.number() }),
  ),
});

/** What one reaction to a card added to the profile, so that it can be taken back at any time. */
type Boost = v.InferOutput<typeof boostSchema>;

export function boostOf(card: Card, before: Profile, after: Profile): Boost {
  return {
    weights: CATEGORIES.map((category) => ({
      category,
      from: before.weights[category],
      to: after.weights[category],
    })).filter(({ from, to }) => from !== to),
    traits: traitsOf(card).map((trait) => {
      const was = opinionOf(before.taste, trait);
      const is = opinionOf(after.taste, trait);
      return { key: trait.key, from: was.liking, to: is.liking, doubt: was.doubt - is.doubt };
    }),
  };
}

export function withoutBoost(profile: Profile, { weights, traits }: Boost): Profile {
  return {
    ...profile,
    weights: weights.reduce(takeBackStep, profile.weights),
    taste: traits.reduce(takeBackLiking, profile.taste),
  };
}
