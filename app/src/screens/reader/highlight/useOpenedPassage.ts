import { findQuote } from '@learning-feed/core/highlight/findQuote';
import { useEffect, useMemo } from 'react';
import { useStores } from '../../../ui/storesContext';
import { lineOfMatch } from '../list/lineOfMatch';
import type { StartAnchor } from '../list/useStart';
import type { Body } from '../loading/useBody';

const PASSAGE_DOWN_SCREEN = 0.25;

/** Where to start an article that was opened for a highlight. If its words are gone, it says so. */
export function useOpenedPassage(id: string | undefined, { status, blocks }: Body): StartAnchor {
  const { highlights, notices } = useStores();

  const start = useMemo(() => {
    const highlight = id && highlights.getState().get(id);
    if (!highlight) return null;
    if (status !== 'done') return undefined;

    const [passage] = findQuote(blocks, highlight.quote, highlight.lang);
    return passage ? { ...lineOfMatch(blocks, passage), down: PASSAGE_DOWN_SCREEN } : 'gone';
  }, [id, status, blocks, highlights]);

  useEffect(() => {
    if (start === 'gone') notices.getState().show({ text: (t) => t.highlight.gone });
  }, [start, notices]);

  return start === 'gone' ? null : start;
}
