import type { Stores } from './stores';

/** Leaves the device as a fresh install. The stores stop for good, so a restart must follow. */
export async function clearLocalData({
  services,
  storage,
  account,
  stop,
}: Pick<Stores, 'services' | 'storage' | 'account' | 'stop'>): Promise<void> {
  await account?.session.getState().signOut();

  // From here on, a reply that is still on its way can store nothing.
  stop();
  storage.clear();
  await Promise.all([services.files.clear(), services.secrets.clear()]);
}
