/** Each write is atomic, and there are no transactions. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Throws when the value cannot be written, for example on a full disk. */
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  /** Erases the store, including corrupt content that `listKeys` omits. */
  clear(): void;
}

export interface StorageProvider {
  /** Returns a random key for `openStore`. */
  generateEncryptionKey(): string;
  /** Creates the store if it does not exist. With a wrong `encryptionKey` it opens empty. */
  openStore(storeId: string, encryptionKey?: string): KeyValueStore;
}
