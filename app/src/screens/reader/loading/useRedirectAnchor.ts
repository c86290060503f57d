import type { Card } from '@learning-feed/core/model/card';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStores } from '../../../ui/storesContext';

/** The section that a title redirects to: null if none or unknown, undefined while Wikipedia is asked. */
export function useRedirectAnchor(
  title: string,
  card: Card | undefined,
): string | null | undefined {
  const { wikipedia } = useStores();
  const isRedirect = card !== undefined && card.title !== title;

  const { data, isLoading } = useQuery({
    queryKey: ['redirect', card?.lang, title],
    queryFn: isRedirect
      ? () => wikipedia.redirectAnchor(card.lang, title, { urgent: true })
      : skipToken,
    staleTime: Infinity,
  });

  return isLoading ? undefined : (data ?? null);
}
