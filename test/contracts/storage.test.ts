import { createMmkvStorage } from '../../adapters/storage/mmkv-storage';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createMmkvLibrary } from '../support/mmkv-library';

describe.each([
  ['the MMKV adapter', () => createMmkvStorage(createMmkvLibrary())],
  ['the in-memory stand-in', createMemoryStorage],
])('StorageProvider: %s', (_, createStorage) => {
  let storage, encryptionKey, store;

  beforeEach(() => {
    storage = createStorage();
    encryptionKey = storage.generateEncryptionKey();
    store = storage.openStore('first', encryptionKey);
    store.set('a', '1');
    store.set('b', '2');
  });

  test('a reopened store has the latest value', () => {
    store.set('a', '3');
    expect(storage.openStore('first', encryptionKey).get('a')).toBe('3');
  });

  test('remove is idempotent', () => {
    store.remove('a');
    store.remove('a');
    expect(store.get('a')).toBeUndefined();
    expect(store.listKeys()).toEqual(['b']);
  });

  test('clear erases only its own store', () => {
    const otherStore = storage.openStore('second', encryptionKey);
    otherStore.set('c', '3');
    store.clear();
    expect(store.listKeys()).toEqual([]);
    expect(otherStore.listKeys()).toEqual(['c']);
  });

  test('another generated key reads nothing', () => {
    expect(storage.openStore('first', storage.generateEncryptionKey()).listKeys()).toEqual([]);
  });
});
