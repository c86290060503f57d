import { SYNC_LIMITS, type PullReply, type PushReply } from '@learning-feed/core/sync/protocol';
import { readRow, type Row } from '@learning-feed/core/sync/rows';
import type { Replica } from '../../storage/replica';
import { refusalOf } from './accountApi';

/** The server waits ten seconds for a push. This many characters take eight at 32 kbit/s. */
const BATCH_LENGTH = 32_000;

/** The server's copy, as one sign-in sees it. */
export interface Remote {
  push(rows: Row[]): Promise<PushReply>;
  pull(cursor: string | null): Promise<PullReply>;
  cursor(): string | null;
  /** False when it could not be stored. */
  keepCursor(cursor: string | null): boolean;
}

function mustStore(stored: boolean): void {
  if (!stored) throw new Error('The device could not store what was synced');
}

async function pull(replica: Replica, remote: Remote): Promise<void> {
  let page: PullReply;
  do {
    page = await remote.pull(remote.cursor());
    // The others come again after an update of the app, which makes the cursor stale.
    const readable = page.changes.map(readRow).filter((reading) => reading.outcome === 'read');

    // Rows first: a crash between the two then repeats a page instead of skipping one.
    mustStore(replica.mergePulled(readable.map(({ value }) => value)));
    mustStore(remote.keepCursor(page.cursor));
  } while (page.more);
}

/** Takes the next push off the front of a list. */
function takeBatch(rows: Row[]): Row[] {
  let length = 0;
  const fitting = rows
    .slice(0, SYNC_LIMITS.pushRows)
    .filter((row) => (length += JSON.stringify(row).length) <= BATCH_LENGTH);
  return rows.splice(0, Math.max(1, fitting.length));
}

/** A row whose stamp is too far ahead stays pending. */
async function pushBatch(replica: Replica, remote: Remote, batch: Row[]): Promise<PushReply> {
  const reply = await remote.push(batch);

  batch.forEach((row, index) => {
    const refusal = reply.refused.find((each) => each.index === index);
    if (refusal?.reason === 'future_stamp') mustStore(replica.settle(row, 'pending'));
    else mustStore(replica.settle(row, refusal ? 'refused' : 'sent'));
  });
  return reply;
}

/** Gives the server's time if it found a stamp too far ahead. */
async function push(replica: Replica, remote: Remote): Promise<{ rightTime?: number }> {
  const { pending } = replica.unsent();
  let rightTime: number | undefined;

  while (pending.length > 0) {
    const batch = takeBatch(pending);
    const { refused, serverTime } = await pushBatch(replica, remote, batch);
    if (refused.some(({ reason }) => reason === 'future_stamp')) rightTime = serverTime;
  }
  return { rightTime };
}

async function exchange(replica: Replica, remote: Remote): Promise<void> {
  if (remote.cursor() === null) {
    mustStore(replica.markAllPending());
    // Only a cursor can reveal a restored database, so nothing is pushed without one.
    await pull(replica, remote);
  }

  const { rightTime } = await push(replica, remote);
  await pull(replica, remote);
  if (rightTime === undefined) return;

  mustStore(replica.restamp(rightTime));
  const again = await push(replica, remote);
  if (again.rightTime !== undefined) throw new Error('The stamps are still ahead of the server');
}

/** Sends what is pending and takes what is new. It may fail at any point, and be run again. */
export async function runSync(replica: Replica, remote: Remote): Promise<void> {
  try {
    await exchange(replica, remote);
  } catch (error) {
    if (refusalOf(error)?.error !== 'stale_cursor') throw error;

    mustStore(remote.keepCursor(null));
    await exchange(replica, remote);
  }
}

/** Sends the refused rows again for as long as the server takes any, since a full account may have gained room. */
export async function retryRefused(replica: Replica, remote: Remote): Promise<void> {
  const waiting = replica.unsent().refused;

  while (waiting.length > 0) {
    const batch = takeBatch(waiting);
    const { refused } = await pushBatch(replica, remote, batch);
    if (refused.length === batch.length) return;
  }
}
