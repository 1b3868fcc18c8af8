import type { Permission, PermissionsAndroid, Platform } from 'react-native';

export interface BluetoothPermission {
  /** Shows no dialog. */
  isGranted(): Promise<boolean>;
  requestGrant(): Promise<boolean>;
}

const ANDROID_12_API_LEVEL = 31;

export function createBluetoothPermission(
  platform: Pick<Platform, 'OS' | 'Version'>,
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
): BluetoothPermission {
  // iOS shows its dialog when the BleManager is created, and reports a refusal as its state.
  if (platform.OS !== 'android') {
    return { isGranted: async () => true, requestGrant: async () => true };
  }

  const permissions: Permission[] =
    Number(platform.Version) >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];

  return {
    async isGranted() {
      const results = await Promise.all(permissions.map((name) => permissionsAndroid.check(name)));
      return results.every(Boolean);
    },
    async requestGrant() {
      const results = await permissionsAndroid.requestMultiple(permissions);
      return permissions.every((name) => results[name] === 'granted');
    },
  };
}
