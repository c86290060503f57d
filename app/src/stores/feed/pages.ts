import type { FeedItem } from '@learning-feed/core/feed/reason';
import type { CalendarDate } from '@learning-feed/core/model/calendar';

export interface CardPage extends FeedItem {
  kind: 'card';
  key: string;
}

/** Asks a review that is due. */
export interface QuestionPage {
  kind: 'question';
  key: string;
  reviewId: string;
  subject: 'article' | 'passage';
  readOn: CalendarDate | null;
}

/** Comes between the cards, and is not one of a batch's ten. `day` closes a day whose goal is met. */
export type ExtraPage = { kind: 'day'; key: string } | QuestionPage;

/** Always the last page. It says why no card follows. */
export const END_PAGE = { kind: 'end', key: 'end' } as const;

/** One screenful. It stays the same object for as long as it draws the same. */
export type FeedPage = CardPage | ExtraPage | typeof END_PAGE;

export function cardPage({ card, reason, wording }: FeedItem): CardPage {
  return { kind: 'card', key: card.id, card, reason, wording };
}

export const isCardPage = (page: FeedPage): page is CardPage => page.kind === 'card';
