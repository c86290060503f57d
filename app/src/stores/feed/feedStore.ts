import type { Demand } from '@learning-feed/core/feed/demand';
import { pickDate } from '@learning-feed/core/feed/pooled';
import type { FeedItem } from '@learning-feed/core/feed/reason';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { clamp } from '@learning-feed/core/model/numbers';
import { areAlike } from '@learning-feed/core/taste/traits';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDwell } from './dwell';
import type { FeedNeeds } from './feedNeeds';
import { createQueue, type Queue } from './queue';
import { createShown } from './shown';
import { createPools } from './supply/pools';
import { createSupply, type SupplyStatus } from './supply/supply';
import { createUpcoming } from './upcoming';

interface FeedState {
  items: FeedItem[];
  /** The card on screen. `items.length` is the page after the last card. */
  index: number;
  filter: Category | null;
  /** What follows the last item. */
  status: SupplyStatus;

  /** To be called whenever another card is on screen, and when the feed is uncovered. */
  show(index: number): void;
  /** Another screen covers the feed. */
  leave(): void;
  setFilter(filter: Category | null): void;
  /** "Not interested". Returns its undo. */
  dismiss(id: string): () => void;
  retry(): void;
  /** Fetches the first cards while the reader is still choosing. */
  warm(language: Language, interests: readonly Category[]): void;
  /** Takes what was listed under an article that the reader opened. */
  offerRelated(from: Card, candidates: readonly Candidate[]): void;
  /** The last hundred cards that were on screen. */
  shownCards(): Card[];
}

export type FeedStore = StoreApi<FeedState>;

/** After a relaunch, loading the pools waits this long or for a swipe, so the first card need not. */
const SETTLE_MS = 1500;

export function createFeedStore(needs: FeedNeeds): FeedStore {
  const { services, storage, settings, device, replica, profile, marks, lifetime } = needs;
  const shown = createShown(storage);
  const pools = createPools(needs);
  const upcoming = createUpcoming(storage, pools);
  const supply = createSupply({ ...needs, pools, onChange: advance, onDailyPicks });
  const dwell = createDwell(services.clock, profile.getState().noteLook);

  let queue = openQueue(null);
  let index = 0;
  let covered = true;
  let choice: { language: Language; interests: readonly Category[] } | null = null;
  let settling = queue.items().length > 0 ? setTimeout(advance, SETTLE_MS) : undefined;

  function openQueue(filter: Category | null, lang = settings.getState().language): Queue {
    const opened = createQueue({ ...needs, pools }, lang, filter);
    if (!filter) opened.insert(0, upcoming.restore(lang));
    return opened;
  }

  function demandOf({ lang, filter, available, items }: Queue): Demand {
    return {
      lang,
      filter,
      available: available(),
      profile: profile.getState(),
      urgent: index >= items().length - 1,
    };
  }

  function publish(status = store.getState().status): void {
    const items = queue.items();
    if (!queue.filter && items !== store.getState().items) upcoming.keep(items);
    store.setState({ items, index, filter: queue.filter, status });
  }

  /** Everything that happens ends here: fetch what is lacking, draw what is due, tell the screen. */
  function advance(): void {
    clearTimeout(settling);
    settling = undefined;

    if (!settings.getState().onboarded) {
      if (choice) supply.warm(choice.interests, demandOf(openQueue(null, choice.language)));
      return;
    }

    let demand: Demand;
    do {
      demand = demandOf(queue);
      supply.meet(demand);
    } while (queue.extend(index, supply.isFetching(queue.lang)));

    publish(supply.status(demand));
  }

  function restart(filter: Category | null): void {
    dwell.cover();
    queue = openQueue(filter);
    index = 0;
    advance();
  }

  /** They take the coming surprise slots, but not the next card's, which may be sliding into view. */
  function onDailyPicks(): void {
    const picks = pools.all(queue.lang).filter(pickDate);
    queue.redraw(index + 1, ({ card }) => picks.some((pick) => pick.card.id === card.id));
    queue.redraw(index + 1, ({ slot }) => slot.surprise && picks.length > 0);
    advance();
  }

  /** The card at `index` is before the reader's eyes, unless something hides it. */
  function watch(): void {
    if (covered || !device.getState().inFront) return dwell.cover();

    const card = queue.items()[index]?.card ?? null;
    dwell.turnTo(card);
    if (!card) return;

    pools.remove(card);
    if (!marks.add('seen', card)) return;

    shown.add(card);
    supply.cardShown();
  }

  function dismiss(id: string): () => void {
    const from = queue;
    const place = from.items().findIndex(({ card }) => card.id === id);
    const item = from.items()[place];
    if (!item) return () => undefined;

    if (place === index) dwell.discard();
    if (place < index) index -= 1;
    from.removeAt(place);
    const undoLearning = profile.getState().dismiss(item.card);
    from.redraw(index - 1, ({ card }) => areAlike(card, item.card));
    advance();
    watch();

    return () => {
      undoLearning();
      if (queue !== from || from.items().some(({ card }) => card.id === id)) return;

      dwell.discard();
      index = Math.min(place, from.items().length);
      from.insert(index, [item]);
      publish();
      watch();
    };
  }

  const store = createStore<FeedState>(() => ({
    items: queue.items(),
    index,
    filter: null,
    status: queue.items().length > 0 ? 'ready' : 'loading',

    show(next) {
      index = clamp(next, 0, queue.items().length);
      covered = false;
      watch();
      if (settling === undefined || index > 0) advance();
    },

    leave() {
      covered = true;
      watch();
    },

    setFilter(filter) {
      if (filter !== queue.filter) restart(filter);
    },

    dismiss,

    retry() {
      if (store.getState().status === 'empty') supply.renew();
      supply.retry();
      advance();
    },

    warm(language, interests) {
      choice = { language, interests };
      advance();
    },

    offerRelated(from, candidates) {
      supply.takeRelated(from, candidates);
      queue.redraw(index, ({ card }) => card.id === from.id);
      advance();
    },

    shownCards: shown.cards,
  }));

  settings.subscribe(({ language, onboarded, interests }, before) => {
    if (language !== before.language || onboarded !== before.onboarded) {
      restart(queue.filter);
    } else if (interests.join() !== before.interests.join()) {
      queue.withdraw(index);
      advance();
    }
  });
  profile.subscribe(() => {
    queue.redraw(index);
    queue.explain(index);
    publish();
  });
  device.subscribe(({ today }, before) => {
    if (today !== before.today) {
      supply.renew();
      queue.redraw(index);
    }
    watch();
    if (settling === undefined) advance();
  });
  // Neither the feed's reasons nor the quiz's options may tell one account of another's reading.
  storage.onWipe(() => {
    pools.removeRelated();
    dwell.discard();
    profile.getState().reset();
    restart(queue.filter);
  });
  lifetime.addEventListener('abort', () => clearTimeout(settling));

  if (settling === undefined) advance();
  return store;
}
