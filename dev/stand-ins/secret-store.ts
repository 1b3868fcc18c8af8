import type { SecretStore } from '../../app/ports/secret-store';
import type { StorageProvider } from '../../app/ports/storage';

/** Keeps secrets unencrypted in `storage`. Like the iOS keychain, a write deletes and then adds. */
export function createSecretStoreStandIn(storage: StorageProvider): SecretStore {
  const store = storage.openStore('keychain');
  return {
    get: async (name) => store.get(name) ?? null,
    async set(name, value) {
      store.remove(name);
      store.set(name, value);
    },
    remove: async (name) => store.remove(name),
  };
}
