import type { Ports } from '../../ports/ports';
import type { KeyValueStore } from '../../ports/storage';
import { loadAccountStore, type AccountSnapshot } from './account-store';

type StoragePorts = Pick<Ports, 'secrets' | 'storage'>;

export interface OpenedStore {
  store: KeyValueStore;
  snapshot: AccountSnapshot;
}

/**
 * Lists the subjects that have a store. It is unencrypted and, unlike the iOS keychain, is removed
 * when the app is uninstalled.
 */
const REGISTRY_STORE_ID = 'registry';

export function getAccountStoreId(subject: string): string {
  return `account-${subject}`;
}

export function getEncryptionKeyName(subject: string): string {
  return `store-key-${subject}`;
}

export function hasAccountStore({ storage }: StoragePorts, subject: string): boolean {
  return storage.openStore(REGISTRY_STORE_ID).get(subject) !== undefined;
}

/** Rejects when the keychain cannot be read, and never replaces an existing encryption key. */
export async function openAccountStore(ports: StoragePorts, subject: string): Promise<OpenedStore> {
  const { secrets, storage } = ports;
  let encryptionKey = await secrets.get(getEncryptionKeyName(subject));
  if (encryptionKey === null) {
    encryptionKey = storage.generateEncryptionKey();
    await secrets.set(getEncryptionKeyName(subject), encryptionKey);
  }
  const store = storage.openStore(getAccountStoreId(subject), encryptionKey);
  const isNew = !hasAccountStore(ports, subject);
  const snapshot = loadAccountStore(store, isNew);
  if (isNew) storage.openStore(REGISTRY_STORE_ID).set(subject, getAccountStoreId(subject));
  return { store, snapshot };
}

/** Idempotent, so that an erasure interrupted by a crash can be repeated. */
export async function eraseAccountStore(ports: StoragePorts, subject: string): Promise<void> {
  const { secrets, storage } = ports;
  const encryptionKey = await secrets.get(getEncryptionKeyName(subject));
  storage.openStore(REGISTRY_STORE_ID).remove(subject);
  if (encryptionKey === null) return;
  storage.openStore(getAccountStoreId(subject), encryptionKey).clear();
  await secrets.remove(getEncryptionKeyName(subject));
}
