import type { FeedItem } from '@learning-feed/core/feed/reason';
import { areAlike } from '@learning-feed/core/taste/traits';
import type { ActiveFeed } from './activeFeed';
import type { FeedNeeds } from './feedNeeds';
import { passesFilter, type Filter } from './filter';
import { createMutedCards } from './mutedCards';
import { cardPage } from './pages';
import type { Places } from './places';
import type { Shown } from './shown';

/** Each offers Undo in a notice. */
export interface Dismissals {
  /** "Not interested". */
  dismiss(cardId: string): void;
  /** Its card will be the one on screen. */
  unmute(title: string): void;
}

interface Needs extends FeedNeeds {
  feed: ActiveFeed;
  places: Places;
  shown: Shown;
}

export function createDismissals(needs: Needs): Dismissals {
  const { profile, notices, feed, places } = needs;
  const mutedCards = createMutedCards(needs);

  /** The filter follows the card. The language does not, so there the card waits. */
  function bringBack(item: FeedItem, filter: Filter, at?: number): void {
    const place = places.open(item.card.lang, filter);
    place.list.show(cardPage(item), at ?? place.list.position());
    place.list.see();
    place.keep();
    if (place.lang !== feed.place().lang) return;

    feed.discardLook();
    if (place === feed.place()) feed.advance();
    else feed.moveTo(filter);
  }

  return {
    dismiss(cardId) {
      const { list, filter } = feed.place();
      const at = list.pages().findIndex(({ key }) => key === cardId);
      const page = list.pages()[at];
      if (page?.kind !== 'card') return;

      if (page === list.current()) feed.discardLook();
      const unlearn = profile.getState().dismiss(page.card);
      mutedCards.keep(page);
      list.remove((other) => other === page);
      feed.queue().redraw(({ card }) => areAlike(card, page.card));
      feed.advance();

      notices.getState().show({
        text: (t) => t.feed.dismissed,
        subject: page.card.title,
        undo() {
          unlearn();
          bringBack(page, filter, at);
        },
      });
    },

    unmute(title) {
      const found = mutedCards.find(title);
      const muteAgain = profile.getState().unmute(title);

      void found.then((item) => {
        if (!item || profile.getState().mutedTitles.includes(title)) return;
        const { filter } = feed.place();
        bringBack(item, passesFilter(item.card, filter) ? filter : null);
      });

      notices.getState().show({
        text: (t) => t.settings.taste.unmuted,
        subject: title,
        undo() {
          muteAgain();
          void found.then((item) => item && mutedCards.keep(item));
        },
      });
    },
  };
}
