import { passageQuestion } from '@learning-feed/core/quiz/reviewQuestion';
import { LONGEST_PASSAGE } from '@learning-feed/core/review/review';
import type { NoticeStore } from '../notices/noticeStore';
import { questionSources, type SourceNeeds } from '../quiz/questionSources';
import type { ShareStore } from '../share/shareStore';
import type { HighlightStore } from './highlightStore';
import type { Selection, SelectionProblem, SelectionStore } from './selectionStore';

export type SelectionAction = 'highlight' | 'remove' | 'askLater' | 'stopAsking' | 'share' | 'copy';

interface Needs extends SourceNeeds {
  highlights: HighlightStore;
  notices: NoticeStore;
  share: ShareStore;
}

/** What can be done with the selected passage. */
export function selectionActions(
  needs: Needs,
  store: SelectionStore,
  { card, quote, stored }: Selection,
): Record<SelectionAction, () => void> {
  const { services, highlights, review, notices, share } = needs;
  const { keep, close, discard } = store.getState();
  const refuse = (problem: SelectionProblem): void => store.setState({ problem });

  return {
    highlight() {
      if (keep()) discard();
    },

    remove() {
      // Closing stores a note that was just typed, so that Undo brings it back too.
      close();
      if (stored && !store.getState().selection) highlights.getState().remove(stored.id);
    },

    askLater() {
      if (quote.text.length > LONGEST_PASSAGE) return refuse('longQuestion');
      if (!passageQuestion(card, quote.text, questionSources(needs))) return refuse('noQuestion');

      const key = keep()?.id.split('#')[1];
      if (!key || !review.getState().addPassage(card, key, quote.text)) return;

      discard();
      notices.getState().show({ text: (t) => t.highlight.willAsk });
    },

    stopAsking() {
      const undo = stored && review.getState().stop(stored.id);
      close();
      if (undo) notices.getState().show({ text: (t) => t.highlight.wontAsk, undo });
    },

    share: () => share.getState().openQuote(card, quote.text),

    copy() {
      services.device.copyText(quote.text).then(
        () => {
          close();
          notices.getState().show({ text: (t) => t.highlight.copied });
        },
        () => refuse('notCopied'),
      );
    },
  };
}
