import type { AppThunk } from '../app-thunk';
import { saveFailed } from '../facts/save-failure-slice';
import { writePreferences, type Preferences } from '../persistence/account-store';
import { preferencesStored } from './preferences-slice';

/** Records a `SaveFailure` and returns false when the write fails. */
export function savePreferences(changes: Partial<Preferences>): AppThunk<boolean> {
  return (dispatch, getState, { account }) => {
    if (!account) return false;
    const preferences = { ...getState().preferences, ...changes };
    try {
      writePreferences(account.store, preferences);
    } catch {
      dispatch(saveFailed('write_failed'));
      return false;
    }
    dispatch(preferencesStored(preferences));
    return true;
  };
}
