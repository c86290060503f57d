import type { Want } from '@learning-feed/core/feed/wants';
import type { Language } from '@learning-feed/core/model/language';
import type { Ask } from '../../../../wikipedia/contentSource';
import type { FeedNeeds } from '../../feedNeeds';
import type { Intake } from '../intake';
import type { Cursors } from './cursors';

/** Fetches some cards and hands them to the intake. It rejects if Wikipedia fails. */
export type Fetch = (ask: Ask) => Promise<void>;

/** Somewhere to get one language's cards from: it offers a fetch for a want, or null. */
export type CardSource = (want: Want) => Fetch | null;

export interface SourceNeeds extends FeedNeeds {
  lang: Language;
  intake: Intake;
  cursors: Cursors;
  onDailyPicks(): void;
}

/** A reply this short holds all that its search matches, even if a few pages were unreadable. */
export const SHORT_REPLY = 15;

interface Tries {
  areLeft(search: string): boolean;
  note(search: string, gained: number, isLast?: boolean): void;
}

/** A source gives up a search once so many replies in a row bring nothing new, so none can keep the feed asking. */
export function createTries(most = 2): Tries {
  const failed = new Map<string, number>();

  return {
    areLeft: (search) => (failed.get(search) ?? 0) < most,
    note(search, gained, isLast) {
      failed.set(search, isLast ? most : gained > 0 ? 0 : (failed.get(search) ?? 0) + 1);
    },
  };
}
