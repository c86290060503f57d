import type { Language } from '@learning-feed/core/model/language';
import type { PictureCredit } from '@learning-feed/core/picture/credit';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStores } from '../../ui/storesContext';

export function useCredit(lang: Language, imageUrl: string | null): UseQueryResult<PictureCredit> {
  const { wikipedia } = useStores();

  return useQuery({
    queryKey: ['credit', lang, imageUrl],
    queryFn:
      imageUrl === null
        ? skipToken
        : ({ signal }) => wikipedia.credit(lang, imageUrl, { urgent: true, signal }),
    staleTime: Infinity,
  });
}
