import { getFactKey, type Fact } from '../../../core/facts/fact';
import type { KeyValueStore } from '../../ports/storage';
import { decodeWithChecksum, encodeWithChecksum } from './checksummed-json';

/** The unsent mark is stored with the fact, so a crash cannot separate the two. */
export interface FactEntry {
  fact: Fact;
  isUnsent: boolean;
}

const ENTRY_KEY_PREFIX = 'fact/';
const JOURNAL_KEY = 'journal';

/** Reads every entry, including those that are committed to the journal but not yet applied. */
export function readFactEntries(store: KeyValueStore) {
  const entriesByKey = new Map(readJournal(store).map((entry) => [getEntryKey(entry), entry]));
  const isJournalCorrupt = entriesByKey.size === 0 && store.get(JOURNAL_KEY) !== undefined;
  const corruptKeys = isJournalCorrupt ? [JOURNAL_KEY] : [];
  for (const key of store.listKeys()) {
    if (!key.startsWith(ENTRY_KEY_PREFIX) || entriesByKey.has(key)) continue;
    const entry = decodeWithChecksum(store.get(key)) as FactEntry | null;
    if (entry) entriesByKey.set(key, entry);
    else corruptKeys.push(key);
  }
  return { entries: [...entriesByKey.values()], corruptKeys };
}

/**
 * Writes all of `entries` or, when it throws, none. The store has no transactions, so several
 * entries are committed by one write to a write-ahead journal.
 */
export function writeFactEntries(store: KeyValueStore, entries: FactEntry[]): void {
  applyJournal(store, readJournal(store));
  if (entries.length <= 1) {
    entries.forEach((entry) => writeEntry(store, entry));
    return;
  }
  store.set(JOURNAL_KEY, encodeWithChecksum(entries));
  try {
    applyJournal(store, entries);
  } catch {
    // The entries are committed: reads include the journal, and the next write applies it.
  }
}

function applyJournal(store: KeyValueStore, entries: FactEntry[]): void {
  if (entries.length === 0) return;
  entries.forEach((entry) => writeEntry(store, entry));
  store.remove(JOURNAL_KEY);
}

function readJournal(store: KeyValueStore): FactEntry[] {
  return (decodeWithChecksum(store.get(JOURNAL_KEY)) as FactEntry[] | null) ?? [];
}

function writeEntry(store: KeyValueStore, entry: FactEntry): void {
  store.set(getEntryKey(entry), encodeWithChecksum(entry));
}

function getEntryKey({ fact }: FactEntry): string {
  return ENTRY_KEY_PREFIX + getFactKey(fact);
}
