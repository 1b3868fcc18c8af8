import type * as Biometrics from '@sbaiahmed1/react-native-biometrics';
import type { DeviceAuthenticator } from '../../app/ports/device-authenticator';

type BiometricsLibrary = Pick<typeof Biometrics, 'authenticateWithOptions' | 'isSensorAvailable'>;

export function createBiometricsAuthenticator(biometrics: BiometricsLibrary): DeviceAuthenticator {
  return {
    // Not `available`, which is false on a phone that has a passcode and no enrolled biometrics.
    // A failed check counts as available, because false would bypass the app lock.
    isAvailable: () =>
      biometrics.isSensorAvailable().then(
        ({ isDeviceSecure }) => isDeviceSecure,
        () => true,
      ),

    // The library reports a failed prompt with either a result or a rejection.
    authenticate: (title) =>
      biometrics
        .authenticateWithOptions({ title, subtitle: '', allowDeviceCredentials: true })
        .then(
          ({ success }) => success,
          () => false,
        ),
  };
}
