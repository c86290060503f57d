import type { Candidate } from '@learning-feed/core/model/card';
import { categoryOfTopic, FEED_TOPICS, type Topic } from '@learning-feed/core/model/topic';
import { FULL_REPLY, type Ask } from '../../../../wikipedia/contentSource';
import { SHORT_REPLY, type CardSource, type SourceNeeds } from './source';

const RANKED_CARDS = 500;
/** Offsets are multiples of this, so that a topic has few addresses. */
const OFFSET_STEP = 10;

/** A topic and its neighbour in the category, if it has one. */
function pairOf(topic: Topic): [Topic, Topic] | null {
  const topics: readonly Topic[] = FEED_TOPICS[categoryOfTopic(topic)];
  const [first, second] = topics.slice(topics.indexOf(topic) - (topics.indexOf(topic) % 2));
  return first && second ? [first, second] : null;
}

/**
 * A topic's most read articles, from the top down. Two topics share their first request, so that a
 * new reader meets twice as many.
 */
export function rankedSearch({ lang, wikipedia, intake, cursors }: SourceNeeds): CardSource {
  const ended = new Set<Topic>();
  const lastReply = new Map<Topic, string>();
  const cursorOf = (...topics: Topic[]): string => `${lang}/${topics.join('+')}`;

  const hasMore = (topic: Topic): boolean =>
    !ended.has(topic) && cursors.get(cursorOf(topic)) < RANKED_CARDS;

  const admit = (found: Candidate[], offset: number, ask: Ask): Promise<number> =>
    intake.admit(
      found.map((item, at) => ({ ...item, fame: Math.max(0, 1 - (offset + at) / RANKED_CARDS) })),
      ask,
    );

  async function begin([topic, partner]: [Topic, Topic], ask: Ask): Promise<void> {
    const found = await wikipedia.byTopic(lang, { kind: 'ranked', topic, partner, offset: 0 }, ask);
    await admit(found, 0, ask);

    cursors.set(cursorOf(topic, partner), FULL_REPLY);
    for (const begun of [topic, partner]) {
      const taken = found.filter(({ card }) => card.topic === begun).length;
      cursors.set(cursorOf(begun), taken - (taken % OFFSET_STEP));
      if (found.length <= SHORT_REPLY) ended.add(begun);
    }
  }

  async function goDeeper(topic: Topic, ask: Ask): Promise<void> {
    const offset = cursors.get(cursorOf(topic));
    const found = await wikipedia.byTopic(lang, { kind: 'ranked', topic, offset }, ask);
    await admit(found, offset, ask);

    // A ranking ends with a short reply, or with one that ignored the offset.
    const reply = found.map(({ card }) => card.pageId).join();
    if (found.length <= SHORT_REPLY || reply === lastReply.get(topic)) ended.add(topic);
    else cursors.set(cursorOf(topic), offset + FULL_REPLY);
    lastReply.set(topic, reply);
  }

  return (want) => {
    const topic = want.kind !== 'picks' && want.topics.find(hasMore);
    if (!topic) return null;

    const pair = pairOf(topic);
    const isNew = pair && cursors.get(cursorOf(...pair)) === 0;
    return (ask) => (isNew ? begin(pair, ask) : goDeeper(topic, ask));
  };
}
