import { isLearned, isUnderWay, type Review } from '@learning-feed/core/review/review';
import { beyondWaiting, QUIZZED_SYNCED, WAITING_KEPT } from '@learning-feed/core/review/waiting';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';

/** The reviews that have not ended: rows that sync, and the reads that wait on this device. */
export interface ReviewList {
  get(id: string): Review | undefined;
  all(): Review[];
  /** Those of ended reviews too. It reads no review. */
  ids(): string[];
  /** Ends one that is learned. Writes are false when they fail. */
  keep(review: Review): boolean;
  end(review: Review): boolean;
  /** Does nothing unless the review has ended. */
  noteAfterEnd(id: string, wasRight: boolean): void;
  /** Takes those of the reads that have no row, not even one that has ended. */
  addWaiting(reviews: readonly Review[]): boolean;
  /** Lets go of waiting reads that have got a row, and of those beyond the limit. */
  tidy(): void;
}

interface Needs {
  storage: Storage;
  replica: Replica;
}

export function createReviewList({ storage, replica }: Needs): ReviewList {
  const waiting = storage.backedUp('waitingReviews');
  const hasRow = (id: string): boolean => replica.get('review', id) !== undefined;

  function end({ id, askedOn, timesAsked, rights, wasRight, dropped }: Review): boolean {
    return replica.edit({
      kind: 'review',
      ended: true,
      id,
      askedOn,
      timesAsked,
      rights,
      wasRight,
      dropped,
    });
  }

  /** A quiz's answer syncs too, so that devices agree on what is remembered and on what was asked. */
  function syncs(review: Review): boolean {
    if (isUnderWay(review) || hasRow(review.id)) return true;

    const quizzed = replica.list('review').filter((row) => !row.ended && !isUnderWay(row));
    return quizzed.length < QUIZZED_SYNCED;
  }

  function tidy(): void {
    waiting.ids().filter(hasRow).forEach(waiting.remove);
    if (waiting.ids().length <= WAITING_KEPT) return;

    for (const { id } of beyondWaiting(waiting.readAll())) waiting.remove(id);
  }

  return {
    end,
    tidy,
    ids: () => [...replica.ids('review'), ...waiting.ids()],

    get(id) {
      const row = replica.get('review', id);
      if (!row) return waiting.read(id);
      return row.ended ? undefined : row;
    },

    all: () => [
      ...replica.list('review').filter((row) => !row.ended),
      ...waiting.readAll().filter(({ id }) => !hasRow(id)),
    ],

    keep(review) {
      if (isLearned(review)) return end(review);

      return syncs(review)
        ? replica.edit({ ...review, kind: 'review', ended: false })
        : waiting.write(review.id, review);
    },

    noteAfterEnd(id, wasRight) {
      const row = replica.get('review', id);
      if (row?.ended && row.wasRight !== wasRight) replica.edit({ ...row, wasRight });
    },

    addWaiting(reviews) {
      const added = reviews.filter(({ id }) => !hasRow(id));
      return (
        added.length === 0 || waiting.mergeBackup(added.map((value) => ({ id: value.id, value })))
      );
    },
  };
}
