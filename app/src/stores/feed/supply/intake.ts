import { isTelling } from '@learning-feed/core/fact/fact';
import { worthOf } from '@learning-feed/core/fact/worth';
import type { Origin, Pooled } from '@learning-feed/core/feed/pooled';
import type { Candidate } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { isFit } from '@learning-feed/core/text/fit';
import { isGrim } from '@learning-feed/core/text/grim';
import { inTurns } from '../../../platform/inTurns';
import { ContentError, type Ask } from '../../../wikipedia/contentSource';
import type { FeedNeeds } from '../feedNeeds';
import type { Pools } from './pools';

/** A candidate, with what its source knows of it. `fame` runs from 0 to 1. */
export type Found = Candidate & { origin?: Origin; fame?: number };

/**
 * The one way into the pools: only what is fit, and new to the reader, gets in. Give it whole
 * replies, so that what it asks Wikipedia about them is the same on every device.
 */
export interface Intake {
  /** Gives each card the category that Wikipedia puts it in, or none. */
  categorise<Item extends Found>(found: readonly Item[], ask: Ask): Promise<readonly Item[]>;
  /** Returns how many cards the pools gained. */
  admit(found: readonly Found[], ask: Ask): Promise<number>;
  /** Whether Wikipedia has sent anything for this feed that the reader has seen, or will. */
  hasHadCards(lang: Language, filter: Category | null): boolean;
}

export const hasCategory = ({ card }: Candidate): boolean => card.category !== null;

export function filedUnder<Item extends Candidate>(category: Category | null, found: Item): Item {
  return { ...found, card: { ...found.card, category } };
}

export function createIntake(needs: FeedNeeds & { pools: Pools }): Intake {
  const { wikipedia, pools, marks, profile, guardPictures } = needs;
  const { clock } = needs.services;
  const fedFeeds = new Set<string>();

  const isKnown = ({ card }: Pick<Found, 'card'>): boolean =>
    marks.has('seen', card) ||
    marks.has('read', card) ||
    profile.getState().mutedTitles.includes(card.title);

  /** A pooled card may still gain an origin. */
  const isNew = (found: Found): boolean =>
    !isKnown(found) && (found.origin !== undefined || !pools.has(found.card));

  const noteFed = ({ card }: Pick<Found, 'card'>): void =>
    void fedFeeds.add(`${card.lang}/${card.category}`).add(`${card.lang}/null`);

  return {
    async categorise(found, ask) {
      const lang = found.find(isNew)?.card.lang;
      if (!lang) return found;

      const pageIds = found.map(({ card }) => card.pageId);
      const categories = await wikipedia.categories(lang, pageIds, ask);
      return found.map((item) => filedUnder(categories.get(item.card.pageId) ?? null, item));
    },

    async admit(found, ask) {
      found.filter(isKnown).forEach(noteFed);

      const verdicts = await inTurns(found, clock, (item) => isNew(item) && isFit(item));
      const welcome = found.filter((_, at) => verdicts[at]);
      if (welcome.length === 0) return 0;

      const guarded = await guardPictures(
        found.map(({ card }) => card),
        ask,
      );
      const cards = await inTurns(welcome, clock, (item) => ({
        ...item,
        card: guarded(item.card),
        grim: isGrim(item.card),
      }));
      const rated = await inTurns(cards, clock, ({ card, origin = null, fame, grim }): Pooled => ({
        card,
        origin,
        grim,
        worth: worthOf(card, fame),
        telling: isTelling(card),
      }));

      // The reader went on meanwhile, and may have met one of these or wiped their history.
      await inTurns(rated, clock, (pooled) => {
        if (ask.signal?.aborted) throw new ContentError('cancelled');
        if (!isKnown(pooled)) pools.add(pooled);
        noteFed(pooled);
      });
      return welcome.length;
    },

    hasHadCards: (lang, filter) => fedFeeds.has(`${lang}/${filter}`),
  };
}
