import type { Card } from '@learning-feed/core/model/card';
import { classify } from '@learning-feed/core/model/topic';
import { stepNumber } from '@learning-feed/core/path/path';
import { openParsed, type OpenNeeds } from './openParsed';
import type { PathStore } from './pathStore';

/** Keeps the steps' articles on the device, and gives each step the category that its copy states. */
export function keepStepCopies(needs: OpenNeeds & { paths: PathStore }): void {
  const { articles, paths } = needs;
  const { cardOf, keep } = paths.getState();
  const opened = new Set<string>();

  async function categorise(card: Card): Promise<void> {
    const article = await openParsed(needs, card, 'head').catch(() => null);
    const { category, topic } = classify(article?.topics ?? []);
    const path = paths.getState().paths.find((each) => stepNumber(each, card.id));
    if (path && category) keep(path, [{ ...card, category, topic }]);
  }

  articles.subscribe(({ isReadyOffline }) => {
    for (const { id } of paths.getState().paths.flatMap(({ steps }) => steps)) {
      if (opened.has(id) || !isReadyOffline(id)) continue;

      opened.add(id);
      const card = cardOf(id);
      if (card?.category === null) void categorise(card);
    }
  });
}
