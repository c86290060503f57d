import {
  CODE_LENGTH,
  CODE_MINUTES,
  CODE_TRIES,
  CODES_PER_DAY,
  RESEND_SECONDS,
} from '@learning-feed/core/account/code';
import { DAY_MS } from '@learning-feed/core/model/calendar';
import { and, eq, gt } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { ApiError, retryAfter } from '../apiError';
import type { Context } from '../context';
import type { Connection, Tables } from '../db/database';
import { hmac, sameSecret, type Keys } from './keys';

type CodeRow = Tables['otp']['$inferSelect'];

interface IssuedCode {
  code: string;
  /** For a code that could not be mailed: the one before it works again, and no wait is owed. */
  withdraw(): Promise<void>;
}

const NO_CODE = { codeHash: '', sentAt: 0, expiresAt: 0, attempts: 0, earlier: [] };

const hashCode = (keys: Keys, email: string, code: string): string =>
  hmac(keys.code, `${email} ${code}`);

/** The codes of the last 24 hours, oldest first. Throws if they leave no room for another. */
function codesSoFar({ earlier, codeHash, sentAt }: CodeRow, now: number): CodeRow['earlier'] {
  const codes = [...earlier, { codeHash, sentAt }].filter((code) => code.sentAt > now - DAY_MS);

  const blocking = codes.at(-CODES_PER_DAY);
  if (blocking) {
    const message = `An address gets at most ${CODES_PER_DAY} codes a day.`;
    throw new ApiError('too_many_codes', message, retryAfter(blocking.sentAt + DAY_MS - now));
  }

  const wait = sentAt + RESEND_SECONDS * 1000 - now;
  if (wait > 0) {
    const message = `Codes are sent at least ${RESEND_SECONDS} seconds apart.`;
    throw new ApiError('code_too_soon', message, retryAfter(wait));
  }
  return codes;
}

export async function issueCode(
  { database, keys, now }: Context,
  email: string,
): Promise<IssuedCode> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashCode(keys, email, code);

  const replaced = await database.transaction(async ({ db, tables: { otp } }) => {
    const blank = { email, ...NO_CODE };
    // Changes nothing, but locks the address's row, so that requests at once are counted in turn.
    const [held = blank] = await db
      .insert(otp)
      .values(blank)
      .onConflictDoUpdate({ target: otp.email, set: { email } })
      .returning();

    const sentAt = now();
    const expiresAt = sentAt + CODE_MINUTES * 60_000;
    await db
      .update(otp)
      .set({ codeHash, sentAt, expiresAt, attempts: 0, earlier: codesSoFar(held, sentAt) })
      .where(eq(otp.email, email));
    return held;
  });

  // A code that has been guessed at stays counted, or a mail outage would give guesses for free.
  async function withdraw(): Promise<void> {
    await database.run(({ db, tables: { otp } }) =>
      db
        .update(otp)
        .set(replaced)
        .where(and(eq(otp.email, email), eq(otp.codeHash, codeHash), eq(otp.attempts, 0))),
    );
  }

  return { code, withdraw };
}

const noTriesLeft = (): ApiError =>
  new ApiError('no_tries_left', 'Too many wrong codes. Ask for a new one.');

/**
 * Counts a try and uses the code up if it is right. A refusal is returned, not thrown, so that the
 * caller's transaction commits the try.
 */
export async function redeemCode(
  { keys, now }: Context,
  { db, tables: { otp } }: Connection,
  email: string,
  code: string,
): Promise<ApiError | null> {
  // The same idle write as in issueCode: tries that arrive together wait for the row's lock.
  const [held] = await db
    .update(otp)
    .set({ email })
    .where(and(eq(otp.email, email), gt(otp.expiresAt, now())))
    .returning();

  if (!held) return new ApiError('expired_code', 'The code has expired. Ask for a new one.');
  if (held.attempts >= CODE_TRIES) return noTriesLeft();

  const codeHash = hashCode(keys, email, code);
  const right = sameSecret(held.codeHash, codeHash);
  const attempts = held.attempts + 1;
  await db
    .update(otp)
    .set({ attempts, expiresAt: right ? 0 : held.expiresAt })
    .where(eq(otp.email, email));
  if (right) return null;

  const triesLeft = CODE_TRIES - attempts;
  if (triesLeft === 0) return noTriesLeft();

  return held.earlier.some((earlier) => sameSecret(earlier.codeHash, codeHash))
    ? new ApiError('superseded_code', 'Use the code in the newest mail.', { triesLeft })
    : new ApiError('wrong_code', 'The code is wrong.', { triesLeft });
}
