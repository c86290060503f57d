import { CODE_MINUTES, RESEND_SECONDS } from '@learning-feed/core/account/code';
import * as v from 'valibot';

export const mailSchema = v.object({ address: v.string(), sentAt: v.number() });

export type Mail = v.InferOutput<typeof mailSchema>;

export interface MailAge {
  secondsUntilResend: number;
  /** Rounded up, so zero means that the code has expired. */
  minutesLeft: number;
}

export function ageOf({ sentAt }: Mail, now: number): MailAge {
  // A clock that was set back must lock nothing; the server has the last word anyway.
  if (now < sentAt) return { secondsUntilResend: 0, minutesLeft: CODE_MINUTES };

  const seconds = Math.floor((now - sentAt) / 1000);
  return {
    secondsUntilResend: Math.max(0, RESEND_SECONDS - seconds),
    minutesLeft: Math.max(0, CODE_MINUTES - Math.floor(seconds / 60)),
  };
}
