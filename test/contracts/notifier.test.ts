import { setTimeout as waitForTimers } from 'node:timers/promises';
import { createAndroidPermission } from '../../adapters/push/android-permission';
import { createApnsNotifier } from '../../adapters/push/apns-notifier';
import { createFcmNotifier } from '../../adapters/push/fcm-notifier';
import { createNotifeeNotifier } from '../../dev/phone/notifee-notifier';
import { createObservable } from '../../dev/observable';
import {
  createSimulatedNotifier,
  INITIAL_NOTIFIER_STATE,
} from '../../dev/stand-ins/simulated-notifier';
import {
  createApnsLibrary,
  createFcmLibrary,
  createNotifeeLibrary,
  createNotificationSystem,
  createPermissionsLibrary,
} from '../support/notification-libraries';
import { createTestClock } from '../support/test-clock';

const CONFIRMATION = { type: 'period_confirm', confirmationId: 'a1b2' };
const clock = createTestClock();

const NOTIFIER_FACTORIES = {
  APNs: (system) => createApnsNotifier(createApnsLibrary(system)),
  FCM: (system) =>
    createFcmNotifier({
      firebase: { getApps: () => [{}] },
      fcm: createFcmLibrary(system),
      permission: createAndroidPermission({ Version: 33 }, createPermissionsLibrary(system)),
    }),
  Notifee: (system) => createNotifeeNotifier(createNotifeeLibrary(system), clock),
  'the stand-in'(system) {
    const notifier = createSimulatedNotifier({
      state: createObservable(INITIAL_NOTIFIER_STATE),
      clock,
      showDialog: async () => system.showPrompt(),
    });
    system.events.on('tap', (data) => notifier.tapNotification({ data }));
    return notifier;
  },
};

let system, notifier, listener;

function setUpNotifier(name) {
  system = createNotificationSystem();
  notifier = NOTIFIER_FACTORIES[name](system);
  listener = jest.fn();
}

async function registerOnce() {
  const unsubscribe = notifier.register(listener);
  await waitForTimers();
  unsubscribe();
  return listener.mock.lastCall[0];
}

describe.each(Object.keys(NOTIFIER_FACTORIES))('Notifier: %s', (name) => {
  beforeEach(() => setUpNotifier(name));

  test('has no permission before the prompt', async () => {
    expect(await notifier.hasPermission()).toBe(false);
  });

  test.each([true, false])('reports and keeps the answer %s', async (isAccepted) => {
    system.isPromptAccepted = isAccepted;
    expect(await notifier.requestPermission()).toBe(isAccepted);
    expect(await notifier.hasPermission()).toBe(isAccepted);
  });

  test('reports the data of a tapped reminder', () => {
    notifier.subscribeToTaps(listener);
    system.events.emit('tap', CONFIRMATION);
    expect(listener.mock.calls).toEqual([[CONFIRMATION]]);
  });

  test('reports no tap after unsubscribing', () => {
    notifier.subscribeToTaps(listener)();
    system.events.emit('tap', CONFIRMATION);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe.each(['APNs', 'FCM', 'Notifee'])('Notifier taps from the system: %s', (name) => {
  beforeEach(() => setUpNotifier(name));

  test('ignores a payload that is not a reminder', () => {
    notifier.subscribeToTaps(listener);
    system.events.emit('tap', { type: 'period_confirm' });
    system.events.emit('tap', undefined);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the launching tap to the first subscription only', async () => {
    system.launchPayload = CONFIRMATION;
    const unsubscribe = notifier.subscribeToTaps(listener);
    await waitForTimers();
    unsubscribe();
    notifier.subscribeToTaps(listener);
    await waitForTimers();
    expect(listener.mock.calls).toEqual([[CONFIRMATION]]);
  });
});

describe.each([
  ['APNs', 'apns'],
  ['FCM', 'fcm'],
  ['the stand-in', 'fcm'],
])('Notifier registration: %s', (name, service) => {
  beforeEach(async () => {
    setUpNotifier(name);
    await notifier.requestPermission();
  });

  test('reports a token with its service', async () => {
    expect(await registerOnce()).toEqual({ service, token: expect.any(String) });
  });

  test('reports the existing token to a later registration', async () => {
    const firstRegistration = await registerOnce();
    listener.mockClear();
    expect(await registerOnce()).toEqual(firstRegistration);
  });

  test('unregistering invalidates the token', async () => {
    const firstRegistration = await registerOnce();
    await notifier.unregister();
    expect(await registerOnce()).not.toEqual(firstRegistration);
  });
});

describe.each(['APNs', 'FCM'])('Notifier push service: %s', (name) => {
  beforeEach(() => setUpNotifier(name));

  test('holds no token before the prompt', async () => {
    await notifier.hasPermission();
    notifier.subscribeToTaps(listener);
    expect(system.token).toBeNull();
  });

  test('holds no token after a refusal', async () => {
    system.isPromptAccepted = false;
    await notifier.requestPermission();
    expect(system.token).toBeNull();
  });

  test('reports a rotated token', async () => {
    await notifier.requestPermission();
    notifier.register(listener);
    await waitForTimers();
    system.issueToken();
    expect(listener.mock.lastCall[0].token).toBe(system.token);
  });
});
