import { setImmediate } from 'node:timers/promises';
import { ServiceError } from '../../app/ports/service-error';
import { saveEdits } from '../../app/state/facts/save-edits';
import { selectFacts, selectIsSyncing, selectPhase } from '../../app/state/selectors';
import { signIn } from '../../app/state/session/account-thunks';
import { startApp } from '../../app/state/start-app';
import { createAppStore } from '../../app/state/store';
import { syncWithServer } from '../../app/state/sync/sync-account';
import { getValue, listAllFacts } from '../../core/facts/fact-table';
import { createSettingEdit } from '../../core/facts/settings';
import { createObservable, waitForResult } from '../../dev/observable';
import { interceptCalls } from '../../dev/stand-ins/local-backend/intercept-calls';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createSecretStoreStandIn } from '../../dev/stand-ins/secret-store';
import { indexByKey } from './test-backend';
import { createTestClock } from './test-clock';
import { createTestLifecycle } from './test-lifecycle';

const PROFILE_EDIT = createSettingEdit('profile', { dateOfBirth: '1992-03-14' });

const runningPhones = [];

export function stopPhones() {
  runningPhones.splice(0).forEach((phone) => phone.stopApp());
}

afterEach(stopPhones);

/** Resolves once every promise chain that needs no I/O or timer has run. */
export function flushPromises() {
  return setImmediate();
}

function createTestNotifier() {
  const registration = createObservable(null);
  const notifier = {
    isPermitted: false,
    promptAnswer: true,
    isRegistered: false,
    scheduledReminders: [],
    issueToken: (token) => registration.set({ service: 'fcm', token }),
    hasPermission: async () => notifier.isPermitted,
    requestPermission: async () => (notifier.isPermitted = notifier.promptAnswer),
    register(listener) {
      notifier.isRegistered = true;
      return registration.subscribe(listener);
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

/**
 * The app's real state layer with no screens, launched and signed out. Assign `network.intercept`
 * to alter its calls to `backend`.
 */
export async function createSignedOutPhone(backend, overrides = {}) {
  const network = { isOnline: true, methodNames: [], intercept: (call) => call() };
  async function sendCall(call, methodName, args) {
    network.methodNames.push(methodName);
    if (!network.isOnline) throw new ServiceError('unreachable');
    return network.intercept(call, methodName, args);
  }
  const storage = overrides.storage ?? createMemoryStorage();
  const ports = {
    auth: interceptCalls(backend.auth, sendCall),
    clock: createTestClock(),
    connectivity: createObservable(true),
    lifecycle: createTestLifecycle(),
    notifier: createTestNotifier(),
    secrets: createSecretStoreStandIn(storage),
    storage,
    syncClient: interceptCalls(backend.syncClient, sendCall),
    ...overrides,
  };
  let store, stopApp;

  const phone = {
    ports,
    network,
    getStore: () => store,
    dispatch: (action) => store.dispatch(action),
    select: (selector) => selector(store.getState()),
    getValue: (kind, id = 'current') => getValue(phone.select(selectFacts), kind, id),
    readFacts: () => indexByKey(listAllFacts(phone.select(selectFacts))),
    saveEdits: (...edits) => store.dispatch(saveEdits(edits)),
    syncWithServer: () => store.dispatch(syncWithServer()),
    stopApp: () => stopApp?.(),

    /** Starts a new process over the same storage. */
    async launchApp() {
      phone.stopApp();
      store = createAppStore(ports);
      stopApp = startApp(store, ports);
      await phone.waitUntil((state) => selectPhase(state) !== 'starting');
    },

    /** Android can recreate the activity, and so remount the app, in a running process. */
    remountApp() {
      phone.stopApp();
      stopApp = startApp(store, ports);
    },

    setOnline(isOnline) {
      network.isOnline = isOnline;
      ports.connectivity.set(isOnline);
    },

    async signIn({ credentials }) {
      const failure = await store.dispatch(signIn(credentials));
      if (failure) throw new Error(`signIn failed with "${failure}"`);
      await phone.waitUntilIdle();
    },

    waitUntil: (predicate) => waitForResult({ ...store, get: store.getState }, 'state', predicate),

    /** Waits for the syncs that the app starts by itself. */
    async waitUntilIdle() {
      await flushPromises();
      while (phone.select(selectIsSyncing)) {
        await phone.waitUntil((state) => !selectIsSyncing(state));
        await flushPromises();
      }
    },
  };
  runningPhones.push(phone);
  await phone.launchApp();
  return phone;
}

/** A phone that is signed in to `account`, onboarded and in sync. */
export async function createReadyPhone(backend, account, overrides = {}) {
  const phone = await createSignedOutPhone(backend, overrides);
  await phone.signIn(account);
  phone.saveEdits(PROFILE_EDIT);
  await phone.waitUntilIdle();
  return phone;
}

/** Delays the response to the next call of `methodName`, until `release` is called. */
export function holdNextResponse(phone, methodName) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.network.intercept = async (call, calledName) => {
    const response = await call();
    if (calledName !== methodName) return response;
    phone.network.intercept = (nextCall) => nextCall();
    await released;
    return response;
  };
  return { release };
}
