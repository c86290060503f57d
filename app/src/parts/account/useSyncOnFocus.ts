import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../../ui/storesContext';

/** For a screen that shows synced rows: another device may have changed them while the app was open. */
export function useSyncOnFocus(): void {
  const { account } = useStores();

  useFocusEffect(useCallback(() => void account?.sync.getState().syncNow(), [account]));
}
