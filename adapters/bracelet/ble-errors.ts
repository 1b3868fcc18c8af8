import { BraceletError, type BraceletErrorCode } from '../../app/ports/bracelet';

/** Values of BleErrorCode. Importing the enum would load the native module. */
export const BLE_ERROR_CODES = {
  OperationCancelled: 2,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  CharacteristicNotFound: 404,
  LocationServicesDisabled: 601,
} as const;

const PORT_ERROR_CODES = new Map<unknown, BraceletErrorCode>([
  [BLE_ERROR_CODES.BluetoothUnsupported, 'bluetooth_unsupported'],
  [BLE_ERROR_CODES.BluetoothUnauthorized, 'permission_denied'],
  [BLE_ERROR_CODES.BluetoothPoweredOff, 'bluetooth_off'],
  [BLE_ERROR_CODES.LocationServicesDisabled, 'location_off'],
]);

/** `defaultCode` applies unless `error` is about the phone's own radio or permissions. */
export function toBraceletError(error: unknown, defaultCode: BraceletErrorCode): BraceletError {
  if (error instanceof BraceletError) return error;
  const bleErrorCode = error instanceof Error && 'errorCode' in error ? error.errorCode : null;
  return new BraceletError(PORT_ERROR_CODES.get(bleErrorCode) ?? defaultCode, String(error));
}

/** Stopping a scan or a connection rejects when it has already ended, which needs no handling. */
export function ignoreCleanupError(): void {}
