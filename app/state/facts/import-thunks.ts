import { createImportFacts, createUndoFacts } from '../../../core/import/batches';
import type { ImportContents } from '../../../core/import/collector';
import { planImport } from '../../../core/import/plan-import';
import type { AppThunk } from '../app-thunk';
import { saveStampedFacts } from './save-edits';

/** Plans again from the current facts, so a double tap or a sync since the preview is harmless. */
export function saveImport(contents: ImportContents, restoresSettings = false): AppThunk<boolean> {
  return (dispatch, getState, { ports }) => {
    const { facts } = getState();
    const plan = planImport(facts, contents, restoresSettings);
    return dispatch(saveStampedFacts(createImportFacts(facts, plan, ports.clock.now())));
  };
}

export function undoImport(importId: string): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(saveStampedFacts(createUndoFacts(getState().facts, importId)));
}
