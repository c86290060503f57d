import { shuffled } from '@learning-feed/core/model/random';
import type { Topic } from '@learning-feed/core/model/topic';
import { isFault } from '../../../../wikipedia/contentSource';
import { MOST_BLANKS, SHORT_REPLY, type CardSource, type SourceNeeds } from './source';

/** All installs share this many draws of each search. */
const DRAWS = 32;
/** With fewer new cards than this, a topic's best articles are nearly used up. */
const TOO_FEW = 5;
/** Once so many topics have only a handful of best articles, trying the others would waste requests. */
const SMALL_EDITION = 3;

/** Random draws of a topic: among its best articles, and then among all. */
export function randomSearch({ lang, wikipedia, intake, services }: SourceNeeds): CardSource {
  const order = shuffled([...Array(DRAWS).keys()], services.random);
  const draws: Partial<Record<Topic, { made: number; blanks: number; isWide: boolean }>> = {};
  let smallTopics = 0;

  const hasMore = (topic: Topic): boolean => (draws[topic]?.blanks ?? 0) < MOST_BLANKS;

  return (want) => {
    const topic = want.kind !== 'picks' && want.topics.find(hasMore);
    if (!topic) return null;

    return async (ask) => {
      const draw = (draws[topic] ??= { made: 0, blanks: 0, isWide: smallTopics >= SMALL_EDITION });
      const kind = draw.isWide ? 'any' : 'best';
      const search = { topic, kind, draw: order[draw.made++ % DRAWS] ?? 0 } as const;

      const found = await wikipedia.byTopic(lang, search, ask).catch((error: unknown) => {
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
