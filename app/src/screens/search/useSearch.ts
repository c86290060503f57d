import { RULES } from '@learning-feed/core/language/languages';
import { rankHits } from '@learning-feed/core/search/ranking';
import { anySpelling, holdsEveryWord, spellingIn } from '@learning-feed/core/search/spelling';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../../ui/storesContext';
import { useLanguage } from '../../ui/useMessages';
import type { ContentSource, SearchResults } from '../../wikipedia/contentSource';

/** How long one reply waits for the others, so that rows seldom move once they are shown. */
export const PATIENCE_MS = 800;

interface Search extends SearchResults {
  /** More hits may yet come. */
  isLoading: boolean;
  /** Of any one request. The hits are then those of the others. */
  error: Error | null;
  retry(): void;
}

type Route = 'searchTitles' | 'searchText' | 'searchSpellings';
type Reply<R extends Route> = Awaited<ReturnType<ContentSource[R]>>;

/** Replies are kept by their text, so a slow one can never replace a newer one. Null asks nothing. */
function useRequest<R extends Route>(route: R, text: string | null): UseQueryResult<Reply<R>> {
  const { wikipedia } = useStores();
  const lang = useLanguage();

  return useQuery({
    queryKey: [route, lang, text],
    queryFn:
      text === null
        ? skipToken
        : ({ signal }) =>
            wikipedia[route](lang, text, { urgent: true, signal }) as Promise<Reply<R>>,
  });
}

function useIsOverdue(hasReply: boolean): boolean {
  const [isOverdue, setOverdue] = useState(false);

  useEffect(() => {
    if (!hasReply) return;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasReply]);

  return isOverdue;
}

/**
 * Searches titles and text as typed, and again as Wikipedia spells the words if that differs: five
 * requests at most. Its component is keyed by the query.
 */
export function useSearch(query: string): Search {
  const lang = useLanguage();
  const titles = useRequest('searchTitles', query);
  const text = useRequest('searchText', query);

  // Whoever types one accent has the keys for all, and is doubted only if that finds nothing.
  const mayLackLetters = !/(?![a-z])\p{Ll}/u.test(query) || text.data?.hits.length === 0;
  const spellings = useMemo(() => anySpelling(query, lang), [query, lang]);
  const spelled = useRequest('searchSpellings', mayLackLetters ? spellings : null);
  const isOverdue = useIsOverdue([titles, text, spelled].some(({ isSuccess }) => isSuccess));

  const canRespell = spelled.isEnabled && (!spelled.isPending || isOverdue);
  const meant = useMemo(
    () => (canRespell ? spellingIn(spelled.data ?? [], query, lang) : null),
    [canRespell, spelled.data, query, lang],
  );
  const respelled = meant === RULES[lang].search.lowerCase(query) ? null : meant;
  const respelledTitles = useRequest('searchTitles', respelled);
  // The search for any spelling of a single word has found its pages already.
  const needsText = spelled.isSuccess && query.includes(' ');
  const respelledText = useRequest('searchText', needsText ? respelled : null);

  const requests = [titles, text, spelled, respelledTitles, respelledText];
  const failed = requests.filter(({ isError }) => isError);
  const hits = rankHits(query, lang, {
    titles: titles.data ?? [],
    respelledTitles: respelledTitles.data ?? [],
    text: [
      ...(respelledText.data?.hits ?? []),
      ...(text.data?.hits ?? []),
      ...(spelled.data ?? []).filter((hit) => holdsEveryWord(query, hit)),
    ],
  });
  // The typed text's matches go below the titles, so nothing waits for them.
  const mayReorder = requests.some((request) => request !== text && request.isLoading);

  return {
    hits: mayReorder && !isOverdue ? [] : hits,
    // Wikipedia takes missing letters for a typo, which the other spelling has already mended.
    suggestion: respelled && hits.length > 0 ? null : (text.data?.suggestion ?? null),
    isLoading: requests.some(({ isLoading }) => isLoading),
    error: failed[0]?.error ?? null,
    retry: () => failed.forEach(({ refetch }) => void refetch()),
  };
}
