import type { RichText } from '@learning-feed/core/article/model';
import { plainText } from '@learning-feed/core/article/text';
import { isQuotable, sentenceSpans } from '@learning-feed/core/highlight/passage';
import { cutAtWord } from '@learning-feed/core/text/cut';
import { useContext, useMemo } from 'react';
import type { TextProps } from 'react-native';
import { useMessages } from '../../../ui/useMessages';
import { MarkingContext, type Marking } from '../highlight/markingContext';
import { BlockContext, usePage } from '../pageContext';

/** So many characters name a sentence in a screen reader's list of actions. */
const OPENING = 40;

interface Selectable {
  marking: Marking;
  /** Where a sentence starts, and where a highlight or the selection starts or ends. */
  cuts: number[];
  /** For the whole text: an accessibility action for each sentence. */
  actions: TextProps;
}

/** Null for a text that cannot be highlighted. */
export function useSentences(runs: RichText): Selectable | null {
  const t = useMessages();
  const { lang } = usePage();
  const block = useContext(BlockContext);
  const marking = useContext(MarkingContext);
  const sentences = useMemo(
    () => (block && isQuotable(block, runs) ? sentenceSpans(runs, lang) : []),
    [block, runs, lang],
  );
  if (!marking || sentences.length === 0) return null;

  const text = plainText(runs);
  const edges = [...marking.marked, marking.selected].flatMap((passage) =>
    passage?.runs === runs ? [passage.start, passage.end] : [],
  );
  const cuts = new Set([0, ...sentences.map(({ start }) => start), ...edges]);

  return {
    marking,
    cuts: [...cuts].sort((a, b) => a - b),
    actions: {
      accessible: true,
      accessibilityActions: sentences.map(({ start, end }) => ({
        name: String(start),
        label: t.highlight.selectSentence(cutAtWord(text.slice(start, end), OPENING)),
      })),
      onAccessibilityAction: ({ nativeEvent }) =>
        marking.selectAt(runs, Number(nativeEvent.actionName)),
    },
  };
}
