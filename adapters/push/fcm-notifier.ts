import type * as FirebaseApp from '@react-native-firebase/app';
import type * as FirebaseMessaging from '@react-native-firebase/messaging';
import type { Notifier } from '../../app/ports/notifier';
import type { NotificationPermission } from './android-permission';
import { createTapSubscriber } from './notification-taps';

interface FcmDependencies {
  firebase: Pick<typeof FirebaseApp, 'getApps'>;
  fcm: typeof FirebaseMessaging;
  permission: NotificationPermission;
}

const DISABLED_PUSH: Omit<Notifier, keyof NotificationPermission> = {
  register: () => () => {},
  unregister: async () => {},
  subscribeToTaps: () => () => {},
};

export function createFcmNotifier({ firebase, fcm, permission }: FcmDependencies): Notifier {
  // A build without google-services.json has no Firebase app, and getMessaging would throw.
  if (firebase.getApps().length === 0) return { ...permission, ...DISABLED_PUSH };

  const messaging = fcm.getMessaging();
  // Android displays each reminder itself, but the library warns unless a handler is set.
  fcm.setBackgroundMessageHandler(messaging, async () => {});

  return {
    ...permission,

    register(listener) {
      let isSubscribed = true;

      function reportToken(token: string): void {
        if (isSubscribed) listener({ service: 'fcm', token });
      }

      // firebase.json keeps auto-init off until now, so that nothing contacts Google earlier.
      // Once it is on, the SDK retries a failed request and reports it through onTokenRefresh.
      Promise.all([fcm.setAutoInitEnabled(messaging, true), fcm.getToken(messaging)]).then(
        ([, token]) => reportToken(token),
        () => {},
      );
      const unsubscribe = fcm.onTokenRefresh(messaging, reportToken);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    async unregister() {
      await fcm.setAutoInitEnabled(messaging, false);
      await fcm.deleteToken(messaging);
    },

    subscribeToTaps: createTapSubscriber({
      getLaunchPayload: async () => (await fcm.getInitialNotification(messaging))?.data,
      subscribe: (listener) => fcm.onNotificationOpenedApp(messaging, ({ data }) => listener(data)),
    }),
  };
}
