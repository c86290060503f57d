import { inTurns } from '../../platform/inTurns';
import type { ArticleFiles } from './articleFiles';
import type { ArticleNeeds } from './articleNeeds';
import type { Cache } from './cache';
import type { Copies } from './copies';
import type { DownloadQueue } from './downloadQueue';
import type { Downloads } from './downloads';
import type { Queueing } from './queueing';

export interface SpaceUsed {
  /** In bytes, of the articles that are wanted offline. */
  downloaded: number;
  /** In bytes, of those that were only opened. */
  opened: number;
  /** How many are wanted, but had their downloads removed. */
  removed: number;
}

export interface Space {
  spaceUsed(): Promise<SpaceUsed>;
  removeOpened(): Promise<void>;
  /** The saves stay. Each is downloaded again when it is opened, or all by `downloadAgain`. */
  removeAll(): Promise<void>;
  downloadAgain(): Promise<void>;
}

interface Parts {
  articleFiles: ArticleFiles;
  copies: Copies;
  cache: Cache;
  queue: DownloadQueue;
  downloads: Downloads;
  queueing: Queueing;
}

export function createSpace(
  { services: { clock } }: ArticleNeeds,
  { articleFiles, copies, cache, queue, downloads, queueing }: Parts,
): Space {
  const allIds = (): string[] => [...new Set([...copies.ids(), ...articleFiles.ids()])];
  const bytesOf = (id: string): number => articleFiles.bytesOf(id) ?? copies.get(id)?.length ?? 0;

  async function bytesIn(ids: readonly string[]): Promise<number> {
    return (await inTurns(ids, clock, bytesOf)).reduce((sum, bytes) => sum + bytes, 0);
  }

  async function removedIds(): Promise<string[]> {
    const ifRemoved = (id: string): string[] => (queue.endOf(id) === 'removed' ? [id] : []);
    return (await inTurns(queue.endedIds(), clock, ifRemoved)).flat();
  }

  async function drop(ids: readonly string[]): Promise<void> {
    for (const id of ids) await copies.drop(id);
    downloads.wake();
  }

  return {
    async spaceUsed() {
      const opened = new Set(cache.ids());

      return {
        downloaded: await bytesIn(allIds().filter((id) => !opened.has(id))),
        opened: await bytesIn([...opened]),
        removed: (await removedIds()).length,
      };
    },

    removeOpened: () => drop(cache.ids()),

    async removeAll() {
      await inTurns(
        [...queue.asked.ids(), ...queue.bulk.ids(), ...queue.endedIds()],
        clock,
        (id) => {
          if (queue.has(id) || queue.endOf(id) === 'whole') queue.end(id, 'removed');
        },
      );
      await drop(allIds());
    },

    async downloadAgain() {
      await inTurns(await removedIds(), clock, queue.forget);
      await queueing.queueLacking();
    },
  };
}
