import { articleId, partsOfId } from '@learning-feed/core/model/card';
import type { Row } from '@learning-feed/core/sync/rows';
import type { Marked } from '../profile/marks';
import type { FeedNeeds } from './feedNeeds';
import type { Pools } from './supply/pools';

function articlesIn(row: Row | undefined): Marked[] {
  if (row?.kind === 'day')
    return row.articleIds.map((id) => ({ ...partsOfId(id), category: null }));
  return (row?.kind === 'saved' || row?.kind === 'recent') && !row.deleted ? [row.card] : [];
}

/** What was read or saved on another device is no new card here. `onDropped` hears of those that were waiting. */
export function watchReadElsewhere(
  { replica, marks }: FeedNeeds,
  pools: Pools,
  onDropped: (ids: ReadonlySet<string>) => void,
): void {
  replica.subscribe(({ kind, ids, source }) => {
    if (source === 'edit') return;
    const dropped = new Set<string>();

    for (const article of ids.flatMap((id) => articlesIn(replica.get(kind, id)))) {
      marks.add('read', article);

      const waiting = pools.find(articleId(article.lang, article.pageId))?.card;
      if (!waiting) continue;
      pools.remove(waiting);
      dropped.add(waiting.id);
    }
    if (dropped.size > 0) onDropped(dropped);
  });
}
