import { pairOf } from '@learning-feed/core/feed/pace';
import { FULL_REPLY } from '../../../../wikipedia/contentSource';
import { createTries, SHORT_REPLY, type CardSource, type SourceNeeds } from './source';

const RANKED_CARDS = 500;
/** Offsets are multiples of this, so that a topic has few addresses. */
const OFFSET_STEP = 10;

/**
 * A topic's most read articles, from the top down. Two topics share their first request, so that a
 * new reader meets twice as many.
 */
export function rankedSearch({ lang, wikipedia, intake, cursors }: SourceNeeds): CardSource {
  const tries = createTries();
  const offsetOf = (topic: string): number | undefined => cursors.get(`${lang}/${topic}`);

  return ({ topics }) => {
    const wanted = topics.find((it) => tries.areLeft(it) && (offsetOf(it) ?? 0) < RANKED_CARDS);
    if (!wanted) return null;

    return async (ask) => {
      const offset = offsetOf(wanted) ?? 0;
      const [topic, partner] = offsetOf(wanted) === undefined ? pairOf(wanted) : [wanted];
      const found = await wikipedia.byTopic(lang, { kind: 'ranked', topic, partner, offset }, ask);
      const gained = await intake.admit(
        found.map((item, at) => ({ ...item, fame: Math.max(0, 1 - (offset + at) / RANKED_CARDS) })),
        ask,
      );

      for (const asked of partner ? [topic, partner] : [topic]) {
        const taken = partner
          ? found.filter(({ card }) => card.topic === asked).length
          : FULL_REPLY;
        cursors.set(`${lang}/${asked}`, offset + taken - (taken % OFFSET_STEP));
        tries.note(asked, gained, found.length <= SHORT_REPLY);
      }
    };
  };
}
