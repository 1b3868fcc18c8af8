import type { PermissionsAndroid, Platform } from 'react-native';
import type { Notifier } from '../../app/ports/notifier';

export type NotificationPermission = Pick<Notifier, 'hasPermission' | 'requestPermission'>;

const ANDROID_13_API_LEVEL = 33;
const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

export function createAndroidPermission(
  platform: Pick<Platform, 'Version'>,
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'check' | 'request'>,
): NotificationPermission {
  // Older versions allow notifications by default, and report this permission as denied.
  if (Number(platform.Version) < ANDROID_13_API_LEVEL) {
    return { hasPermission: async () => true, requestPermission: async () => true };
  }
  return {
    hasPermission: () => permissionsAndroid.check(POST_NOTIFICATIONS),
    requestPermission: async () =>
      (await permissionsAndroid.request(POST_NOTIFICATIONS)) === 'granted',
  };
}
