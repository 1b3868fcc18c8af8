import { z } from 'zod';
import { pulledFactSchema } from '../../../core/api/sync';
import type { KeyValueStore } from '../../ports/storage';
import { readFactEntries, type FactEntry } from './fact-entries';
import { readJson, writeJson } from './json-values';

const FORMAT_VERSION = 1;
const METADATA_KEY = 'metadata';
const PREFERENCES_KEY = 'preferences';

const versionSchema = z.object({ formatVersion: z.int() });

const metadataSchema = versionSchema.extend({
  cursor: z.string().nullable(),
  /** False until a pull reaches its last page, and again if the stored profile is corrupt. */
  isRestored: z.boolean(),
  /** The server's clock minus the phone's. */
  clockOffsetMs: z.number(),
  /** The entry count when `cursor` was saved. Entries are never removed, so fewer means loss. */
  entryCount: z.int(),
  hasCorruptionNotice: z.boolean(),
  /** Pulled facts that fail this release's schema. Every pull validates them again. */
  unsupportedFacts: z.array(pulledFactSchema),
});

const preferencesSchema = z.object({
  isAppLockOn: z.boolean(),
  /** The phone's zone when it last wrote the timeZone fact. */
  reportedTimeZone: z.string().nullable(),
});

export type SyncMetadata = z.infer<typeof metadataSchema>;

/** Settings of this account on this phone. They are never synced. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface AccountSnapshot {
  entries: FactEntry[];
  metadata: SyncMetadata;
  preferences: Preferences;
}

export const INITIAL_METADATA: SyncMetadata = {
  formatVersion: FORMAT_VERSION,
  cursor: null,
  isRestored: false,
  clockOffsetMs: 0,
  entryCount: 0,
  hasCorruptionNotice: false,
  unsupportedFacts: [],
};

export const DEFAULT_PREFERENCES: Preferences = { isAppLockOn: false, reportedTimeZone: null };

export function writeMetadata(store: KeyValueStore, metadata: SyncMetadata): void {
  writeJson(store, METADATA_KEY, metadata);
}

export function writePreferences(store: KeyValueStore, preferences: Preferences): void {
  writeJson(store, PREFERENCES_KEY, preferences);
}

/**
 * Reads one account's store. After corruption it keeps every readable entry and resets the cursor,
 * so that the next sync pulls the rest. `isNew` distinguishes a first sign-in from a store that
 * lost all of its content.
 */
export function loadAccountStore(store: KeyValueStore, isNew: boolean): AccountSnapshot {
  const metadata = readMetadata(store);
  const { entries, corruptKeys } = readFactEntries(store);
  const storedPreferences = preferencesSchema.safeParse(readJson(store, PREFERENCES_KEY)).data;
  const hasAllEntries = corruptKeys.length === 0 && entries.length >= (metadata?.entryCount ?? 0);
  if (metadata && storedPreferences && hasAllEntries) {
    return { entries, metadata, preferences: storedPreferences };
  }

  const isUnreadable = !metadata && !storedPreferences && entries.length === 0;
  if (isUnreadable) store.clear();
  // The lock fails closed: lost preferences may have had it on.
  const preferences = storedPreferences ?? { ...DEFAULT_PREFERENCES, isAppLockOn: !isNew };
  const resetMetadata = {
    ...INITIAL_METADATA,
    isRestored: entries.some(({ fact }) => fact.kind === 'profile'),
    clockOffsetMs: metadata?.clockOffsetMs ?? 0,
    hasCorruptionNotice: !isNew,
  };
  // Written first: once the other keys are repaired, nothing else records the loss.
  writeMetadata(store, resetMetadata);
  writePreferences(store, preferences);
  corruptKeys.forEach((key) => store.remove(key));
  return { entries, metadata: resetMetadata, preferences };
}

/** Throws for a store of another format version, so that it is not reset as corrupt. */
function readMetadata(store: KeyValueStore): SyncMetadata | undefined {
  const value = readJson(store, METADATA_KEY);
  const formatVersion = versionSchema.safeParse(value).data?.formatVersion ?? FORMAT_VERSION;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion is ${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  return metadataSchema.safeParse(value).data;
}
