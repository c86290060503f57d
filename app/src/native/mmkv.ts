import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../platform/services';

export function mmkvStore(id: string): KeyValueStore {
  // By default, one failed checksum makes MMKV discard the whole store.
  const store = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  return {
    get: (key) => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove: (key) => store.remove(key),
    keys: () => store.getAllKeys(),
  };
}
