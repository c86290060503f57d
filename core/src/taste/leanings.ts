import * as v from 'valibot';
import type { Card } from '../model/card';
import { TOPICS } from '../model/topic';
import { studiesOf, studiesOn, type Tallies } from './studies';
import type { Opinion, Taste } from './taste';
import { traitsOf, type Trait } from './traits';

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

function leaningTo({ key, word }: Trait, liking: number): Leaning[] {
  if (word !== null) return [{ kind: 'word', word, key, liking }];

  const topic = TOPICS.find((known) => known === key);
  return topic ? [{ kind: 'topic', topic, key, liking }] : [];
}

/** The strongest first. A study is as strong as its reads, so it goes before any liking. */
function leaningsAmong(taste: Taste, studies: Tallies, keys: readonly string[]): Leaning[] {
  const felt = keys.flatMap((key) => {
    const opinion = taste.opinions[key];
    // One card cannot show which of its words the reader meant.
    if (!opinion || opinion.onlyOn !== undefined || !isSure(opinion)) return [];
    if (studies.some((study) => study.key === key)) return [];
    return leaningTo({ key, word: opinion.word }, opinion.liking);
  });

  return [...studies.flatMap((study) => leaningTo(study, study.reads)), ...felt].sort(
    (a, b) => Math.abs(b.liking) - Math.abs(a.liking),
  );
}

export function leaningsOn(taste: Taste, card: Card): Leaning[] {
  const keys = traitsOf(card).map(({ key }) => key);
  return leaningsAmong(taste, studiesOn(taste.tallies, card), keys);
}

/** All that has been learned for sure, the strongest first. */
export function leaningsOf(taste: Taste): { likes: Leaning[]; dislikes: Leaning[] } {
  const leanings = leaningsAmong(taste, studiesOf(taste.tallies), Object.keys(taste.opinions));

  return {
    likes: leanings.filter(({ liking }) => liking > 0),
    dislikes: leanings.filter(({ liking }) => liking < 0),
  };
}
