import { feedItemSchema, type FeedItem } from '@learning-feed/core/feed/reason';
import { isFit } from '@learning-feed/core/text/fit';
import type { FeedNeeds } from './feedNeeds';
import type { Shown } from './shown';

interface MutedCards {
  keep(item: FeedItem): void;
  find(title: string): Promise<FeedItem | undefined>;
}

/** The card behind each muted title, so that unmuting can bring it back. */
export function createMutedCards(needs: FeedNeeds & { shown: Shown }): MutedCards {
  const { storage, profile, settings, wikipedia, lifetime, shown } = needs;
  const table = storage.table('mutedCards', {
    owner: 'account',
    version: 1,
    schema: feedItemSchema,
  });

  /** A title may be muted without its card, as when it comes from a backup. */
  async function findElsewhere(title: string): Promise<FeedItem | undefined> {
    const { language } = settings.getState();
    const card =
      shown.cards().find((other) => other.title === title) ??
      (await wikipedia.summary(language, title, { signal: lifetime }).catch(() => undefined));

    if (!card || !isFit({ card, bytes: null, disambiguation: false })) return undefined;
    return { card, reason: { kind: 'mix' } };
  }

  profile.subscribe(({ mutedTitles }, before) => {
    if (mutedTitles === before.mutedTitles) return;

    const muted = new Set(mutedTitles);
    before.mutedTitles.filter((title) => !muted.has(title)).forEach(table.remove);
  });

  return {
    keep: ({ card, reason, wording }) => void table.write(card.title, { card, reason, wording }),
    find: async (title) => table.read(title) ?? findElsewhere(title),
  };
}
