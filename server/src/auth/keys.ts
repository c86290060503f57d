import {
  createHash,
  createHmac,
  createSecretKey,
  hkdfSync,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

export type Keys = Record<'code' | 'access' | 'refresh', KeyObject>;

/** A key for each purpose, so that nothing signed for one passes for another. */
export function deriveKeys(secret: string): Keys {
  const derive = (purpose: keyof Keys): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));

  return { code: derive('code'), access: derive('access'), refresh: derive('refresh') };
}

export function hmac(key: KeyObject, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Takes as long for a near miss as for any other. */
export function sameSecret(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
}
