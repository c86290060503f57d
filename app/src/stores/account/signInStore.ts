import {
  addressProblem,
  normalizeAddress,
  type AddressProblem,
} from '@learning-feed/core/account/address';
import type { ErrorCode } from '@learning-feed/core/account/api';
import { CODE_LENGTH, CODE_MINUTES, RESEND_SECONDS } from '@learning-feed/core/account/code';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { SettingsStore } from '../settings/settingsStore';
import { refusalOf, type AccountApi } from './accountApi';
import type { SessionStore } from './sessionStore';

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

const mailSchema = v.object({ address: v.string(), sentAt: v.number() });

export type Mail = v.InferOutput<typeof mailSchema>;

interface SignInState {
  /** The mail whose code is awaited. It is stored, since the system may end the app while the reader fetches it. */
  mail: Mail | null;
  busy: 'sending' | 'verifying' | null;
  problem: SignInProblem | null;
  /** True when a new code was sent. */
  requestCode(typedAddress: string): Promise<boolean>;
  /** True when the reader is now signed in. */
  verify(code: string): Promise<boolean>;
  clearProblem(): void;
  /** The code can still be entered until the app closes. */
  leave(): void;
  reset(): void;
}

export type SignInStore = StoreApi<SignInState>;

export function secondsUntilResend({ sentAt }: Mail, now: number): number {
  // A clock that was set back must not lock the button; the server has the last word anyway.
  return now < sentAt ? 0 : Math.max(0, RESEND_SECONDS - Math.floor((now - sentAt) / 1000));
}

function problemOf(error: unknown): SignInProblem {
  const refusal = refusalOf(error);
  return {
    cause: EXPLAINED.find((cause) => cause === refusal?.error) ?? 'unreachable',
    triesLeft: refusal?.triesLeft,
  };
}

interface Needs {
  services: Services;
  storage: Storage;
  settings: SettingsStore;
  notices: NoticeStore;
  api: AccountApi;
  session: SessionStore;
}

export function createSignInStore({
  api,
  session,
  services: { clock },
  storage,
  settings,
  notices,
}: Needs): SignInStore {
  const record = storage.record('signIn', { owner: 'device', version: 1, schema: mailSchema });
  const stored = record.read();
  if (stored && clock.now() - stored.sentAt > CODE_MINUTES * 60_000) record.remove();

  return createStore<SignInState>((set, get) => {
    function awaitCode(mail: Mail): void {
      record.write(mail);
      set({ mail });
    }

    async function attempt(
      busy: SignInState['busy'],
      step: () => Promise<SignInProblem | null>,
    ): Promise<boolean> {
      if (get().busy) return false;

      set({ busy, problem: null });
      const problem = await step().catch(problemOf);
      set({ busy: null, problem });
      return problem === null;
    }

    async function send(address: string): Promise<SignInProblem | null> {
      const cause = addressProblem(address);
      if (cause) return { cause };

      try {
        await api.requestCode(address, settings.getState().language);
      } catch (error) {
        // The code that went out moments ago may be good still, so the reader gets the field for it.
        const { error: refusal, retryAfter = RESEND_SECONDS } = refusalOf(error) ?? {};
        const sentAt = clock.now() - (RESEND_SECONDS - retryAfter) * 1000;
        if (refusal === 'code_too_soon') awaitCode({ address, sentAt });
        throw error;
      }
      awaitCode({ address, sentAt: clock.now() });
      return null;
    }

    async function check(code: string): Promise<SignInProblem | null> {
      const { mail } = get();
      if (!mail || code.length !== CODE_LENGTH) return { cause: 'invalid_code' };

      const tokens = await api.verifyCode(mail.address, code);
      if (!(await session.getState().begin(mail.address, tokens))) return { cause: 'not_kept' };

      get().reset();
      notices.getState().show({ text: (t) => t.account.signedInAs(mail.address) });
      return null;
    }

    return {
      mail: record.read() ?? null,
      busy: null,
      problem: null,
      requestCode: (typed) => attempt('sending', () => send(normalizeAddress(typed))),
      verify: (code) => attempt('verifying', () => check(code)),
      clearProblem: () => set({ problem: null }),
      leave() {
        record.remove();
        set({ problem: null });
      },
      reset() {
        record.remove();
        set({ mail: null, problem: null });
      },
    };
  });
}
