import { pickDate } from '@learning-feed/core/feed/pooled';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createActiveFeed, type FeedView } from './activeFeed';
import { createDayPageSource } from './dayPage';
import { createDismissals, type Dismissals } from './dismissals';
import type { FeedNeeds } from './feedNeeds';
import { isPathFilter, type Filter } from './filter';
import { watchPaths } from './pathChanges';
import { createPlaces } from './places';
import { createQuestionPageSource } from './questionPage';
import { createQueue } from './queue';
import { watchReadElsewhere } from './readElsewhere';
import { createShown } from './shown';
import { createPools } from './supply/pools';
import { createSupply } from './supply/supply';

interface FeedState extends FeedView, Dismissals {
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

export function createFeedStore(needs: FeedNeeds): FeedStore {
  const { storage, settings, profile, marks } = needs;
  const places = createPlaces(needs);
  const shown = createShown(storage);
  const pools = createPools(needs);
  const supply = createSupply({ ...needs, pools, onChange: warmOrAdvance, onDailyPicks });
  const feed = createActiveFeed({
    ...needs,
    places,
    pools,
    supply,
    shown,
    pageSources: [createDayPageSource(needs), createQuestionPageSource(needs, shown)],
    onChange: (view) => store.setState(view),
  });
  let choice: { language: Language; interests: readonly Category[] } | null = null;

  function warmOrAdvance(): void {
    if (!choice || settings.getState().onboarded) return feed.advance();

    const first = createQueue(needs, pools, places.open(choice.language, null), null);
    supply.meet(first.demand(), choice.interests);
  }

  /** They take the coming surprise slots, but not the next card's, which may be sliding into view. */
  function onDailyPicks(): void {
    const { lang, list } = feed.place();
    const { redraw } = feed.queue();
    const picks = pools.all(lang).filter(pickDate);
    const isLater = ({ id }: Card): boolean =>
      list.pages().findIndex(({ key }) => key === id) > list.position() + 1;

    redraw(({ card }) => isLater(card) && picks.some((pick) => pick.card.id === card.id));
    redraw(({ card, slot }) => isLater(card) && slot.surprise && picks.length > 0);
    feed.advance();
  }

  const store: FeedStore = createStore<FeedState>(() => ({
    ...feed.view(),
    ...createDismissals({ ...needs, feed, places, shown }),
    turnTo: feed.turnTo,
    turnBy: (step) => feed.turnTo(feed.view().position + step),
    setVisible: feed.setVisible,
    shownCards: shown.cards,

    setFilter(filter) {
      if (filter !== feed.place().filter) feed.moveTo(filter);
    },

    retry() {
      if (feed.view().status === 'empty') supply.renew();
      supply.retry();
      feed.advance();
    },

    goRoundAgain() {
      const place = feed.place();
      if (!isPathFilter(place.filter)) marks.startRound(place.lang, place.filter);
      places.forget(place);
      supply.startOver();
      feed.moveTo(place.filter);
    },

    warm(language, interests) {
      choice = { language, interests };
      warmOrAdvance();
    },

    offerRelated(from, candidates) {
      marks.add('read', from);
      pools.remove(from);
      supply.takeRelated(from, candidates);
      feed.queue().redraw(({ card }) => card.id === from.id);
      feed.advance();
    },
  }));

  settings.subscribe(({ language, onboarded, interests }, before) => {
    if (language !== before.language || onboarded !== before.onboarded) {
      feed.moveTo(feed.place().filter);
    } else if (interests.join() !== before.interests.join()) {
      feed.queue().withdraw();
      feed.advance();
    }
  });
  watchPaths(needs, feed, places);
  watchReadElsewhere(needs, pools, (ids) => {
    feed.queue().redraw(({ card }) => ids.has(card.id));
    feed.advanceUnlessDelayed();
  });
  storage.onWipe(() => {
    feed.discardLook();
    profile.getState().reset();
    feed.moveTo(null);
  });

  storage.retire(['requestCredit', 'dailyPicks/en', 'dailyPicks/tr']);
  if (feed.view().status === 'loading') feed.advance();
  return store;
}
