import type { KeyValueStore } from '../../ports/storage';
import { decodeWithChecksum, encodeWithChecksum } from './checksummed-json';
import { readFactEntries, type FactEntry } from './fact-entries';

export interface SyncMetadata {
  formatVersion: number;
  cursor: string | null;
  /** False until a pull reaches its last page, and again after corruption takes the profile. */
  isRestored: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The entry count when `cursor` was saved. Entries are never removed, so fewer means loss. */
  entryCount: number;
  hasCorruptionNotice: boolean;
}

/** Settings of this account on this phone. They are never synced. */
export interface Preferences {
  isAppLockOn: boolean;
  braceletPeripheralId: string | null;
  /** The phone's zone when it last wrote the timeZone fact. */
  reportedTimeZone: string | null;
}

export interface AccountSnapshot {
  entries: FactEntry[];
  metadata: SyncMetadata;
  preferences: Preferences;
}

const FORMAT_VERSION = 1;
const METADATA_KEY = 'metadata';
const PREFERENCES_KEY = 'preferences';

export const INITIAL_METADATA: SyncMetadata = {
  formatVersion: FORMAT_VERSION,
  cursor: null,
  isRestored: false,
  clockOffsetMs: 0,
  entryCount: 0,
  hasCorruptionNotice: false,
};

export const DEFAULT_PREFERENCES: Preferences = {
  isAppLockOn: false,
  braceletPeripheralId: null,
  reportedTimeZone: null,
};

export function writeMetadata(store: KeyValueStore, metadata: SyncMetadata): void {
  store.set(METADATA_KEY, encodeWithChecksum(metadata));
}

export function writePreferences(store: KeyValueStore, preferences: Preferences): void {
  store.set(PREFERENCES_KEY, encodeWithChecksum(preferences));
}

/**
 * Reads one account's store. After corruption it keeps every readable entry and resets the cursor,
 * so that the next sync pulls the rest. `isNew` tells a first sign-in from a store that lost all of
 * its content.
 */
export function loadAccountStore(store: KeyValueStore, isNew: boolean): AccountSnapshot {
  const metadata = decodeWithChecksum(store.get(METADATA_KEY)) as SyncMetadata | null;
  if (metadata && metadata.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion is ${metadata.formatVersion}, expected ${FORMAT_VERSION}`);
  }
  const { entries, corruptKeys } = readFactEntries(store);
  const storedPreferences = decodeWithChecksum(store.get(PREFERENCES_KEY)) as Preferences | null;
  const preferences = { ...DEFAULT_PREFERENCES, ...storedPreferences };
  if (metadata && corruptKeys.length === 0 && entries.length >= metadata.entryCount) {
    return { entries, metadata, preferences };
  }

  const isUnreadable = !metadata && !storedPreferences && entries.length === 0;
  if (isUnreadable) store.clear();
  const resetMetadata = {
    ...INITIAL_METADATA,
    isRestored: entries.some(({ fact }) => fact.kind === 'profile'),
    hasCorruptionNotice: !isNew,
  };
  // Written first: once the corrupt keys are removed, nothing else records the loss.
  writeMetadata(store, resetMetadata);
  corruptKeys.forEach((key) => store.remove(key));
  return { entries, metadata: resetMetadata, preferences };
}
