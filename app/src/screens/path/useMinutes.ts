import { readingMinutes } from '@learning-feed/core/article/reading';
import type { Card } from '@learning-feed/core/model/card';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { openParsed } from '../../stores/paths/openParsed';
import { useStores } from '../../ui/storesContext';

/** How long an article takes to read, once its copy is on the device. */
export function useMinutes(card: Card, wanted: boolean): number | null {
  const stores = useStores();
  const hasCopy = useStore(stores.articles, ({ isReadyOffline }) => isReadyOffline(card.id));

  const { data } = useQuery({
    queryKey: ['minutes', card.id],
    async queryFn({ signal }) {
      const article = await openParsed(stores, card, 'whole', signal);
      return article && readingMinutes(article.blocks);
    },
    enabled: useIsFocused() && wanted && hasCopy,
    staleTime: Infinity,
  });
  return data ?? null;
}
