import type { Stores } from '../../stores';
import { createAccountApi } from './accountApi';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSignInStore, type SignInStore } from './signInStore';
import { createSyncStore, type SyncStore } from './syncStore';

export interface Account {
  session: SessionStore;
  signIn: SignInStore;
  sync: SyncStore;
}

type Needs = Pick<
  Stores,
  'services' | 'storage' | 'replica' | 'settings' | 'device' | 'notices' | 'lifetime'
>;

/** Null in a build that offers no accounts. */
export function createAccount(needs: Needs): Account | null {
  const { services } = needs;
  if (services.accountServer === null) return null;

  const api = createAccountApi(services.accountServer, services);
  const session = createSessionStore({ ...needs, api });

  return {
    session,
    signIn: createSignInStore({ ...needs, api, session }),
    sync: createSyncStore({ ...needs, api, session }),
  };
}
