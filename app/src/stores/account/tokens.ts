import { signInReplySchema, type SignInReply } from '@learning-feed/core/account/api';
import * as v from 'valibot';
import type { SecretStore } from '../../platform/services';
import { refusalOf, type AccountApi } from './accountApi';

/** Makes a request with an access token, which it renews when the server asks for that. */
export type Authorize = <T>(request: (accessToken: string) => Promise<T>) => Promise<T>;

interface Keys {
  api: AccountApi;
  secrets: SecretStore;
}

const secretSchema = v.pipe(v.string(), v.parseJson(), signInReplySchema);

const isUnauthorized = (error: unknown): boolean => refusalOf(error)?.error === 'unauthorized';

async function readTokens(secrets: SecretStore): Promise<SignInReply | null> {
  const { success, output } = v.safeParse(secretSchema, await secrets.read());
  return success ? output : null;
}

export function keepTokens(secrets: SecretStore, tokens: SignInReply): Promise<void> {
  return secrets.write(JSON.stringify(tokens));
}

/** Empties the keychain, and tells the server without waiting for it. */
export async function discardTokens({ api, secrets }: Keys): Promise<void> {
  try {
    const tokens = await readTokens(secrets);
    if (!tokens) return;

    // A sign-in whose end the server never hears of expires by itself.
    api.logout(tokens.refreshToken).catch(() => undefined);
    await secrets.clear();
  } catch {
    // The keychain is locked. The next launch tries again.
  }
}

interface SignIn extends Keys {
  userId: string;
  /** False once this sign-in is over. Nothing is sent after that, and late replies are dropped. */
  isCurrent(): boolean;
  onExpired(): void;
  onDeleted(): void;
}

export function createAuthorize({
  api,
  secrets,
  userId,
  isCurrent,
  onExpired,
  onDeleted,
}: SignIn): Authorize {
  let accessToken: string | undefined;
  let renewal: Promise<string> | undefined;

  function whileCurrent<T>(step: Promise<T>): Promise<T> {
    return step.finally(() => {
      if (!isCurrent()) throw new Error('Signed out');
    });
  }

  function expire(): never {
    onExpired();
    throw new Error('The sign-in has expired');
  }

  async function keptTokens(): Promise<SignInReply> {
    const tokens = await whileCurrent(readTokens(secrets));
    // A phone restored from a backup has the app's records, but not its keychain.
    return tokens?.userId === userId ? tokens : expire();
  }

  async function renew(): Promise<string> {
    try {
      const { refreshToken } = await keptTokens();
      const tokens = await whileCurrent(api.refresh(refreshToken));
      await whileCurrent(keepTokens(secrets, { ...tokens, userId }));
      accessToken = tokens.accessToken;
      return accessToken;
    } catch (error) {
      if (isUnauthorized(error)) expire();
      throw error;
    } finally {
      renewal = undefined;
    }
  }

  return async (request) => {
    const tried = (accessToken ??= (await keptTokens()).accessToken);

    try {
      return await whileCurrent(request(tried));
    } catch (error) {
      const deleted = refusalOf(error)?.accountDeleted;
      if (deleted) onDeleted();
      if (deleted || !isUnauthorized(error)) throw error;

      // Requests that fail together share one renewal, since each renewal spends the refresh token.
      const renewed = accessToken === tried ? await (renewal ??= renew()) : accessToken;
      return whileCurrent(request(renewed));
    }
  };
}
