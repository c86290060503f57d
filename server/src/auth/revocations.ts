import { eq } from 'drizzle-orm';
import type { Connection } from '../db/database';
import { sha256 } from './keys';

/**
 * Notes that an account or a sign-in has ended, so that a restore does not bring it back. The hash
 * of a random id says nothing to anyone who lacks the backup that holds the id.
 */
export async function revoke(
  { db, tables }: Connection,
  id: string,
  expiresAt: number | null,
): Promise<void> {
  await db
    .insert(tables.revoked)
    .values({ hash: sha256(id), expiresAt })
    .onConflictDoNothing();
}

export async function isRevoked({ db, tables }: Connection, id: string): Promise<boolean> {
  const found = await db
    .select()
    .from(tables.revoked)
    .where(eq(tables.revoked.hash, sha256(id)));
  return found.length > 0;
}

/** Resolves to a test of whether an id has been revoked. */
export async function readRevocations({
  db,
  tables,
}: Connection): Promise<(id: string) => boolean> {
  const rows = await db.select().from(tables.revoked);
  const hashes = new Set(rows.map(({ hash }) => hash));
  return (id) => hashes.has(sha256(id));
}
