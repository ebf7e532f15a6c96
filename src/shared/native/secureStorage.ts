import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../services';

function getMarkerKey(key: string): string {
  return `keychainMarker.${key}`;
}

/**
 * The iOS keychain outlives an uninstall and `storage` does not, so a keychain
 * item with no marker in `storage` belongs to an earlier installation.
 */
export function createSecureStorage(storage: KeyValueStorage): SecureStorage {
  async function removeItem(key: string): Promise<void> {
    await storage.removeItem(getMarkerKey(key));
    await resetGenericPassword({ service: key });
  }

  return {
    async getItem(key) {
      if ((await storage.getItem(getMarkerKey(key))) === null) {
        await removeItem(key);
        return null;
      }
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`Keychain did not store key ${key}`);
      }
      await storage.setItem(getMarkerKey(key), 'true');
    },

    removeItem,
  };
}
