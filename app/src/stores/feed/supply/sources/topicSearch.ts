import { shuffled } from '@learning-feed/core/model/random';
import type { Topic } from '@learning-feed/core/model/topic';
import { FULL_REPLY, isFault, SEARCH_PARTS } from '../../../../wikipedia/contentSource';
import { MOST_BLANKS, SHORT_REPLY, type CardSource, type SourceNeeds } from './source';

const RANKED_CARDS = SEARCH_PARTS.ranked * FULL_REPLY;
/** With fewer new cards than this, a topic's best articles are nearly used up. */
const TOO_FEW = 5;
/** Once so many topics have only a handful of best articles, trying the others would waste requests. */
const SMALL_EDITION = 3;

/** A topic's most read articles, from the top down. */
export function rankedSearch({ lang, wikipedia, intake, cursors }: SourceNeeds): CardSource {
  const ended = new Set<Topic>();
  const lastReply = new Map<Topic, string>();
  const cursorOf = (topic: Topic): string => `${lang}/${topic}`;

  const hasMore = (topic: Topic): boolean =>
    !ended.has(topic) && cursors.get(cursorOf(topic)) < SEARCH_PARTS.ranked;

  return (want) => {
    const topic = want.kind !== 'picks' && want.topics.find(hasMore);
    if (!topic) return null;

    return async (ask) => {
      const part = cursors.get(cursorOf(topic));
      const found = await wikipedia.byTopic(lang, { topic, kind: 'ranked', part }, ask);
      const fameAt = (place: number): number =>
        Math.max(0, 1 - (part * FULL_REPLY + place) / RANKED_CARDS);
      await intake.admit(
        found.map((item, place) => ({ ...item, fame: fameAt(place) })),
        ask,
      );

      // A ranking ends with a short reply, or with one that ignored the offset.
      const reply = found.map(({ card }) => card.pageId).join();
      if (found.length <= SHORT_REPLY || reply === lastReply.get(topic)) ended.add(topic);
      else cursors.set(cursorOf(topic), part + 1);
      lastReply.set(topic, reply);
    };
  };
}

/** Random draws of a topic: among its best articles, and then among all. */
export function randomSearch({ lang, wikipedia, intake, services }: SourceNeeds): CardSource {
  const parts = shuffled([...Array(SEARCH_PARTS.any).keys()], services.random);
  const draws: Partial<Record<Topic, { made: number; blanks: number; isWide: boolean }>> = {};
  let smallTopics = 0;

  const hasMore = (topic: Topic): boolean => (draws[topic]?.blanks ?? 0) < MOST_BLANKS;

  return (want) => {
    const topic = want.kind !== 'picks' && want.topics.find(hasMore);
    if (!topic) return null;

    return async (ask) => {
      const draw = (draws[topic] ??= { made: 0, blanks: 0, isWide: smallTopics >= SMALL_EDITION });
      const kind = draw.isWide ? 'any' : 'best';
      const part = parts[draw.made++ % parts.length] ?? 0;

      const found = await wikipedia.byTopic(lang, { topic, kind, part }, ask).catch((error) => {
        // It may be the filter that Wikipedia turned down.
        if (isFault(error, 'refused')) draw.isWide = true;
        throw error;
      });
      const gained = await intake.admit(found, ask);
      const isWhole = found.length <= SHORT_REPLY;

      if (kind === 'best') {
        draw.isWide = isWhole || gained < TOO_FEW;
        if (isWhole) smallTopics += 1;
      } else if (isWhole) {
        draw.blanks = MOST_BLANKS;
      } else {
        draw.blanks = gained > 0 ? 0 : draw.blanks + 1;
      }
    };
  };
}
