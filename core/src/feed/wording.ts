import { factOf, lineOf } from '../fact/fact';
import type { Card } from '../model/card';
import type { Reason } from './reason';

/** What a card says besides its title, in the feed and as a shared image. */
export interface Wording {
  /** What the reader stops for: an event, a "Did you know" line, a fact or the first sentence. */
  line: string;
  /** Null when the line is itself the first sentence. */
  hook: string | null;
}

export function wordingOf(card: Card, reason: Reason | null): Wording {
  if (reason && 'text' in reason) return { line: reason.text, hook: card.hook };
  return { line: lineOf(card), hook: factOf(card) === null ? null : card.hook };
}

/** A passage may itself be the first sentence, so the short description stands in for the hook. */
export function quoteWording({ description }: Card, passage: string): Wording {
  return { line: `“${passage}”`, hook: description ?? '' };
}
