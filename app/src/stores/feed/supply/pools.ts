import { isNewcomer, meritOf } from '@learning-feed/core/feed/choose';
import { POOL_SIZE } from '@learning-feed/core/feed/demand';
import { pickDate, pooledSchema, type Pooled } from '@learning-feed/core/feed/pooled';
import type { Card } from '@learning-feed/core/model/card';
import { LANGUAGES, type Language } from '@learning-feed/core/model/language';
import type { Storage } from '../../../storage/storage';
import type { ProfileStore } from '../../profile/profileStore';

export interface Pools {
  /** One stored card, without loading the others. */
  find(id: string): Pooled | undefined;
  has(card: Card): boolean;
  /** The cards to draw from. Grim ones wait until the reader is no newcomer. */
  all(lang: Language): Pooled[];
  /** A card that is here already only takes the newer origin. */
  add(pooled: Pooled): void;
  remove(card: Card): void;
  /** Removes the cards that came from under an opened article, in every language. */
  removeRelated(): void;
}

interface Needs {
  storage: Storage;
  profile: ProfileStore;
}

/** Fetched cards, one row each. A card stays here until it has been on screen. */
export function createPools({ storage, profile }: Needs): Pools {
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

  function put(pooled: Pooled): void {
    edition(pooled.card.lang).set(pooled.card.id, pooled);
    table.write(pooled.card.id, pooled);
  }

  function remove({ lang, id }: Card): void {
    loaded[lang]?.delete(id);
    table.remove(id);
  }

  /** A pool that has overflowed loses the cards that the reader is least likely to want. */
  function trim({ lang, category, topic }: Card): void {
    const { taste } = profile.getState();
    const pool = all(lang).filter(({ card }) => card.category === category && card.topic === topic);

    pool
      .map((pooled) => ({ card: pooled.card, merit: meritOf(pooled, taste) }))
      .sort((a, b) => a.merit - b.merit)
      .slice(0, -POOL_SIZE)
      .forEach(({ card }) => remove(card));
  }

  return {
    find: table.read,
    has: ({ lang, id }) => edition(lang).has(id),
    remove,

    all(lang) {
      const isGentle = isNewcomer(profile.getState().taste);
      return isGentle ? all(lang).filter(({ grim }) => !grim) : all(lang);
    },

    removeRelated() {
      for (const { card, origin } of LANGUAGES.flatMap(all)) {
        if (origin?.kind === 'related') remove(card);
      }
    },

    add(pooled) {
      const { card, origin } = pooled;
      const date = pickDate(pooled);
      // The picks of other days will never be shown.
      for (const other of date ? all(card.lang) : []) {
        if ((pickDate(other) ?? date) !== date) remove(other.card);
      }

      const held = edition(card.lang).get(card.id);
      if (!held) {
        put(pooled);
        trim(card);
      } else if (origin && !pickDate(held)) {
        put({ ...held, origin });
      }
    },
  };
}
