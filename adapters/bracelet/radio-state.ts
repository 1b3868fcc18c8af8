import type { State, Subscription } from 'react-native-ble-plx';
import { BraceletError, type BraceletErrorCode } from '../../app/ports/bracelet';
import type { BleCentral } from './ble-central';
import { applyTimeout, DIALOG_TIMEOUT_MS } from './timeout';

const STATE_ERROR_CODES: Partial<Record<`${State}`, BraceletErrorCode>> = {
  PoweredOff: 'bluetooth_off',
  Unauthorized: 'permission_denied',
  Unsupported: 'bluetooth_unsupported',
};

/** Waits through Unknown and Resetting. iOS reports Unknown while its permission dialog is open. */
export async function waitUntilPoweredOn(manager: BleCentral): Promise<void> {
  let subscription: Subscription | undefined;
  const poweredOn = new Promise<void>((resolve, reject) => {
    subscription = manager.onStateChange((state) => {
      const errorCode = STATE_ERROR_CODES[state];
      if (errorCode) reject(new BraceletError(errorCode, `Bluetooth state is ${state}`));
      if (state === 'PoweredOn') resolve();
    }, true);
  });
  await applyTimeout(poweredOn, DIALOG_TIMEOUT_MS).finally(() => subscription?.remove());
}
