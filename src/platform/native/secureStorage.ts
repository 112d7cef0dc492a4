import type * as Keychain from 'react-native-keychain';
import type { KeyValueStorage } from '../ports/common';

type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

/**
 * iOS keeps keychain items after an uninstall, and `preferences` it does not.
 * An item without a marker in `preferences` is a previous installation's, and is erased.
 */
export function createSecureStorage(
  keychain: KeychainLibrary,
  preferences: KeyValueStorage,
): KeyValueStorage {
  const getService = (key: string): string => `com.furrowline.app.${key}`;

  async function removeItem(key: string): Promise<void> {
    await keychain.resetGenericPassword({ service: getService(key) });
  }

  return {
    removeItem,
    async getItem(key) {
      const service = getService(key);
      if ((await preferences.getItem(service)) === null) {
        await removeItem(key);
        return null;
      }
      const credentials = await keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const service = getService(key);
      const result = await keychain.setGenericPassword(key, value, {
        service,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`the keychain did not store key ${key}`);
      }
      await preferences.setItem(service, 'stored');
    },
  };
}
