/** The longest address that SMTP can carry. */
export const MAX_ADDRESS_LENGTH = 254;

export type AddressProblem = 'empty' | 'too_long' | 'dotless_i' | 'not_ascii' | 'malformed';

// No quotes, commas, brackets or spaces, so that a mailer can only read it as one recipient.
const WORD = "[a-z0-9#$%&'*+/=^_~-]+";
const LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const ADDRESS = new RegExp(`^${WORD}(?:\\.${WORD})*@(?:${LABEL}\\.)+(?=[a-z]{2})${LABEL}$`);

/**
 * The form of an address that keys an account, the same in every locale. Pasting brings invisible
 * marks along, and a Turkish keyboard's `İ` lower-cases to `i` with a second dot.
 */
export function normalizeAddress(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replaceAll('i\u0307', 'i');
}

/** Takes a normalised address. A dotless `ı` is never corrected: `i` may be someone else's. */
export function addressProblem(address: string): AddressProblem | null {
  if (address === '') return 'empty';
  if (address.length > MAX_ADDRESS_LENGTH) return 'too_long';
  if (address.includes('ı')) return 'dotless_i';
  if (/[\u0080-\uffff]/.test(address)) return 'not_ascii';
  return ADDRESS.test(address) ? null : 'malformed';
}
