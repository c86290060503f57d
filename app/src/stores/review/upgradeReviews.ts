import type { Category } from '@learning-feed/core/model/category';
import { pictured, type Pictured } from '@learning-feed/core/review/remembered';
import { isLearned, isUnderWay, type Review } from '@learning-feed/core/review/review';
import { fromVersion1 } from '@learning-feed/core/review/version1';
import { WAITING_KEPT } from '@learning-feed/core/review/waiting';
import { REVIEWS_KEPT, type ReviewRow } from '@learning-feed/core/sync/kinds/review';
import { inTurns } from '../../platform/inTurns';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { RememberedArticles } from './rememberedArticles';
import type { ReviewList } from './reviewList';

interface Needs {
  services: Pick<Services, 'clock'>;
  storage: Storage;
  replica: Replica;
  list: ReviewList;
  remembered: RememberedArticles;
}

interface Dated {
  id: string;
  at: number;
}

const BATCH = 20;

function inBatches(items: readonly Dated[]): Dated[][] {
  const length = Math.ceil(items.length / BATCH);
  return Array.from({ length }, (_, index) => items.slice(index * BATCH, (index + 1) * BATCH));
}

/** A typed array is sorted natively, which tens of thousands need without a JIT. */
function newest(items: readonly Dated[], count: number): Dated[] {
  const times = new Float64Array(items.map(({ at }) => at)).sort();
  const least = times[times.length - count] ?? 0;

  const newer = items.filter(({ at }) => at > least);
  return [...newer, ...items.filter(({ at }) => at === least)].slice(0, count);
}

/**
 * Empties version 1's table into today's, a little at a time. Nothing is removed until all is
 * stored, so a run that is cut short, or finds the device full, is simply repeated.
 */
export async function upgradeReviews(needs: Needs): Promise<void> {
  const { services, storage, replica, list, remembered } = needs;
  const old = storage.backedUp('reviews');
  const readable: string[] = [];
  const underWay: Dated[] = [];
  const waiting: Dated[] = [];
  const known = new Map<Category | null, Pictured[]>();

  function sortOut(id: string): void {
    const stored = old.read(id);
    if (!stored) return;

    readable.push(id);
    const review = fromVersion1(stored);
    const at = stored.lastAnswer?.at ?? Date.parse(stored.date);
    if ((replica.get('review', id)?.stamp ?? -1) >= at) return;

    if (isLearned(review)) storage.backedUp('waitingReviews').remove(id);
    else (isUnderWay(review) ? underWay : waiting).push({ id, at });

    if (!review.wasRight) return;
    const { category } = review.card;
    if (!known.has(category)) known.set(category, []);
    known.get(category)?.push(pictured(review.card, at));
  }

  function carryOver(batch: Dated[]): boolean {
    const rows: ReviewRow[] = [];
    const reads: Review[] = [];

    for (const { id, at: stamp } of batch) {
      const stored = old.read(id);
      if (!stored) return false;

      const review = fromVersion1(stored);
      if (isUnderWay(review)) rows.push({ ...review, kind: 'review', ended: false, stamp });
      else reads.push(review);
    }
    return replica.mergeBackup(rows) && list.addWaiting(reads);
  }

  // A wipe meanwhile has emptied the table, and nothing of it may reach the next account.
  function remember([category, articles]: [Category | null, Pictured[]]): boolean {
    return old.read(articles[0]?.id ?? '') !== undefined && remembered.addAll(category, articles);
  }

  async function allStored<T>(items: readonly T[], store: (item: T) => boolean): Promise<boolean> {
    return (await inTurns(items, services.clock, store)).every(Boolean);
  }

  await inTurns(old.ids(), services.clock, sortOut);
  const kept = [...newest(underWay, REVIEWS_KEPT), ...newest(waiting, WAITING_KEPT)];

  if ((await allStored([...known], remember)) && (await allStored(inBatches(kept), carryOver)))
    await inTurns(readable, services.clock, old.remove);
}
