import { backoffMs } from '@learning-feed/core/model/backoff';
import { isBack } from '../../platform/deviceStore';
import type { ArticleNeeds } from './articleNeeds';
import { createBulk, type BulkProgress } from './bulk';
import type { Cache } from './cache';
import { downloadArticle, type DownloadParts, type Outcome } from './downloadArticle';
import type { Wanted } from './wanted';

/** Every install shares one request quota, so a whole library comes at three articles a minute. */
const PACE = { few: 10, fewMs: 1000, manyMs: 20_000 };
/** A server that fails to draw a picture does not say whether it ever will. */
const PICTURE_TRIES = 5;

export interface DownloadState {
  bulk: BulkProgress | null;
  /** The articles whose pictures are on their way. */
  coming: readonly string[];
}

export interface Downloads {
  /** Call it when the queue has changed. What the reader asked for starts at once. */
  wake(): void;
  allowMobileData(allowed: boolean): void;
}

/** Works through the queue, one article at a time. */
export function createDownloads(
  needs: ArticleNeeds,
  parts: DownloadParts & { wanted: Wanted; cache: Cache },
  publish: (state: Partial<DownloadState>) => void,
): Downloads {
  const { services, device, lifetime } = needs;
  const { queue, copies, wanted, cache } = parts;
  const bulk = createBulk(needs, queue, copies);
  /** Those whose last try failed. */
  const failed = new Set<string>();
  let failures = 0;
  let lastWasAsked = false;
  let hasRoom = true;
  let current: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const untried = (): string[] => queue.asked.ids().filter((id) => !failed.has(id));

  /** Texts go before pictures, so that a reader who saves several and leaves can read them all. */
  function next(): string | undefined {
    const { online, inFront } = device.getState();
    if (online === false || !inFront || lifetime.aborted) return undefined;

    const asked = untried().find((id) => !copies.get(id)) ?? untried()[0];
    const inBulk = bulk.waitsForWifi() ? undefined : queue.bulk.first();
    // Those that failed take turns with the bulk, so that neither holds up the other.
    const again = queue.asked.first();
    return asked ?? (lastWasAsked ? (inBulk ?? again) : (again ?? inBulk));
  }

  function coming(): string[] {
    const ids = device.getState().online === false ? [] : untried().concat(current ?? []);
    return ids.filter((id) => !failed.has(id));
  }

  function report(): void {
    bulk.endIfOver();
    publish({ bulk: bulk.progress(hasRoom), coming: coming() });
  }

  function settle(id: string, outcome: Outcome): void {
    hasRoom = outcome !== 'noRoom';
    if (outcome === 'interrupted' || !queue.has(id)) return;

    lastWasAsked = queue.asked.has(id);
    const line = lastWasAsked ? queue.asked : queue.bulk;
    const givesUp = outcome === 'refused' && line.countTry(id) >= PICTURE_TRIES;
    if (givesUp || outcome === 'whole' || outcome === 'missing') {
      if (!lastWasAsked) bulk.countDone();
      queue.end(id, outcome === 'missing' ? 'missing' : 'whole');
      failed.delete(id);
      failures = 0;
    } else {
      // So that it holds up no other.
      line.putLast(id);
      failed.add(id);
      failures += 1;
    }
  }

  async function work(): Promise<void> {
    timer = undefined;
    const id = current === undefined ? next() : undefined;
    if (id === undefined) return report();

    const card = wanted.cardOf(id);
    if (!card) {
      queue.forget(id);
      return workIn(0);
    }

    current = id;
    report();
    settle(id, await downloadArticle(needs, parts, card, () => next() === id));
    current = undefined;
    if (!wanted.cardOf(id)) cache.touch([id]);
    report();

    // A full device is tried again when the reader saves another or comes back to the app.
    if (hasRoom && next() !== undefined) workIn(pause());
  }

  function pause(): number {
    if (untried().length > 0) return 0;

    const pace = queue.bulk.length() > PACE.few ? PACE.manyMs : PACE.fewMs;
    // Nobody is waiting, so failures go on lengthening the pause past the backoff's limit.
    return Math.max(pace, failures * backoffMs(failures, services.random));
  }

  function workIn(ms: number): void {
    clearTimeout(timer);
    if (!lifetime.aborted) timer = setTimeout(() => void work(), ms);
  }

  lifetime.addEventListener('abort', () => clearTimeout(timer));
  device.subscribe((now, before) => {
    const isLinkChanged = now.online !== before.online || now.metered !== before.metered;
    // The first report of the connection is part of the launch.
    if (isBack(now, before) || (isLinkChanged && before.online !== null)) workIn(0);
  });

  return {
    wake() {
      for (const id of failed) if (!queue.has(id)) failed.delete(id);

      if (untried().length > 0) {
        publish({ coming: coming() });
        workIn(0);
      } else {
        report();
        if (timer === undefined) workIn(PACE.fewMs);
      }
    },

    allowMobileData(allowed) {
      bulk.allowMobileData(allowed);
      report();
      workIn(0);
    },
  };
}
