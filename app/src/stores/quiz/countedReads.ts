import type { Card } from '@learning-feed/core/model/card';
import { QUIZ_LENGTH } from '@learning-feed/core/quiz/question';
import { RECENT_SHOWN, shownRecent } from '@learning-feed/core/sync/retention';
import type { Replica } from '../../storage/replica';
import type { ReviewStore } from '../review/reviewStore';

interface Needs {
  replica: Replica;
  review: ReviewStore;
}

export function reviewedArticles(review: ReviewStore): Card[] {
  return review
    .getState()
    .reviews()
    .flatMap(({ card, passage }) => (passage === null ? card : []));
}

/**
 * The recent reads that counted. Where Recent has been cleared or crowded out by glances, the
 * articles under review stand in, so that does not lock the quiz again.
 */
export function countedReads({ replica, review }: Needs): Card[] {
  const recent = shownRecent(replica.list('recent')).filter(({ counted }) => counted);

  return recent.length >= QUIZ_LENGTH
    ? recent.map(({ card }) => card)
    : reviewedArticles(review).slice(-RECENT_SHOWN);
}
