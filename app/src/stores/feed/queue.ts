import { fillSlots, type Drawn } from '@learning-feed/core/feed/batch';
import { RECENT_CARDS } from '@learning-feed/core/feed/choose';
import type { Demand } from '@learning-feed/core/feed/demand';
import { availableOf, mayShow, type Available, type Pooled } from '@learning-feed/core/feed/pooled';
import { currentReason, reasonFor } from '@learning-feed/core/feed/reason';
import { BATCH_SIZE, planBatch, type Slot } from '@learning-feed/core/feed/slots';
import { withStep, type DueStep } from '@learning-feed/core/feed/steps';
import type { Category } from '@learning-feed/core/model/category';
import { shuffled } from '@learning-feed/core/model/random';
import { shallow } from 'zustand/vanilla/shallow';
import { dueSteps } from './dueSteps';
import type { FeedNeeds } from './feedNeeds';
import { cardPage, isCardPage, type FeedPage } from './pages';
import type { Place } from './places';
import type { Pools } from './supply/pools';

/** The next batch is drawn when fewer unseen cards than this follow the one on screen. */
const FEWEST_AHEAD = 3;

/** Draws cards from the pools into a place's pages, and looks after those not yet seen. */
export interface Queue {
  /** What the supply needs to know, to keep this queue going. Null if it needs no supply. */
  demand(): Demand | null;
  unseen(): Drawn[];
  append(cards: readonly Drawn[]): void;
  /** Draws what is due, and says if there was any. While `patient`, slots wait for their pools. */
  extend(patient: boolean): boolean;
  /** Chooses again for the unseen cards that are unwanted or no longer allowed. */
  redraw(isUnwanted?: (drawn: Drawn) => boolean): void;
  /** Leaves the unseen cards to their pools, so that a new batch can take their place. */
  withdraw(): void;
  /** Turns to an unseen card, put right below the current one. */
  showFreshCard(): void;
  /** Removes muted cards, and replaces nearby reasons that are no longer true. */
  tidy(): void;
}

export function createQueue(
  needs: FeedNeeds,
  pools: Pools,
  { lang, list }: Place,
  filter: Category | null,
): { demand(): Demand } & Queue {
  const { device, profile } = needs;
  const { random } = needs.services;
  const drawnCards = new Map<string, Drawn>();
  let open: Slot[] = [];
  let removedTitles: readonly string[] = [];

  const end = (): number => list.pages().length - 1;
  const isListed = (id: string): boolean => drawnCards.has(id) || list.wasSeen(id);
  const isUnseen = ({ key }: FeedPage): boolean => !list.wasSeen(key) && drawnCards.has(key);
  const drawnOn = (pages: readonly FeedPage[]): Drawn[] =>
    pages.flatMap(({ key }) => drawnCards.get(key) ?? []);
  const unseen = (): Drawn[] => drawnOn(list.pages().filter(isUnseen));

  function allowed<T extends Pooled>(cards: readonly T[]): T[] {
    const muted = new Set(profile.getState().mutedTitles);
    const { today } = device.getState();
    return cards.filter((pooled) => mayShow(pooled, muted, today));
  }

  const drawable = <T extends Pooled>(cards: readonly T[]): T[] =>
    allowed(cards).filter(({ card }) => !isListed(card.id));

  const available = (): Available => availableOf(drawable(pools.all(lang)), filter);

  function insert(at: number, cards: readonly Drawn[]): void {
    const { taste } = profile.getState();
    for (const drawn of cards) drawnCards.set(drawn.card.id, drawn);
    list.insert(
      at,
      cards.map((drawn) => cardPage({ ...drawn, reason: reasonFor(drawn, taste) })),
    );
  }

  /** Two steps of paths are at least a batch apart. */
  function stepsFor(at: number): DueStep[] {
    const around = list.pages().slice(Math.max(0, at - BATCH_SIZE), at + BATCH_SIZE);
    if (around.some((page) => isCardPage(page) && page.reason.kind === 'step')) return [];
    return shuffled(dueSteps(needs, lang), random).filter(({ card }) => !isListed(card.id));
  }

  /** Returns the slots that stay open. */
  function fill(at: number, slots: readonly Slot[], atLeast: number): Slot[] {
    const pages = list.pages();
    const filled = fillSlots(slots, {
      profile: profile.getState(),
      filter,
      available: available(),
      recent: drawnOn(pages.slice(Math.max(0, at - RECENT_CARDS), at)),
      following: drawnOn(pages.slice(at, at + 2)),
      atLeast,
      random,
    });

    insert(at, withStep(filled.drawn, stepsFor(at)));
    return filled.open;
  }

  function extend(patient: boolean): boolean {
    const current = list.current();
    const needsOne = current.kind === 'end' || isUnseen(current);
    const ahead = unseen().length - Number(needsOne);

    if (open.length === 0) {
      if (ahead >= FEWEST_AHEAD) return false;
      open = planBatch(profile.getState().weights, filter, random);
    }

    const wanted = open.length;
    open = fill(end(), open, patient ? 1 - ahead : Infinity);
    return open.length < wanted;
  }

  return {
    unseen,
    extend,
    append: (cards) => insert(end(), drawable(cards)),

    demand: () => ({
      lang,
      filter,
      available: available(),
      profile: profile.getState(),
      urgent: list.position() >= end() - 1,
    }),

    redraw(isUnwanted) {
      const waiting = unseen();
      const kept = allowed(waiting).filter((drawn) => !isUnwanted?.(drawn));

      for (const { card, slot } of waiting.filter((drawn) => !kept.includes(drawn))) {
        const at = list.pages().findIndex(({ key }) => key === card.id);
        list.remove(({ key }) => key === card.id);
        drawnCards.delete(card.id);
        fill(at, [slot], 1);
      }
    },

    withdraw() {
      const waiting = unseen();
      list.remove(isUnseen);
      for (const { card } of waiting) drawnCards.delete(card.id);
      open = [];
    },

    showFreshCard() {
      if (list.current().kind === 'end' || isUnseen(list.current())) return;
      if (unseen().length === 0) extend(false);

      const fresh = list.pages().slice(list.position()).find(isUnseen);
      if (fresh) list.show(fresh, list.position() + 1);
    },

    tidy() {
      const { mutedTitles, taste } = profile.getState();
      if (mutedTitles !== removedTitles) {
        const muted = new Set(mutedTitles);
        list.remove((page) => isCardPage(page) && muted.has(page.card.title));
        removedTitles = mutedTitles;
      }

      const nearby = list.pages().slice(Math.max(0, list.position() - 1), list.position() + 2);
      for (const page of nearby.filter(isCardPage)) {
        const reason = currentReason(page, taste);
        if (!shallow(reason, page.reason)) list.replace({ ...page, reason });
      }
    },
  };
}
