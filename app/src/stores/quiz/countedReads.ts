import type { Card } from '@learning-feed/core/model/card';
import { QUIZ_LENGTH } from '@learning-feed/core/quiz/quiz';
import { RECENT_SHOWN, shownRecent } from '@learning-feed/core/sync/retention';
import type { Replica } from '../../storage/replica';
import type { ReviewStore } from '../review/reviewStore';

interface Needs {
  replica: Replica;
  review: ReviewStore;
}

/**
 * The recent reads that counted. Where Recent has been cleared or crowded out by glances, the
 * articles under review stand in, so a quiz that was unlocked never locks again.
 */
export function countedReads({ replica, review }: Needs): Card[] {
  const recent = shownRecent(replica.list('recent')).filter(({ counted }) => counted);
  const reads =
    recent.length >= QUIZ_LENGTH ? recent : review.getState().reviews().slice(-RECENT_SHOWN);

  return reads.map(({ card }) => card);
}
