import { cardSchema, type Card } from '@learning-feed/core/model/card';
import * as v from 'valibot';
import type { Storage } from '../../storage/storage';

const KEPT = 100;

export interface Shown {
  add(card: Card): void;
  /** The newest last. */
  cards(): Card[];
  /** Goes up with each card, across launches. */
  count(): number;
}

/** The last cards that were on screen, in a ring of rows. */
export function createShown(storage: Storage): Shown {
  const ring = storage.cachedTable('shown', { owner: 'account', version: 1, schema: cardSchema });
  const head = storage.record('shownHead', { owner: 'account', version: 1, schema: v.number() });
  let next = head.read() ?? 0;
  storage.onWipe(() => (next = 0));

  return {
    add(card) {
      ring.write(String(next % KEPT), card);
      next += 1;
      head.write(next);
    },
    count: () => next,
    cards: () =>
      Array.from({ length: KEPT }, (_, age) => ring.read(String((next + age) % KEPT)) ?? []).flat(),
  };
}
