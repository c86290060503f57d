import type { SignInReply } from '@learning-feed/core/account/api';
import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { redeemCode } from './codes';
import { revoke } from './revocations';
import { startSignIn } from './signIns';

async function findOrCreateUser(
  { db, tables: { users } }: Connection,
  email: string,
  now: number,
): Promise<string> {
  const [known] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (known) return known.id;

  const id = randomUUID();
  await db.insert(users).values({ id, email, createdAt: now });
  return id;
}

/** The first sign-in of an address creates its account. */
export async function signIn(context: Context, email: string, code: string): Promise<SignInReply> {
  const outcome = await context.database.transaction(async (connection) => {
    const refusal = await redeemCode(context, connection, email, code);
    if (refusal) return refusal;

    const userId = await findOrCreateUser(connection, email, context.now());
    return { ...(await startSignIn(context, connection, userId)), userId };
  });

  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export async function deleteAccount({ database }: Context, userId: string): Promise<void> {
  await database.transaction(async (connection) => {
    const { db, tables } = connection;
    const { otp, users } = tables;
    const address = db.select({ email: users.email }).from(users).where(eq(users.id, userId));

    // The code first, as signing in locks it first. Sign-ins and synced rows go with the user.
    await db.delete(otp).where(inArray(otp.email, address));
    await db.delete(users).where(eq(users.id, userId));
    await revoke(connection, userId, null);
  });

  // The deletion stands even if this fails. The sweep then tries again, and logs why.
  await database.eraseDeleted('quick').catch(() => null);
}
