import type * as Keychain from 'react-native-keychain';
import type { SecretStore } from '../../app/ports/secret-store';

type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

export function createKeychainSecretStore(keychain: KeychainLibrary): SecretStore {
  return {
    async get(name) {
      const credentials = await keychain.getGenericPassword({ service: name });
      return credentials ? credentials.password : null;
    },

    async set(name, value) {
      const result = await keychain.setGenericPassword(name, value, {
        service: name,
        // Never restored to another phone, and writable if the screen locks during a token refresh.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`Keychain refused to write name "${name}"`);
    },

    async remove(name) {
      await keychain.resetGenericPassword({ service: name });
    },
  };
}
