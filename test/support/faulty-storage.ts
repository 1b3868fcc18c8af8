import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';

/** In-memory storage whose writes throw once `remainingWriteCount` reaches zero. */
export function createFaultyStorage() {
  const memory = createMemoryStorage();

  const limitWrite =
    (write) =>
    (...args) => {
      if (storage.remainingWriteCount <= 0) {
        storage.hasFailed = true;
        throw new Error('remainingWriteCount is 0');
      }
      storage.remainingWriteCount -= 1;
      write(...args);
    };

  const storage = {
    remainingWriteCount: Infinity,
    hasFailed: false,
    generateEncryptionKey: memory.generateEncryptionKey,
    openStore(storeId, encryptionKey) {
      const { set, remove, clear, ...reads } = memory.openStore(storeId, encryptionKey);
      return {
        ...reads,
        set: limitWrite(set),
        remove: limitWrite(remove),
        clear: limitWrite(clear),
      };
    },
    clearFault() {
      Object.assign(storage, { remainingWriteCount: Infinity, hasFailed: false });
    },
  };
  return storage;
}
