import { pickDate } from '@learning-feed/core/feed/pooled';
import type { FeedItem } from '@learning-feed/core/feed/reason';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { areAlike } from '@learning-feed/core/taste/traits';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createDayPageSource } from './dayPage';
import { createDismissals, type Dismissals } from './dismissals';
import { createDwell } from './dwell';
import { createExtraPages } from './extraPages';
import type { FeedNeeds } from './feedNeeds';
import { filterSchema, type Filter } from './filter';
import { cardPage, type FeedPage } from './pages';
import { createPlaces } from './places';
import { createQueue } from './queue';
import { watchReadElsewhere } from './readElsewhere';
import { createShown } from './shown';
import { createPools } from './supply/pools';
import { createSupply, type SupplyStatus } from './supply/supply';
import { createUpcoming } from './upcoming';

interface FeedView {
  /** Differs for each language and filter. */
  placeKey: string;
  filter: Filter;
  pages: readonly FeedPage[];
  position: number;
}

interface FeedState extends FeedView, Dismissals {
  /** What the end page says. */
  status: SupplyStatus;

  turnTo(position: number): void;
  turnBy(step: number): void;
  /** False while another screen covers the feed. Only a visible card is seen, and timed. */
  setVisible(visible: boolean): void;
  setFilter(filter: Filter): void;
  retry(): void;
  /** Once every card of this language and filter has been seen, lets them all come again. */
  goRoundAgain(): void;
  /** Fetches the first cards while the reader is still choosing. */
  warm(language: Language, interests: readonly Category[]): void;
  /** Takes what was listed under an article that the reader opened. */
  offerRelated(from: Card, candidates: readonly Candidate[]): void;
  /** The last hundred cards that were on screen. */
  shownCards(): Card[];
}

export type FeedStore = StoreApi<FeedState>;

/** After a relaunch, loading the pools waits this long or for a swipe, so the first card need not. */
const POOLS_DELAY_MS = 1500;

export function createFeedStore(needs: FeedNeeds): FeedStore {
  const { services, storage, settings, device, replica, profile, marks, lifetime } = needs;
  const lastFilter = storage.record('feedFilter', {
    owner: 'account',
    version: 1,
    schema: filterSchema,
  });
  const places = createPlaces(needs);
  const shown = createShown(storage);
  const pools = createPools(needs);
  const upcoming = createUpcoming(storage, pools);
  const supply = createSupply({ ...needs, pools, onChange: advance, onDailyPicks });
  const extras = createExtraPages([createDayPageSource(needs)]);
  const dwell = createDwell(services.clock, profile.getState().noteLook);

  let place = places.open(settings.getState().language, lastFilter.read() ?? null);
  let queue = createQueue(needs, pools, place);
  let visible = false;
  let choice: { language: Language; interests: readonly Category[] } | null = null;

  queue.append(upcoming.restore(place));
  if (place.wasLeftLongAgo()) queue.showFreshCard();
  queue.tidy();

  const hasCard = place.list.current().kind === 'card';
  let poolsDelay = hasCard ? setTimeout(advance, POOLS_DELAY_MS) : undefined;

  function view(): FeedView {
    const { key, filter, list } = place;
    return { placeKey: key, filter, pages: list.pages(), position: list.position() };
  }

  /** The current page is before the reader's eyes, unless something hides it. */
  function watch(): void {
    if (!visible || !device.getState().inFront) return dwell.cover();

    const page = place.list.current();
    const card = page.kind === 'card' ? page.card : null;
    dwell.turnTo(card);
    if (!place.list.see() || !card) return;

    pools.remove(card);
    marks.add('seen', card);
    shown.add(card);
    supply.cardShown();
  }

  /** Stores the place, and tells the screen in one update. */
  function publish(status = store.getState().status): void {
    watch();
    extras.update(place.list);
    place.keep();

    const before = store.getState();
    const after = { ...before, ...view(), status };
    if (after.pages !== before.pages) upcoming.keep(queue.unseen());
    if (!shallow(before, after)) store.setState(after);
  }

  /** Everything that happens ends here: fetch what is lacking, draw what is due, publish. */
  function advance(): void {
    clearTimeout(poolsDelay);
    poolsDelay = undefined;
    if (!settings.getState().onboarded) return warmPools();

    queue.tidy();
    let demand;
    do {
      demand = queue.demand();
      supply.meet(demand);
    } while (queue.extend(supply.isFetching(place.lang)));

    publish(supply.status(demand));
  }

  /** Advances, unless the pools are still being put off. */
  function refresh(): void {
    if (poolsDelay === undefined) advance();
    else publish();
  }

  function warmPools(): void {
    if (!choice) return;
    const first = createQueue(needs, pools, places.open(choice.language, null));
    supply.warm(choice.interests, first.demand());
  }

  /** Leaves the place with its seen cards, for that of this filter in the reader's language. */
  function moveTo(filter: Filter): void {
    dwell.cover();
    queue.withdraw();
    extras.clear(place.list);
    lastFilter.write(filter);

    place = places.open(settings.getState().language, filter);
    queue = createQueue(needs, pools, place);
    advance();
  }

  /** They take the coming surprise slots, but not the next card's, which may be sliding into view. */
  function onDailyPicks(): void {
    const { lang, list } = place;
    const picks = pools.all(lang).filter(pickDate);
    const isLater = ({ id }: Card): boolean =>
      list.pages().findIndex(({ key }) => key === id) > list.position() + 1;

    queue.redraw(({ card }) => isLater(card) && picks.some((pick) => pick.card.id === card.id));
    queue.redraw(({ card, slot }) => isLater(card) && slot.surprise && picks.length > 0);
    advance();
  }

  function drop(muted: Card): void {
    if (place.list.current().key === muted.id) dwell.discard();
    place.list.remove(({ key }) => key === muted.id);
    queue.redraw(({ card }) => areAlike(card, muted));
    advance();
  }

  function bringBack(item: FeedItem, filter: Filter, at?: number): void {
    const home = places.open(item.card.lang, filter);
    home.list.show(cardPage(item), at ?? home.list.position());
    home.list.see();
    home.keep();
    if (home.lang !== place.lang) return;

    dwell.discard();
    if (home === place) advance();
    else moveTo(filter);
  }

  function turnTo(position: number): void {
    place.list.turnTo(position);
    // The card just left has its say in the next batch.
    watch();
    advance();
  }

  const store = createStore<FeedState>(() => ({
    ...view(),
    ...createDismissals(needs, { place: () => place, drop, bringBack }),
    status: hasCard ? 'ready' : 'loading',
    turnTo,
    turnBy: (step) => turnTo(place.list.position() + step),
    shownCards: shown.cards,

    setVisible(isVisible) {
      visible = isVisible;
      if (visible) refresh();
      else watch();
    },

    setFilter(filter) {
      if (filter !== place.filter) moveTo(filter);
    },

    retry() {
      if (store.getState().status === 'empty') supply.renew();
      supply.retry();
      advance();
    },

    goRoundAgain() {
      marks.startRound(place.lang, place.filter);
      places.forget(place);
      supply.startOver();
      moveTo(place.filter);
    },

    warm(language, interests) {
      choice = { language, interests };
      advance();
    },

    offerRelated(from, candidates) {
      supply.takeRelated(from, candidates);
      queue.redraw(({ card }) => card.id === from.id);
      advance();
    },
  }));

  settings.subscribe(({ language, onboarded, interests }, before) => {
    if (language !== before.language || onboarded !== before.onboarded) {
      moveTo(place.filter);
    } else if (interests.join() !== before.interests.join()) {
      queue.withdraw();
      advance();
    }
  });
  device.subscribe(({ today, inFront }, before) => {
    if (today !== before.today) {
      supply.renew();
      extras.clear(place.list);
      queue.redraw();
    }
    if (visible && inFront && !before.inFront && place.wasLeftLongAgo()) queue.showFreshCard();
    if (inFront || before.inFront) refresh();
  });
  replica.subscribe(({ kind, source }) => {
    if (kind === 'day' && source !== 'wipe' && visible) publish();
  });
  watchReadElsewhere(needs, pools, (ids) => {
    queue.redraw(({ card }) => ids.has(card.id));
    refresh();
  });
  // No card's reason may tell one account of another's reading.
  storage.onWipe(() => {
    pools.removeRelated();
    dwell.discard();
    profile.getState().reset();
    moveTo(null);
  });
  lifetime.addEventListener('abort', () => clearTimeout(poolsDelay));

  if (!hasCard) advance();
  return store;
}
