import * as v from 'valibot';
import type { Card } from '../model/card';
import { MAX_WORD_LENGTH, MAX_WORDS, plainerWord, traitsOf, type Trait } from './traits';

/*
 * A card's appeal is the sum of its traits' likings. When the reader reacts, the gap between the
 * reaction and that forecast is shared among the traits in proportion to the doubt about each (a
 * Kalman filter without covariances). So a dull asteroid counts against "asteroid", not against a
 * topic that has pleased twenty times.
 */

export const REACTIONS = {
  dismiss: -4,
  skip: -0.5,
  glance: 0,
  dwell: 0.7,
  open: 1.2,
  save: 1.6,
  share: 1.6,
} as const;

export type Reaction = keyof typeof REACTIONS;

/** Variances: of a liking that was never tested, of the best known one, and of one reaction. */
const FIRST_DOUBT = { topic: 0.25, word: 0.12 };
const LEAST_DOUBT = 0.04;
const REACTION_NOISE = 0.3;

const USUAL_MEMORY = 40;
const FADE_EVERY = 10;
const HALF_LIFE = 1500;
const FADE = 0.5 ** (FADE_EVERY / HALF_LIFE);
const MAX_LIKING = 4;

const KEPT_TRAITS = 350;
export const MAX_TRAITS = KEPT_TRAITS + FADE_EVERY * (MAX_WORDS + 1);

const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

const opinionSchema = v.object({
  word: v.nullable(v.pipe(v.string(), v.maxLength(MAX_WORD_LENGTH))),
  /** How much better than usual the reader takes to cards with this trait. */
  liking: between(-MAX_LIKING, MAX_LIKING),
  doubt: between(LEAST_DOUBT, 1),
});

export const tasteSchema = v.object({
  reactions: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  /** The reader's average reaction, so that one who skips everything dislikes nothing. */
  usual: between(REACTIONS.skip, REACTIONS.save),
  opinions: v.pipe(
    v.record(v.pipe(v.string(), v.maxLength(MAX_WORD_LENGTH)), opinionSchema),
    v.maxEntries(MAX_TRAITS),
  ),
});

export type Opinion = v.InferOutput<typeof opinionSchema>;
export type Taste = v.InferOutput<typeof tasteSchema>;

export const NO_TASTE: Taste = { reactions: 0, usual: REACTIONS.skip, opinions: {} };

const rounded = (value: number): number => Math.round(value * 1e4) / 1e4 || 0;
const firstDoubt = (word: string | null): number => FIRST_DOUBT[word === null ? 'topic' : 'word'];

export function opinionOf(taste: Taste, { key, word }: Trait): Opinion {
  return taste.opinions[key] ?? { word, liking: 0, doubt: firstDoubt(word) };
}

export function appealOf(taste: Taste, card: Card): number {
  return traitsOf(card).reduce((sum, { key }) => sum + (taste.opinions[key]?.liking ?? 0), 0);
}

/** Likings wane and doubts return; of the words, only the strongest are kept. */
function faded(opinions: Taste['opinions']): Taste['opinions'] {
  const strength = ({ word, liking }: Opinion): number =>
    word === null ? MAX_LIKING : Math.abs(liking);

  const fade = ({ word, liking, doubt }: Opinion): Opinion => ({
    word,
    liking: rounded(liking * FADE),
    doubt: rounded(doubt * FADE + firstDoubt(word) * (1 - FADE)),
  });

  return Object.fromEntries(
    Object.entries(opinions)
      .sort((a, b) => strength(b[1]) - strength(a[1]))
      .slice(0, KEPT_TRAITS)
      .map(([key, opinion]) => [key, fade(opinion)]),
  );
}

export function learn(taste: Taste, card: Card, reaction: Reaction): Taste {
  const traits = traitsOf(card);
  const unusual = REACTIONS[reaction] - taste.usual;
  const gap = unusual - appealOf(taste, card);
  const allDoubt = traits.reduce(
    (sum, trait) => sum + opinionOf(taste, trait).doubt,
    REACTION_NOISE,
  );
  const opinions = { ...taste.opinions };

  for (const trait of traits) {
    const { word, liking, doubt } = opinionOf(taste, trait);
    const share = doubt / allDoubt;

    opinions[trait.key] = {
      word: word && trait.word && plainerWord(word, trait.word),
      liking: rounded(Math.max(-MAX_LIKING, Math.min(MAX_LIKING, liking + share * gap))),
      doubt: rounded(Math.max(LEAST_DOUBT, doubt * (1 - share))),
    };
  }

  const reactions = taste.reactions + 1;
  return {
    reactions,
    usual:
      reaction === 'dismiss'
        ? taste.usual
        : rounded(taste.usual + unusual / Math.min(reactions + 3, USUAL_MEMORY)),
    opinions: reactions % FADE_EVERY === 0 ? faded(opinions) : opinions,
  };
}

export function forget(taste: Taste, key: string): Taste {
  const { [key]: forgotten, ...opinions } = taste.opinions;
  return { ...taste, opinions };
}
