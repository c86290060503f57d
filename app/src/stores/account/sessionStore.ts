import type { SignInReply } from '@learning-feed/core/account/api';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { AccountApi } from './accountApi';
import { awaitsChoice, sessionSchema, type Choice, type Session } from './session';
import { createAuthorize, discardTokens, keepTokens, type Authorize } from './tokens';

interface SessionState extends Session {
  /** Belongs to one sign-in; null while signed out. */
  authorize: Authorize | null;
  /** False when the sign-in could not be kept on the device. */
  begin(address: string, tokens: SignInReply): Promise<boolean>;
  /** Makes the device's reading this account's, or erases it. */
  takeOver(choice: Choice): void;
  /** Screens start again with each, and so forget what the last person typed. */
  freshStarts: number;
  keepCursor(cursor: string | null): boolean;
  signOut(): Promise<void>;
  /** False when the server did not confirm it. */
  deleteAccount(): Promise<boolean>;
  /** A deletion failed because the sign-in had already ended. */
  notDeleted: boolean;
}

export type SessionStore = StoreApi<SessionState>;

interface Needs {
  services: Services;
  storage: Storage;
  replica: Replica;
  notices: NoticeStore;
  lifetime: AbortSignal;
  api: AccountApi;
}

export function createSessionStore({
  api,
  services,
  storage,
  replica,
  notices,
  lifetime,
}: Needs): SessionStore {
  const keys = { api, secrets: services.secrets };
  const record = storage.record('session', { owner: 'device', version: 1, schema: sessionSchema });
  const stored = record.read() ?? { user: null, ownerId: null, expired: null };

  // The iOS keychain outlives an uninstall, so tokens alone never mean that anyone is signed in.
  let discarding = stored.user ? Promise.resolve() : discardTokens(keys);

  return createStore<SessionState>((set, get) => {
    function keep(change: Partial<SessionState>): boolean {
      const kept = record.write(v.parse(sessionSchema, { ...get(), ...change }));
      if (kept) set(change);
      return kept;
    }

    function end(cause: Partial<Session>): Promise<void> {
      const ended = { user: null, authorize: null, expired: null, ...cause };
      // A full device signs out too: the record that it could not change is void without tokens.
      if (!keep(ended)) set(ended);
      discarding = discardTokens(keys);
      return discarding;
    }

    function endDeleted(): Promise<void> {
      notices.getState().show({ text: (t) => t.account.deleted });
      return end({ ownerDeleted: true });
    }

    function authorizeFor({ id, address }: { id: string; address: string }): Authorize {
      const authorize: Authorize = createAuthorize({
        ...keys,
        userId: id,
        isCurrent: () => !lifetime.aborted && get().authorize === authorize,
        onDeleted: () => void endDeleted(),
        onExpired() {
          void end({ expired: address });
          notices.getState().show({ text: (t) => t.account.expiredNotice });
        },
      });
      return authorize;
    }

    return {
      ...stored,
      authorize: stored.user && authorizeFor(stored.user),
      freshStarts: 0,
      notDeleted: false,

      async begin(address, tokens) {
        await discarding;
        if (lifetime.aborted) return false;

        try {
          await keepTokens(keys.secrets, tokens);
        } catch {
          return false;
        }

        if (get().ownerId === null && !replica.join()) return false;

        const user = { id: tokens.userId, address, cursor: null };
        const ownerId = get().ownerId ?? user.id;
        // A restore of the server can bring a deleted account back.
        const ownerDeleted = get().ownerDeleted && ownerId !== user.id;
        const authorize = authorizeFor(user);
        return keep({ user, ownerId, ownerDeleted, authorize, expired: null, notDeleted: false });
      },

      takeOver(choice) {
        const { user, freshStarts } = get();
        if (!user || !awaitsChoice(get())) return;

        if (choice === 'fresh') {
          storage.wipeAccount();
          set({ freshStarts: freshStarts + 1 });
        }
        if (replica.join()) keep({ ownerId: user.id, ownerDeleted: false, hadGuest: false });
      },

      keepCursor(cursor) {
        const { user } = get();
        return user !== null && (user.cursor === cursor || keep({ user: { ...user, cursor } }));
      },

      signOut: () => end(awaitsChoice(get()) ? { hadGuest: true } : {}),

      async deleteAccount() {
        const { authorize } = get();
        if (!authorize) return false;

        try {
          await authorize(api.deleteAccount);
        } catch {
          if (get().expired !== null) {
            set({ notDeleted: true });
            notices.getState().show({ text: (t) => t.account.notDeletedNotice });
          }
          return get().ownerDeleted === true;
        }
        await endDeleted();
        return true;
      },
    };
  });
}
