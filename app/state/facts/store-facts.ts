import { getFactKey, type Fact } from '../../../core/facts/fact';
import { getFact } from '../../../core/facts/fact-table';
import type { AppThunk, OpenAccount } from '../app-thunk';
import { writeFactEntries } from '../persistence/fact-entries';
import { factsStored, type FactSource } from './facts-reducer';

/**
 * Writes `facts`, which must have won the merge, and then dispatches them, so a screen never shows
 * what is not on disk. Throws, changing nothing, when the write fails.
 */
export function storeFacts(account: OpenAccount, facts: Fact[], source: FactSource): AppThunk {
  return (dispatch, getState) => {
    if (facts.length === 0) return;
    const table = getState().facts;
    const newKeys = new Set(
      facts.filter(({ kind, id }) => !getFact(table, kind, id)).map(getFactKey),
    );
    const entries = facts.map((fact) => ({ fact, isUnsent: source === 'local' }));
    writeFactEntries(account.store, entries);
    dispatch(factsStored({ entries, source, newEntryCount: newKeys.size }));
  };
}
