import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from './secure-store';

export function createSecureStore(): SecureStore {
  return {
    async getValue(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    },
    async setValue(key, value) {
      // Background tasks read the session while the device is locked.
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not store key ${key}`);
      }
    },
    async deleteValue(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
