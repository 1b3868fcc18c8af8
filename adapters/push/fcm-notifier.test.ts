import { setTimeout as waitForTimers } from 'node:timers/promises';
import {
  createFcmLibrary,
  createNotificationSystem,
} from '../../test/support/notification-libraries';
import { createFcmNotifier } from './fcm-notifier';

let system, fcm, listener;

beforeEach(() => {
  system = createNotificationSystem();
  fcm = createFcmLibrary(system);
  listener = jest.fn();
});

function createNotifier(firebaseApps = [{}]) {
  return createFcmNotifier({ firebase: { getApps: () => firebaseApps }, fcm, permission: {} });
}

test('a build without google-services.json never opens messaging', async () => {
  fcm.getMessaging = jest.fn();
  const notifier = createNotifier([]);
  notifier.register(listener);
  notifier.subscribeToTaps(listener);
  await notifier.unregister();
  expect(fcm.getMessaging).not.toHaveBeenCalled();
});

test('a registration made offline reports the token that the SDK fetches later', async () => {
  system.isOnline = false;
  createNotifier().register(listener);
  await waitForTimers();
  expect(fcm.getMessaging().isAutoInitEnabled).toBe(true);
  system.issueToken();
  expect(listener.mock.calls).toEqual([[{ service: 'fcm', token: system.token }]]);
});

test('unregistering stops the SDK from fetching another token', async () => {
  const notifier = createNotifier();
  notifier.register(listener);
  await notifier.unregister();
  expect(fcm.getMessaging().isAutoInitEnabled).toBe(false);
});
