import { DAY_MS } from '@learning-feed/core/model/calendar';
import { oldestDayWithIds } from '@learning-feed/core/sync/retention';
import { and, lt, lte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Connection } from './db/database';

const HOUR_MS = 3_600_000;

async function sweep({ db, tables }: Connection, now: number): Promise<void> {
  const { otp, refreshToken, revoked, dailyStat } = tables;
  // Worded as the index daily_stat_with_ids is, so that both databases use it.
  const hasIds = sql`cast(${dailyStat.articleIds} as text) <> '[]'`;

  await db.delete(otp).where(lte(otp.sentAt, now - DAY_MS));
  await db.delete(refreshToken).where(lte(refreshToken.expiresAt, now));
  await db.delete(revoked).where(lte(revoked.expiresAt, now));
  await db
    .update(dailyStat)
    .set({ articleIds: [] })
    .where(and(lt(dailyStat.id, oldestDayWithIds(now)), hasIds));
}

/** Forgets what has expired, at start and every hour. */
export function sweepRegularly(server: FastifyInstance, { database, now }: Context): void {
  let timer: NodeJS.Timeout | undefined;

  const sweepNow = (): Promise<void> =>
    database
      .run((connection) => sweep(connection, now()))
      .catch((err: unknown) => server.log.error({ err }, 'sweep failed'));

  server.addHook('onReady', async () => {
    timer = setInterval(() => void sweepNow(), HOUR_MS).unref();
    // Not awaited: a long backlog must not hold up the start.
    void sweepNow();
  });
  server.addHook('preClose', async () => clearInterval(timer));
}
