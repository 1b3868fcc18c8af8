import { getSetting } from '../../../core/facts/settings';
import { listReminders } from '../../../core/reminders/list-reminders';
import type { Ports } from '../../ports/ports';
import type { Unsubscribe } from '../../ports/subscription';
import { combineSubscriptions, observeStore } from '../observe-store';
import type { RootState } from '../root-reducer';
import { selectFacts, selectPhase, selectSubject } from '../selectors';
import type { AppStore } from '../store';
import { enableNotifications } from './enable-notifications';
import { permissionChanged, registrationChanged } from './notifications-slice';

function selectAreRemindersActive({ facts, notifications }: RootState): boolean {
  return notifications.hasPermission === true && getSetting(facts, 'reminders').notificationsOn;
}

// Today shows whatever a reminder would have said, and the server drops the push token at
// sign-out, so a Notifier failure needs no handling of its own.
function ignoreFailure(): void {}

/** Holds a push token and a local schedule only while reminders are on and permitted. */
export function startNotifications(store: AppStore, { clock, notifier }: Ports): Unsubscribe {
  let stopRegistration: Unsubscribe | undefined;

  function checkPermission(): void {
    notifier
      .hasPermission()
      .then((hasPermission) => store.dispatch(permissionChanged(hasPermission)), ignoreFailure);
  }

  // A new phone restores `notificationsOn`, but the permission belongs to each phone.
  function requestRestoredPermission(): void {
    if (!getSetting(store.getState().facts, 'reminders').notificationsOn) return;
    void store.dispatch(enableNotifications());
  }

  function scheduleReminders(): void {
    const state = store.getState();
    if (!notifier.scheduleReminders || !selectAreRemindersActive(state)) return;
    notifier.scheduleReminders(listReminders(state.facts, clock.now())).catch(ignoreFailure);
  }

  function activateReminders(): void {
    stopRegistration = notifier.register((registration) => {
      store.dispatch(registrationChanged(registration));
    });
    scheduleReminders();
  }

  function deactivateReminders(): void {
    stopRegistration?.();
    stopRegistration = undefined;
    store.dispatch(registrationChanged(null));
    notifier.unregister().catch(ignoreFailure);
  }

  // They are already active when Android recreates the activity in a running process.
  if (selectAreRemindersActive(store.getState())) activateReminders();
  return combineSubscriptions([
    () => stopRegistration?.(),
    observeStore(store, selectSubject, checkPermission),
    observeStore(store, selectPhase, (phase, previousPhase) => {
      if (previousPhase === 'restoring' && phase === 'ready') requestRestoredPermission();
    }),
    observeStore(store, selectAreRemindersActive, (isActive) =>
      isActive ? activateReminders() : deactivateReminders(),
    ),
    observeStore(store, selectFacts, scheduleReminders),
    // She may have changed the permission in the system settings while the app was in the background.
    clock.subscribe(checkPermission),
    clock.subscribe(scheduleReminders),
  ]);
}
