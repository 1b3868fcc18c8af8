import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_FACT_TABLE, putFacts, type FactTable } from '../../../core/facts/fact-table';
import type { FactEntry } from '../persistence/fact-entries';
import { accountOpened } from '../session/session-slice';

export type FactSource = 'local' | 'server';

/** Dispatched after new versions are written to the account's store. */
export const factsStored = createAction<{
  entries: FactEntry[];
  source: FactSource;
  newEntryCount: number;
}>('facts/stored');

// Not a slice: FactTable is already immutable, and Immer would traverse all of it to freeze it.
export function factsReducer(table = EMPTY_FACT_TABLE, action: UnknownAction): FactTable {
  if (!accountOpened.match(action) && !factsStored.match(action)) return table;
  const facts = action.payload.entries.map(({ fact }) => fact);
  return putFacts(table, facts);
}
