import { combineReducers, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { braceletSlice } from './bracelet/bracelet-slice';
import { factsReducer } from './facts/facts-reducer';
import { saveFailureSlice } from './facts/save-failure-slice';
import { notificationsSlice } from './notifications/notifications-slice';
import { preferencesSlice } from './preferences/preferences-slice';
import { accountClosed, accountOpened, sessionSlice } from './session/session-slice';
import { connectivitySlice } from './sync/connectivity-slice';
import { syncSlice } from './sync/sync-slice';
import { timeSlice } from './time/time-slice';

const combinedReducer = combineReducers({
  bracelet: braceletSlice.reducer,
  connectivity: connectivitySlice.reducer,
  facts: factsReducer,
  notifications: notificationsSlice.reducer,
  preferences: preferencesSlice.reducer,
  saveFailure: saveFailureSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  time: timeSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

const isAccountChange = isAnyOf(accountOpened, accountClosed);

/** Only the slices that describe the phone outlive an account, so a new slice cannot leak. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!isAccountChange(action)) return combinedReducer(state, action);
  return combinedReducer({ connectivity: state?.connectivity, time: state?.time }, action);
}
