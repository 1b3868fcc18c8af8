import type { BraceletConnection } from '../../ports/bracelet';
import type { AppThunk } from '../app-thunk';
import { estimateServerTime } from '../time/server-time';
import { selectSleepWindow } from './selectors';

/** Sends what the bracelet needs in order to date and count her next night. */
export function configureBracelet(connection: BraceletConnection): AppThunk<Promise<void>> {
  return (dispatch, getState, { ports: { clock } }) =>
    connection.configure({
      // A night's date never changes, so it must not depend on the phone's clock being right.
      now: dispatch(estimateServerTime()),
      timeZone: clock.getTimeZone(),
      sleepWindow: selectSleepWindow(getState()),
    });
}
