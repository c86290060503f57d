import type { DueStep } from '@learning-feed/core/feed/steps';
import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import type { FeedNeeds } from './feedNeeds';
import { hasMet } from './hasMet';

/** Each path's first step that is new to the reader. */
export function dueSteps(needs: FeedNeeds, lang: Language): DueStep[] {
  const { paths: followed, cardOf } = needs.paths.getState();

  const isNew = (card: Card | undefined): boolean => card !== undefined && !hasMet(needs, card);

  return followed
    .filter((path) => path.lang === lang)
    .flatMap((path) => {
      const step = path.steps.find(({ id, read }) => !read && isNew(cardOf(id)));
      const card = step && cardOf(step.id);
      return card
        ? { card, path, category: card.category ?? cardOf(path.id)?.category ?? null }
        : [];
    });
}
