import type { Card } from '@learning-feed/core/model/card';
import { classify } from '@learning-feed/core/model/topic';
import { stepNumber, type Path } from '@learning-feed/core/path/path';
import { openParsed, type OpenNeeds } from './openParsed';
import type { PathStore } from './pathStore';

/** Keeps the steps' articles on the device, and gives each step the category that its copy states. */
export function keepStepCopies(needs: OpenNeeds & { paths: PathStore }): void {
  const { articles, paths } = needs;
  const { cardOf, stepCards, keep } = paths.getState();

  async function categorise(card: Card): Promise<void> {
    const article = await openParsed(needs, card, 'head').catch(() => null);
    const { category, topic } = classify(article?.topics ?? []);
    const path = paths.getState().paths.find((each) => stepNumber(each, card.id));
    if (path && category) keep(path, [{ ...card, category, topic }]);
  }

  // Listed so, a path's next steps download before those that were read.
  const unreadFirst = ({ steps }: Path): Card[] =>
    stepCards({ steps: [...steps].sort((a, b) => Number(a.read) - Number(b.read)) });
  const { keepOffline } = articles.getState();
  paths.subscribe(keepOffline({ cards: () => paths.getState().paths.flatMap(unreadFirst) }));

  articles.subscribe(({ coming, isReadyOffline }, before) => {
    for (const id of before.coming.filter((one) => !coming.includes(one))) {
      const card = cardOf(id);
      if (card?.category === null && isReadyOffline(id)) void categorise(card);
    }
  });
}
