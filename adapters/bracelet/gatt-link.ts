import { Buffer } from 'buffer';
import { BraceletError } from '../../app/ports/bracelet';
import type { BleCentral } from './ble-central';
import { ignoreCleanupError, toBraceletError } from './ble-errors';
import {
  BATTERY_CHARACTERISTIC,
  FIRMWARE_CHARACTERISTIC,
  REQUEST_CHARACTERISTIC,
  RESPONSE_CHARACTERISTIC,
  type CharacteristicAddress,
} from './protocol/gatt-profile';
import type { FrameTransport } from './request-client';
import { applyTimeout, DIALOG_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './timeout';

/** Android negotiates down from this. iOS ignores it and negotiates by itself. */
const PREFERRED_MTU = 517;
const MAX_FIRMWARE_LENGTH = 32;

/** One GATT connection, in bytes rather than base64 and with BraceletError for every failure. */
export class GattLink implements FrameTransport {
  constructor(
    private readonly manager: BleCentral,
    private readonly peripheralId: string,
  ) {}

  /** Connects and bonds. The caller must call `close` even if this rejects. */
  async open(): Promise<{ firmware: string; batteryPct: number }> {
    const { manager, peripheralId } = this;
    try {
      const options = { requestMTU: PREFERRED_MTU, timeout: REQUEST_TIMEOUT_MS };
      await manager.connectToDevice(peripheralId, options);
      await applyTimeout(manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId));
      // ble-plx has no bonding call. The system bonds when this encrypted value is first read.
      const firmware = await applyTimeout(this.readFirmware(), DIALOG_TIMEOUT_MS);
      return { firmware, batteryPct: await applyTimeout(this.readBatteryPct()) };
    } catch (error) {
      throw toBraceletError(error, 'not_found');
    }
  }

  async writeFrame(frame: Buffer): Promise<void> {
    const { serviceUuid, uuid } = REQUEST_CHARACTERISTIC;
    try {
      await this.manager.writeCharacteristicWithResponseForDevice(
        this.peripheralId,
        serviceUuid,
        uuid,
        frame.toString('base64'),
      );
    } catch (error) {
      throw toBraceletError(error, 'disconnected');
    }
  }

  /** ble-plx ends the monitor with an error, and releases it, when the connection ends. */
  monitorFrames(onFrame: (frame: Buffer) => void, onError: (error: BraceletError) => void): void {
    const { serviceUuid, uuid } = RESPONSE_CHARACTERISTIC;
    this.manager.monitorCharacteristicForDevice(
      this.peripheralId,
      serviceUuid,
      uuid,
      (error, characteristic) => {
        if (characteristic) onFrame(Buffer.from(characteristic.value ?? '', 'base64'));
        else onError(toBraceletError(error, 'disconnected'));
      },
    );
  }

  async close(): Promise<void> {
    const disconnection = this.manager.cancelDeviceConnection(this.peripheralId);
    await applyTimeout(disconnection).catch(ignoreCleanupError);
  }

  private async readFirmware(): Promise<string> {
    const value = await this.readValue(FIRMWARE_CHARACTERISTIC);
    // Bluetooth stacks commonly pad this string with NUL.
    return value.toString('utf8', 0, MAX_FIRMWARE_LENGTH).replaceAll('\0', '').trim();
  }

  private async readBatteryPct(): Promise<number> {
    const [batteryPct] = await this.readValue(BATTERY_CHARACTERISTIC);
    if (batteryPct === undefined || batteryPct > 100) {
      throw new BraceletError('invalid_response', `battery level ${batteryPct} is not 0 to 100`);
    }
    return batteryPct;
  }

  private async readValue({ serviceUuid, uuid }: CharacteristicAddress): Promise<Buffer> {
    const { manager, peripheralId } = this;
    const { value } = await manager.readCharacteristicForDevice(peripheralId, serviceUuid, uuid);
    return Buffer.from(value ?? '', 'base64');
  }
}
