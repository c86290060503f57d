import { randomBytes } from 'node:crypto';
import type { Connection, Tables } from '../db/database';

const newEpoch = (): Tables['epoch']['$inferInsert'] => ({
  id: 1,
  value: randomBytes(8).toString('hex'),
});

export async function ensureEpoch({ db, tables: { epoch } }: Connection): Promise<void> {
  await db.insert(epoch).values(newEpoch()).onConflictDoNothing();
}

/** Makes every cursor stale, so that each device sends all that it holds. */
export async function renewEpoch({ db, tables: { epoch } }: Connection): Promise<void> {
  const renewed = newEpoch();
  await db.insert(epoch).values(renewed).onConflictDoUpdate({ target: epoch.id, set: renewed });
}

/** Null in a database that no server has used. */
export async function readEpoch({ db, tables: { epoch } }: Connection): Promise<string | null> {
  const [row] = await db.select().from(epoch);
  return row?.value ?? null;
}
