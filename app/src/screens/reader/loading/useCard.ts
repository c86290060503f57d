import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { useQuery } from '@tanstack/react-query';
import { useStores } from '../../../ui/storesContext';
import { cardKey } from '../../../wikipedia/queries';
import { useProblem, type Problem } from './problem';

interface CardLookup {
  card: Card | undefined;
  problem: Problem | null;
  retry(): void;
}

/** The card that a title leads to, after redirects. Wikipedia is asked only if the device has none. */
export function useCard(lang: Language, title: string): CardLookup {
  const { wikipedia, articles } = useStores();

  const { data, error, refetch } = useQuery({
    queryKey: cardKey(lang, title),
    queryFn: ({ signal }) =>
      articles.getState().storedCard(lang, title) ??
      wikipedia.summary(lang, title, { urgent: true, signal }),
    staleTime: Infinity,
  });

  return { card: data, problem: useProblem(error), retry: () => void refetch() };
}
