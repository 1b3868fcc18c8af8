import { getFactKey, type Fact } from '../../../core/facts/fact';
import type { KeyValueStore } from '../../ports/storage';
import { readJson, writeJson } from './json-values';

/** The unsent mark is stored with the fact, so a crash cannot separate the two. */
export interface FactEntry {
  fact: Fact;
  isUnsent: boolean;
}

const ENTRY_KEY_PREFIX = 'fact/';
const JOURNAL_KEY = 'journal';

/** Reads every entry, including those that are committed to the journal but not yet applied. */
export function readFactEntries(store: KeyValueStore) {
  const journal = readJournal(store);
  const journalKeys = new Set(journal?.map(({ fact }) => getEntryKey(fact)));
  const entries = journal ?? [];
  const corruptKeys = journal === null ? [JOURNAL_KEY] : [];
  for (const key of store.listKeys()) {
    if (!key.startsWith(ENTRY_KEY_PREFIX) || journalKeys.has(key)) continue;
    const entry = readJson(store, key);
    if (isEntryForKey(entry, key)) entries.push(entry);
    else corruptKeys.push(key);
  }
  return { entries, corruptKeys };
}

/**
 * Writes all of `entries` or, when it throws, none. The store has no transactions, so several
 * entries are committed by one write to a write-ahead journal.
 */
export function writeFactEntries(store: KeyValueStore, entries: FactEntry[]): void {
  applyJournal(store, readJournal(store) ?? []);
  if (entries.length <= 1) {
    entries.forEach((entry) => writeEntry(store, entry));
    return;
  }
  writeJson(store, JOURNAL_KEY, entries);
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

function readJournal(store: KeyValueStore): FactEntry[] | null {
  const journal = readJson(store, JOURNAL_KEY);
  if (journal === undefined) return [];
  return Array.isArray(journal) ? (journal as FactEntry[]) : null;
}

// Facts are validated against their schema before they are written, not again at every launch.
function isEntryForKey(value: unknown, key: string): value is FactEntry {
  const { fact, isUnsent } = (value ?? {}) as Partial<FactEntry>;
  return typeof isUnsent === 'boolean' && !!fact && getEntryKey(fact) === key;
}

function writeEntry(store: KeyValueStore, entry: FactEntry): void {
  writeJson(store, getEntryKey(entry.fact), entry);
}

function getEntryKey(fact: Fact): string {
  return ENTRY_KEY_PREFIX + getFactKey(fact);
}
