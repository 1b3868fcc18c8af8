import type {
  ConnectionOptions,
  Characteristic,
  Device,
  ScanOptions,
  State,
  Subscription,
} from 'react-native-ble-plx';

/** The part of react-native-ble-plx's BleManager that the adapter calls. */
export interface BleCentral {
  onStateChange(listener: (state: `${State}`) => void, emitCurrentState: true): Subscription;
  startDeviceScan(
    serviceUuids: string[],
    options: ScanOptions,
    listener: (error: Error | null, device: Pick<Device, 'id' | 'serviceData'> | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(peripheralId: string, options: ConnectionOptions): Promise<unknown>;
  cancelDeviceConnection(peripheralId: string): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(peripheralId: string): Promise<unknown>;
  readCharacteristicForDevice(
    peripheralId: string,
    serviceUuid: string,
    uuid: string,
  ): Promise<Pick<Characteristic, 'value'>>;
  writeCharacteristicWithResponseForDevice(
    peripheralId: string,
    serviceUuid: string,
    uuid: string,
    base64Value: string,
  ): Promise<unknown>;
  monitorCharacteristicForDevice(
    peripheralId: string,
    serviceUuid: string,
    uuid: string,
    listener: (error: Error | null, characteristic: Pick<Characteristic, 'value'> | null) => void,
  ): Subscription;
}
