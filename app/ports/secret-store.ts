/** The keychain. Every method rejects while it is unavailable, for example before first unlock. */
export interface SecretStore {
  /** Resolves to null only when the entry does not exist. */
  get(name: string): Promise<string | null>;
  /** Not atomic: iOS deletes the entry and then adds it, so a crash can leave no entry. */
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
