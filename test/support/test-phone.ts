import { saveEdits } from '../../app/state/facts/save-edits';
import { selectPhase } from '../../app/state/selectors';
import { startApp } from '../../app/state/start-app';
import { createAppStore } from '../../app/state/store';
import { syncWithServer } from '../../app/state/sync/sync-account';
import { getValue } from '../../core/facts/fact-table';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createSecretStoreStandIn } from '../../dev/stand-ins/secret-store';

export const TEST_NOW = Date.UTC(2026, 4, 10, 8);

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

export function createTestClock(now = TEST_NOW, timeZone = 'Europe/London') {
  const { subscribe, emit } = createEmitter();
  const settings = { now, timeZone };
  return {
    now: () => settings.now,
    getTimeZone: () => settings.timeZone,
    subscribe,
    /** With no `changes`, it stands for the app coming to the foreground. */
    update(changes = {}) {
      Object.assign(settings, changes);
      emit();
    },
  };
}

function createTestNotifier() {
  const registrations = createEmitter();
  const notifier = {
    isPermitted: false,
    promptAnswer: true,
    isRegistered: false,
    scheduledReminders: [],
    issueToken: (token) => registrations.emit({ service: 'fcm', token }),
    hasPermission: async () => notifier.isPermitted,
    requestPermission: async () => (notifier.isPermitted = notifier.promptAnswer),
    register(listener) {
      notifier.isRegistered = true;
      return registrations.subscribe(listener);
    },
    async unregister() {
      Object.assign(notifier, { isRegistered: false, scheduledReminders: [] });
    },
    async scheduleReminders(reminders) {
      notifier.scheduledReminders = reminders;
    },
  };
  return notifier;
}

/** The app's real state layer with no screens. `overrides` must include `auth` and `syncClient`. */
export function createTestPhone(overrides) {
  const connectivity = createEmitter();
  const storage = overrides.storage ?? createMemoryStorage();
  const ports = {
    clock: createTestClock(),
    connectivity,
    notifier: createTestNotifier(),
    secrets: createSecretStoreStandIn(storage),
    storage,
    ...overrides,
  };
  let store;
  let stopApp;

  const phone = {
    ports,
    getStore: () => store,
    dispatch: (action) => store.dispatch(action),
    select: (selector) => selector(store.getState()),
    getValue: (kind, id = 'current') => getValue(store.getState().facts, kind, id),
    save: (...edits) => store.dispatch(saveEdits(edits)),
    sync: () => store.dispatch(syncWithServer()),
    reportConnectivity: connectivity.emit,
    stop: () => stopApp?.(),

    /** Starts a new process over the same storage. */
    async launch() {
      phone.stop();
      store = createAppStore(ports);
      stopApp = startApp(store, ports);
      await phone.waitUntil((state) => selectPhase(state) !== 'starting');
    },

    /** Android can recreate the activity, and so remount the app, in a running process. */
    remount() {
      phone.stop();
      stopApp = startApp(store, ports);
    },

    waitUntil(predicate) {
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(checkPredicate);
        function checkPredicate() {
          if (!predicate(store.getState())) return;
          unsubscribe();
          resolve();
        }
        checkPredicate();
      });
    },
  };
  return phone;
}
