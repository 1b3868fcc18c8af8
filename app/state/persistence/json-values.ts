import type { KeyValueStore } from '../../ports/storage';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Escapes U+FFFD, so that in stored text it can only result from invalid UTF-8. */
export function writeJson(store: KeyValueStore, key: string, value: unknown): void {
  store.set(key, JSON.stringify(value).replaceAll(REPLACEMENT_CHARACTER, '\\uFFFD'));
}

/**
 * Returns undefined when `key` is absent, and null when its value is corrupt.
 *
 * MMKV encrypts in CFB mode, so one corrupt byte on disk turns the next 16 into noise, which is
 * invalid JSON or invalid UTF-8. That makes a checksum per value unnecessary; without a JIT,
 * verifying one costs over ten times as much as parsing.
 */
export function readJson(store: KeyValueStore, key: string): unknown {
  const json = store.get(key);
  if (json === undefined) return undefined;
  try {
    return json.includes(REPLACEMENT_CHARACTER) ? null : JSON.parse(json);
  } catch {
    return null;
  }
}
