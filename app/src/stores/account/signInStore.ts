import { addressProblem, normalizeAddress } from '@learning-feed/core/account/address';
import { CODE_LENGTH, RESEND_SECONDS } from '@learning-feed/core/account/code';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { SettingsStore } from '../settings/settingsStore';
import { refusalOf, type AccountApi } from './accountApi';
import { ageOf, mailSchema, type Mail } from './mail';
import { awaitsChoice, type Choice } from './session';
import type { SessionStore } from './sessionStore';
import { problemOf, type SignInProblem } from './signInProblem';

interface SignInState {
  /** The mail whose code is awaited. It is stored, since the system may end the app while the reader fetches it. */
  mail: Mail | null;
  /** The last code expired before it was entered. */
  lapsed: boolean;
  busy: 'sending' | 'verifying' | null;
  problem: SignInProblem | null;
  /** True when a new code was sent. */
  requestCode(typedAddress: string): Promise<boolean>;
  /** True when the code was right. That signs the reader in, unless a choice is still to be made. */
  verify(code: string): Promise<boolean>;
  choose(choice: Choice): void;
  /** Takes back what time has made untrue. */
  dropOutdated(): void;
  clearProblem(): void;
  /** A code can still be entered until the app closes. An open choice ends the sign-in. */
  leave(): void;
  reset(): void;
}

export type SignInStore = StoreApi<SignInState>;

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
  if (stored && ageOf(stored, clock.now()).minutesLeft === 0) record.remove();

  /** The codes tried for this mail, so that none spends a second try. */
  const refused = new Map<string, SignInProblem>();

  return createStore<SignInState>((set, get) => {
    function awaitCode(mail: Mail): void {
      refused.clear();
      record.write(mail);
      set({ mail, lapsed: false });
    }

    function welcome(): void {
      const { user } = session.getState();
      if (user && !awaitsChoice(session.getState()))
        notices.getState().show({ text: (t) => t.account.signedInAs(user.address) });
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

      const known = refused.get(code);
      if (known) return { ...known, triesLeft: [...refused.values()].at(-1)?.triesLeft };

      const tokens = await api.verifyCode(mail.address, code).catch((error: unknown) => {
        const problem = problemOf(error);
        if (problem.triesLeft) refused.set(code, problem);
        if (problem.cause === 'no_tries_left') refused.clear();
        throw error;
      });
      if (!(await session.getState().begin(mail.address, tokens))) return { cause: 'not_kept' };

      get().reset();
      welcome();
      return null;
    }

    return {
      mail: record.read() ?? null,
      lapsed: false,
      busy: null,
      problem: null,
      requestCode: (typed) => attempt('sending', () => send(normalizeAddress(typed))),
      verify: (code) => attempt('verifying', () => check(code)),
      choose(choice) {
        session.getState().takeOver(choice);
        welcome();
      },
      dropOutdated() {
        const { mail, problem, busy, reset } = get();
        if (!mail || busy) return;

        const { minutesLeft, secondsUntilResend } = ageOf(mail, clock.now());
        if (secondsUntilResend === 0 && problem?.cause === 'code_too_soon') set({ problem: null });
        if (minutesLeft > 0) return;

        reset();
        set({ lapsed: true });
      },
      clearProblem: () => set({ problem: null }),
      leave() {
        record.remove();
        set({ problem: null, lapsed: false });
        if (!awaitsChoice(session.getState())) return;

        void session.getState().signOut();
        notices.getState().show({ text: (t) => t.account.signInCancelled });
      },
      reset() {
        record.remove();
        set({ mail: null, problem: null });
      },
    };
  });
}
