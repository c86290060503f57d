import type { Drawn } from '@learning-feed/core/feed/batch';
import { slotSchema } from '@learning-feed/core/feed/slots';
import * as v from 'valibot';
import type { Storage } from '../../storage/storage';
import { passesFilter } from './filter';
import type { Place } from './places';
import type { Pools } from './supply/pools';

const schema = v.array(v.object({ id: v.string(), slot: slotSchema }));

/** The order of the cards that were drawn last, so that a relaunch has only those to read. */
interface Upcoming {
  keep(cards: readonly Drawn[]): void;
  /** Those still unseen, since a card leaves the pools when it is shown. */
  restore(place: Place): Drawn[];
}

export function createUpcoming(storage: Storage, pools: Pools): Upcoming {
  const record = storage.record('upcoming', { owner: 'device', version: 1, schema });

  return {
    keep(cards) {
      record.write(cards.map(({ card, slot }) => ({ id: card.id, slot })));
    },
    restore: ({ lang, filter }) =>
      (record.read() ?? []).flatMap(({ id, slot }) => {
        const pooled = pools.find(id);
        return pooled?.card.lang === lang && passesFilter(pooled.card, filter)
          ? { ...pooled, slot }
          : [];
      }),
  };
}
