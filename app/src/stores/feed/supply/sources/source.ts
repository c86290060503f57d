import type { Want } from '@learning-feed/core/feed/wants';
import type { Language } from '@learning-feed/core/model/language';
import type { Ask } from '../../../../wikipedia/contentSource';
import type { FeedNeeds } from '../../feedNeeds';
import type { Intake } from '../intake';
import type { Cursors } from './cursors';

/** Fetches some cards and hands them to the intake. It rejects if Wikipedia fails. */
export type Fetch = (ask: Ask) => Promise<void>;

/**
 * Somewhere to get one language's cards from: it offers a fetch for a want, or null. Every source
 * gives up in the end, so that no reply can keep the feed asking.
 */
export type CardSource = (want: Want) => Fetch | null;

export interface SourceNeeds extends FeedNeeds {
  lang: Language;
  intake: Intake;
  cursors: Cursors;
  onDailyPicks(): void;
}

/** A reply this short holds all that its search matches, even if a few pages were unreadable. */
export const SHORT_REPLY = 15;

/** How many replies in a row may bring nothing new. */
export const MOST_BLANKS = 2;
