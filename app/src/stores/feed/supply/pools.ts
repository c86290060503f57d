import { pickDate, pooledSchema, type Pooled } from '@learning-feed/core/feed/pooled';
import type { Card } from '@learning-feed/core/model/card';
import { LANGUAGES, type Language } from '@learning-feed/core/model/language';
import { appealOf } from '@learning-feed/core/taste/taste';
import type { Storage } from '../../../storage/storage';
import type { ProfileStore } from '../../profile/profileStore';

/** The most cards kept of one topic, or of one category's cards without a topic. */
const POOL_SIZE = 40;

export interface Pools {
  /** One stored card, without loading the others. */
  find(id: string): Pooled | undefined;
  all(lang: Language): Pooled[];
  /** Returns how many were new. A card that is here already only takes the newer origin. */
  add(cards: readonly Pooled[]): number;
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
      .map(({ card }) => ({ card, appeal: appealOf(taste, card) }))
      .sort((a, b) => a.appeal - b.appeal)
      .slice(0, -POOL_SIZE)
      .forEach(({ card }) => remove(card));
  }

  return {
    find: table.read,
    all,
    remove,

    removeRelated() {
      for (const { card, origin } of LANGUAGES.flatMap(all)) {
        if (origin?.kind === 'related') remove(card);
      }
    },

    add(cards) {
      const grown = new Map<string | null, Card>();
      let added = 0;

      for (const pooled of cards) {
        const { card, origin } = pooled;
        const held = edition(card.lang).get(card.id);

        if (!held) {
          put(pooled);
          grown.set(card.topic ?? card.category, card);
          added += 1;
        } else if (origin && !pickDate(held)) {
          put({ ...held, origin });
        }
      }

      grown.forEach(trim);
      return added;
    },
  };
}
