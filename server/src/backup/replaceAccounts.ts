import { gt, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { readRevocations } from '../auth/revocations';
import type { Connection, Database, Tables } from '../db/database';
import { renewEpoch } from '../sync/epoch';
import { SYNCED_TABLES } from '../sync/records';

type User = Tables['users']['$inferSelect'];

const ACCOUNTS_AT_ONCE = 10;
// Both databases limit the number of values in one statement.
const ROWS_AT_ONCE = 500;

async function insertAll({ db }: Connection, table: PgTable, rows: object[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await db
      .insert(table)
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .onConflictDoNothing();
  }
}

async function* pagesOfUsers({ db, tables: { users } }: Connection): AsyncGenerator<User[]> {
  let after: string | undefined = '';

  while (after !== undefined) {
    const page: User[] = await db
      .select()
      .from(users)
      .where(gt(users.id, after))
      .orderBy(users.id)
      .limit(ACCOUNTS_AT_ONCE);
    yield page;
    after = page.at(-1)?.id;
  }
}

async function copyAccounts(from: Connection, to: Connection): Promise<number> {
  await insertAll(to, to.tables.revoked, await from.db.select().from(from.tables.revoked));
  const isRevoked = await readRevocations(to);
  let copied = 0;

  for await (const page of pagesOfUsers(from)) {
    const users = page.filter(({ id }) => !isRevoked(id));
    const ids = users.map(({ id }) => id);
    await insertAll(to, to.tables.users, users);
    copied += users.length;

    const { refreshToken } = from.tables;
    const signIns = await from.db
      .select()
      .from(refreshToken)
      .where(inArray(refreshToken.userId, ids));
    const lasting = signIns.filter(({ tokenHash }) => !isRevoked(tokenHash));
    await insertAll(to, to.tables.refreshToken, lasting);

    for (const name of SYNCED_TABLES) {
      const table = from.tables[name];
      const rows = await from.db.select().from(table).where(inArray(table.userId, ids));
      await insertAll(to, to.tables[name], rows);
    }
  }
  return copied;
}

/**
 * Gives `to` the accounts of `from`, with their sign-ins and rows, and a new epoch, all or nothing.
 * What either side knows to be revoked is left out. Resolves to the number of accounts.
 */
export function replaceAccounts(from: Database, to: Database): Promise<number> {
  return from.snapshot((source) =>
    to.transaction(async (target) => {
      await target.db.delete(target.tables.users);
      await renewEpoch(target);
      return copyAccounts(source, target);
    }),
  );
}
