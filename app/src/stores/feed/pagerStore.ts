import type { FeedItem } from '@learning-feed/core/feed/reason';
import { calendarDateSchema, type CalendarDate } from '@learning-feed/core/model/calendar';
import { clamp } from '@learning-feed/core/model/numbers';
import { goalMet } from '@learning-feed/core/progress/day';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { FeedStore } from './feedStore';

/** `day` closes a day whose goal is met; `end` says why no card follows. */
export type Page = FeedItem | 'day' | 'end';

export const keyOfPage = (page: Page): string => (typeof page === 'string' ? page : page.card.id);

interface Layout {
  pages: Page[];
  position: number;
}

interface PagerState extends Layout {
  /** The page at this position is now on screen. */
  turnTo(position: number): void;
  turnBy(step: number): void;
}

export type PagerStore = StoreApi<PagerState>;

interface Needs {
  storage: Storage;
  device: DeviceStore;
  replica: Replica;
  feed: FeedStore;
}

/** Lays the feed's cards out as pages, with the day's closing card among them once a day. */
export function createPagerStore({ storage, device, replica, feed }: Needs): PagerStore {
  const record = storage.record('closedDay', {
    owner: 'account',
    version: 1,
    schema: calendarDateSchema,
  });
  let closedDay = record.read();
  /** Until it is seen, the closing card is always the next page. Then it stays where it was met. */
  let met: { date: CalendarDate; after: string | undefined } | null = null;
  let onDayCard = false;
  let built: { items: FeedItem[]; place: number; pages: Page[] } | null = null;

  /** How many cards come before the closing card; 0 when there is none. */
  function dayCardPlace(): number {
    const { items, index } = feed.getState();
    const { today } = device.getState();
    if (met?.date === today) return items.findIndex(({ card }) => card.id === met?.after) + 1;

    const day = replica.get('day', today);
    return closedDay !== today && day && goalMet(day) && index < items.length ? index + 1 : 0;
  }

  function layOut(): Layout {
    const { items, index } = feed.getState();
    const place = dayCardPlace();

    if (built?.items !== items || built.place !== place) {
      const pages: Page[] = [...items, 'end'];
      if (place > 0) pages.splice(place, 0, 'day');
      built = { items, place, pages };
    }

    onDayCard &&= place > 0;
    const cardPosition = place > 0 && index >= place ? index + 1 : index;
    return { pages: built.pages, position: onDayCard ? place : cardPosition };
  }

  function turnTo(wanted: number): void {
    const { pages } = store.getState();
    const { items, show, leave } = feed.getState();
    const position = clamp(wanted, 0, pages.length - 1);
    const place = pages.indexOf('day');
    onDayCard = position === place;

    if (onDayCard) {
      closedDay = device.getState().today;
      met = { date: closedDay, after: items[place - 1]?.card.id };
      record.write(closedDay);
      leave();
    } else {
      show(place > 0 && position > place ? position - 1 : position);
    }
    refresh();
  }

  const store = createStore<PagerState>((_set, get) => ({
    ...layOut(),
    turnTo,
    turnBy: (step) => turnTo(get().position + step),
  }));

  function refresh(): void {
    store.setState(layOut());
  }

  feed.subscribe(refresh);
  device.subscribe(refresh);
  replica.subscribe(refresh);
  storage.onWipe(() => (closedDay = undefined));

  return store;
}
