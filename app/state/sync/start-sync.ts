import type { Ports } from '../../ports/ports';
import type { Unsubscribe } from '../../ports/subscription';
import { combineSubscriptions, observeStore } from '../observe-store';
import { selectIsOnline, selectSaveCount, selectSubject } from '../selectors';
import type { AppStore } from '../store';
import { connectivityChanged } from './connectivity-slice';
import { syncWithServer } from './sync-account';
import { createSyncScheduler } from './sync-scheduler';

/** Syncs at launch, sign-in, sign-out, reconnection and foreground, and after each save. */
export function startSync(store: AppStore, { clock, connectivity }: Ports): Unsubscribe {
  const scheduler = createSyncScheduler(() => store.dispatch(syncWithServer()));
  // The account is already open when Android recreates the activity in a running process.
  scheduler.syncImmediately();
  return combineSubscriptions([
    scheduler.stop,
    observeStore(
      store,
      (state) => selectSubject(state) ?? state.session.status,
      scheduler.syncImmediately,
    ),
    observeStore(store, selectIsOnline, (isOnline) => {
      if (isOnline) scheduler.syncImmediately();
    }),
    observeStore(store, selectSaveCount, scheduler.requestSync),
    observeStore(store, (state) => state.notifications.registration, scheduler.requestSync),
    clock.subscribe(scheduler.syncImmediately),
    connectivity.subscribe((isOnline) => store.dispatch(connectivityChanged(isOnline))),
  ]);
}
