import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../platform/services';

/** Android can lose a key for good, and only a new sign-in helps. Other failures pass. */
function noneIfKeyIsLost(error: { code?: string }): false {
  if (Platform.OS === 'android' && error.code !== ERROR_CODE.STORAGE_ACCESS_ERROR) return false;
  throw error;
}

export function keychainSecret(service: string): SecretStore {
  return {
    async read() {
      const entry = await getGenericPassword({ service }).catch(noneIfKeyIsLost);
      return entry ? entry.password : null;
    },

    async write(secret) {
      await setGenericPassword(service, secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
