import * as v from 'valibot';
import { CATEGORIES } from './category';
import { LANGUAGES } from './language';

export const MIN_INTERESTS = 3;
export const MAX_INTERESTS = 5;
export const THEMES = ['light', 'dark', 'system'] as const;
export const TEXT_SIZES = [1, 2, 3, 4, 5] as const;

type TextSize = (typeof TEXT_SIZES)[number];

/** Body text runs from 14 to 22 points. */
export function textPoints(size: TextSize): number {
  return 12 + 2 * size;
}

export const settingsSchema = v.pipe(
  v.object({
    language: v.picklist(LANGUAGES),
    theme: v.picklist(THEMES),
    textSize: v.picklist(TEXT_SIZES),
    interests: v.pipe(
      v.array(v.picklist(CATEGORIES)),
      v.maxLength(MAX_INTERESTS),
      v.check((interests) => new Set(interests).size === interests.length),
    ),
    onboarded: v.boolean(),
    /** Keeps review's questions out of the feed. */
    hideQuestions: v.optional(v.boolean()),
  }),
  v.check(({ onboarded, interests }) => !onboarded || interests.length >= MIN_INTERESTS),
);

export type Settings = v.InferOutput<typeof settingsSchema>;
