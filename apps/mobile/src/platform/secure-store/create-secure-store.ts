import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from './secure-store';

/** The id is in a file, which an uninstall deletes. */
function getInstallationId(): string {
  const file = new File(Paths.document, 'installation-id');
  // The write is not atomic, so an interrupted one leaves an empty file.
  if (!file.exists || file.size === 0) {
    file.writeSync(randomUUID());
  }
  return file.textSync();
}

/** On iOS, keychain items outlive an uninstall. An item's username names the installation that may read it. */
export function createSecureStore(): SecureStore {
  return {
    async getValue(key) {
      const item = await getGenericPassword({ service: key });
      return item !== false && item.username === getInstallationId() ? item.password : null;
    },
    async setValue(key, value) {
      // Background tasks read the session while the device is locked.
      const result = await setGenericPassword(getInstallationId(), value, {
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
