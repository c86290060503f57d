import { LONGEST_QUERY, rankHits } from '@learning-feed/core/search/query';
import { useQuery } from '@tanstack/react-query';
import { useStores } from '../../ui/storesContext';
import { useLanguage } from '../../ui/useMessages';
import type { SearchResults } from '../../wikipedia/contentSource';

export type Search =
  | { status: 'idle' | 'tooLong' | 'loading' }
  | { status: 'failed'; error: Error; retry(): void }
  | ({ status: 'found' } & SearchResults);

/** Replies are kept by their query, so a slow one can never replace a newer one. */
export function useSearch(query: string): Search {
  const { wikipedia } = useStores();
  const lang = useLanguage();
  const enabled = query !== '' && query.length <= LONGEST_QUERY;

  const titles = useQuery({
    queryKey: ['search', 'titles', lang, query],
    queryFn: ({ signal }) => wikipedia.searchTitles(lang, query, { urgent: true, signal }),
    enabled,
  });
  const text = useQuery({
    queryKey: ['search', 'text', lang, query],
    queryFn: ({ signal }) => wikipedia.searchText(lang, query, { urgent: true, signal }),
    enabled,
  });

  if (!enabled) return { status: query === '' ? 'idle' : 'tooLong' };

  // Title matches go on top, so nothing shows before them: rows are only ever added below.
  const hits = rankHits(query, titles.data ?? [], text.data?.hits ?? []);
  if (titles.isPending || (text.isPending && hits.length === 0)) return { status: 'loading' };

  const error = titles.error ?? text.error;
  if (error && hits.length === 0) {
    return {
      status: 'failed',
      error,
      retry: () => void Promise.all([titles.refetch(), text.refetch()]),
    };
  }
  return { status: 'found', hits, suggestion: text.data?.suggestion ?? null };
}
