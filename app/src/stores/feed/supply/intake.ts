import { pooledOf, type Origin } from '@learning-feed/core/feed/pooled';
import type { Candidate } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import type { Topic } from '@learning-feed/core/model/topic';
import { isFit } from '@learning-feed/core/text/fit';
import { inTurns, SHORT_TURN_MS } from '../../../platform/inTurns';
import { ContentError, type Ask } from '../../../wikipedia/contentSource';
import type { FeedNeeds } from '../feedNeeds';
import { hasMet } from '../hasMet';
import type { Pools } from './pools';

/** A candidate, with what its source knows of it. A `likelyTopic` guides the taste, but no guard. */
export type Found = Candidate & { origin?: Origin; fame?: number; likelyTopic?: Topic | null };

/**
 * The one way into the pools: only what is fit, and new to the reader, gets in. Give it whole
 * replies, so that what it asks Wikipedia about them is the same on every device.
 */
export interface Intake {
  /** Gives each card the category that Wikipedia puts it in, or none. */
  categorise(found: readonly Found[], ask: Ask): Promise<readonly Found[]>;
  /** Returns how many cards the pools gained. */
  admit(found: readonly Found[], ask: Ask): Promise<number>;
  /** Whether Wikipedia has sent anything for this feed that the reader has seen, or will. */
  hasHadCards(lang: Language, filter: Category | null): boolean;
}

export const hasCategory = ({ card }: Candidate): boolean => card.category !== null;

export function filedUnder(category: Category | null, found: Found): Found {
  return { ...found, card: { ...found.card, category } };
}

export function createIntake(needs: FeedNeeds & { pools: Pools }): Intake {
  const { wikipedia, pools, guardPictures } = needs;
  const { clock } = needs.services;
  const fedFeeds = new Set<string>();

  /** A pooled card may still gain an origin. */
  const isNew = (found: Found): boolean =>
    !hasMet(needs, found.card) && (found.origin !== undefined || !pools.has(found.card));

  return {
    async categorise(found, ask) {
      const lang = found.find(isNew)?.card.lang;
      if (!lang) return found;

      const pageIds = found.map(({ card }) => card.pageId);
      const categories = await wikipedia.categories(lang, pageIds, ask);
      return found.map((item) => filedUnder(categories.get(item.card.pageId) ?? null, item));
    },

    async admit(found, ask) {
      const welcome = (
        await inTurns(found, clock, (item) => (isNew(item) && isFit(item) ? item : []))
      ).flat();
      for (const { card } of [...welcome, ...found.filter((item) => hasMet(needs, item.card))]) {
        fedFeeds.add(`${card.lang}/${card.category}`).add(`${card.lang}/null`);
      }
      if (welcome.length === 0) return 0;

      const cards = found.map(({ card }) => card);
      const guarded = await guardPictures(cards, ask);
      const rated = await inTurns(
        welcome,
        clock,
        ({ card, origin, fame, likelyTopic = null }) =>
          pooledOf({ ...guarded(card), topic: card.topic ?? likelyTopic }, origin, fame),
        SHORT_TURN_MS,
      );

      // The reader went on meanwhile, and may have met one of these or wiped their history.
      await inTurns(rated, clock, (pooled) => {
        if (ask.signal?.aborted) throw new ContentError('cancelled');
        if (!hasMet(needs, pooled.card)) pools.add(pooled);
      });
      return welcome.length;
    },

    hasHadCards: (lang, filter) => fedFeeds.has(`${lang}/${filter}`),
  };
}
