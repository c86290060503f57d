import type { SignInReply } from '@learning-feed/core/account/api';
import { ROW_KINDS } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { AccountApi } from './accountApi';
import { createAuthorize, discardTokens, keepTokens, type Authorize } from './tokens';

const sessionSchema = v.object({
  /** The cursor is kept with the sign-in, so that a new one can never inherit it. */
  user: v.nullable(
    v.object({ id: v.string(), address: v.string(), cursor: v.nullable(v.string()) }),
  ),
  /** Whose reading the device holds. It outlasts signing out, and the account itself. */
  ownerId: v.nullable(v.string()),
  /** The address of a sign-in that ended without the reader asking. */
  expired: v.nullable(v.string()),
});

type Session = v.InferOutput<typeof sessionSchema>;

interface SessionState extends Session {
  /** Belongs to one sign-in; null while signed out. */
  authorize: Authorize | null;
  /** False when the sign-in could not be kept on the device. */
  begin(address: string, tokens: SignInReply): Promise<boolean>;
  /** Decides what becomes of the reading that an earlier account left on the device. */
  takeOver(choice: 'merge' | 'fresh'): void;
  choicePutOff: boolean;
  putOffChoice(putOff: boolean): void;
  keepCursor(cursor: string | null): boolean;
  signOut(): Promise<void>;
  /** False when the server did not confirm it. */
  deleteAccount(): Promise<boolean>;
}

export type SessionStore = StoreApi<SessionState>;

/** Nothing syncs until the reader has chosen what to do with that reading. */
export function holdsAnothersReading({ user, ownerId }: Session): boolean {
  return user !== null && user.id !== ownerId;
}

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

    function end(expired: string | null): Promise<void> {
      const ended = { user: null, authorize: null, choicePutOff: false, expired };
      // A full device signs out too: the record that it could not change is void without tokens.
      if (!keep(ended)) set(ended);
      discarding = discardTokens(keys);
      return discarding;
    }

    function authorizeFor({ id, address }: { id: string; address: string }): Authorize {
      const authorize: Authorize = createAuthorize({
        ...keys,
        userId: id,
        isCurrent: () => !lifetime.aborted && get().authorize === authorize,
        onExpired() {
          void end(address);
          notices.getState().show({ text: (t) => t.account.expiredNotice });
        },
      });
      return authorize;
    }

    return {
      ...stored,
      authorize: stored.user && authorizeFor(stored.user),

      async begin(address, tokens) {
        await discarding;
        if (lifetime.aborted) return false;

        try {
          await keepTokens(keys.secrets, tokens);
        } catch {
          return false;
        }

        const user = { id: tokens.userId, address, cursor: null };
        const holdsReading = ROW_KINDS.some((kind) => replica.list(kind).length > 0);
        const ownerId = holdsReading ? (get().ownerId ?? user.id) : user.id;
        return keep({ user, ownerId, expired: null, authorize: authorizeFor(user) });
      },

      takeOver(choice) {
        const { user } = get();
        if (!user) return;

        if (choice === 'fresh') storage.wipeAccount();
        keep({ ownerId: user.id });
      },

      choicePutOff: false,
      putOffChoice: (choicePutOff) => set({ choicePutOff }),

      keepCursor(cursor) {
        const { user } = get();
        return user !== null && (user.cursor === cursor || keep({ user: { ...user, cursor } }));
      },

      signOut: () => end(null),

      async deleteAccount() {
        const { authorize } = get();
        if (!authorize) return false;

        try {
          await authorize(api.deleteAccount);
        } catch {
          return false;
        }
        await end(null);
        return true;
      },
    };
  });
}
