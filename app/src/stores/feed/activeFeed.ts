import type { Demand } from '@learning-feed/core/feed/demand';
import { haveMovedFar } from '@learning-feed/core/taste/weights';
import { shallow } from 'zustand/vanilla/shallow';
import { createDwell } from './dwell';
import { createExtraPages, type PageSource } from './extraPages';
import type { FeedNeeds } from './feedNeeds';
import { filterSchema, isPathFilter, pathIdOf, type Filter } from './filter';
import type { FeedPage } from './pages';
import { createPathQueue } from './pathQueue';
import type { Place, Places } from './places';
import { createQueue, type Queue } from './queue';
import type { Shown } from './shown';
import type { Pools } from './supply/pools';
import type { Supply, SupplyStatus } from './supply/supply';
import { createUpcoming } from './upcoming';

export interface FeedView {
  /** Differs for each language and filter. */
  placeKey: string;
  filter: Filter;
  pages: readonly FeedPage[];
  position: number;
  /** What the end page says. */
  status: SupplyStatus;
}

/** The place that the reader is in, kept supplied with cards. */
export interface ActiveFeed {
  place(): Place;
  queue(): Queue;
  view(): FeedView;
  /** Everything that happens ends here: fetch what is lacking, draw what is due, publish. */
  advance(): void;
  /** Just after a launch, only publishes. */
  advanceUnlessDelayed(): void;
  turnTo(position: number): void;
  setVisible(visible: boolean): void;
  /** Leaves the place with its seen cards, for that of this filter in the reader's language. */
  moveTo(filter: Filter): void;
  /** The time on the current card says nothing of a liking for it. */
  discardLook(): void;
}

interface Needs extends FeedNeeds {
  places: Places;
  pools: Pools;
  supply: Supply;
  shown: Shown;
  pageSources: readonly PageSource[];
  onChange(view: FeedView): void;
}

/** After a relaunch, loading the pools waits this long, or until the stored cards run out. */
const POOLS_DELAY_MS = 1500;

export function createActiveFeed(needs: Needs): ActiveFeed {
  const { storage, settings, device, replica, profile, marks, pools, supply, shown } = needs;
  const lastFilter = storage.record('feedFilter', {
    owner: 'account',
    version: 1,
    schema: filterSchema,
  });
  const upcoming = createUpcoming(needs, pools);
  const extras = createExtraPages(needs.pageSources);
  const dwell = createDwell(needs.services.clock, profile.getState().noteLook);

  let place = placeFor(needs, lastFilter.read() ?? null);
  let queue = queueFor(needs, place);
  queue.append(upcoming.restore(place));
  if (place.wasLeftLongAgo()) queue.showFreshCard();
  queue.tidy();

  const hasCard = place.list.current().kind === 'card';
  let poolsDelay = hasCard ? setTimeout(advance, POOLS_DELAY_MS) : undefined;
  let view = viewOf(place, hasCard ? 'ready' : 'loading');
  let visible = false;
  let weightsWhenCovered = profile.getState().weights;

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
  function publish(status = view.status): void {
    watch();
    extras.update(place.list);
    place.keep();

    const before = view;
    view = viewOf(place, status);
    if (view.pages !== before.pages) upcoming.keep(queue.unseen());
    if (!shallow(view, before)) needs.onChange(view);
  }

  function advance(): void {
    clearTimeout(poolsDelay);
    poolsDelay = undefined;
    if (!settings.getState().onboarded) return;

    queue.tidy();
    let demand: Demand | null;
    do {
      demand = queue.demand();
      if (demand) supply.meet(demand);
    } while (queue.extend(supply.isFetching(place.lang)));

    publish(demand ? supply.status(demand) : 'exhausted');
  }

  const advanceUnlessDelayed = (): void => (poolsDelay === undefined ? advance() : publish());

  device.subscribe(({ today, inFront }, before) => {
    if (today !== before.today) {
      supply.renew();
      extras.clear(place.list);
      queue.redraw();
    }
    if (visible && inFront && !before.inFront && place.wasLeftLongAgo()) queue.showFreshCard();
    if (inFront || before.inFront) advanceUnlessDelayed();
  });
  replica.subscribe(({ kind, source }) => {
    if (kind === 'day' && source !== 'wipe' && visible) publish();
  });
  needs.lifetime.addEventListener('abort', () => clearTimeout(poolsDelay));

  return {
    place: () => place,
    queue: () => queue,
    view: () => view,
    advance,
    advanceUnlessDelayed,
    discardLook: dwell.discard,

    turnTo(position) {
      place.list.turnTo(position);
      // The card just left has its say in the next batch.
      watch();
      if (place.list.pages()[position + 1]?.kind === 'card') advanceUnlessDelayed();
      else advance();
    },

    setVisible(isVisible) {
      const { weights } = profile.getState();
      if (!visible && haveMovedFar(weightsWhenCovered, weights)) queue.withdraw();
      weightsWhenCovered = weights;
      visible = isVisible;

      if (visible) advanceUnlessDelayed();
      else watch();
    },

    moveTo(filter) {
      dwell.cover();
      queue.withdraw();
      extras.clear(place.list);

      place = placeFor(needs, filter);
      lastFilter.write(place.filter);
      queue = queueFor(needs, place);
      if (isPathFilter(place.filter)) queue.showFreshCard();
      advance();
    },
  };
}

/** A path's chip gives way to All once it is unfollowed, and in the other language. */
function placeFor({ settings, paths, places }: Needs, filter: Filter): Place {
  const { language } = settings.getState();
  const isGone =
    isPathFilter(filter) && paths.getState().pathOf(pathIdOf(filter))?.lang !== language;
  return places.open(language, isGone ? null : filter);
}

function queueFor(needs: Needs, place: Place): Queue {
  return isPathFilter(place.filter)
    ? createPathQueue(needs, place, pathIdOf(place.filter))
    : createQueue(needs, needs.pools, place, place.filter);
}

function viewOf({ key, filter, list }: Place, status: SupplyStatus): FeedView {
  return { placeKey: key, filter, pages: list.pages(), position: list.position(), status };
}
