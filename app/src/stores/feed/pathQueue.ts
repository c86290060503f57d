import { originOnPath } from '@learning-feed/core/feed/steps';
import { shallow } from 'zustand/vanilla/shallow';
import type { FeedNeeds } from './feedNeeds';
import { cardPage, isCardPage, type CardPage, type FeedPage } from './pages';
import type { Place } from './places';
import type { Queue } from './queue';

/** The queue under a path's chip: its steps, then the cards near them. It draws on no pool. */
export function createPathQueue(
  { paths, profile }: FeedNeeds,
  { list }: Place,
  pathId: string,
): Queue {
  function wantedPages(): CardPage[] {
    const { pathOf, cardOf } = paths.getState();
    const path = pathOf(pathId);
    if (!path) return [];

    return [...path.steps.map(({ id }) => id), ...path.nearby]
      .flatMap((id) => cardOf(id) ?? [])
      .filter(({ title }) => !profile.getState().mutedTitles.includes(title))
      .map((card) => cardPage({ card, reason: originOnPath(path, card) }));
  }

  const isRead = ({ key }: FeedPage): boolean =>
    paths
      .getState()
      .pathOf(pathId)
      ?.steps.some(({ id, read }) => read && id === key) ?? false;

  /** Pages that were seen stay, read steps go to their own places, and the others follow in order. */
  function matchPath(): void {
    const wanted = new Map(wantedPages().map((page) => [page.key, page]));
    list.remove((page) => isCardPage(page) && !wanted.has(page.key));

    const listed = list.pages().filter(isCardPage);
    for (const { key, card, reason } of listed) {
      const page = wanted.get(key);
      if (page && (page.card !== card || !shallow(page.reason, reason))) list.replace(page);
    }
    if (listed.length === wanted.size) return;

    const current = list.current();
    list.remove((page) => isCardPage(page) && !list.wasSeen(page.key));
    [...wanted.values()].forEach((page, place) => {
      const end = list.pages().length - 1;
      if (!list.wasSeen(page.key)) list.insert(isRead(page) ? Math.min(place, end) : end, [page]);
    });
    if (current.kind !== 'end')
      list.turnTo(list.pages().findIndex(({ key }) => key === current.key));
  }

  function passReadSteps(): void {
    matchPath();
    const unread = list
      .pages()
      .findIndex((page, at) => at >= list.position() && isCardPage(page) && !isRead(page));
    if (unread >= 0) list.turnTo(unread);
  }

  return {
    demand: () => null,
    unseen: () => [],
    extend: () => false,
    append: matchPath,
    redraw: matchPath,
    withdraw: matchPath,
    showFreshCard: passReadSteps,
    tidy: matchPath,
  };
}
