import type { Candidate, Card } from '@learning-feed/core/model/card';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStores } from '../../../ui/storesContext';

/** More than are shown, since some are unfit and the feed can use the rest. */
const FETCHED = 10;

/** Articles like this one. Nothing is fetched until one of its callers says that they are `wanted`. */
export function useRelated({ id, lang, title }: Card, wanted = false): UseQueryResult<Candidate[]> {
  const { wikipedia } = useStores();

  return useQuery({
    queryKey: ['related', id],
    async queryFn() {
      const similar = await wikipedia.similar(lang, title, FETCHED, { urgent: true });
      return similar.filter(({ card }) => card.id !== id);
    },
    enabled: wanted,
    staleTime: Infinity,
  });
}
