import { lastDays, streakOf, totalXp, type Streak } from '@learning-feed/core/progress/history';
import type { DayRow } from '@learning-feed/core/sync/rows';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../ui/storesContext';
import { useWhileFocused } from '../../ui/useWhileFocused';

interface History {
  streak: Streak;
  xp: number;
  fortnight: DayRow[];
}

/** Reads every day there has been, so the feed's first card must not wait for it. */
export function useHistory(): History {
  const { replica, device } = useStores();
  const today = useStore(device, (state) => state.today);
  const days = useWhileFocused(replica.subscribe, () => replica.list('day'));

  return useMemo(
    () => ({ streak: streakOf(days, today), xp: totalXp(days), fortnight: lastDays(days, today) }),
    [days, today],
  );
}
