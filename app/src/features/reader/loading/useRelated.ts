import type { Candidate, Card } from '@learning-feed/core/model/card';
import { isFit } from '@learning-feed/core/text/fit';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStores } from '../../../shell/storesContext';

const SHOWN = 5;
/** More than are shown, since some are unfit and the feed can use the rest. */
const FETCHED = 10;

const shownOf = (candidates: Candidate[]): Card[] =>
  candidates
    .filter(isFit)
    .slice(0, SHOWN)
    .map(({ card }) => card);

/** Articles like this one, which the feed is offered too. A mere glance is not worth the request. */
export function useRelated(card: Card, wanted: boolean): UseQueryResult<Card[]> {
  const { wikipedia, feed } = useStores();

  return useQuery({
    queryKey: ['related', card.id],
    async queryFn() {
      const similar = await wikipedia.similar(card.lang, card.title, FETCHED, { urgent: true });
      const others = similar.filter((candidate) => candidate.card.id !== card.id);
      feed.getState().offerRelated(card, others);
      return others;
    },
    select: shownOf,
    enabled: wanted,
    staleTime: Infinity,
  });
}
