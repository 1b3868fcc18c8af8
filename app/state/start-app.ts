import type { Ports } from '../ports/ports';
import type { Unsubscribe } from '../ports/subscription';
import { startNotifications } from './notifications/start-notifications';
import { combineSubscriptions } from './observe-store';
import { restoreSession } from './session/open-session';
import type { AppStore } from './store';
import { startSync } from './sync/start-sync';
import { startClock } from './time/start-clock';

/** Connects `store` to the outside world and opens the stored session. */
export function startApp(store: AppStore, ports: Ports): Unsubscribe {
  const stop = combineSubscriptions([
    startClock(store, ports),
    startSync(store, ports),
    startNotifications(store, ports),
    // A keychain that was locked at launch is readable once the app is in the foreground.
    ports.clock.subscribe(() => void store.dispatch(restoreSession())),
  ]);
  void store.dispatch(restoreSession());
  return stop;
}
