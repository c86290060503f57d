import type { AddressProblem } from '@learning-feed/core/account/address';
import type { ErrorCode } from '@learning-feed/core/account/api';
import { refusalOf } from './accountApi';

/** The refusals that a reader can do something about. Any other is the server's trouble. */
const EXPLAINED = [
  'invalid_code',
  'wrong_code',
  'superseded_code',
  'expired_code',
  'no_tries_left',
  'code_too_soon',
  'too_many_codes',
  'too_many_requests',
  'mail_failed',
] as const satisfies ErrorCode[];

export interface SignInProblem {
  cause: AddressProblem | (typeof EXPLAINED)[number] | 'unreachable' | 'not_kept';
  triesLeft?: number;
}

export function problemOf(error: unknown): SignInProblem {
  const refusal = refusalOf(error);
  return {
    cause: EXPLAINED.find((cause) => cause === refusal?.error) ?? 'unreachable',
    triesLeft: refusal?.triesLeft,
  };
}
