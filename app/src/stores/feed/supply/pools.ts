import { displacedBy, isNewcomer } from '@learning-feed/core/feed/choose';
import { pickDate, pooledSchema, type Pooled } from '@learning-feed/core/feed/pooled';
import type { Card } from '@learning-feed/core/model/card';
import { LANGUAGES, type Language } from '@learning-feed/core/model/language';
import type { FeedNeeds } from '../feedNeeds';

export interface Pools {
  /** One stored card, without loading the others. */
  find(id: string): Pooled | undefined;
  has(card: Card): boolean;
  /** The cards to draw from. Grim ones wait until the reader is no newcomer. */
  all(lang: Language): Pooled[];
  /** A card that is here already only takes the newer origin. */
  add(pooled: Pooled): void;
  remove(card: Card): void;
}

/** Fetched cards, one row each. A card stays here until it has been on screen. */
export function createPools({ storage, profile }: FeedNeeds): Pools {
  const table = storage.table('pools', { owner: 'device', version: 1, schema: pooledSchema });
  const loaded: Partial<Record<Language, Map<string, Pooled>>> = {};

  function edition(lang: Language): Map<string, Pooled> {
    return (loaded[lang] ??= new Map(
      table
        .ids()
        .filter((id) => id.startsWith(`${lang}:`))
        .flatMap((id) => table.read(id) ?? [])
        .map((pooled) => [pooled.card.id, pooled]),
    ));
  }

  const all = (lang: Language): Pooled[] => [...edition(lang).values()];

  function remove({ lang, id }: Card): void {
    loaded[lang]?.delete(id);
    table.remove(id);
  }

  // No card's reason may tell one account of another's reading.
  storage.onWipe(() => {
    for (const { card, origin } of LANGUAGES.flatMap(all)) {
      if (origin?.kind === 'related') remove(card);
    }
  });

  return {
    find: table.read,
    has: ({ lang, id }) => edition(lang).has(id),
    remove,

    all(lang) {
      const isGentle = isNewcomer(profile.getState().taste);
      return isGentle ? all(lang).filter(({ grim }) => !grim) : all(lang);
    },

    add(added) {
      const { lang, id } = added.card;
      displacedBy(added, all(lang), profile.getState().taste).forEach(remove);

      const held = edition(lang).get(id);
      if (held && (!added.origin || pickDate(held))) return;

      const pooled = held ? { ...held, origin: added.origin } : added;
      edition(lang).set(id, pooled);
      table.write(id, pooled);
    },
  };
}
