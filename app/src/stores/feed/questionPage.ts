import type { PageSource } from './extraPages';
import type { FeedNeeds } from './feedNeeds';

/** So many new cards come before each question. */
export const CARDS_PER_QUESTION = 8;

/** A review that is due. One that is swiped past stays due, and the feed goes on to another. */
export function createQuestionPageSource(needs: FeedNeeds): PageSource {
  const { storage, device, settings, review } = needs;
  const cardsSince = new Set<string>();
  const offered = new Set<string>();
  const keyOf = (reviewId: string): string => `${device.getState().today}/${reviewId}`;
  storage.onWipe(() => offered.clear());

  return {
    due(list) {
      const current = list.current();
      const next = list.pages()[list.position() + 1];
      const isNewest =
        list.wasSeen(current.key) && !(next && next.kind !== 'end' && list.wasSeen(next.key));
      if (settings.getState().hideQuestions || current.kind !== 'card' || !isNewest) return null;

      if (cardsSince.size < CARDS_PER_QUESTION) cardsSince.add(current.key);
      if (cardsSince.size < CARDS_PER_QUESTION) return null;

      const due = review
        .getState()
        .plan()
        .due.find(({ id }) => !offered.has(keyOf(id)));
      if (!due) return null;

      const { id, readOn, passage } = due;
      const subject = passage === null ? 'article' : 'passage';
      return { kind: 'question', key: keyOf(id), reviewId: id, subject, readOn };
    },

    seen({ key }) {
      offered.add(key);
      cardsSince.clear();
    },
  };
}
