import { localDate } from '@learning-feed/core/model/calendar';
import { hasText } from '@learning-feed/core/quiz/question';
import { isOfPassage, type Review } from '@learning-feed/core/review/review';
import { enrol } from '@learning-feed/core/review/schedule';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { RememberedArticles } from './rememberedArticles';
import type { ReviewList } from './reviewList';

interface Needs {
  services: Pick<Services, 'clock'>;
  storage: Storage;
  replica: Replica;
  list: ReviewList;
  remembered: RememberedArticles;
  onChange(): void;
}

/** Takes in counted reads and answers, whether they were made here, synced or imported. */
export function watchArrivals(needs: Needs): void {
  const { storage, replica, list, remembered, onChange } = needs;
  const { clock } = needs.services;

  function newReviewOf(id: string): Review[] {
    const read = replica.get('recent', id);
    if (!read || read.deleted || !read.counted || !hasText(read.card) || list.get(id)) return [];

    // Another device's clock may have been ahead.
    const readAt = Math.min(read.readAt, clock.now());
    return [enrol(read.card, localDate(readAt, clock.utcOffset()))];
  }

  function takeAnswer(id: string): void {
    const row = replica.get('review', id);
    if (!row || row.wasRight === null || isOfPassage(id)) return;

    const read = replica.get('recent', id);
    const readCard = read?.deleted === false ? read.card : undefined;
    remembered.noteAnswer((row.ended ? readCard : row.card) ?? id, row.wasRight, row.stamp);
  }

  replica.subscribe(({ kind, ids, source }) => {
    if (kind === 'recent') list.addWaiting(ids.flatMap(newReviewOf));
    if (kind !== 'review') return;

    if (source !== 'edit') ids.forEach(takeAnswer);
    list.tidy();
    onChange();
  });

  storage.backedUp('waitingReviews').onImport(() => {
    list.tidy();
    onChange();
  });

  // A file may remember what has been missed since.
  storage.backedUp('remembered').onImport(() => {
    for (const { card, passage, wasRight } of list.all()) {
      if (passage === null && wasRight === false) remembered.noteAnswer(card, false, clock.now());
    }
    onChange();
  });
}
