import * as v from 'valibot';
import type { PageSource } from './extraPages';
import type { FeedNeeds } from './feedNeeds';
import type { Shown } from './shown';

/** So many new cards come before each question. */
export const CARDS_PER_QUESTION = 8;

const schema = v.object({
  /** How many cards had been shown when the last question came. */
  cardsBefore: v.number(),
  /** The keys of that day's questions. */
  keys: v.array(v.string()),
});
const NONE_YET: v.InferOutput<typeof schema> = { cardsBefore: 0, keys: [] };

/** A review that is due. One that is swiped past stays due, and the feed goes on to another. */
export function createQuestionPageSource(needs: FeedNeeds, shown: Shown): PageSource {
  const { storage, device, settings, review } = needs;
  const record = storage.record('feedQuestions', { owner: 'account', version: 1, schema });
  let offered = record.read() ?? NONE_YET;
  const keyOf = (reviewId: string): string => `${device.getState().today}/${reviewId}`;
  storage.onWipe(() => (offered = NONE_YET));

  return {
    due(list) {
      const current = list.current();
      const next = list.pages()[list.position() + 1];
      const isNewest =
        list.wasSeen(current.key) && !(next && next.kind !== 'end' && list.wasSeen(next.key));
      if (settings.getState().hideQuestions || current.kind !== 'card' || !isNewest) return null;

      if (shown.count() - offered.cardsBefore < CARDS_PER_QUESTION) return null;

      const due = review
        .getState()
        .plan()
        .due.find(({ id }) => !offered.keys.includes(keyOf(id)));
      if (!due) return null;

      const { id, readOn, passage } = due;
      const subject = passage === null ? 'article' : 'passage';
      return { kind: 'question', key: keyOf(id), reviewId: id, subject, readOn };
    },

    seen({ key }) {
      const ofToday = offered.keys.filter((other) => other.startsWith(keyOf('')));
      offered = { cardsBefore: shown.count(), keys: [...ofToday, key] };
      record.write(offered);
    },
  };
}
