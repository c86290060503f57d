import type { Review } from '@learning-feed/core/review/review';
import { useStores } from '../../shell/storesContext';
import { useWhileFocused } from '../../shell/useWhileFocused';

export function useReviews(): readonly Review[] {
  const { review } = useStores();

  return useWhileFocused(review.subscribe, review.getState().reviews);
}
