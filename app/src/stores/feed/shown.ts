import { cardSchema, type Card } from '@learning-feed/core/model/card';
import * as v from 'valibot';
import type { Storage } from '../../storage/storage';

const KEPT = 100;

export interface Shown {
  add(card: Card): void;
  /** The newest last. */
  cards(): Card[];
}

/** The last cards that were on screen, in a ring of rows. */
export function createShown(storage: Storage): Shown {
  const ring = storage.cachedTable('shown', { owner: 'account', version: 1, schema: cardSchema });
  const head = storage.record('shownHead', { owner: 'account', version: 1, schema: v.number() });
  let next = head.read() ?? 0;

  return {
    add(card) {
      ring.write(String(next), card);
      next = (next + 1) % KEPT;
      head.write(next);
    },
    cards: () =>
      Array.from({ length: KEPT }, (_, age) => ring.read(String((next + age) % KEPT)) ?? []).flat(),
  };
}
