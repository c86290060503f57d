import type { RichText } from '@learning-feed/core/article/model';
import { textsOf } from '@learning-feed/core/article/text';
import { findQuote } from '@learning-feed/core/highlight/findQuote';
import { sentenceAt } from '@learning-feed/core/highlight/passage';
import type { Card } from '@learning-feed/core/model/card';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import type { SelectionStore } from '../../../stores/highlights/selectionStore';
import { useStores } from '../../../ui/storesContext';
import type { Body } from '../loading/useBody';
import type { Marked, Marking } from './markingContext';

/** Only the whole article tells a passage from the same words further on. */
function useMarked({ id, lang }: Card, body: Body): readonly Marked[] {
  const highlights = useStore(useStores().highlights, (state) => state.of(id));
  const blocks = body.status === 'done' && highlights.length > 0 ? body.blocks : null;

  return useMemo(() => {
    if (!blocks) return [];
    return highlights.flatMap((highlight) =>
      findQuote(blocks, highlight.quote, lang).map((passage) => ({ ...passage, highlight })),
    );
  }, [blocks, highlights, lang]);
}

/** A note is stored when the article or the app is left, since either may never be returned to. */
function useKeepingChanges(store: SelectionStore): void {
  const { device } = useStores();

  useFocusEffect(
    useCallback(() => {
      const { keepChanges } = store.getState();
      const stopWatching = device.subscribe(({ inFront }) => inFront || keepChanges());

      return () => {
        stopWatching();
        keepChanges();
      };
    }, [device, store]),
  );
}

/** The open article's highlights and selection. It stays the same while more of the body is parsed. */
export function useMarking(card: Card, body: Body, store: SelectionStore): Marking {
  const { services, notices } = useStores();
  const marked = useMarked(card, body);
  const selected = useStore(store, ({ selection }) => selection?.passage ?? null);
  useKeepingChanges(store);

  const article = useRef({ card, blocks: body.blocks });
  useLayoutEffect(() => {
    article.current = { card, blocks: body.blocks };
  });

  return useMemo(() => {
    function selectAt(runs: RichText, offset: number): void {
      const { card, blocks } = article.current;
      // Where highlights overlap, the shorter one could not be reached anywhere else.
      const [under] = marked
        .filter((one) => one.runs === runs && one.start <= offset && offset < one.end)
        .sort((a, b) => a.end - a.start - (b.end - b.start));
      const span = under ?? sentenceAt(runs, card.lang, offset);
      if (!span) return;

      const block = blocks.findIndex((one) => textsOf(one).includes(runs));
      const passage = { block, runs, start: span.start, end: span.end };
      store.getState().select({ card, blocks, passage, stored: under?.highlight ?? null });
      services.device.haptic('tap');
      // A notice would lie over the tools.
      if (!notices.getState().notice?.undo) notices.getState().expire();
    }

    return { marked, selected, selectAt, deselect: store.getState().close };
  }, [marked, selected, store, services, notices]);
}
