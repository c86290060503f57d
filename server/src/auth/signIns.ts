import type { Tokens } from '@learning-feed/core/account/api';
import { DAY_MS } from '@learning-feed/core/model/calendar';
import { memoized } from '@learning-feed/core/model/memoized';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { sha256 } from './keys';
import { isRevoked, revoke } from './revocations';
import { issueTokens, readAccessToken, readRefreshToken } from './tokens';

const IDLE_MS = 90 * DAY_MS;

export function notSignedIn(): ApiError {
  return new ApiError('unauthorized', 'The token is missing, wrong or no longer good.');
}

export async function startSignIn(
  context: Context,
  { db, tables }: Connection,
  userId: string,
): Promise<Tokens> {
  const claims = { seed: randomBytes(32).toString('base64url'), generation: 0 };

  await db.insert(tables.refreshToken).values({
    userId,
    tokenHash: sha256(claims.seed),
    generation: claims.generation,
    expiresAt: context.now() + IDLE_MS,
  });
  return issueTokens(context, userId, claims);
}

/** Takes any token that the sign-in ever had. */
export async function endSignIn({ database, keys }: Context, token: string): Promise<void> {
  const claims = readRefreshToken(keys, token);
  if (!claims) return;

  await database.transaction(async (connection) => {
    const { refreshToken } = connection.tables;
    const [ended] = await connection.db
      .delete(refreshToken)
      .where(eq(refreshToken.tokenHash, sha256(claims.seed)))
      .returning();

    if (ended) await revoke(connection, ended.tokenHash, ended.expiresAt);
  });
}

/**
 * Besides the current token, it takes the one just before, whose reply a phone may have lost, and
 * any later one, which a restored database has forgotten. An older one has been copied, so it ends
 * the sign-in.
 */
export async function refreshSignIn(context: Context, token: string): Promise<Tokens> {
  const claims = readRefreshToken(context.keys, token);
  if (!claims) throw notSignedIn();

  const now = context.now();
  const generation = claims.generation + 1;
  const [signIn] = await context.database.run(({ db, tables: { refreshToken } }) =>
    db
      .update(refreshToken)
      .set({ generation, expiresAt: now + IDLE_MS })
      .where(
        and(
          eq(refreshToken.tokenHash, sha256(claims.seed)),
          lte(refreshToken.generation, generation),
          gt(refreshToken.expiresAt, now),
        ),
      )
      .returning(),
  );
  if (signIn) return issueTokens(context, signIn.userId, { ...claims, generation });

  await endSignIn(context, token);
  throw notSignedIn();
}

const findSignIn = memoized(({ db, tables: { refreshToken } }: Connection) =>
  db
    .select({ userId: refreshToken.userId })
    .from(refreshToken)
    .where(eq(refreshToken.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_sign_in'),
);

/** Resolves to the user's id. It asks the database, so a token dies with its sign-in. */
export async function authenticate(context: Context, accessToken: string): Promise<string> {
  const claims = readAccessToken(context, accessToken);
  if (!claims) throw notSignedIn();

  return context.database.run(async (connection) => {
    const [signIn] = claims.expired ? [] : await findSignIn(connection).execute(claims);
    if (signIn?.userId === claims.userId) return claims.userId;

    // However late it asks, a device that missed the deletion can tell it from a sign-out.
    if (await isRevoked(connection, claims.userId))
      throw new ApiError('unauthorized', 'The account was deleted.', { accountDeleted: true });
    throw notSignedIn();
  });
}
