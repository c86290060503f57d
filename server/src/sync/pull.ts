import { memoized } from '@learning-feed/core/model/memoized';
import { SYNC_LIMITS, type PullReply } from '@learning-feed/core/sync/protocol';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../apiError';
import { notSignedIn } from '../auth/signIns';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { rowTables, type Revised } from './rowTables';

interface Cursor {
  epoch: string;
  revision: number;
}

const writeCursor = ({ epoch, revision }: Cursor): string => `${epoch}-${revision}`;

/** The last revision that the device has. */
function readCursor(since: string, head: Cursor): number {
  if (since === '') return 0;

  const [, epoch, revision] = /^([0-9a-f]{16})-(\d{1,15})$/.exec(since) ?? [];
  if (epoch === undefined) {
    throw new ApiError('invalid_request', 'since must be empty or the cursor of an earlier reply.');
  }
  if (epoch !== head.epoch || Number(revision) > head.revision) {
    throw new ApiError('stale_cursor', 'The database was restored. Sync again from the start.');
  }
  return Number(revision);
}

const findHead = memoized(({ db, tables: { users, epoch } }: Connection) =>
  db
    .select({ epoch: epoch.value, revision: users.revision })
    .from(users)
    .crossJoin(epoch)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_head'),
);

// A push may commit between two of these reads. Stopping at a revision that was committed before
// the first of them keeps the cursor from passing a row that an earlier read missed.
async function changesBetween(
  connection: Connection,
  userId: string,
  after: number,
  upTo: number,
): Promise<Revised[]> {
  if (after === upTo) return [];

  const range = { userId, after, upTo, limit: SYNC_LIMITS.pullRows + 1 };
  const changes: Revised[] = [];
  for (const table of Object.values(rowTables(connection))) {
    changes.push(...(await table.changed(range)));
  }
  return changes.sort((a, b) => a.revision - b.revision);
}

export function pull({ database }: Context, userId: string, since: string): Promise<PullReply> {
  return database.run(async (connection) => {
    const [head] = await findHead(connection).execute({ userId });
    if (!head) throw notSignedIn();

    const changes = await changesBetween(
      connection,
      userId,
      readCursor(since, head),
      head.revision,
    );
    const next = changes[SYNC_LIMITS.pullRows];

    return {
      changes: changes.slice(0, SYNC_LIMITS.pullRows).map(({ row }) => row),
      cursor: writeCursor(next ? { ...head, revision: next.revision - 1 } : head),
      more: next !== undefined,
    };
  });
}
