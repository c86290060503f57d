import type { Drawn } from '@learning-feed/core/feed/batch';
import type { ActiveFeed } from './activeFeed';
import type { FeedNeeds } from './feedNeeds';
import { pathFilter } from './filter';
import type { Places } from './places';

/** Takes out of the feed what is no path, or no unread step, any more, and makes room for a new path. */
export function watchPaths(needs: FeedNeeds, feed: ActiveFeed, places: Places): void {
  needs.paths.subscribe(({ paths, pathOf }, before) => {
    for (const { id, lang } of before.paths.filter((path) => !pathOf(path.id))) {
      const place = places.open(lang, pathFilter(id));
      if (place === feed.place()) feed.moveTo(null);
      places.forget(place);
    }

    function isOutdated({ card, origin }: Drawn): boolean {
      if (origin?.kind !== 'step') return false;
      const step = paths.find(({ title }) => title === origin.title)?.steps[origin.number - 1];
      return step?.id !== card.id || step.read;
    }

    // A new path's step does not wait for the cards that were drawn without it.
    if (paths.length > before.paths.length) feed.queue().withdraw();
    else feed.queue().redraw(isOutdated);
    feed.advanceUnlessDelayed();
  });
}
