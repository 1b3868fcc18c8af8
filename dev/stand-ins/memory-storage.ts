import type { StorageProvider } from '../../app/ports/storage';

/** A store opened with another key than the one it was written with reads as empty. */
export function createMemoryStorage(): StorageProvider {
  const stores = new Map<string, { encryptionKey?: string; values: Map<string, string> }>();
  return {
    generateEncryptionKey: () => crypto.randomUUID(),

    openStore(storeId, encryptionKey) {
      const existing = stores.get(storeId);
      const values =
        existing && existing.encryptionKey === encryptionKey
          ? existing.values
          : new Map<string, string>();
      stores.set(storeId, { encryptionKey, values });
      return {
        get: (key) => values.get(key),
        set: (key, value) => void values.set(key, value),
        remove: (key) => void values.delete(key),
        listKeys: () => [...values.keys()],
        clear: () => values.clear(),
      };
    },
  };
}
