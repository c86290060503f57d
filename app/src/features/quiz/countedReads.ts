import type { Card } from '@learning-feed/core/model/card';
import { QUIZ_LENGTH } from '@learning-feed/core/quiz/quiz';
import { RECENT_SHOWN, shownRecent } from '@learning-feed/core/sync/retention';
import type { Stores } from '../../stores';

/**
 * The recent reads that counted. Where Recent has been cleared or crowded out by glances, the
 * articles under review stand in, so a quiz that was unlocked never locks again.
 */
export function countedReads({ replica, review }: Pick<Stores, 'replica' | 'review'>): Card[] {
  const recent = shownRecent(replica.list('recent')).filter(({ counted }) => counted);
  const reads =
    recent.length >= QUIZ_LENGTH ? recent : review.getState().reviews().slice(-RECENT_SHOWN);

  return reads.map(({ card }) => card);
}
