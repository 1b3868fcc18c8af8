import type {
  PushNotificationIOSStatic,
  PushNotificationPermissions,
} from '@react-native-community/push-notification-ios';
import type { Notifier } from '../../app/ports/notifier';
import { createTapSubscriber } from './notification-taps';

const REQUESTED_PERMISSIONS = { alert: true, sound: true };

/** UNAuthorizationStatusAuthorized. The statuses above it also allow notifications. */
const AUTHORIZED_STATUS = 2;

function isAuthorized({ authorizationStatus = 0 }: PushNotificationPermissions): boolean {
  return authorizationStatus >= AUTHORIZED_STATUS;
}

/** The library keeps one listener for each event, so each method allows one subscriber at a time. */
export function createApnsNotifier(push: PushNotificationIOSStatic): Notifier {
  // Despite its name, abandonPermissions leaves the permission as it is.
  const unregisterFromApns = () => push.abandonPermissions();

  return {
    hasPermission: () =>
      new Promise((resolve) => push.checkPermissions((result) => resolve(isAuthorized(result)))),

    async requestPermission() {
      const isGranted = await push
        .requestPermissions(REQUESTED_PERMISSIONS)
        .then(isAuthorized, () => false);
      // The library registers with APNs even after a refusal.
      if (!isGranted) unregisterFromApns();
      return isGranted;
    },

    register(listener) {
      push.addEventListener('register', (token) => listener({ service: 'apns', token }));
      // The library's only way to register. It shows no prompt once she has answered, and the
      // next launch retries a failure.
      push.requestPermissions(REQUESTED_PERMISSIONS).catch(() => {});
      return () => push.removeEventListener('register');
    },

    async unregister() {
      push.removeAllDeliveredNotifications();
      unregisterFromApns();
    },

    subscribeToTaps: createTapSubscriber({
      getLaunchPayload: async () => (await push.getInitialNotification())?.getData(),
      subscribe(listener) {
        // The library emits this event for a tap on any notification, remote ones included.
        push.addEventListener('localNotification', (tapped) => listener(tapped.getData()));
        return () => push.removeEventListener('localNotification');
      },
    }),
  };
}
