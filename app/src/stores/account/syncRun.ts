import { SYNC_LIMITS, type PulledPage, type PushReply } from '@learning-feed/core/sync/protocol';
import type { Row } from '@learning-feed/core/sync/rows';
import type { Replica } from '../../storage/replica';
import { refusalOf } from './accountApi';
import type { Cursor } from './cursor';

/** The server's copy, as one sign-in sees it. */
interface Remote {
  push(rows: Row[]): Promise<PushReply>;
  pull(cursor: string | null): Promise<PulledPage>;
  cursor: Cursor;
}

function mustStore(stored: boolean): void {
  if (!stored) throw new Error('The device could not store what was synced');
}

async function pull(replica: Replica, remote: Remote): Promise<void> {
  let page: PulledPage;
  do {
    page = await remote.pull(remote.cursor.read());
    const readable = page.changes.filter((row) => row !== null);
    // The others come again at every launch, until an update of the app can read them.
    if (readable.length < page.changes.length) remote.cursor.stopStoring();

    // Rows first: a crash between the two then repeats a page instead of skipping one.
    mustStore(replica.mergePulled(readable));
    mustStore(remote.cursor.moveTo(page.cursor));
  } while (page.more);
}

/** Gives the server's time if it found a stamp too far ahead. Such a row stays pending. */
async function push(replica: Replica, remote: Remote): Promise<{ rightTime?: number }> {
  const { pending } = replica.unsent();
  let rightTime: number | undefined;

  while (pending.length > 0) {
    const batch = pending.splice(0, SYNC_LIMITS.pushRows);
    const { refused, serverTime } = await remote.push(batch);

    batch.forEach((row, index) => {
      const refusal = refused.find((each) => each.index === index);
      if (refusal?.reason === 'future_stamp') rightTime = serverTime;
      else mustStore(replica.settle(row, refusal ? 'refused' : 'sent'));
    });
  }
  return { rightTime };
}

async function exchange(replica: Replica, remote: Remote): Promise<void> {
  if (remote.cursor.read() === null) {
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

    mustStore(remote.cursor.reset());
    await exchange(replica, remote);
  }
}
