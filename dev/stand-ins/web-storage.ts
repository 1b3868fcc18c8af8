import { createMMKV } from 'react-native-mmkv';
import { createMmkvStorage } from '../../adapters/storage/mmkv-storage';
import type { StorageProvider } from '../../app/ports/storage';

/** The real MMKV adapter over MMKV's web build, which uses localStorage and cannot encrypt. */
export function createWebStorage(): StorageProvider {
  return createMmkvStorage({
    createMMKV: ({ id }) => createMMKV({ id }),
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
  });
}
