import {
  errorReplySchema,
  signInReplySchema,
  tokensSchema,
  type ErrorReply,
  type SignInReply,
  type Tokens,
} from '@learning-feed/core/account/api';
import type { Language } from '@learning-feed/core/model/language';
import { percentEncoded } from '@learning-feed/core/model/url';
import { formatsTag } from '@learning-feed/core/sync/formatsTag';
import {
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PushReply,
} from '@learning-feed/core/sync/protocol';
import type { Row } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import type { HttpRequest, Services } from '../../platform/services';
import { transfer } from '../../platform/transfer';

export interface AccountApi {
  requestCode(email: string, language: Language): Promise<unknown>;
  verifyCode(email: string, code: string): Promise<SignInReply>;
  refresh(refreshToken: string): Promise<Tokens>;
  logout(refreshToken: string): Promise<unknown>;
  deleteAccount(token: string): Promise<unknown>;
  push(token: string, changes: Row[]): Promise<PushReply>;
  pull(token: string, cursor: string | null): Promise<PullReply>;
}

class Refused extends Error {
  readonly reply: ErrorReply;

  constructor(reply: ErrorReply) {
    super(reply.message);
    this.reply = reply;
  }
}

/** Why the server said no. Null when it never answered, whatever a proxy or a captive portal said for it. */
export function refusalOf(error: unknown): ErrorReply | null {
  return error instanceof Refused ? error.reply : null;
}

interface Call {
  method?: HttpRequest['method'];
  token?: string;
  body?: object;
}

export function createAccountApi(server: string, services: Pick<Services, 'fetch'>): AccountApi {
  async function call<T>(
    path: string,
    { method = 'POST', token, body }: Call,
    schema: v.GenericSchema<unknown, T>,
  ): Promise<T> {
    const { ok, status, text } = await transfer(services.fetch, server + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const reply: unknown = status === 204 ? null : JSON.parse(text);

    if (!ok) throw new Refused(v.parse(errorReplySchema, reply));
    return v.parse(schema, reply);
  }

  return {
    requestCode: (email, language) =>
      call('/auth/otp/request', { body: { email, language } }, v.null()),
    verifyCode: (email, code) =>
      call('/auth/otp/verify', { body: { email, code } }, signInReplySchema),
    refresh: (refreshToken) => call('/auth/refresh', { body: { refreshToken } }, tokensSchema),
    logout: (refreshToken) => call('/auth/logout', { body: { refreshToken } }, v.null()),
    deleteAccount(token) {
      const send = (): Promise<null> => call('/account', { method: 'DELETE', token }, v.null());
      // If only the reply was lost, the answer to a second request says that the account is gone.
      return send().catch((error: unknown) => {
        if (refusalOf(error)) throw error;
        return send();
      });
    },
    push: (token, changes) => call('/sync', { token, body: { changes } }, pushReplySchema),
    pull(token, cursor) {
      const query = `?since=${percentEncoded(cursor ?? '')}&formats=${formatsTag()}`;
      return call(`/sync${query}`, { method: 'GET', token }, pullReplySchema);
    },
  };
}
