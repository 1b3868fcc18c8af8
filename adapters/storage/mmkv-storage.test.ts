import { createMmkvLibrary } from '../../test/support/mmkv-library';
import { createMmkvStorage } from './mmkv-storage';

let library, storage;

beforeEach(() => {
  library = createMmkvLibrary();
  storage = createMmkvStorage(library);
});

test('a generated key has the 32 bytes that AES-256 requires', () => {
  expect(Buffer.byteLength(storage.generateEncryptionKey())).toBe(32);
});

test('a store opens with AES-256 and recovery', () => {
  storage.openStore('account', 'key');
  expect(library.configurations).toEqual([
    {
      id: expect.stringMatching(/^account-[\da-f]{16}$/),
      encryptionKey: 'key',
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    },
  ]);
});

test('an empty key is refused instead of storing plain text', () => {
  expect(() => storage.openStore('account', '')).toThrow('encryptionKey must not be empty');
});

test('a removal that fails on a full disk throws', () => {
  const store = storage.openStore('account', 'key');
  store.set('journal', '[]');
  library.isDiskFull = true;
  expect(() => store.remove('journal')).toThrow('failed to remove');
});
