import type { Card } from '@learning-feed/core/model/card';
import type { FeedNeeds } from './feedNeeds';

/** The feed repeats nothing that the reader has seen, read or muted. */
export const hasMet = ({ marks, profile }: FeedNeeds, card: Card): boolean =>
  marks.has('seen', card) ||
  marks.has('read', card) ||
  profile.getState().mutedTitles.includes(card.title);
