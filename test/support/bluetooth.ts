import { Buffer } from 'buffer';

export const TARGET = { serial: 'BR-00A1', ownerId: 'first-subject' };

/** A `decorateManager` that delivers the frames returned by `mapFrame` in place of each notification. */
export function interceptNotifications(mapFrame) {
  return (manager) => ({
    ...manager,
    monitorCharacteristicForDevice: (peripheralId, serviceUuid, uuid, listener) =>
      manager.monitorCharacteristicForDevice(peripheralId, serviceUuid, uuid, (error, result) => {
        if (error) return listener(error, null);
        for (const frame of mapFrame(Buffer.from(result.value, 'base64'))) {
          listener(null, { value: frame.toString('base64') });
        }
      }),
  });
}

export function removeByte(frame, index) {
  return Buffer.concat([frame.subarray(0, index), frame.subarray(index + 1)]);
}

/** Exposes the state of `promise`, so that a test can advance fake timers and then inspect it. */
export function trackPromise(promise) {
  const outcome = { status: 'pending' };
  promise.then(
    (value) => Object.assign(outcome, { status: 'fulfilled', value }),
    (error) => Object.assign(outcome, { status: 'rejected', code: error.code }),
  );
  return outcome;
}
