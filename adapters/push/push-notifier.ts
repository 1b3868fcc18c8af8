/* eslint-disable @typescript-eslint/no-require-imports --
   Each library is linked on one platform, and Firebase throws on import where it is not. */
import { PermissionsAndroid, Platform } from 'react-native';
import type { Notifier } from '../../app/ports/notifier';
import { createAndroidPermission } from './android-permission';
import { createApnsNotifier } from './apns-notifier';
import { createFcmNotifier } from './fcm-notifier';

export function createPushNotifier(): Notifier {
  // Metro removes the other platform's branch from a release bundle.
  return Platform.OS === 'ios'
    ? createApnsNotifier(require('@react-native-community/push-notification-ios').default)
    : createFcmNotifier({
        firebase: require('@react-native-firebase/app'),
        fcm: require('@react-native-firebase/messaging'),
        permission: createAndroidPermission(Platform, PermissionsAndroid),
      });
}
