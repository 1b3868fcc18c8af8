import type { DeviceAuthenticator } from '../../app/ports/device-authenticator';
import type { ShowSystemDialog } from './system-dialog';

export function createSimulatedAuthenticator(showDialog: ShowSystemDialog): DeviceAuthenticator {
  return {
    isAvailable: async () => true,
    authenticate: (promptTitle) =>
      showDialog({
        title: promptTitle,
        message: 'A phone asks for your face, fingerprint or passcode here.',
        confirmLabel: 'Recognise me',
        cancelLabel: 'Cancel',
      }),
  };
}
