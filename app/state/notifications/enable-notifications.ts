import { createSettingEdit, getSetting } from '../../../core/facts/settings';
import type { AppThunk } from '../app-thunk';
import { saveEdits } from '../facts/save-edits';
import { permissionChanged } from './notifications-slice';

/** Asks for the system permission, then turns reminders on. Resolves to whether they are on. */
export function enableNotifications(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ports }) => {
    // Android rejects the request while the app has no activity.
    const hasPermission = await ports.notifier.requestPermission().catch(() => false);
    dispatch(permissionChanged(hasPermission));
    if (!hasPermission) return false;
    const reminders = { ...getSetting(getState().facts, 'reminders'), notificationsOn: true };
    return dispatch(saveEdits([createSettingEdit('reminders', reminders)]));
  };
}
