import { addressProblem, normalizeAddress } from '@learning-feed/core/account/address';
import { ERROR_STATUS, type ErrorCode } from '@learning-feed/core/account/api';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  CODE_TRIES,
  CODES_PER_DAY,
  normalizeCode,
  RESEND_SECONDS,
} from '@learning-feed/core/account/code';
import { DAY_MS } from '@learning-feed/core/model/calendar';
import { LANGUAGES } from '@learning-feed/core/model/language';
import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import { afterPush, screenPush } from '@learning-feed/core/sync/pushRules';
import { beyondCap } from '@learning-feed/core/sync/retention';
import { keyOf, ROW_KINDS, type Row } from '@learning-feed/core/sync/rows';
import { sameRow } from '@learning-feed/core/sync/versions';
import * as v from 'valibot';

const ACCESS_MS = 15 * 60_000;
const IDLE_MS = 90 * DAY_MS;

interface User {
  id: string;
  address: string;
  revision: number;
  rows: Map<string, { row: Row; revision: number }>;
}

interface SignIn {
  user: User;
  generation: number;
  usedAt: number;
  ended: boolean;
}

function refuse(error: ErrorCode, details = {}): never {
  throw Response.json({ error, message: error, ...details }, { status: ERROR_STATUS[error] });
}

const text = (value: unknown) => (typeof value === 'string' ? value : refuse('invalid_request'));

function addressOf(email: unknown) {
  const address = normalizeAddress(text(email));
  return addressProblem(address) ? refuse('invalid_address') : address;
}

/** The account server's routes in memory, with no database, signing or mail. */
export function createFakeServer({ now }: { now(): number }) {
  const mails = new Map<string, { code: string; sentAt: number; tries: number; used: boolean }[]>();
  const users = new Map<string, User>();
  const signIns: SignIn[] = [];
  const accessTokens = new Map<string, { signIn: SignIn; issuedAt: number }>();
  const refreshTokens = new Map<string, { signIn: SignIn; generation: number }>();
  let serial = 4216;

  function issueTokens(signIn: SignIn) {
    const accessToken = `access-${++serial}`;
    const refreshToken = `refresh-${signIns.indexOf(signIn)}-${signIn.generation}`;
    accessTokens.set(`Bearer ${accessToken}`, { signIn, issuedAt: now() });
    refreshTokens.set(refreshToken, { signIn, generation: signIn.generation });
    return { accessToken, refreshToken };
  }

  function userOf(authorization: string) {
    const token = accessTokens.get(authorization);
    if (token && users.get(token.signIn.user.address) !== token.signIn.user)
      refuse('unauthorized', { accountDeleted: true });
    if (!token || token.signIn.ended || now() >= token.issuedAt + ACCESS_MS) refuse('unauthorized');
    return token.signIn.user;
  }

  function requestCode({ email, language = 'en' }) {
    if (!v.is(v.picklist(LANGUAGES), language)) refuse('invalid_request');
    const address = addressOf(email);
    const sent = (mails.get(address) ?? []).filter(({ sentAt }) => sentAt > now() - DAY_MS);

    const wait = (error: ErrorCode, mail: { sentAt: number } | undefined, ms: number) => {
      const retryAfter = mail ? Math.ceil((mail.sentAt + ms - now()) / 1000) : 0;
      if (retryAfter > 0) refuse(error, { retryAfter });
    };
    wait('too_many_codes', sent.at(-CODES_PER_DAY), DAY_MS);
    wait('code_too_soon', sent.at(-1), RESEND_SECONDS * 1000);

    const code = String(++serial).padStart(CODE_LENGTH, '0');
    mails.set(address, [...sent, { code, sentAt: now(), tries: 0, used: false }]);
  }

  function verifyCode({ email, code: typed }) {
    const code = normalizeCode(text(typed));
    const address = addressOf(email);
    if (code.length !== CODE_LENGTH) refuse('invalid_code');

    const sent = mails.get(address) ?? [];
    const mail = sent.at(-1);
    if (!mail || mail.used || now() >= mail.sentAt + CODE_MINUTES * 60_000) refuse('expired_code');
    if (mail.tries === CODE_TRIES) refuse('no_tries_left');
    if (mail.code !== code) {
      const triesLeft = CODE_TRIES - ++mail.tries;
      if (triesLeft === 0) refuse('no_tries_left');
      refuse(sent.some((earlier) => earlier.code === code) ? 'superseded_code' : 'wrong_code', {
        triesLeft,
      });
    }

    mail.used = true;
    const user = users.get(address) ?? {
      id: `user-${++serial}`,
      address,
      revision: 0,
      rows: new Map(),
    };
    const signIn = { user, generation: 0, usedAt: now(), ended: false };
    users.set(address, user);
    signIns.push(signIn);
    return { ...issueTokens(signIn), userId: user.id };
  }

  function refresh({ refreshToken }) {
    const { signIn, generation } = refreshTokens.get(text(refreshToken)) ?? refuse('unauthorized');
    if (generation < signIn.generation - 1) signIn.ended = true;
    if (signIn.ended || now() >= signIn.usedAt + IDLE_MS) refuse('unauthorized');

    return issueTokens(Object.assign(signIn, { generation: generation + 1, usedAt: now() }));
  }

  function logout({ refreshToken }) {
    const token = refreshTokens.get(text(refreshToken));
    if (token) token.signIn.ended = true;
  }

  function deleteAccount(user: User) {
    for (const signIn of signIns) signIn.ended ||= signIn.user === user;
    users.delete(user.address);
    mails.delete(user.address);
  }

  function store(user: User, sent: unknown) {
    const pushed = screenPush(sent, now());
    if (typeof pushed === 'string') return pushed;

    const held = user.rows.get(keyOf(pushed.row))?.row;
    const row = afterPush(held, pushed, now());
    if (!held || !sameRow(held, row)) user.rows.set(keyOf(row), { row, revision: ++user.revision });
  }

  function push(user: User, { changes }) {
    if (!Array.isArray(changes)) refuse('invalid_request');
    if (changes.length > SYNC_LIMITS.pushRows) refuse('batch_too_large');

    const answers = changes.map((sent, index) => ({ index, reason: store(user, sent) }));
    const rows = [...user.rows.values()].map(({ row }) => row);
    for (const kind of ROW_KINDS) {
      const ofKind = rows.filter((row) => row.kind === kind);
      for (const row of beyondCap(kind, ofKind)) user.rows.delete(keyOf(row));
    }
    return { refused: answers.filter(({ reason }) => reason), serverTime: now() };
  }

  function pull(user: User, since: string, formats: string) {
    const current = formats.padEnd(16, 'f');
    const [, epoch, after] =
      /^(\w{16})-(\d+)$/.exec(since || `${current}-0`) ?? refuse('invalid_request');
    if (epoch !== current || Number(after) > user.revision) refuse('stale_cursor');

    const newer = [...user.rows.values()].filter(({ revision }) => revision > Number(after));
    const page = newer.sort((a, b) => a.revision - b.revision).slice(0, SYNC_LIMITS.pullRows);
    const more = newer.length > page.length;
    const { revision } = more ? page.at(-1)! : user;
    return { changes: page.map(({ row }) => row), cursor: `${current}-${revision}`, more };
  }

  async function fetch(url: string, { method = 'GET', headers, body }: RequestInit = {}) {
    const { pathname, searchParams } = new URL(url);
    const user = () => userOf(new Headers(headers).get('Authorization') ?? '');
    const json = () => JSON.parse((body as string) ?? 'null') ?? refuse('invalid_request');

    const routes = {
      'POST /auth/otp/request': () => requestCode(json()),
      'POST /auth/otp/verify': () => verifyCode(json()),
      'POST /auth/refresh': () => refresh(json()),
      'POST /auth/logout': () => logout(json()),
      'DELETE /account': () => deleteAccount(user()),
      'POST /sync': () => push(user(), json()),
      'GET /sync': () =>
        pull(user(), searchParams.get('since') ?? '', searchParams.get('formats') ?? ''),
    };

    try {
      const reply = (routes[`${method} ${pathname}`] ?? refuse('not_found'))();
      return reply ? Response.json(reply) : new Response(null, { status: 204 });
    } catch (refusal) {
      if (refusal instanceof Response) return refusal;
      throw refusal;
    }
  }

  return { fetch, codeFor: (address: string) => mails.get(address)?.at(-1)?.code };
}
