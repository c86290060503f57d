import { DAY_MS } from '@learning-feed/core/model/calendar';
import { oldestDayWithIds } from '@learning-feed/core/sync/kinds/day';
import { and, lt, lte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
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
  const closing = new AbortController();
  const { signal } = closing;

  async function sweepUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      await database
        .run((connection) => sweep(connection, now()))
        .then(() => (signal.aborted ? null : database.eraseDeleted('thorough')))
        .catch((err: unknown) => server.log.error({ err }, 'sweep failed'));
      // Closing cuts the wait short by rejecting it.
      await sleep(HOUR_MS, null, { signal, ref: false }).catch(() => null);
    }
  }

  // Not awaited: a long backlog must not hold up the start.
  server.addHook('onReady', async () => void sweepUntilClosed());
  server.addHook('preClose', async () => closing.abort());
}
