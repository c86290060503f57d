import type { Drawn } from '@learning-feed/core/feed/batch';
import { slotSchema } from '@learning-feed/core/feed/slots';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import type { Storage } from '../../storage/storage';
import type { Pools } from './supply/pools';

/** More than the queue ever holds unseen. */
const KEPT = 15;

const schema = v.array(v.object({ id: v.string(), slot: slotSchema }));

/** The order of the cards that were drawn last, so that a relaunch has only those to read. */
interface Upcoming {
  keep(items: readonly Drawn[]): void;
  /** Those still unseen, since a card leaves the pools when it is shown. */
  restore(lang: Language): Drawn[];
}

export function createUpcoming(storage: Storage, pools: Pools): Upcoming {
  const record = storage.record('upcoming', { owner: 'device', version: 1, schema });

  return {
    keep(items) {
      record.write(items.slice(-KEPT).map(({ card, slot }) => ({ id: card.id, slot })));
    },
    restore: (lang) =>
      (record.read() ?? []).flatMap(({ id, slot }) => {
        const pooled = pools.find(id);
        return pooled?.card.lang === lang ? { ...pooled, slot } : [];
      }),
  };
}
