import { memoized } from '@learning-feed/core/model/memoized';
import { SYNC_LIMITS, type PullReply } from '@learning-feed/core/sync/protocol';
import { readRow } from '@learning-feed/core/sync/rows';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { notSignedIn } from '../auth/signIns';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { boundToFormats, readCursor, writeCursor } from './cursor';
import { fromRecord, SYNCED_TABLES, type StoredRow } from './records';

interface Revised {
  revision: number;
  stored: StoredRow;
}

const findHead = memoized(({ db, tables: { users, epoch } }: Connection) =>
  db
    .select({ epoch: epoch.value, revision: users.revision })
    .from(users)
    .crossJoin(epoch)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_head'),
);

const findChanged = memoized(({ db, tables }: Connection) =>
  SYNCED_TABLES.map((name) => {
    const table = tables[name];
    const inRange = and(
      eq(table.userId, sql.placeholder('userId')),
      gt(table.revision, sql.placeholder('after')),
      lte(table.revision, sql.placeholder('upTo')),
    );
    const query = db.select().from(table).where(inRange).orderBy(table.revision);
    return { name, statement: query.limit(sql.placeholder('limit')).prepare(`changed_${name}`) };
  }),
);

/** What this release cannot read goes out as it was stored, for the devices that can. */
function toSend({ stored }: Revised): unknown {
  const reading = readRow(stored);
  return reading.outcome === 'read' ? reading.value : stored;
}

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
  for (const { name, statement } of findChanged(connection)) {
    for (const record of await statement.execute(range))
      changes.push({ revision: record.revision, stored: fromRecord(name, record) });
  }
  return changes.sort((a, b) => a.revision - b.revision);
}

export function pull(
  { database }: Context,
  userId: string,
  { since = '', formats }: { since?: string; formats?: string },
): Promise<PullReply> {
  return database.run(async (connection) => {
    const [found] = await findHead(connection).execute({ userId });
    if (!found) throw notSignedIn();

    const head = boundToFormats(found, formats);
    const changes = await changesBetween(
      connection,
      userId,
      readCursor(since, head),
      head.revision,
    );
    const next = changes[SYNC_LIMITS.pullRows];

    return {
      changes: changes.slice(0, SYNC_LIMITS.pullRows).map(toSend),
      cursor: writeCursor(next ? { ...head, revision: next.revision - 1 } : head),
      more: next !== undefined,
    };
  });
}
