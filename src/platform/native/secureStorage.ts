import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage, SecureStorage } from '../core';

const service = 'app.pacemark.session';
const INSTALLATION_KEY = 'hasWrittenKeychain';

/**
 * The iOS keychain outlives an uninstall and `deviceStorage` does not, so an entry counts only if
 * this installation wrote it.
 */
export function createSecureStorage(deviceStorage: KeyValueStorage): SecureStorage {
  async function clear(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    clear,
    async read() {
      const stored = await deviceStorage.getMany([INSTALLATION_KEY]);
      if (!stored[INSTALLATION_KEY]) {
        await clear();
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async write(value) {
      // A notification action on the lock screen has to read the session.
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      await setGenericPassword('session', value, { service, accessible });
      await deviceStorage.setMany({ [INSTALLATION_KEY]: 'true' });
    },
  };
}
