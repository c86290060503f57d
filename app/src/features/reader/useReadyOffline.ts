import { useStore } from 'zustand';
import { useStores } from '../../shell/storesContext';

/** Whether the whole text of an article is on this device. */
export function useReadyOffline(id: string): boolean {
  return useStore(useStores().articles, (state) => state.isReadyOffline(id));
}
