import { selfVersioned } from '../../format/format';
import { isLater, reviewSchema, type Review } from '../../review/review';
import type { BackedUp } from '../backedUp';

export const reviews: BackedUp<Review> = {
  schema: selfVersioned({ version: 1, schema: reviewSchema }),
  idOf: ({ card }) => card.id,
  merge: (held, imported) => (isLater(imported, held) ? imported : held),
};
