import type { ArticleAddress, Target } from '@learning-feed/core/search/address';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStores } from '../../ui/storesContext';
import type { Ask, ContentSource } from '../../wikipedia/contentSource';

async function lookUp(
  wikipedia: ContentSource,
  address: ArticleAddress,
  ask: Ask,
): Promise<Target> {
  if (address.kind === 'numbered') {
    const title = await wikipedia.titleByNumber(address.lang, address.number, ask);
    return { title, anchor: address.anchor };
  }

  const { lang, target, longer } = address;
  if (longer.length === 0) return target;

  // Unanswered, the plain reading is tried: the reader may have it offline, or else says what is wrong.
  const titles = longer.map(({ title }) => title);
  const existing = await wikipedia.existing(lang, titles, ask).catch((): string[] => []);
  return longer.find(({ title }) => existing.includes(title)) ?? target;
}

/** The article that an address names. Wikipedia is asked only where the address leaves a doubt. */
export function useTarget(address: ArticleAddress): UseQueryResult<Target> {
  const { wikipedia } = useStores();

  return useQuery({
    queryKey: ['address', address],
    queryFn: ({ signal }) => lookUp(wikipedia, address, { urgent: true, signal }),
    gcTime: 0,
  });
}
