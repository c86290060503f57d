import type { Card } from '@learning-feed/core/model/card';
import { inTurns } from '../../platform/inTurns';
import type { ArticleNeeds } from './articleNeeds';
import type { Cache } from './cache';
import type { DownloadQueue } from './downloadQueue';
import type { Downloads } from './downloads';
import type { OfflineSource, Wanted } from './wanted';

/** Lets the launch, and the feed's first requests, go first. */
const AFTER_LAUNCH_MS = 3000;

/** Keeps the queue in step with what is wanted offline. */
export interface Queueing {
  /** Downloads these at once, in order, on any connection. */
  ask(cards: readonly Card[]): void;
  /** Queues all that is wanted, and is neither waiting nor at an end: a kill or a full device leaves such. */
  queueLacking(): Promise<void>;
  /** Gives the function to call whenever the source's cards have changed. */
  keepOffline(source: OfflineSource): () => void;
}

interface Parts {
  wanted: Wanted;
  cache: Cache;
  queue: DownloadQueue;
  downloads: Downloads;
}

export function createQueueing(
  { replica, services: { clock }, lifetime }: ArticleNeeds,
  { wanted, cache, queue, downloads }: Parts,
): Queueing {
  const isLacking = ({ id }: Card): boolean => !queue.has(id) && !queue.endOf(id);

  function ask(cards: readonly Card[]): void {
    const now = clock.now();
    queue.ask(cards.map(({ id }, index) => ({ id, time: now - index })));
    downloads.wake();
  }

  /** They go back to the cache, so that Undo costs no request. */
  function release(ids: readonly string[]): void {
    ids.forEach(queue.forget);
    cache.touch(ids);
  }

  // It compares keys, and reads only the rows that are left over.
  async function queueLacking(): Promise<void> {
    const [saved = [], endedIds] = await inTurns(
      [() => replica.ids('saved'), queue.endedIds],
      clock,
      (list) => list(),
    );
    const ended = new Set(endedIds);

    await inTurns(saved, clock, (id) => {
      if (ended.delete(id) || queue.has(id) || lifetime.aborted) return;

      const row = replica.get('saved', id);
      if (row?.deleted === false) queue.addInBulk([{ id, time: row.savedAt }]);
    });
    release([...ended].filter((id) => !wanted.cardOf(id)));
    ask(wanted.besidesSaves().filter(isLacking));
  }

  replica.subscribe(({ kind, ids, source }) => {
    if (kind !== 'saved' || source === 'wipe') return;

    const saves = ids.flatMap((id) => replica.get('saved', id) ?? []).filter((row) => !row.deleted);
    const entries = saves.map(({ id, savedAt }) => ({ id, time: savedAt }));
    release(ids.filter((id) => !wanted.cardOf(id)));

    if (source === 'edit') queue.ask(entries);
    else queue.addInBulk(entries);
    downloads.wake();
  });

  const timer = setTimeout(() => void queueLacking(), AFTER_LAUNCH_MS);
  lifetime.addEventListener('abort', () => clearTimeout(timer));

  return {
    ask,
    queueLacking,

    keepOffline(source) {
      wanted.addSource(source);

      return () => {
        release(wanted.refresh());
        ask(wanted.besidesSaves().filter(isLacking));
      };
    },
  };
}
