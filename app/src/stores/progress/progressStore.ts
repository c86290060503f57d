import type { Card } from '@learning-feed/core/model/card';
import { countRead, emptyDay, type CountedRead } from '@learning-feed/core/progress/day';
import type { DayRow } from '@learning-feed/core/sync/rows';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import { inTurns } from '../../platform/inTurns';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import { noteRecentRead } from '../library/recentRead';
import type { ReviewStore } from '../review/reviewStore';
import { createStreak } from './streak';

export type Reward = Pick<CountedRead, 'xp' | 'reachedGoal'>;

interface ProgressState {
  /** Today's row. */
  day: DayRow;
  streak: number;
  /** Null when the read earns nothing: it has counted today, or it could not be stored. */
  countRead(card: Card): Reward | null;
}

export type ProgressStore = StoreApi<ProgressState>;

interface Needs {
  services: Services;
  device: DeviceStore;
  storage: Storage;
  replica: Replica;
  review: ReviewStore;
}

export function createProgressStore(needs: Needs): ProgressStore {
  const { services, device, replica, review } = needs;
  const streakOn = createStreak(needs);

  function todaysRow(): DayRow {
    const { today } = device.getState();
    return replica.get('day', today) ?? emptyDay(today);
  }

  const standing = (): Pick<ProgressState, 'day' | 'streak'> => ({
    day: todaysRow(),
    streak: streakOn(device.getState().today),
  });

  const store = createStore<ProgressState>(() => ({
    ...standing(),

    countRead(card) {
      const counted = countRead(todaysRow(), card);
      if (counted && !replica.edit(counted.day)) return null;

      // Review enrols every recent row that is counted, wherever it comes from.
      noteRecentRead(needs, card, { counted: true });
      if (counted?.reachedGoal) services.device.haptic('success');
      return counted && { xp: counted.xp, reachedGoal: counted.reachedGoal };
    },
  }));

  device.subscribe(({ today }, before) => {
    if (today !== before.today) store.setState(standing());
  });
  replica.subscribe(({ kind }) => {
    if (kind === 'day') store.setState(standing());
  });
  // Progress shows every day there has been, so they are read ahead, once the reviews have been.
  review.subscribe(({ loaded }, before) => {
    if (loaded === before.loaded) return;
    void inTurns(replica.ids('day'), services.clock, (date) => replica.get('day', date));
  });

  return store;
}
