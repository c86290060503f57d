import type { Reading } from '@learning-feed/core/format/format';
import { memoized } from '@learning-feed/core/model/memoized';
import type { PushReply, RefusedChange } from '@learning-feed/core/sync/protocol';
import { afterPush, screenPush, type Pushed } from '@learning-feed/core/sync/pushRules';
import {
  keyOf,
  KINDS,
  readRow,
  ROW_KINDS,
  type Row,
  type RowKind,
} from '@learning-feed/core/sync/rows';
import { sameRow } from '@learning-feed/core/sync/versions';
import { eq, sql } from 'drizzle-orm';
import { notSignedIn } from '../auth/signIns';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { rowTables } from './rowTables';
import { bytesOf, hasRoom } from './usage';

interface Change extends Pushed {
  index: number;
}

const statements = memoized(({ db, tables: { users } }: Connection) => {
  const userId = sql.placeholder('userId');

  return {
    // An idle write, since SQLite has no FOR UPDATE.
    lockAccount: db
      .update(users)
      .set({ revision: users.revision })
      .where(eq(users.id, userId))
      .returning({ revision: users.revision, rowCount: users.rowCount, byteCount: users.byteCount })
      .prepare('lock_account'),
    saveCounters: db
      .update(users)
      .set({
        revision: sql`${sql.placeholder('revision')}`,
        rowCount: sql`${sql.placeholder('rowCount')}`,
        byteCount: sql`${sql.placeholder('byteCount')}`,
      })
      .where(eq(users.id, userId))
      .prepare('save_counters'),
  };
});

function screen(batch: unknown[], now: number): { changes: Change[]; refused: RefusedChange[] } {
  const changes: Change[] = [];
  const refused: RefusedChange[] = [];

  batch.forEach((sent, index) => {
    const verdict = screenPush(sent, now);
    if (typeof verdict === 'string') refused.push({ index, reason: verdict });
    else changes.push({ index, ...verdict });
  });
  return { changes, refused };
}

async function findHeld(
  connection: Connection,
  userId: string,
  changes: Change[],
): Promise<Map<string, Reading<Row>>> {
  const held = new Map<string, Reading<Row>>();

  for (const kind of ROW_KINDS) {
    const ids = changes.filter(({ row }) => row.kind === kind).map(({ row }) => row.id);
    if (ids.length === 0) continue;
    for (const stored of await rowTables(connection)[kind].find(userId, ids))
      held.set(keyOf({ kind, id: stored.id }), readRow(stored));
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
): Promise<RefusedChange[]> {
  const { lockAccount, saveCounters } = statements(connection);
  const [account] = await lockAccount.execute({ userId });
  if (!account) throw notSignedIn();

  const held = await findHeld(connection, userId, changes);
  const tables = rowTables(connection);
  const grownCaps = new Map<RowKind, number>();
  const refused: RefusedChange[] = [];

  for (const change of changes) {
    const { index, row } = change;
    const found = held.get(keyOf(row));
    // A later release of the server stored it, and this one would lose what it cannot read.
    if (found?.outcome === 'newer') {
      refused.push({ index, reason: 'invalid' });
      continue;
    }

    const before = found?.outcome === 'read' ? found.value : undefined;
    const after = afterPush(before, change, now);
    if (before && sameRow(before, after)) continue;

    const { cap } = KINDS[row.kind].retention;
    if (cap === undefined) {
      const rowCount = found ? 0 : 1;
      const byteCount = bytesOf(connection.tables, after) - bytesOf(connection.tables, before);
      if (!hasRoom(account, { rowCount, byteCount })) {
        refused.push({ index, reason: 'account_full' });
        continue;
      }
      account.rowCount += rowCount;
      account.byteCount += byteCount;
    } else if (!found) {
      grownCaps.set(row.kind, cap);
    }

    account.revision += 1;
    held.set(keyOf(row), { outcome: 'read', value: after });
    await tables[row.kind].put(userId, { revision: account.revision, row: after });
  }

  for (const [kind, cap] of grownCaps) await tables[kind].keepNewest(userId, cap);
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
