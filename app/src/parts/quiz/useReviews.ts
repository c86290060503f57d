import type { Review } from '@learning-feed/core/review/review';
import { useStores } from '../../ui/storesContext';
import { useWhileFocused } from '../../ui/useWhileFocused';

export function useReviews(): readonly Review[] {
  const { review } = useStores();

  return useWhileFocused(review.subscribe, review.getState().reviews);
}
