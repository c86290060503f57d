import type { Article } from '@learning-feed/core/article/model';
import type { ParseState } from '@learning-feed/core/article/parse';
import type { Card } from '@learning-feed/core/model/card';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../../../ui/storesContext';
import { parseInTurns } from './parseInTurns';
import { useProblem, type Problem } from './problem';

export type Body = Pick<Article, 'blocks' | 'topics'> &
  (
    | { status: 'loading' | 'parsing' | 'done' }
    | { status: 'failed'; problem: Problem; retry(): void }
  );

const LOADING: Body = { status: 'loading', blocks: [], topics: [] };

/** An article's blocks, as far as they have been fetched and parsed. */
export function useBody(card: Card): Body {
  const { articles, services } = useStores();
  const { id, lang, title } = card;
  const [parsed, setParsed] = useState<ParseState>();

  const {
    data: html,
    error,
    refetch,
  } = useQuery({
    queryKey: ['article', id],
    queryFn: ({ signal }) => articles.getState().open(card, signal),
    staleTime: Infinity,
    // The device's copy is the cache, so megabytes of HTML need not stay in memory.
    gcTime: 0,
  });
  const fetchProblem = useProblem(error);

  useEffect(() => {
    if (html !== undefined) return parseInTurns(html, { lang, title }, services.clock, setParsed);
  }, [html, lang, title, services]);

  return useMemo(() => {
    if (parsed && parsed.status !== 'refused' && parsed.article.blocks.length > 0) {
      return { ...parsed.article, status: parsed.status };
    }

    const problem = parsed ? 'unshowable' : fetchProblem;
    return problem
      ? { ...LOADING, status: 'failed', problem, retry: () => void refetch() }
      : LOADING;
  }, [parsed, fetchProblem, refetch]);
}
