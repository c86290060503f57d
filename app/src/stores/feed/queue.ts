import { fillSlots, type Draw, type Drawn } from '@learning-feed/core/feed/batch';
import { RECENT_CARDS } from '@learning-feed/core/feed/choose';
import { availableOf, mayShow, type Pooled, type Available } from '@learning-feed/core/feed/pooled';
import { reasonFor, currentReason, type FeedItem } from '@learning-feed/core/feed/reason';
import { planBatch, type Slot } from '@learning-feed/core/feed/slots';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import type { Taste } from '@learning-feed/core/taste/taste';
import { shallow } from 'zustand/vanilla/shallow';
import type { FeedNeeds } from './feedNeeds';
import type { Pools } from './supply/pools';

/** The next batch is drawn when fewer cards than this follow the one on screen. */
const LOW_WATER = 3;

type Queued = Drawn & FeedItem;

/** The cards of one language and filter, in the order in which the reader meets them. */
export interface Queue {
  lang: Language;
  filter: Category | null;
  /** The same array for as long as nothing in it changes. */
  items(): Queued[];
  /** The pooled cards that could still join the queue. */
  available(): Available;
  insert(place: number, cards: readonly Drawn[]): void;
  removeAt(place: number): void;
  /** Draws what is due, and says if there was any. While `patient`, slots wait for their pools. */
  extend(index: number, patient: boolean): boolean;
  /** Chooses again for the unseen cards after `index` that are unwanted or no longer allowed. */
  redraw(index: number, isUnwanted?: (item: Queued) => boolean): void;
  /** Puts the unseen cards after `index` back, so that a new batch can take their place. */
  withdraw(index: number): void;
  /** From `index` on, replaces the reasons that are no longer true. */
  explain(index: number): void;
}

export function createQueue(
  needs: FeedNeeds & { pools: Pools },
  lang: Language,
  filter: Category | null,
): Queue {
  const { device, profile, pools, marks } = needs;
  const { random } = needs.services;
  const dealt = new Set<string>();
  let items: Queued[] = [];
  let open: Slot[] = [];

  function allowed<T extends Pooled>(cards: readonly T[]): T[] {
    const muted = new Set(profile.getState().mutedTitles);
    const { today } = device.getState();
    return cards.filter((pooled) => mayShow(pooled, muted, today));
  }

  const available = (): Available =>
    availableOf(
      allowed(pools.all(lang)).filter(({ card }) => !dealt.has(card.id)),
      filter,
    );

  const taste = (): Taste => profile.getState().taste;

  function drawAt(place: number, atLeast: number): Draw {
    const recent = items.slice(Math.max(0, place - RECENT_CARDS), place);
    const following = items.slice(place, place + 2);
    return {
      profile: profile.getState(),
      filter,
      available: available(),
      recent,
      following,
      atLeast,
      random,
    };
  }

  function insert(place: number, cards: readonly Drawn[]): void {
    const added = allowed(cards).map((drawn) => ({ reason: reasonFor(drawn, taste()), ...drawn }));
    if (added.length === 0) return;

    for (const { card } of added) dealt.add(card.id);
    items = [...items.slice(0, place), ...added, ...items.slice(place)];
  }

  function removeAt(place: number): void {
    items = items.filter((_, other) => other !== place);
  }

  const unseenAfter = (index: number): Queued[] =>
    items.slice(index + 1).filter(({ card }) => !marks.has('seen', card));

  function putBack(item: Queued): void {
    removeAt(items.indexOf(item));
    dealt.delete(item.card.id);
  }

  return {
    lang,
    filter,
    items: () => items,
    available,
    insert,
    removeAt,

    extend(index, patient) {
      const ahead = items.length - 1 - index;
      if (open.length === 0) {
        if (ahead >= LOW_WATER) return false;
        open = planBatch(profile.getState().weights, filter, random);
      }

      const filled = fillSlots(open, drawAt(items.length, patient ? 1 - ahead : Infinity));
      open = filled.open;
      insert(items.length, filled.drawn);
      return filled.drawn.length > 0;
    },

    redraw(index, isUnwanted) {
      const unseen = unseenAfter(index);
      const kept = allowed(unseen).filter((item) => !isUnwanted?.(item));

      for (const item of unseen.filter((other) => !kept.includes(other))) {
        const place = items.indexOf(item);
        putBack(item);
        insert(place, fillSlots([item.slot], drawAt(place, 1)).drawn);
      }
    },

    withdraw(index) {
      unseenAfter(index).forEach(putBack);
      open = [];
    },

    explain(index) {
      for (const item of items.slice(index)) {
        const reason = currentReason(item, taste());
        if (shallow(reason, item.reason)) continue;
        items = items.map((other) => (other === item ? { ...item, reason } : other));
      }
    },
  };
}
