import { Buffer } from 'buffer';
import type { BleCentral } from '../../adapters/bracelet/ble-central';
import { BLE_ERROR_CODES } from '../../adapters/bracelet/ble-errors';
import {
  BATTERY_CHARACTERISTIC,
  FIRMWARE_CHARACTERISTIC,
  NIGHT_SERVICE_UUID,
  REQUEST_CHARACTERISTIC,
  RESPONSE_CHARACTERISTIC,
} from '../../adapters/bracelet/protocol/gatt-profile';
import { encodeServiceData, FirmwareSession } from './firmware';
import type { SimulatorStore } from './simulator-state';

const PERIPHERAL_ID = '5A:10:C4:7E:00:A1';

type BleErrorName = keyof typeof BLE_ERROR_CODES;
type ScanListener = Parameters<BleCentral['startDeviceScan']>[2];
type MonitorListener = Parameters<BleCentral['monitorCharacteristicForDevice']>[3];

interface Connection {
  session: FirmwareSession;
  monitorListener: MonitorListener | null;
  /** Resolves when every queued notification has been delivered. */
  notificationQueue: Promise<void>;
}

export function createBleError(name: BleErrorName): Error {
  return Object.assign(new Error(name), { errorCode: BLE_ERROR_CODES[name] });
}

/** A BleManager with the simulated bracelet as its only peripheral. */
export function createBleManagerStandIn(store: SimulatorStore, frameDelayMs: number): BleCentral {
  let scanListener: ScanListener | null = null;
  let connection: Connection | null = null;
  let advertisementCount = 0;

  // Without a delay no timer is used, so tests with fake timers need not advance them.
  async function waitForRadio(): Promise<void> {
    if (frameDelayMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, frameDelayMs));
  }

  function getRadioError(): BleErrorName | null {
    const { isPermissionGranted, isBluetoothOn } = store.getState();
    if (!isPermissionGranted) return 'BluetoothUnauthorized';
    return isBluetoothOn ? null : 'BluetoothPoweredOff';
  }

  function getConnection(): Connection {
    if (!connection) throw createBleError(getRadioError() ?? 'DeviceNotConnected');
    return connection;
  }

  function endMonitor(reason: BleErrorName): void {
    connection?.monitorListener?.(createBleError(reason), null);
    if (connection) connection.monitorListener = null;
  }

  function endConnection(): void {
    endMonitor(getRadioError() ?? 'DeviceDisconnected');
    connection = null;
  }

  function emitScanEvent(): void {
    if (!scanListener) return;
    const radioError = getRadioError();
    if (radioError) return scanListener(createBleError(radioError), null);
    if (!store.getState().isInRange) return;
    advertisementCount += 1;
    const nonce = new Uint8Array(Uint32Array.of(advertisementCount).buffer);
    const value = encodeServiceData(store.getState(), nonce).toString('base64');
    scanListener(null, { id: PERIPHERAL_ID, serviceData: { [NIGHT_SERVICE_UUID]: value } });
  }

  function queueNotification(target: Connection, frame: Buffer): void {
    target.notificationQueue = target.notificationQueue
      .then(waitForRadio)
      .then(() => target.monitorListener?.(null, { value: frame.toString('base64') }));
  }

  store.subscribe(() => {
    if (getRadioError() || !store.getState().isInRange) endConnection();
    emitScanEvent();
  });

  return {
    onStateChange(listener) {
      const emitState = () => listener(store.getState().isBluetoothOn ? 'PoweredOn' : 'PoweredOff');
      void waitForRadio().then(emitState);
      return { remove: store.subscribe(emitState) };
    },
    async startDeviceScan(serviceUuids, _options, listener) {
      if (serviceUuids.includes(NIGHT_SERVICE_UUID)) scanListener = listener;
      void waitForRadio().then(emitScanEvent);
    },
    async stopDeviceScan() {
      scanListener = null;
    },
    async connectToDevice() {
      await waitForRadio();
      const radioError = getRadioError();
      if (radioError) throw createBleError(radioError);
      if (!store.getState().isInRange) throw createBleError('DeviceConnectionFailed');
      if (connection) throw createBleError('DeviceAlreadyConnected');
      const session = new FirmwareSession(store);
      connection = { session, monitorListener: null, notificationQueue: Promise.resolve() };
    },
    async cancelDeviceConnection() {
      if (!connection) throw createBleError('DeviceNotConnected');
      endConnection();
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      await waitForRadio();
      if (!connection) throw createBleError('DeviceNotConnected');
    },
    async readCharacteristicForDevice(_peripheralId, _serviceUuid, uuid) {
      await waitForRadio();
      if (!connection) throw createBleError('DeviceNotConnected');
      const { batteryPct, firmware } = store.getState();
      const value = {
        [BATTERY_CHARACTERISTIC.uuid]: Buffer.from([batteryPct]),
        [FIRMWARE_CHARACTERISTIC.uuid]: Buffer.from(firmware),
      }[uuid];
      if (!value) throw createBleError('CharacteristicNotFound');
      return { value: value.toString('base64') };
    },
    async writeCharacteristicWithResponseForDevice(_peripheralId, _serviceUuid, uuid, value) {
      await waitForRadio();
      const target = getConnection();
      if (uuid !== REQUEST_CHARACTERISTIC.uuid) throw createBleError('CharacteristicNotFound');
      const frames = target.session.receiveFrame(Buffer.from(value, 'base64'));
      for (const frame of frames) queueNotification(target, frame);
    },
    monitorCharacteristicForDevice(_peripheralId, _serviceUuid, uuid, listener) {
      if (connection && uuid === RESPONSE_CHARACTERISTIC.uuid)
        connection.monitorListener = listener;
      return { remove: () => endMonitor('OperationCancelled') };
    },
  };
}
