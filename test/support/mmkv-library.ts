import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';

/** The arguments of `createMmkvStorage`, with native MMKV's behaviour on a full disk. */
export function createMmkvLibrary() {
  const memory = createMemoryStorage();
  const library = {
    isDiskFull: false,
    configurations: [],
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    createMMKV(configuration) {
      library.configurations.push(configuration);
      const store = memory.openStore(configuration.id, configuration.encryptionKey);
      return {
        getString: store.get,
        getAllKeys: store.listKeys,
        clearAll: store.clear,
        set(key, value) {
          if (library.isDiskFull) throw new Error(`Failed to set value for key "${key}"!`);
          store.set(key, value);
        },
        remove(key) {
          if (library.isDiskFull || store.get(key) === undefined) return false;
          store.remove(key);
          return true;
        },
      };
    },
  };
  return library;
}
