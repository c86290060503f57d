import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';
import type { SettingsStore } from '../settings/settingsStore';
import { createAccountApi } from './accountApi';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSignInStore, type SignInStore } from './signInStore';
import { createSyncStore, type SyncStore } from './syncStore';

export interface Account {
  session: SessionStore;
  signIn: SignInStore;
  sync: SyncStore;
}

interface Needs {
  services: Services;
  storage: Storage;
  replica: Replica;
  settings: SettingsStore;
  device: DeviceStore;
  notices: NoticeStore;
  lifetime: AbortSignal;
}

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
