import * as v from 'valibot';
import type { Card } from '../model/card';
import { between, clamp } from '../model/numbers';
import { TOPICS } from '../model/topic';
import { rounded, takenBack, type Shift } from './amounts';
import {
  scaledTallies,
  studyAppealOf,
  talliesAfterDismissal,
  talliesAfterRead,
  talliesSchema,
} from './studies';
import { MAX_WORD_LENGTH, plainerWord, traitsOf, type Trait } from './traits';

/*
 * A card's forecast is the sum of its traits' likings. When the reader reacts, the gap between the
 * reaction and the forecast is shared among the traits in proportion to the doubt about each (a
 * Kalman filter without covariances). So a dull asteroid counts against "asteroid", not against a
 * topic that has pleased twenty times.
 */

const LOOKS = { skip: -0.5, glance: 0, dwell: 0.7 };
const REACTIONS = { ...LOOKS, open: 1.4, save: 2, share: 2, dismiss: -4 };

export type Look = keyof typeof LOOKS;
type Rated = keyof typeof REACTIONS;
/** A counted read is only tallied, since its opening has taught the likings already. */
export type Reaction = Rated | 'countedRead';

/** Variances: of a liking that was never tested, of the best known one, and of one reaction. */
const FIRST_DOUBT = { topic: 0.25, word: 0.12 };
const LEAST_DOUBT = 0.05;
const REACTION_NOISE = 0.22;

/** "Not interested" already costs the category its weight, so here it falls mostly on the words. */
const TOPIC_BLAME = 0.2;

// These count reactions.
const USUAL_MEMORY = 100;
const FADE_EVERY = 10;
const HALF_LIFE = { liking: 1500, certainty: 100, reads: 300 };

const MAX_LIKING = 4;

const KEPT_TRAITS = 350;
const MAX_TRAITS = 400;

const opinionSchema = v.object({
  word: v.nullable(v.pipe(v.string(), v.maxLength(MAX_WORD_LENGTH))),
  /** Where the trait was last met, and so where more of it may be found. */
  topic: v.nullable(v.picklist(TOPICS)),
  /** The page of the only card on which a word was met. Absent once there is a second. */
  onlyOn: v.optional(v.number()),
  /** How much better than usual the reader takes to cards with this trait. */
  liking: between(-MAX_LIKING, MAX_LIKING),
  doubt: between(LEAST_DOUBT, 1),
});

export const tasteSchema = v.object({
  sinceFade: between(0, FADE_EVERY),
  looks: between(0, USUAL_MEMORY),
  /** The reader's average look, so that one who skips everything dislikes nothing. */
  usual: between(LOOKS.skip, LOOKS.dwell),
  opinions: v.pipe(
    v.record(v.pipe(v.string(), v.maxLength(MAX_WORD_LENGTH)), opinionSchema),
    v.maxEntries(MAX_TRAITS),
  ),
  tallies: v.optional(talliesSchema, []),
});

export type Opinion = v.InferOutput<typeof opinionSchema>;
export type Taste = v.InferOutput<typeof tasteSchema>;

export const NO_TASTE: Taste = { sinceFade: 0, looks: 0, usual: 0, opinions: {}, tallies: [] };

const leftAfterFade = (halfLife: number): number => 0.5 ** (FADE_EVERY / halfLife);
const firstDoubt = (word: string | null): number => FIRST_DOUBT[word === null ? 'topic' : 'word'];

export function opinionOf(taste: Taste, { key, word }: Trait): Opinion {
  return taste.opinions[key] ?? { word, topic: null, liking: 0, doubt: firstDoubt(word) };
}

function forecastOf(taste: Taste, card: Card): number {
  return traitsOf(card).reduce((sum, { key }) => sum + (taste.opinions[key]?.liking ?? 0), 0);
}

export function appealOf(taste: Taste, card: Card): number {
  return forecastOf(taste, card) + studyAppealOf(taste.tallies, card);
}

/** Likings wane and doubts return; of the words, only the strongest are kept. */
function faded(opinions: Taste['opinions']): Taste['opinions'] {
  const strength = ({ word, liking }: Opinion): number =>
    word === null ? MAX_LIKING : Math.abs(liking);

  const wane = (value: number, rest: number, halfLife: number): number =>
    rounded(rest + (value - rest) * leftAfterFade(halfLife));

  const fade = (opinion: Opinion): Opinion => ({
    ...opinion,
    liking: wane(opinion.liking, 0, HALF_LIFE.liking),
    doubt: wane(opinion.doubt, firstDoubt(opinion.word), HALF_LIFE.certainty),
  });

  return Object.fromEntries(
    Object.entries(opinions)
      .sort((a, b) => strength(b[1]) - strength(a[1]))
      .slice(0, KEPT_TRAITS)
      .map(([key, opinion]) => [key, fade(opinion)]),
  );
}

function withLook(taste: Taste, look: number): Taste {
  const looks = Math.min(USUAL_MEMORY, taste.looks + 1);
  return { ...taste, looks, usual: rounded(taste.usual + (look - taste.usual) / looks) };
}

function revisedOpinions(taste: Taste, card: Card, reaction: Rated): Taste['opinions'] {
  const unusual = REACTIONS[reaction] - taste.usual;
  const miss = unusual - forecastOf(taste, card);
  // A card that fared no better than usual must not teach a liking, however low the forecast was.
  const gap = unusual > 0 ? miss : Math.min(0, miss);

  const blameOf = ({ word, doubt }: Opinion): number =>
    reaction === 'dismiss' && word === null ? TOPIC_BLAME * doubt : doubt;

  const traits = traitsOf(card);
  const allBlame = traits.reduce((sum, trait) => sum + blameOf(opinionOf(taste, trait)), 0);
  const opinions = { ...taste.opinions };

  for (const trait of traits) {
    const held = opinionOf(taste, trait);
    const share = blameOf(held) / (allBlame + REACTION_NOISE);

    const isLone = !(trait.key in opinions) || held.onlyOn === card.pageId;
    opinions[trait.key] = {
      ...(trait.word !== null && isLone && { onlyOn: card.pageId }),
      word: held.word && trait.word && plainerWord(held.word, trait.word),
      topic: card.topic ?? held.topic,
      liking: rounded(clamp(held.liking + share * gap, -MAX_LIKING, MAX_LIKING)),
      doubt: rounded(Math.max(LEAST_DOUBT, held.doubt * (1 - share))),
    };
  }
  return opinions;
}

export function learn(before: Taste, card: Card, reaction: Reaction): Taste {
  if (reaction === 'countedRead')
    return { ...before, tallies: talliesAfterRead(before.tallies, card) };

  const taste = reaction in LOOKS ? withLook(before, REACTIONS[reaction]) : before;
  const opinions = revisedOpinions(taste, card, reaction);
  const tallies =
    reaction === 'dismiss' ? talliesAfterDismissal(taste.tallies, card) : taste.tallies;
  const sinceFade = taste.sinceFade + 1;

  if (sinceFade < FADE_EVERY && Object.keys(opinions).length <= MAX_TRAITS) {
    return { ...taste, sinceFade, opinions, tallies };
  }
  return {
    ...taste,
    sinceFade: 0,
    opinions: faded(opinions),
    tallies: scaledTallies(tallies, () => leftAfterFade(HALF_LIFE.reads)),
  };
}

export function takeBackLiking(taste: Taste, shift: Shift & { key: string; doubt: number }): Taste {
  const held = taste.opinions[shift.key];
  if (!held) return taste;

  const liking = clamp(takenBack(held.liking, shift, 0), -MAX_LIKING, MAX_LIKING);
  const doubt = rounded(clamp(held.doubt + shift.doubt, LEAST_DOUBT, firstDoubt(held.word)));
  return { ...taste, opinions: { ...taste.opinions, [shift.key]: { ...held, liking, doubt } } };
}

export function forget(taste: Taste, key: string): Taste {
  const { [key]: forgotten, ...opinions } = taste.opinions;
  return { ...taste, opinions, tallies: taste.tallies.filter((tally) => tally.key !== key) };
}
