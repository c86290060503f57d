import * as v from 'valibot';
import { TOPICS } from '../model/topic';
import type { Opinion, Taste } from './taste';

export const subjectSchema = v.variant('kind', [
  v.object({ kind: v.literal('topic'), topic: v.picklist(TOPICS) }),
  v.object({ kind: v.literal('word'), word: v.string() }),
]);

export type Subject = v.InferOutput<typeof subjectSchema>;

/** A like or dislike that is sure enough to tell the reader. `key` is what `forget` takes. */
export type Leaning = Subject & { key: string; liking: number };

/** A liking counts once it is further from indifference than its standard deviation and this. */
const MARGIN = 0.16;

export function isSure({ liking, doubt }: Opinion): boolean {
  return Math.abs(liking) >= MARGIN + Math.sqrt(doubt);
}

export function leaningOf(taste: Taste, key: string): Leaning | null {
  const opinion = taste.opinions[key];
  // One card cannot show which of its words the reader meant.
  if (!opinion || opinion.onlyOn !== undefined || !isSure(opinion)) return null;

  const { word, liking } = opinion;
  if (word !== null) return { kind: 'word', word, key, liking };

  const topic = TOPICS.find((known) => known === key);
  return topic ? { kind: 'topic', topic, key, liking } : null;
}

/** All that has been learned for sure, the strongest first. */
export function leaningsOf(taste: Taste): { likes: Leaning[]; dislikes: Leaning[] } {
  const leanings = Object.keys(taste.opinions)
    .flatMap((key) => leaningOf(taste, key) ?? [])
    .sort((a, b) => Math.abs(b.liking) - Math.abs(a.liking));

  return {
    likes: leanings.filter(({ liking }) => liking > 0),
    dislikes: leanings.filter(({ liking }) => liking < 0),
  };
}
