import * as v from 'valibot';
import type { Card } from '../model/card';
import { memoized } from '../model/memoized';
import { between, sum } from '../model/numbers';
import { MAX_WORD_LENGTH, namesOf, plainerWord, traitsOf, type Trait } from './traits';

/*
 * A study is a topic, word or name that keeps coming up in the articles read. It is tallied apart
 * from the likings, which a run of ordinary looks wears down: swiping on undoes no hour of reading.
 */

/** What is left of each tally after another read. A study takes about one read in six to last. */
const LEFT_AFTER_READ = 0.95;
const LEFT_AFTER_DISMISSAL = 0.5;
/** Four reads close together. */
const STUDIED_FROM = 3.5;
const MOST_TALLIES = 100;

/** In the units of liking. A word or a name says more than a topic does. */
const APPEAL = { topic: 0.3, word: 0.9, most: 1.5 };

const shortText = v.pipe(v.string(), v.maxLength(MAX_WORD_LENGTH));

/** The highest first. */
export const talliesSchema = v.pipe(
  v.array(v.object({ key: shortText, word: v.nullable(shortText), reads: between(0, 100) })),
  v.maxLength(MOST_TALLIES),
);

export type Tallies = v.InferOutput<typeof talliesSchema>;
type Tally = Tallies[number];

const subjectsOf = memoized(
  (card: Card): ReadonlyMap<string, Trait> =>
    new Map([...namesOf(card), ...traitsOf(card)].map((trait) => [trait.key, trait])),
);

function ranked(tallies: Tallies): Tallies {
  return tallies
    .map((tally) => ({ ...tally, reads: Math.floor(tally.reads * 100) / 100 }))
    .filter(({ reads }) => reads > 0)
    .sort((a, b) => b.reads - a.reads)
    .slice(0, MOST_TALLIES);
}

export function scaledTallies(tallies: Tallies, left: (tally: Tally) => number): Tallies {
  return ranked(tallies.map((tally) => ({ ...tally, reads: tally.reads * left(tally) })));
}

export function talliesAfterRead(tallies: Tallies, card: Card): Tallies {
  const older = scaledTallies(tallies, () => LEFT_AFTER_READ);
  const byKey = new Map(older.map((tally) => [tally.key, tally]));

  for (const { key, word } of subjectsOf(card).values()) {
    const held = byKey.get(key) ?? { word, reads: 0 };
    const plainer = held.word && word && plainerWord(held.word, word);
    byKey.set(key, { key, word: plainer, reads: held.reads + 1 });
  }
  return ranked([...byKey.values()]);
}

export function talliesAfterDismissal(tallies: Tallies, card: Card): Tallies {
  return scaledTallies(tallies, ({ key }) =>
    subjectsOf(card).has(key) ? LEFT_AFTER_DISMISSAL : 1,
  );
}

export const studiesOf = memoized((tallies: Tallies) =>
  tallies.filter(({ reads }) => reads >= STUDIED_FROM),
);

export function studiesOn(tallies: Tallies, card: Card): Tallies {
  // Every draw asks this of every pooled card, and few hold the word at all.
  return studiesOf(tallies).filter(
    ({ key, word }) =>
      traitsOf(card).some((trait) => trait.key === key) ||
      (word !== null && card.lead.includes(word) && subjectsOf(card).has(key)),
  );
}

export function studyAppealOf(tallies: Tallies, card: Card): number {
  if (studiesOf(tallies).length === 0) return 0;

  const appeals = studiesOn(tallies, card).map(({ word }) => (word ? APPEAL.word : APPEAL.topic));
  return Math.min(APPEAL.most, sum(appeals));
}
