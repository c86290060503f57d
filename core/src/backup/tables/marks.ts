import * as v from 'valibot';
import { wholeNumber } from '../../model/numbers';
import type { BackedUp } from '../backedUp';

export const IDS_PER_ROW = 128;

/** Rows of the articles that were seen, read or reacted to: ids between spaces, the newest first. */
export const seen: BackedUp<string> = {
  schema: v.string(),
  merge: (held, imported) =>
    [...new Set(`${held} ${imported}`.trim().split(' '))].slice(0, IDS_PER_ROW).join(' '),
};

/** How often the reader has gone round each language and category again. */
export const feedRounds: BackedUp<number> = { schema: wholeNumber(0), merge: Math.max };
