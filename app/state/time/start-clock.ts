import { createSettingEdit } from '../../../core/facts/settings';
import type { Ports } from '../../ports/ports';
import type { Unsubscribe } from '../../ports/subscription';
import type { AppThunk } from '../app-thunk';
import { saveEdits } from '../facts/save-edits';
import { combineSubscriptions, observeStore } from '../observe-store';
import { savePreferences } from '../preferences/save-preferences';
import type { RootState } from '../root-reducer';
import { selectSaveCount } from '../selectors';
import type { AppStore } from '../store';
import { clockChanged, readClock } from './time-slice';

/**
 * Keeps `today` and the timeZone fact current. A phone writes the fact when its own zone changes
 * or she saves something on it, and never in response to a pull, so two phones in different zones
 * do not overwrite each other in a loop.
 */
export function startClock(store: AppStore, { clock }: Ports): Unsubscribe {
  const updateTime = () => store.dispatch(clockChanged(readClock(clock)));
  updateTime();
  return combineSubscriptions([
    clock.subscribe(updateTime),
    observeStore(store, selectUnreportedTimeZone, (timeZone) => {
      if (timeZone) store.dispatch(reportTimeZone());
    }),
    observeStore(store, selectSaveCount, (saveCount) => {
      if (saveCount > 0) store.dispatch(reportTimeZone());
    }),
  ]);
}

function selectUnreportedTimeZone({ preferences, sync, time }: RootState): string | null {
  const isReported = time.timeZone === preferences.reportedTimeZone;
  return sync.metadata.isRestored && !isReported ? time.timeZone : null;
}

function reportTimeZone(): AppThunk {
  return (dispatch, getState) => {
    const { timeZone } = getState().time;
    const isSaved = dispatch(saveEdits([createSettingEdit('timeZone', timeZone)]));
    if (isSaved && getState().preferences.reportedTimeZone !== timeZone) {
      dispatch(savePreferences({ reportedTimeZone: timeZone }));
    }
  };
}
