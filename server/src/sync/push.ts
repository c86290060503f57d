import { memoized } from '@learning-feed/core/model/memoized';
import { mergeRows, sameRow } from '@learning-feed/core/sync/merge';
import { SYNC_LIMITS, type PushReply, type Refusal } from '@learning-feed/core/sync/protocol';
import { blankIds, keepsIds, RECENT_KEPT } from '@learning-feed/core/sync/retention';
import { ROW_KINDS, rowSchema, type Row } from '@learning-feed/core/sync/rows';
import { isFutureStamp } from '@learning-feed/core/sync/stamp';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { notSignedIn } from '../auth/signIns';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { rowTables } from './rowTables';

interface Change {
  index: number;
  row: Row;
}

const keyOf = ({ kind, id }: Row): string => `${kind} ${id}`;

const statements = memoized(({ db, tables: { users, recent } }: Connection) => {
  const userId = sql.placeholder('userId');
  // Ranked as `beyondRecentCap` ranks them on a device, without fetching every row at every push.
  const beyondCap = db
    .select({ id: recent.id })
    .from(recent)
    .where(eq(recent.userId, userId))
    .orderBy(desc(recent.stamp), desc(recent.id))
    .limit(SYNC_LIMITS.pushRows)
    .offset(RECENT_KEPT);

  return {
    // An idle write, since SQLite has no FOR UPDATE.
    lockAccount: db
      .update(users)
      .set({ revision: users.revision })
      .where(eq(users.id, userId))
      .returning({ revision: users.revision, rowCount: users.rowCount })
      .prepare('lock_account'),
    saveCounters: db
      .update(users)
      .set({
        revision: sql`${sql.placeholder('revision')}`,
        rowCount: sql`${sql.placeholder('rowCount')}`,
      })
      .where(eq(users.id, userId))
      .prepare('save_counters'),
    capRecent: db
      .delete(recent)
      .where(and(eq(recent.userId, userId), inArray(recent.id, beyondCap)))
      .prepare('cap_recent'),
  };
});

function screen(batch: unknown[], now: number): { changes: Change[]; refused: Refusal[] } {
  const changes: Change[] = [];
  const refused: Refusal[] = [];

  batch.forEach((sent, index) => {
    const { success, output: row } = v.safeParse(rowSchema, sent, { abortEarly: true });

    if (!success) {
      refused.push({ index, reason: 'invalid' });
    } else if (row.kind !== 'day' && isFutureStamp(row.stamp, now)) {
      refused.push({ index, reason: 'future_stamp' });
    } else {
      changes.push({ index, row });
    }
  });
  return { changes, refused };
}

async function findHeld(
  connection: Connection,
  userId: string,
  changes: Change[],
): Promise<Map<string, Row>> {
  const held = new Map<string, Row>();

  for (const kind of ROW_KINDS) {
    const ids = changes.filter(({ row }) => row.kind === kind).map(({ row }) => row.id);
    if (ids.length === 0) continue;
    for (const row of await rowTables(connection)[kind].find(userId, ids))
      held.set(keyOf(row), row);
  }
  return held;
}

/**
 * The account's row stays locked until the commit, so its pushes commit in revision order on any
 * number of instances, and a pull can never see a revision before an earlier one.
 */
async function store(
  connection: Connection,
  userId: string,
  changes: Change[],
  now: number,
): Promise<Refusal[]> {
  const { lockAccount, saveCounters, capRecent } = statements(connection);
  const [account] = await lockAccount.execute({ userId });
  if (!account) throw notSignedIn();

  const held = await findHeld(connection, userId, changes);
  const addsRecent = changes.some(({ row }) => row.kind === 'recent' && !held.has(keyOf(row)));
  const refused: Refusal[] = [];

  for (const { index, row } of changes) {
    const before = held.get(keyOf(row));
    const merged = mergeRows(before, row);
    const after = merged.kind === 'day' && !keepsIds(merged.id, now) ? blankIds(merged) : merged;
    if (before && sameRow(before, after)) continue;

    // Recent rows have a cap of their own.
    if (!before && row.kind !== 'recent') {
      if (account.rowCount >= SYNC_LIMITS.rowsPerAccount) {
        refused.push({ index, reason: 'account_full' });
        continue;
      }
      account.rowCount += 1;
    }

    account.revision += 1;
    held.set(keyOf(row), after);
    await rowTables(connection)[row.kind].put(userId, { revision: account.revision, row: after });
  }

  if (addsRecent) await capRecent.execute({ userId });
  await saveCounters.execute({ userId, ...account });
  return refused;
}

export async function push(
  { database, now }: Context,
  userId: string,
  batch: unknown[],
): Promise<PushReply> {
  const serverTime = now();
  const { changes, refused } = screen(batch, serverTime);
  const overLimit = await database.transaction((connection) =>
    store(connection, userId, changes, serverTime),
  );

  return { refused: [...refused, ...overLimit].sort((a, b) => a.index - b.index), serverTime };
}
