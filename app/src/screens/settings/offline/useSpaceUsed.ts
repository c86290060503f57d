import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { SpaceUsed } from '../../../stores/articles/space';
import { useStores } from '../../../ui/storesContext';

/** Measured whenever the screen comes into view or to rest, and again after each download. */
export function useSpaceUsed(isAtRest: boolean): SpaceUsed | undefined {
  const { articles } = useStores();
  const progress = useStore(articles, ({ bulk, coming }) => bulk?.done ?? -coming.length);

  return useQuery({
    queryKey: ['spaceUsed', progress],
    queryFn: articles.getState().spaceUsed,
    enabled: useIsFocused() && isAtRest,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  }).data;
}
