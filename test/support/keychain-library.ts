/** The part of react-native-keychain that `createKeychainSecretStore` uses. */
export function createKeychainLibrary() {
  const entries = new Map();
  const library = {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    entries,
    isLocked: false,
    async getGenericPassword({ service }) {
      if (library.isLocked) throw new Error('User interaction is not allowed.');
      return entries.get(service) ?? false;
    },
    async setGenericPassword(username, password, options) {
      entries.set(options.service, { username, password, ...options });
      return { service: options.service, storage: options.storage };
    },
    async resetGenericPassword({ service }) {
      entries.delete(service);
      return true;
    },
  };
  return library;
}
