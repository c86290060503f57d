import type { FeedItem } from '@learning-feed/core/feed/reason';
import type { Card } from '@learning-feed/core/model/card';
import type { FeedNeeds } from './feedNeeds';
import { passesFilter, type Filter } from './filter';
import { createMutedCards } from './mutedCards';
import type { Place } from './places';

/** Each offers Undo in a notice. */
export interface Dismissals {
  /** "Not interested". */
  dismiss(cardId: string): void;
  /** Its card will be the one on screen. */
  unmute(title: string): void;
}

interface Feed {
  place(): Place;
  /** Takes a muted card out, with the waiting cards that are like it or came because of it. */
  drop(card: Card): void;
  bringBack(item: FeedItem, filter: Filter, at?: number): void;
}

export function createDismissals(needs: FeedNeeds, feed: Feed): Dismissals {
  const { profile, notices } = needs;
  const mutedCards = createMutedCards(needs);

  return {
    dismiss(cardId) {
      const { list, filter } = feed.place();
      const at = list.pages().findIndex(({ key }) => key === cardId);
      const page = list.pages()[at];
      if (page?.kind !== 'card') return;

      const unlearn = profile.getState().dismiss(page.card);
      mutedCards.keep(page);
      feed.drop(page.card);

      notices.getState().show({
        text: (t) => t.feed.dismissed,
        subject: page.card.title,
        undo() {
          unlearn();
          feed.bringBack(page, filter, at);
        },
      });
    },

    unmute(title) {
      const found = mutedCards.find(title);
      const muteAgain = profile.getState().unmute(title);

      void found.then((item) => {
        if (!item || profile.getState().mutedTitles.includes(title)) return;
        const { filter } = feed.place();
        feed.bringBack(item, passesFilter(item.card, filter) ? filter : null);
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
