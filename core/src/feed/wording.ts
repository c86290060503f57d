import * as v from 'valibot';
import { factOf, lineOf } from '../fact/fact';
import type { Card } from '../model/card';

export const wordingSchema = v.object({
  /** What the reader stops for: an event, a "Did you know" line, a fact or the first sentence. */
  line: v.string(),
  /** Null when the line is itself the first sentence. */
  hook: v.nullable(v.string()),
});

/** What a card says besides its title, in the feed and as a shared image. */
export type Wording = v.InferOutput<typeof wordingSchema>;

/** `own` is what the card says without a reason, if that was kept: choosing it again is slow. */
export function wordingOf(
  card: Card,
  reason: { kind: string; text?: string } | null,
  own?: Wording,
): Wording {
  if (reason?.text !== undefined) return { line: reason.text, hook: card.hook };
  return own ?? { line: lineOf(card), hook: factOf(card) === null ? null : card.hook };
}

/** A passage may itself be the first sentence, so the short description stands in for the hook. */
export function quoteWording({ description }: Card, passage: string): Wording {
  return { line: `“${passage}”`, hook: description ?? '' };
}
