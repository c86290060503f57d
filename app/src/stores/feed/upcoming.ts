import type { Drawn } from '@learning-feed/core/feed/batch';
import { pooledSchema, type Pooled } from '@learning-feed/core/feed/pooled';
import { slotSchema } from '@learning-feed/core/feed/slots';
import { originOnPath } from '@learning-feed/core/feed/steps';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import { dueSteps } from './dueSteps';
import type { FeedNeeds } from './feedNeeds';
import { passesFilter } from './filter';
import type { Place } from './places';
import type { Pools } from './supply/pools';

const schema = v.array(
  v.object({ id: v.string(), slot: slotSchema, isStep: v.optional(v.boolean()) }),
);

/** The order of the cards that were drawn last, so that a relaunch has only those to read. */
interface Upcoming {
  keep(cards: readonly Drawn[]): void;
  /** Those still unseen, since a card leaves the pools when it is shown. */
  restore(place: Place): Drawn[];
}

export function createUpcoming(needs: FeedNeeds, pools: Pools): Upcoming {
  const record = needs.storage.record('upcoming', { owner: 'device', version: 1, schema });

  /** A step is in no pool, but stored with its path. */
  function findStep(id: string, lang: Language): Pooled | undefined {
    const step = dueSteps(needs, lang).find(({ card }) => card.id === id);
    return (
      step && v.parse(pooledSchema, { card: step.card, origin: originOnPath(step.path, step.card) })
    );
  }

  return {
    keep(cards) {
      record.write(
        cards.map(({ card, slot, origin }) => ({
          id: card.id,
          slot,
          isStep: origin?.kind === 'step',
        })),
      );
    },
    restore: ({ lang, filter }) =>
      (record.read() ?? []).flatMap(({ id, slot, isStep }) => {
        const pooled = isStep ? findStep(id, lang) : pools.find(id);
        return pooled?.card.lang === lang && passesFilter(pooled.card, filter)
          ? { ...pooled, slot }
          : [];
      }),
  };
}
