import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';
import type { Configuration, MMKV } from 'react-native-mmkv';
import type { StorageProvider } from '../../app/ports/storage';

type MmkvInstance = Pick<MMKV, 'clearAll' | 'getAllKeys' | 'getString' | 'remove' | 'set'>;

interface MmkvDependencies {
  createMMKV(configuration: Configuration): MmkvInstance;
  /** `crypto.getRandomValues` */
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
}

/** MMKV takes an AES-256 key as a string of 32 bytes, which is 24 random bytes in base64. */
const KEY_ENTROPY_BYTES = 24;

const KEY_FINGERPRINT_BYTES = 8;

/**
 * For an id that is already open, MMKV ignores the key and keeps encrypting with the earlier one,
 * which the next launch no longer has. Each key therefore gets its own instance and file.
 */
function getInstanceId(storeId: string, encryptionKey?: string): string {
  if (encryptionKey === undefined) return storeId;
  const digest = Buffer.from(sha256(Buffer.from(encryptionKey)));
  return `${storeId}-${digest.toString('hex', 0, KEY_FINGERPRINT_BYTES)}`;
}

export function createMmkvStorage({
  createMMKV,
  getRandomValues,
}: MmkvDependencies): StorageProvider {
  return {
    generateEncryptionKey: () =>
      Buffer.from(getRandomValues(new Uint8Array(KEY_ENTROPY_BYTES))).toString('base64'),

    openStore(storeId, encryptionKey) {
      // MMKV would silently store plain text.
      if (encryptionKey === '') throw new RangeError('encryptionKey must not be empty');
      const mmkv = createMMKV({
        id: getInstanceId(storeId, encryptionKey),
        // The default discards the whole file, unsent facts included, on a checksum error.
        recoveryStrategy: 'recover-on-error',
        ...(encryptionKey && { encryptionKey, encryptionType: 'AES-256' }),
      });
      return {
        get: (key) => mmkv.getString(key),
        set: (key, value) => mmkv.set(key, value),
        remove(key) {
          // A removal appends to the file, and reports a full disk only through its result.
          if (!mmkv.remove(key) && mmkv.getString(key) !== undefined) {
            throw new Error(`MMKV failed to remove a key from storeId "${storeId}"`);
          }
        },
        listKeys: () => mmkv.getAllKeys(),
        // Not deleteMMKV: the library's AppState listeners keep calling the instance that it frees.
        clear: () => mmkv.clearAll(),
      };
    },
  };
}
