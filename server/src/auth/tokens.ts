import type { Tokens } from '@learning-feed/core/account/api';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import { hmac, sameSecret, sha256, type Keys } from './keys';

const ACCESS_SECONDS = 15 * 60;

/**
 * What a refresh token says. The seed is drawn at sign-in and stored only as a hash; each rotation
 * counts one generation on. So a token always has the same successor, and its age can be read off it.
 */
interface RefreshClaims {
  seed: string;
  generation: number;
}

const seconds = (ms: number): number => Math.floor(ms / 1000);

function signRefreshToken(keys: Keys, { seed, generation }: RefreshClaims): string {
  const claims = `${seed}.${generation}`;
  return `${claims}.${hmac(keys.refresh, claims)}`;
}

export function issueTokens({ keys, now }: Context, userId: string, claims: RefreshClaims): Tokens {
  const payload = { sub: userId, sid: sha256(claims.seed), iat: seconds(now()) };

  return {
    accessToken: jwt.sign(payload, keys.access, { algorithm: 'HS256', expiresIn: ACCESS_SECONDS }),
    refreshToken: signRefreshToken(keys, claims),
  };
}

/** Null unless this server issued the token. */
export function readRefreshToken(keys: Keys, token: string): RefreshClaims | null {
  const [seed = '', generation] = token.split('.');
  const claims = { seed, generation: Number(generation) };
  return sameSecret(token, signRefreshToken(keys, claims)) ? claims : null;
}

/** Null unless this server issued the token. */
export function readAccessToken(
  { keys, now }: Context,
  token: string,
): { userId: string; tokenHash: string; expired: boolean } | null {
  try {
    const { sub, sid, exp } = jwt.verify(token, keys.access, {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    }) as { sub: string; sid: string; exp: number };
    return { userId: sub, tokenHash: sid, expired: seconds(now()) >= exp };
  } catch {
    return null;
  }
}
