import { feedItemSchema, type FeedItem } from '@learning-feed/core/feed/reason';
import type { FeedNeeds } from './feedNeeds';

interface MutedCards {
  keep(item: FeedItem): void;
  /** A title that a backup muted has no card here, so Wikipedia is asked for it. */
  find(title: string): Promise<FeedItem | undefined>;
}

/** The card behind each muted title, so that unmuting can bring it back. */
export function createMutedCards(needs: FeedNeeds): MutedCards {
  const { storage, profile, settings, wikipedia, lifetime } = needs;
  const table = storage.table('mutedCards', {
    owner: 'account',
    version: 1,
    schema: feedItemSchema,
  });

  const fetchCard = (title: string): Promise<FeedItem | undefined> =>
    wikipedia.summary(settings.getState().language, title, { signal: lifetime }).then(
      (card) => ({ card, reason: { kind: 'mix' } }),
      () => undefined,
    );

  profile.subscribe(({ mutedTitles }, before) => {
    if (mutedTitles === before.mutedTitles) return;

    const muted = new Set(mutedTitles);
    before.mutedTitles.filter((title) => !muted.has(title)).forEach(table.remove);
  });

  return {
    keep: ({ card, reason }) => void table.write(card.title, { card, reason }),
    find: async (title) => table.read(title) ?? fetchCard(title),
  };
}
