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

export function useCard(name: Routes['Reader']): CardLookup {
  const { articles } = useStores();

  const { data, error, refetch } = useQuery({
    queryKey: cardKey(name),
    queryFn: ({ signal }) => articles.getState().findCard(name, signal),
    staleTime: Infinity,
  });

  return { card: data, problem: useProblem(error), retry: () => void refetch() };
}
