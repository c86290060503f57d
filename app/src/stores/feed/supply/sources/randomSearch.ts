import { shuffled } from '@learning-feed/core/model/random';
import type { Topic } from '@learning-feed/core/model/topic';
import { isFault } from '../../../../wikipedia/contentSource';
import { createTries, SHORT_REPLY, type CardSource, type SourceNeeds } from './source';

/** All installs share this many draws of each search. */
const DRAWS = 32;
/** With fewer new cards than this, a topic's best articles are nearly used up. */
const TOO_FEW = 5;

/** Random draws of a topic: among its best articles, and then among all. */
export function randomSearch({ lang, wikipedia, intake, services }: SourceNeeds): CardSource {
  const order = shuffled([...Array(DRAWS).keys()], services.random);
  const tries = createTries();
  const made = new Map<Topic, number>();
  const widened = new Set<Topic>();

  return ({ topics }) => {
    const topic = topics.find(tries.areLeft);
    if (!topic) return null;

    return async (ask) => {
      const kind = widened.has(topic) ? 'any' : 'best';
      const turn = made.get(topic) ?? 0;
      made.set(topic, turn + 1);

      const search = { topic, kind, draw: order[turn % DRAWS] ?? 0 } as const;
      const found = await wikipedia.byTopic(lang, search, ask).catch((error: unknown) => {
        // It may be the filter that Wikipedia turned down.
        if (isFault(error, 'refused')) widened.add(topic);
        throw error;
      });
      const gained = await intake.admit(found, ask);
      const isLast = found.length <= SHORT_REPLY;

      if (kind === 'any') tries.note(topic, gained, isLast);
      else if (isLast || gained < TOO_FEW) widened.add(topic);
    };
  };
}
