import { feedItemSchema } from '@learning-feed/core/feed/reason';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import type { FeedNeeds } from './feedNeeds';
import type { Filter } from './filter';
import { createPageList, type PageList } from './pageList';
import { cardPage, isCardPage, type CardPage } from './pages';

/** So many pages above the current one, and below it, outlast the app. A launch reads them all. */
const KEPT_PAGES = 30;
const MINUTE_MS = 60_000;
const LONG_ABSENCE_MS = 6 * 60 * MINUTE_MS;

const placeSchema = v.object({
  ids: v.array(v.string()),
  currentId: v.optional(v.string()),
  /** The day whose closing page the reader was on, right below that card. */
  closedDay: v.optional(v.string()),
  keptAt: v.number(),
});

/** Where the reader is in the feed of one language and filter. */
export interface Place {
  key: string;
  lang: Language;
  filter: Filter;
  list: PageList;
  /** Stores the seen cards around the position. A swipe costs one card and the list of ids. */
  keep(): void;
  wasLeftLongAgo(): boolean;
}

export interface Places {
  open(lang: Language, filter: Filter): Place;
  forget(place: Place): void;
}

export function createPlaces({ storage, device, services: { clock } }: FeedNeeds): Places {
  const records = storage.table('places', { owner: 'account', version: 1, schema: placeSchema });
  const cards = storage.table('placeCards', {
    owner: 'account',
    version: 1,
    schema: feedItemSchema,
  });
  const opened = new Map<string, Place>();
  storage.onWipe(() => opened.clear());

  function restore(key: string, lang: Language, filter: Filter): Place {
    const rowOf = (id: string): string => `${key}/${id}`;
    let kept = records.read(key) ?? { ids: [], keptAt: clock.now() };
    const age = (): number => Math.abs(clock.now() - kept.keptAt);

    const earlier = kept.ids.flatMap((id) => cards.read(rowOf(id)) ?? []).map(cardPage);
    const current = earlier.find((page) => page.key === kept.currentId) ?? earlier.at(-1);
    const list = createPageList(earlier, current && earlier.indexOf(current));
    if (kept.closedDay === device.getState().today) {
      list.show({ kind: 'day', key: kept.closedDay }, list.position() + 1);
      list.see();
    }

    const seenCards = (from: number, to: number): CardPage[] =>
      list
        .pages()
        .slice(Math.max(0, from), to + 1)
        .filter(isCardPage)
        .filter((page) => list.wasSeen(page.key));

    function keep(): void {
      const position = list.position();
      const above = seenCards(position - KEPT_PAGES, position);
      const pages = [...above, ...seenCards(position + 1, position + KEPT_PAGES)];
      const ids = pages.map((page) => page.key);
      const currentId = above.at(-1)?.key;
      const { kind, key: pageKey } = list.current();
      const closedDay = kind === 'day' && list.wasSeen(pageKey) ? pageKey : undefined;
      const isSamePage = currentId === kept.currentId && closedDay === kept.closedDay;
      if (isSamePage && ids.join() === kept.ids.join() && age() < MINUTE_MS) return;

      const dropped = new Set(kept.ids);
      for (const { card, reason, wording } of pages) {
        if (!dropped.delete(card.id)) cards.write(rowOf(card.id), { card, reason, wording });
      }
      for (const id of dropped) cards.remove(rowOf(id));

      kept = { ids, currentId, closedDay, keptAt: clock.now() };
      records.write(key, kept);
    }

    return { key, lang, filter, list, keep, wasLeftLongAgo: () => age() > LONG_ABSENCE_MS };
  }

  return {
    open(lang, filter) {
      const key = `${lang}/${filter ?? 'all'}`;
      const place = opened.get(key) ?? restore(key, lang, filter);
      opened.set(key, place);
      return place;
    },

    forget({ key, list, keep }) {
      list.remove(() => true);
      keep();
      opened.delete(key);
    },
  };
}
