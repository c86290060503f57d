import type { Article } from '@learning-feed/core/article/model';
import type { ParseState } from '@learning-feed/core/article/parse';
import type { Card } from '@learning-feed/core/model/card';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../../../ui/storesContext';
import { parseInTurns } from './parseInTurns';
import { useProblem, type Problem } from './problem';

/** The text on screen, as the device holds it. */
export interface ShownCopy {
  /** Differs from the card's once the article has been moved. */
  title: string;
  storedAt: number;
  renew(): Promise<void>;
}

export type Body = Pick<Article, 'blocks' | 'topics'> & { copy?: ShownCopy } & (
    | { status: 'loading' | 'parsing' | 'done' }
    | { status: 'failed'; problem: Problem; retry(): void }
  );

const LOADING: Body = { status: 'loading', blocks: [], topics: [] };

const textKey = (id: string): string[] => ['article', id];

/** An article's blocks, as far as they have been fetched and parsed. */
export function useBody(card: Card): Body {
  const { articles, queries, services } = useStores();
  const [parsed, setParsed] = useState<ParseState>();

  const {
    data: text,
    error,
    refetch,
  } = useQuery({
    queryKey: textKey(card.id),
    queryFn: ({ signal }) => articles.getState().open(card, signal),
    staleTime: Infinity,
    // The device's copy is the cache, so megabytes of HTML need not stay in memory.
    gcTime: 0,
  });
  const fetchProblem = useProblem(error);
  const html = text?.html;
  const { lang, title } = text?.card ?? card;

  useEffect(() => {
    if (html !== undefined) return parseInTurns(html, { lang, title }, services.clock, setParsed);
  }, [html, lang, title, services]);

  return useMemo(() => {
    if (text && parsed && parsed.status !== 'refused' && parsed.article.blocks.length > 0) {
      const renew = async (): Promise<void> =>
        void queries.setQueryData(textKey(text.card.id), await articles.getState().renew(text));
      const copy = { title: text.card.title, storedAt: text.storedAt, renew };
      return { ...parsed.article, status: parsed.status, copy };
    }

    const problem = parsed ? 'unshowable' : fetchProblem;
    return problem
      ? { ...LOADING, status: 'failed', problem, retry: () => void refetch() }
      : LOADING;
  }, [text, parsed, fetchProblem, refetch, articles, queries]);
}
