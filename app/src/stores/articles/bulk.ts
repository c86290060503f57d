import * as v from 'valibot';
import type { ArticleNeeds } from './articleNeeds';
import type { Copies } from './copies';
import type { DownloadQueue } from './downloadQueue';

/** So many saves from another device come on any connection, without a word. */
const FEW = 3;

export interface BulkProgress {
  /** Articles that can be read, or, once all can, those whose pictures have come. */
  counts: 'articles' | 'pictures';
  done: number;
  total: number;
  status: 'downloading' | 'onMobileData' | 'waitingForWifi' | 'offline' | 'noRoom';
}

/** How far a download of many articles has come, and whether it may go on. */
export interface Bulk {
  /** Null while there is none. */
  progress(hasRoom: boolean): BulkProgress | null;
  waitsForWifi(): boolean;
  /** Holds until this download is over, or the app is closed. */
  allowMobileData(allowed: boolean): void;
  countDone(): void;
  endIfOver(): void;
}

export function createBulk(
  { storage, device }: ArticleNeeds,
  queue: DownloadQueue,
  copies: Copies,
): Bulk {
  const record = storage.record('bulkDone', { owner: 'account', version: 1, schema: v.number() });
  let mayUseMobileData = false;

  const done = (): number => record.read() ?? 0;
  const isUnderWay = (): boolean => queue.bulk.length() > 0 && done() + queue.bulk.length() > FEW;
  const waitsForWifi = (): boolean =>
    device.getState().metered && !mayUseMobileData && isUnderWay();

  function status(): BulkProgress['status'] {
    const { online, metered } = device.getState();
    if (online === false) return 'offline';
    if (!metered) return 'downloading';
    return mayUseMobileData ? 'onMobileData' : 'waitingForWifi';
  }

  return {
    waitsForWifi,
    allowMobileData: (allowed) => void (mayUseMobileData = allowed),
    countDone: () => void record.write(done() + 1),

    progress(hasRoom) {
      if (!isUnderWay()) return null;

      const withText = copies.ids().filter(queue.bulk.has).length;
      const lacksTexts = withText < queue.bulk.length();
      return {
        counts: lacksTexts ? 'articles' : 'pictures',
        done: done() + (lacksTexts ? withText : 0),
        total: done() + queue.bulk.length(),
        status: hasRoom ? status() : 'noRoom',
      };
    },

    endIfOver() {
      if (queue.bulk.length() > 0) return;

      mayUseMobileData = false;
      if (done() > 0) record.remove();
    },
  };
}
