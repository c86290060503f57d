import type { Card } from '@learning-feed/core/model/card';
import { useQuery } from '@tanstack/react-query';
import type { Routes } from '../../../ui/routes';
import { useStores } from '../../../ui/storesContext';
import { cardKey } from '../../../wikipedia/queries';
import { useProblem, type Problem } from './problem';

interface CardLookup {
  card: Card | undefined;
  problem: Problem | null;
  retry(): void;
}

/** The card that a title leads to, after redirects. Wikipedia is asked only if the device has none. */
export function useCard({ lang, title, id }: Routes['Reader']): CardLookup {
  const { wikipedia, articles } = useStores();

  const { data, error, refetch } = useQuery({
    queryKey: cardKey(lang, title).concat(id ?? []),
    queryFn({ signal }) {
      // A copy may bear a title that has since passed to another page.
      const stored = articles.getState().storedCard(lang, title);
      return stored && stored.id === (id ?? stored.id)
        ? stored
        : wikipedia.summary(lang, title, { urgent: true, signal });
    },
    staleTime: Infinity,
  });

  return { card: data, problem: useProblem(error), retry: () => void refetch() };
}
