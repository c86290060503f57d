import type { DayPlan } from '@learning-feed/core/review/due';
import { useStores } from '../../ui/storesContext';
import { useWhileFocused } from '../../ui/useWhileFocused';

export function useDayPlan(): DayPlan {
  const { review } = useStores();

  return useWhileFocused(review.subscribe, review.getState().plan);
}
