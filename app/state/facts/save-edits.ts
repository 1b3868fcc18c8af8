import stringify from 'fast-json-stable-stringify';
import { getFactKey, type Fact, type FactEdit } from '../../../core/facts/fact';
import { factSchema, isFutureObservation } from '../../../core/facts/fact-schema';
import { getFact, type FactTable } from '../../../core/facts/fact-table';
import { isNewerVersion, stampEdit } from '../../../core/facts/merge';
import type { AppThunk } from '../app-thunk';
import { estimateServerTime } from '../time/server-time';
import { saveFailed, type SaveFailure } from './save-failure-slice';
import { storeFacts } from './store-facts';

const factListSchema = factSchema.array();

/**
 * Saves all of `edits` and queues them for upload, or saves none, records a `SaveFailure` and
 * returns false. Of several edits to one key, the last applies.
 */
export function saveEdits(edits: readonly FactEdit[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { facts } = getState();
    const serverNow = dispatch(estimateServerTime());
    const editsByKey = new Map(edits.map((edit) => [getFactKey(edit), edit]));
    const versions = [...editsByKey.values()].flatMap((edit) => {
      const stored = getFact(facts, edit.kind, edit.id);
      return isRedundantEdit(edit, stored) ? [] : [stampEdit(edit, stored, serverNow)];
    });
    return dispatch(saveStampedFacts(versions));
  };
}

/** As `saveEdits`, for facts that are already stamped. A fact that loses the merge is skipped. */
export function saveStampedFacts(versions: readonly Fact[]): AppThunk<boolean> {
  return (dispatch) => {
    const failure = dispatch(validateAndStoreFacts(versions));
    if (failure) dispatch(saveFailed(failure));
    return failure === null;
  };
}

function validateAndStoreFacts(versions: readonly Fact[]): AppThunk<SaveFailure | null> {
  return (dispatch, getState, { account }) => {
    if (!account) return 'write_failed';
    const { facts, time } = getState();
    const parsed = factListSchema.safeParse(versions);
    if (!parsed.success) return 'invalid_value';
    if (parsed.data.some((fact) => isFutureObservation(fact, time.today))) return 'future_date';

    try {
      dispatch(storeFacts(account, filterNewerVersions(parsed.data, facts), 'local'));
      return null;
    } catch {
      return 'write_failed';
    }
  };
}

/** Returns at most one version of each key. */
function filterNewerVersions(versions: Fact[], table: FactTable): Fact[] {
  const newestByKey = new Map<string, Fact>();
  for (const fact of versions) {
    const newest = newestByKey.get(getFactKey(fact)) ?? getFact(table, fact.kind, fact.id);
    if (isNewerVersion(fact, newest)) newestByKey.set(getFactKey(fact), fact);
  }
  return [...newestByKey.values()];
}

// Re-entering an imported value is not redundant: it must survive an undo of the import.
function isRedundantEdit(edit: FactEdit, stored: Fact | undefined): boolean {
  return !stored?.importId && stringify(edit.value) === stringify(stored?.value ?? null);
}
