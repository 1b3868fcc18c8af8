import { getSetting } from '../../../core/facts/settings';
import type { BraceletConnection } from '../../ports/bracelet';
import type { AppThunk } from '../app-thunk';
import { selectFacts } from '../selectors';

/** Sends what the bracelet needs in order to date and count her next night. */
export function configureBracelet(connection: BraceletConnection): AppThunk<Promise<void>> {
  return (_dispatch, getState, { ports: { clock } }) =>
    connection.configure({
      now: clock.now(),
      timeZone: clock.getTimeZone(),
      sleepWindow: getSetting(selectFacts(getState()), 'sleepWindow'),
    });
}
