import { reviewSchema, type Review } from '@learning-feed/core/review/review';
import type { Storage } from '../../storage/storage';

export interface ReviewTable {
  read(id: string): Review | undefined;
  write(review: Review): boolean;
  /** The same array until a review changes. The first call reads them all: keep it out of launch. */
  all(): readonly Review[];
  clear(): void;
}

export function createReviewTable(storage: Storage): ReviewTable {
  const table = storage.table('reviews', { version: 1, schema: reviewSchema });
  let loaded: Map<string, Review> | undefined;
  let list: Review[] | undefined;

  return {
    read: table.read,

    write(review) {
      if (!table.write(review.card.id, review)) return false;
      loaded?.set(review.card.id, review);
      list = undefined;
      return true;
    },

    all() {
      loaded ??= new Map(table.readAll().map((review) => [review.card.id, review]));
      return (list ??= [...loaded.values()]);
    },

    clear() {
      table.ids().forEach(table.remove);
      loaded = list = undefined;
    },
  };
}
