import * as v from 'valibot';
import { between, wholeNumber } from '../model/numbers';

const positionSchema = v.object({ block: wholeNumber(0), share: between(0, 1) });

/** A point in one copy of an article: a block's index, and how far down that block, from 0 to 1. */
export type Position = v.InferOutput<typeof positionSchema>;

/** Of some words. 0 stands for none. */
const hash = wholeNumber(0);

/** What tells a block again in another copy, which may have been edited. */
const landmarksSchema = v.object({
  opening: hash,
  ending: hash,
  /** The openings of its neighbours. */
  before: hash,
  after: hash,
  /** Its heading, and how many blocks below that it stands. */
  section: hash,
  offset: wholeNumber(0),
  /** The share of the body above it. */
  progress: between(0, 1),
});

export type Landmarks = v.InferOutput<typeof landmarksSchema>;

/** A position that can be stored. One from version 1 of the device's records has no landmarks. */
export const lineSchema = v.object({
  ...positionSchema.entries,
  landmarks: v.nullable(landmarksSchema),
});

export type Line = v.InferOutput<typeof lineSchema>;
