import type { Card } from '@learning-feed/core/model/card';
import { classify } from '@learning-feed/core/model/topic';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStores } from '../../../ui/storesContext';
import type { Body } from './useBody';

/**
 * The card with its category, or null while that is not settled. One that came by search or link
 * takes it from an earlier visit, from its HTML, or last of all from a request of its own.
 */
export function useClassified(card: Card, { status, topics }: Body): Card | null {
  const { wikipedia, replica } = useStores();

  const [known] = useState(() => {
    const recent = replica.get('recent', card.id);
    const { category, topic } =
      card.category === null && recent?.deleted === false ? recent.card : card;
    return category && { ...card, category, topic };
  });

  const hasHead = status === 'parsing' || status === 'done';
  const { data: fetched, isError } = useQuery({
    queryKey: ['topics', card.id],
    queryFn: ({ signal }) => wikipedia.topics(card.lang, card.pageId, { urgent: true, signal }),
    enabled: !known && hasHead && topics.length === 0,
    staleTime: Infinity,
  });

  const scores = topics.length > 0 ? topics : fetched;
  const unknowable = status === 'failed' || isError;

  return useMemo(() => {
    if (known) return known;
    if (scores) return { ...card, ...classify(scores) };
    return unknowable ? card : null;
  }, [card, known, scores, unknowable]);
}
