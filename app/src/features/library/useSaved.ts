import type { Card } from '@learning-feed/core/model/card';
import { useSyncExternalStore } from 'react';
import { useStores } from '../../shell/storesContext';

export function useSaved({ id }: Card): boolean {
  const { replica, library } = useStores();

  return useSyncExternalStore(replica.subscribe, () => library.getState().isSaved(id));
}
